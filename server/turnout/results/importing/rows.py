"""Reads names, placements and records from the cells of a standings table."""

import math
import re
from collections import defaultdict
from collections.abc import Set
from dataclasses import dataclass

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import NAME_COLUMNS, Column, identify_column
from turnout.results.importing.numbers import (
    parse_integer,
    parse_leading_placement,
    parse_placement,
)
from turnout.results.importing.row_numbering import validate_row_numbering
from turnout.results.importing.spaced_text import create_cell_count_error
from turnout.results.importing.tables import Table
from turnout.schemas.results import MAX_IMPORTED_NAME_LENGTH, MAX_RECORD_COUNT

# No leading zeros and no four-digit part: those are records that a spreadsheet turned into dates.
# Match points can follow, as in "3/0/0 (9)".
RECORD = re.compile(r"([1-9]?\d)[-/]([1-9]?\d)(?:[-/]([1-9]?\d))?(?:\(\d+\))?")
WORD = re.compile(r"\w+")
DASHES = str.maketrans("\N{EN DASH}\N{EM DASH}\N{MINUS SIGN}", "---")
EMPTY_VALUES = ("", "-", "n/a", "N/A")
COUNT_COLUMNS = (Column.WINS, Column.LOSSES, Column.DRAWS)
REPEATABLE_COLUMNS = (Column.NAME, Column.USERNAME)


@dataclass(frozen=True)
class StandingsRow:
    # The name to show first, then any other names of the same player.
    names: tuple[str, ...]
    placement: int
    wins: int | None = None
    losses: int | None = None
    draws: int | None = None


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: list[str]
    indexes_by_column: dict[Column, list[int]]

    def get_values(self, column: Column) -> list[str]:
        indexes = self.indexes_by_column.get(column, [])
        return [self.cells[index] for index in indexes if index < len(self.cells)]

    def get_value(self, column: Column) -> str:
        return next(iter(self.get_values(column)), "")

    def has_only_numbers_after_name(self) -> bool:
        """Whether surplus cells can be neither part of the name nor a shifted value."""
        last_index, last_column = max(
            (indexes[-1], column) for column, indexes in self.indexes_by_column.items()
        )
        trailing_text = "".join(self.cells[last_index + 1 :])
        return last_column in NAME_COLUMNS and not any(map(str.isalpha, trailing_text))

    def create_error(self, problem: str) -> UnreadableStandingsError:
        return UnreadableStandingsError(f"Row {self.number} {problem}", row_number=self.number)


def parse_standings(table: Table) -> list[StandingsRow]:
    """Return the table's players in placement order."""
    indexes_by_column = index_columns(table.headers)
    rows = remove_unused_rows(
        [TableRow(*item, indexes_by_column) for item in table.cells_by_row_number.items()]
    )
    standings: dict[int, StandingsRow] = {}
    cells_by_placement = {}
    for row in rows:
        require_aligned_cells(row, table.headers)
        if standing := parse_row(row):
            if standing.placement in standings:
                raise row.create_error(
                    f"repeats rank {standing.placement}. Give every player their own rank."
                )
            standings[standing.placement] = standing
            cells_by_placement[standing.placement] = row.cells
    require_no_skipped_player(rows, standings.keys())
    if not standings:
        raise UnreadableStandingsError("There are no players below the headings.", row_count=0)
    validate_row_numbering(table.headers, cells_by_placement)
    return [standings[placement] for placement in sorted(standings)]


def remove_unused_rows(rows: list[TableRow]) -> list[TableRow]:
    """Remove bare placements below the last name: a template's spare rows, or a page number."""
    last_number = max((row.number for row in rows if parse_names(row)), default=math.inf)
    return [row for row in rows if row.number <= last_number or not has_only_placement(row)]


def has_only_placement(row: TableRow) -> bool:
    values = [cell for cell in row.cells if cell not in (*EMPTY_VALUES, "0")]
    return len(values) == 1 and bool(parse_placement(row.get_value(Column.PLACEMENT)))


def require_aligned_cells(row: TableRow, headers: list[str]) -> None:
    if row.has_only_numbers_after_name():
        return
    if any(row.cells[len(headers) :]):
        raise row.create_error("has more values than there are headings.")
    # Columns lined up with repeated tabs leave empty headers that a longer name's row skips.
    unheaded_cells = (cell for header, cell in zip(headers, row.cells, strict=False) if not header)
    if len(row.cells) < len(headers) and any(unheaded_cells) and parse_names(row):
        raise create_cell_count_error(row.number)


def require_no_skipped_player(rows: list[TableRow], placements: Set[int]) -> None:
    """A note that starts with a missing placement is a player's row in a single cell."""
    missing_placements = set(range(1, len(placements) + 2)) - placements
    for row in rows:
        if parse_leading_placement(row.get_value(Column.PLACEMENT)) in missing_placements:
            raise create_cell_count_error(row.number)


def index_columns(headers: list[str]) -> dict[Column, list[int]]:
    indexes_by_column: dict[Column, list[int]] = defaultdict(list)
    for index, header in enumerate(headers):
        if (column := identify_column(header)) and column is not Column.POINTS:
            indexes_by_column[column].append(index)
    row_number_indexes = indexes_by_column.pop(Column.ROW_NUMBER, [])
    indexes_by_column.setdefault(Column.PLACEMENT, row_number_indexes)
    for column, indexes in indexes_by_column.items():
        # Beyond an empty header, a second name column belongs to another table on the same sheet.
        is_repeatable = column in REPEATABLE_COLUMNS and all(headers[indexes[0] : indexes[-1]])
        if len(indexes) > 1 and not is_repeatable:
            first, second = (headers[index] for index in indexes[:2])
            raise UnreadableStandingsError(
                f'Both "{first}" and "{second}" could be the {column} column. Remove one.',
                headers=[first, second],
            )
    return dict(indexes_by_column)


def parse_row(row: TableRow) -> StandingsRow | None:
    """Return None for a row with neither a name nor a placement, such as a total or a note."""
    names = parse_names(row)
    placement_text = row.get_value(Column.PLACEMENT)
    placement = parse_placement(placement_text)
    if names and placement:
        return StandingsRow(names, placement, *parse_record(row))
    if placement:
        raise row.create_error("has a rank but no name.")
    if names and placement_text:
        raise row.create_error(f'has "{placement_text:.20}" as its rank. Use a number from 1.')
    if names:
        raise row.create_error("has a name but no rank.")
    return None


def parse_names(row: TableRow) -> tuple[str, ...]:
    names = row.get_values(Column.NAME)
    first_name, last_name = row.get_value(Column.FIRST_NAME), row.get_value(Column.LAST_NAME)
    # Beside "Surname" alone, "Name" is the first name, and beside "First name" alone, the last.
    has_one_part = bool(first_name) != bool(last_name)
    if has_one_part and names and not contains_words(names[0], first_name or last_name):
        other_part = names.pop(0)
        first_name, last_name = first_name or other_part, last_name or other_part
    names += [f"{first_name} {last_name}".strip(), *row.get_values(Column.USERNAME)]
    if any(len(name) > MAX_IMPORTED_NAME_LENGTH for name in names):
        raise row.create_error(f"has a name of more than {MAX_IMPORTED_NAME_LENGTH} characters.")
    return tuple(" ".join(name.split()) for name in names if name)


def contains_words(text: str, words: str) -> bool:
    return set(WORD.findall(words.casefold())) <= set(WORD.findall(text.casefold()))


def parse_record(row: TableRow) -> list[int | None]:
    """Return wins, losses and draws from their own columns or else from a "3-1-0" column."""
    counts = [parse_count(row, column) for column in COUNT_COLUMNS]
    win_draw_loss_text = row.get_value(Column.WIN_DRAW_LOSS_RECORD)
    text = win_draw_loss_text or row.get_value(Column.RECORD)
    compact_text = "".join(text.translate(DASHES).split())
    if None not in counts or compact_text in EMPTY_VALUES:
        return counts
    record = RECORD.fullmatch(compact_text)
    if not record or (win_draw_loss_text and not record[3]):
        raise row.create_error(
            f'has "{text:.20}" as its record. Write it like 3-1-0, in a column formatted as text.'
        )
    wins, second, third = (int(count) for count in record.groups(default="0"))
    return [wins, third, second] if win_draw_loss_text else [wins, second, third]


def parse_count(row: TableRow, column: Column) -> int | None:
    text = row.get_value(column)
    if text.translate(DASHES) in EMPTY_VALUES:
        return None
    count = parse_integer(text)
    if count is None or count > MAX_RECORD_COUNT:
        raise row.create_error(
            f'has "{text:.20}" as its {column}. Use a number from 0 to {MAX_RECORD_COUNT}.'
        )
    return count
