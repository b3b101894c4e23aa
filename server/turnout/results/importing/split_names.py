"""Handles a name that continues in the next cell, as in `1,Quill,Zoë` and `1  Zoë  Quill`."""

from collections.abc import Set
from dataclasses import dataclass, replace

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import NAME_COLUMNS, Column, identify_column
from turnout.results.importing.matching import normalize_name
from turnout.results.importing.tables import Table


@dataclass(frozen=True)
class NamedRow:
    number: int
    cells: list[str]
    line: str
    name: str
    next_cell: str = ""

    @property
    def last_value_index(self) -> int:
        return max(index for index, cell in enumerate(self.cells) if cell)

    def has_text_after_name(self) -> bool:
        return self.next_cell[:1].isalpha()

    def is_separated_by(self, *separators: str) -> bool:
        return any(self.name + separator + self.next_cell in self.line for separator in separators)

    def create_error(self) -> UnreadableStandingsError:
        return UnreadableStandingsError(
            f'Row {self.number} may have one name in two columns: "{self.name:.30}" and '
            f'"{self.next_cell:.30}". Write the whole name in one column, with no comma or '
            "double space, or remove the second value.",
            row_number=self.number,
        )


def join_split_names(table: Table, known_names: Set[str]) -> Table:
    """Join two cells that spell one of the normalized `known_names`; reject an ambiguous name."""
    columns = [identify_column(header) for header in table.headers]
    if Column.FIRST_NAME in columns or Column.LAST_NAME in columns:
        return table
    index = columns.index(Column.NAME if Column.NAME in columns else Column.USERNAME)
    later_numeric_columns = set(columns[index:]) - {*NAME_COLUMNS, Column.POINTS, None}
    rows = [
        NamedRow(number, cells, table.lines[number - 1] if table.lines else "", *pair)
        for number, cells in table.cells_by_row_number.items()
        if (pair := cells[index : index + 2]) and pair[0]
    ]
    names_without_row = known_names - {normalize_name(row.name) for row in rows}
    joined_cells = {}
    for row in rows:
        if full_name := find_full_name(row, names_without_row):
            # Without a surplus cell, joining leaves the row one value short, in an unknown column.
            is_shift_ambiguous = later_numeric_columns and len(row.cells) <= len(columns)
            if is_shift_ambiguous or normalize_name(row.name) in known_names:
                raise row.create_error()
            joined_cells[row.number] = [*row.cells[:index], full_name, *row.cells[index + 2 :]]
        elif row.has_text_after_name() and has_unquoted_comma(row, len(columns)):
            raise row.create_error()
    is_column_full = len(rows) > 1 and all(row.has_text_after_name() for row in rows)
    if joined_cells or not is_column_full:
        require_whole_names([row for row in rows if row.number not in joined_cells], known_names)
    return replace(table, cells_by_row_number=table.cells_by_row_number | joined_cells)


def find_full_name(row: NamedRow, known_names: Set[str]) -> str | None:
    # A number can be part of the name in "Player 2", but not in "Player,2".
    if row.has_text_after_name() or row.is_separated_by(" ", "  "):
        for full_name in (f"{row.name} {row.next_cell}", f"{row.name}, {row.next_cell}"):
            if normalize_name(full_name) in known_names:
                return full_name
    return None


def has_unquoted_comma(row: NamedRow, header_count: int) -> bool:
    """Whether the comma after the name is a surplus one, or the only one with a space after it."""
    if len(row.cells) > header_count:
        return row.is_separated_by(",", ", ")
    return row.is_separated_by(", ") and row.line.count(", ") == 1


def require_whole_names(rows: list[NamedRow], known_names: Set[str]) -> None:
    """Reject the table when all text in the column after the name can be the rest of a name."""
    text_rows = [row for row in rows if row.has_text_after_name()]
    last_value_index = max(
        (row.last_value_index for row in rows if not row.has_text_after_name()), default=0
    )
    if text_rows and all(can_be_split(row, known_names, last_value_index) for row in text_rows):
        raise text_rows[0].create_error()


def can_be_split(row: NamedRow, known_names: Set[str], last_value_index: int) -> bool:
    """True for "Ada  Lovelace" and "Lovelace,Ada", not for "Ada,dropped" or "Ada Lovelace,Paid"."""
    is_known = any(normalize_name(cell) in known_names for cell in (row.name, row.next_cell))
    if is_known or row.name.islower() != row.next_cell.islower():
        return False
    if row.is_separated_by(",", ", "):
        # A comma in the name would move the row's last value past that of the other rows.
        return " " not in row.name and row.last_value_index > last_value_index
    return row.is_separated_by("  ")
