"""Splits a report whose columns are separated by spaces, whether or not they are aligned."""

import re

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import (
    NAME_COLUMNS,
    PLACEMENT_COLUMNS,
    identify_column,
)

ALIGNED_CELL = re.compile(r"\S+(?: \S+)*")
UNALIGNED_HEADER_CELL = re.compile(
    r"(?:(?:match(?:es)?|games?|final|total|victory) \S+|(?:player|full|display|user) name|\S+)"
    r"(?: %| \d+\b)?",
    re.IGNORECASE,
)
NUMERIC_CELL = re.compile(r"[-\N{EN DASH}+#\d.,%/]+(?:st|nd|rd|th)?", re.IGNORECASE)


class SpacedLayout:
    """The columns that a header line defines."""

    def __init__(self, header_line: str) -> None:
        self.headers: list[str] = []
        self.spans: list[range] = []
        for cell in ALIGNED_CELL.finditer(header_line):
            # Headers such as "Points OMW%" may be one space apart even in an aligned report.
            parts = UNALIGNED_HEADER_CELL.finditer(header_line, *cell.span())
            for header in [cell] if identify_column(cell[0]) else parts:
                self.headers.append(header[0])
                self.spans.append(range(*header.span()))

    def split_line(self, line: str, row_number: int) -> list[str]:
        """Return one cell per header, or no cells for a footer."""
        if cells := self.split_by_position(line) or self.split_by_count(line):
            return cells
        if self.is_footer(line):
            return []
        raise UnreadableStandingsError(
            f"Row {row_number} doesn't have one value under each heading.", row_number=row_number
        )

    def split_by_position(self, line: str) -> list[str] | None:
        matches = list(ALIGNED_CELL.finditer(line))
        if len(matches) == len(self.headers):
            return [match[0] for match in matches]
        cells = [""] * len(self.headers)
        for match in matches:
            indexes = [
                index
                for index, span in enumerate(self.spans)
                if match.start() < span.stop and span.start < match.end()
            ]
            if len(indexes) != 1 or cells[indexes[0]]:
                return None
            cells[indexes[0]] = match[0]
        return cells

    def split_by_count(self, line: str) -> list[str] | None:
        """Give every column but the name one numeric word, and the name the remaining words."""
        words = line.split()
        name_start = [identify_column(header) in NAME_COLUMNS for header in self.headers].index(
            True
        )
        name_end = name_start + len(words) - len(self.headers) + 1
        leading, trailing = words[:name_start], words[name_end:]
        if name_end <= name_start or not all(map(NUMERIC_CELL.fullmatch, leading + trailing)):
            return None
        return [*leading, " ".join(words[name_start:name_end]), *trailing]

    def is_footer(self, line: str) -> bool:
        """Whether `line` starts and ends with words where a player's row has numbers."""
        words = line.split()
        return (
            identify_column(self.headers[0]) in PLACEMENT_COLUMNS
            and identify_column(self.headers[-1]) not in NAME_COLUMNS
            and not NUMERIC_CELL.fullmatch(words[0])
            and not NUMERIC_CELL.fullmatch(words[-1])
        )
