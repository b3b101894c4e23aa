"""Tells a "#" column that holds placements from one that numbers a sign-up list."""

import itertools
from collections.abc import Mapping

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import Column, identify_column
from turnout.results.importing.numbers import parse_placement


def validate_row_numbering(headers: list[str], cells_by_placement: Mapping[int, list[str]]) -> None:
    """Reject placements from a "#" column when another column gives a different order."""
    columns = [identify_column(header) for header in headers]
    if Column.PLACEMENT in columns:
        return
    number_header = headers[columns.index(Column.ROW_NUMBER)]
    rows = (cells[: len(headers)] for _, cells in sorted(cells_by_placement.items()))
    for header, *cells in itertools.zip_longest(headers, *rows, fillvalue=""):
        numbers = [number for cell in cells if (number := parse_placement(cell)) is not None]
        if contradicts_row_order(identify_column(header), numbers):
            raise UnreadableStandingsError(
                f'"{number_header}" and "{header}" give different orders. '
                'Put the placements in a column headed "Rank".',
                headers=[number_header, header],
            )


def contradicts_row_order(column: Column | None, numbers: list[int]) -> bool:
    if column in (Column.POINTS, Column.WINS):
        return numbers != sorted(numbers, reverse=True)
    placements = list(range(1, len(numbers) + 1))
    return column is None and sorted(numbers) == placements and numbers != placements
