"""Rejects a CSV row whose name an unquoted comma may have split, as in `1,Quill, Zoë,`."""

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import NAME_COLUMNS, identify_column
from turnout.results.importing.numbers import parse_placement


def require_quoted_names(
    text: str, headers: list[str], cells_by_row_number: dict[int, list[str]]
) -> None:
    name_indexes = [
        index for index, header in enumerate(headers) if identify_column(header) in NAME_COLUMNS
    ]
    lines = {line.strip() for line in text.splitlines()}
    for row_number, cells in cells_by_row_number.items():
        if any(is_name_split(cells, index, len(headers), lines) for index in name_indexes):
            raise UnreadableStandingsError(
                f"Row {row_number} may have a comma in its name. "
                "Put the name in quotation marks, or remove the extra comma or space.",
                row_number=row_number,
            )


def is_name_split(cells: list[str], name_index: int, header_count: int, lines: set[str]) -> bool:
    """Whether text follows the name, with a surplus cell or after the row's only ", "."""
    leading_cells, trailing_cells = cells[: name_index + 1], cells[name_index + 1 :]
    next_cell = next(iter(trailing_cells), "")
    if not any(map(str.isalpha, next_cell)) or parse_placement(next_cell):
        return False
    spaced_line = f"{','.join(leading_cells)}, {','.join(trailing_cells)}"
    return len(cells) > header_count or spaced_line in lines
