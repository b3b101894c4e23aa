"""Reads names, placements and records from the cells of a standings table."""

import re
from collections import defaultdict
from dataclasses import dataclass

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import NAME_COLUMNS, Column, identify_column
from turnout.results.importing.tables import Table
from turnout.schemas.results import MAX_IMPORTED_NAME_LENGTH, MAX_RECORD_COUNT

NUMBER = re.compile(r"\d{1,4}(?:[.,]\d{1,2})?(?:e\+0?\d)?", re.IGNORECASE)
ORDINAL_AFFIX = re.compile(r"^# ?| ?(?:st|nd|rd|th|[.)º°])$", re.IGNORECASE)
# No leading zeros and no four-digit part: those are records that a spreadsheet turned into dates.
RECORD = re.compile(r"([1-9]?\d)[-/]([1-9]?\d)(?:[-/]([1-9]?\d))?")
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
    standings: dict[int, StandingsRow] = {}
    for row_number, cells in table.cells_by_row_number.items():
        row = TableRow(row_number, cells, indexes_by_column)
        if any(cells[len(table.headers) :]) and not row.has_only_numbers_after_name():
            raise row.create_error("has more values than there are headings.")
        if standing := parse_row(row):
            if standing.placement in standings:
                raise row.create_error(
                    f"repeats rank {standing.placement}. Give every player their own rank."
                )
            standings[standing.placement] = standing
    if not standings:
        raise UnreadableStandingsError("There are no players below the headings.", row_count=0)
    return [standings[placement] for placement in sorted(standings)]


def index_columns(headers: list[str]) -> dict[Column, list[int]]:
    indexes_by_column: dict[Column, list[int]] = defaultdict(list)
    for index, header in enumerate(headers):
        if column := identify_column(header):
            indexes_by_column[column].append(index)
    row_number_indexes = indexes_by_column.pop(Column.ROW_NUMBER, [])
    indexes_by_column.setdefault(Column.PLACEMENT, row_number_indexes)
    for column, indexes in indexes_by_column.items():
        if len(indexes) > 1 and column not in REPEATABLE_COLUMNS:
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
    placement = parse_integer(ORDINAL_AFFIX.sub("", placement_text))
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
    full_name = f"{row.get_value(Column.FIRST_NAME)} {row.get_value(Column.LAST_NAME)}".strip()
    names = [*row.get_values(Column.NAME), full_name, *row.get_values(Column.USERNAME)]
    if any(len(name) > MAX_IMPORTED_NAME_LENGTH for name in names):
        raise row.create_error(f"has a name of more than {MAX_IMPORTED_NAME_LENGTH} characters.")
    return tuple(" ".join(name.split()) for name in names if name)


def parse_record(row: TableRow) -> list[int | None]:
    """Return wins, losses and draws from their own columns or else from a "3-1-0" column."""
    counts = [parse_count(row, column) for column in COUNT_COLUMNS]
    text = row.get_value(Column.RECORD)
    compact_text = "".join(text.translate(DASHES).split())
    if None not in counts or compact_text in EMPTY_VALUES:
        return counts
    record = RECORD.fullmatch(compact_text)
    if not record:
        raise row.create_error(
            f'has "{text:.20}" as its record. Write it like 3-1-0, in a column formatted as text.'
        )
    return [int(count) for count in record.groups(default="0")]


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


def parse_integer(text: str) -> int | None:
    """Read a whole number in any of a spreadsheet's formats: "3", "3,00" or "3.0E+00"."""
    if not NUMBER.fullmatch(text):
        return None
    number = float(text.replace(",", "."))
    return int(number) if number.is_integer() else None
