"""Recognizes the columns of a standings table by their headers."""

import enum
import re


class Column(enum.StrEnum):
    PLACEMENT = "placement"
    # Read as the placement when the table has no PLACEMENT column.
    ROW_NUMBER = "row number"
    NAME = "name"
    FIRST_NAME = "first name"
    LAST_NAME = "last name"
    USERNAME = "username"
    RECORD = "record"
    WIN_DRAW_LOSS_RECORD = "W-D-L"
    WINS = "wins"
    LOSSES = "losses"
    DRAWS = "draws"
    # Only checks that ROW_NUMBER is the finishing order.
    POINTS = "points"


MAX_COLUMN_COUNT = 200
PLACEMENT_COLUMNS = frozenset({Column.PLACEMENT, Column.ROW_NUMBER})
NAME_COLUMNS = frozenset({Column.NAME, Column.FIRST_NAME, Column.LAST_NAME, Column.USERNAME})
RECORD_COLUMNS = frozenset(
    {Column.RECORD, Column.WIN_DRAW_LOSS_RECORD, Column.WINS, Column.LOSSES, Column.DRAWS}
)

HEADER_PATTERNS = {
    Column.PLACEMENT: (
        r"(final|overall)?(rank(ing)?|plac(e|ing|ement)|pos(ition)?|standings?|finish)"
    ),
    Column.ROW_NUMBER: r"#|no|nr",
    Column.NAME: r"(player|participant|competitor)s?(name|teams?)?|(full|teamplayers1)?name",
    Column.FIRST_NAME: r"(player|teamplayers1)?(first|given|fore)name|first",
    Column.LAST_NAME: r"(player|teamplayers1)?(last|family|sur)name|last",
    Column.USERNAME: r"(player|teamplayers1)?(user|display|nick|screen)name|user|handle|alias",
    Column.RECORD: r"(match)?record(wl[dt]?)?|wl[dt]?|wins?loss(es)?(draws?|ties?)?",
    Column.WIN_DRAW_LOSS_RECORD: r"((match)?record)?w[dt]l|wins?(draws?|ties?)loss(es)?",
    Column.WINS: r"(match(es)?)?(wins?|won)|w",
    Column.LOSSES: r"(match(es)?)?(loss(es)?|lost)|l",
    Column.DRAWS: r"(match(es)?)?(draw[sn]?|drew|tie[sd]?)|d|t",
    Column.POINTS: r"(match|total)?(points|pts|score)",
}
HEADER_PATTERN = re.compile(
    "|".join(f"(?P<{column.name}>{pattern})" for column, pattern in HEADER_PATTERNS.items())
)
# "%" is kept so that "Win %" is not read as a count of wins.
IGNORED_HEADER_CHARACTERS = re.compile(r"[^\w#%]|_")


def identify_column(header: str) -> Column | None:
    match = HEADER_PATTERN.fullmatch(IGNORED_HEADER_CHARACTERS.sub("", header.casefold()))
    return Column[match.lastgroup] if match and match.lastgroup else None


def is_header_row(cells: list[str]) -> bool:
    columns = {identify_column(cell) for cell in cells}
    return bool(columns & PLACEMENT_COLUMNS and columns & NAME_COLUMNS)
