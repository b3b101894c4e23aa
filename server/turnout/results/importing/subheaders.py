"""Handles a header of two rows, such as `Rank,Name,Matches` above `,,W,L,D`."""

import itertools
import re
from dataclasses import replace

from turnout.results.importing.columns import (
    NAME_COLUMNS,
    PLACEMENT_COLUMNS,
    RECORD_COLUMNS,
    identify_column,
)
from turnout.results.importing.tables import Table

# The wins under "Games" or "Opponents" are not the player's match wins.
IGNORED_GROUP_HEADER = re.compile(r"game|opp", re.IGNORECASE)


def merge_subheaders(table: Table) -> Table:
    """Merge the first row into the headers when it names record columns and no player."""
    row_number, subheaders = min(table.cells_by_row_number.items(), default=(0, []))
    if not is_subheader_row(subheaders, table.headers):
        return table
    headers = []
    group_header = ""
    for header, subheader in itertools.zip_longest(table.headers, subheaders, fillvalue=""):
        # A merged cell has its text in its first column only.
        group_header = header or group_header
        is_record_column = identify_column(subheader) in RECORD_COLUMNS
        if is_record_column and not IGNORED_GROUP_HEADER.match(group_header):
            headers.append(subheader)
        elif subheader and not header:
            headers.append(f"{group_header} {subheader}")
        else:
            headers.append(header)
    rows = {key: cells for key, cells in table.cells_by_row_number.items() if key != row_number}
    return replace(table, headers=headers, cells_by_row_number=rows)


def is_subheader_row(cells: list[str], headers: list[str]) -> bool:
    has_player = any(
        cell and identify_column(header) in PLACEMENT_COLUMNS | NAME_COLUMNS
        for header, cell in zip(headers, cells, strict=False)
    )
    return not has_player and any(identify_column(cell) in RECORD_COLUMNS for cell in cells)
