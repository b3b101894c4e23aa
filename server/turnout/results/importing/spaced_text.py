"""Splits a report whose columns are separated by spaces, whether or not they are aligned."""

import itertools
import re

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import (
    MAX_COLUMN_COUNT,
    NAME_COLUMNS,
    PLACEMENT_COLUMNS,
    identify_column,
    is_header_row,
)
from turnout.results.importing.numbers import parse_leading_placement, parse_placement

ALIGNED_CELL = re.compile(r"\S+(?: \S+)*")
DOUBLE_SPACED_NAME = re.compile(r"(?<!\S)\S+(?: {1,2}\S+)*")
CELL_GAP = re.compile(r"(?<=\S) {2,}(?=\S)")
UNALIGNED_HEADER_CELL = re.compile(
    r"(?:(?:match(?:es)?|games?|final|total|victory) \S+|(?:player|full|display|user) name|\S+)"
    r"(?: %| \d+\b)?",
    re.IGNORECASE,
)
NUMERIC_CELL = re.compile(r"[-\N{EN DASH}+#\d.,%/🥇🥈🥉]+(?:st|nd|rd|th)?", re.IGNORECASE)
# Tells a title such as "Players by rank" or "Event # 12, 8 players" from a header line.
TITLE_PHRASE = re.compile(r"\bby\b|[#:] ?\d|\d players|players? standings", re.IGNORECASE)
# French and German write "55,6 %".
SPACE_BEFORE_PERCENT = re.compile(r"\s(?=%)")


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
        self.columns = [identify_column(header) for header in self.headers]
        self.gaps = set(CELL_GAP.findall(header_line))

    @property
    def name_index(self) -> int:
        return [column in NAME_COLUMNS for column in self.columns].index(True)

    def is_player_line(self, line: str) -> bool:
        cells = self.split_by_position(line) or self.split_by_count(line) or []
        return any(
            column in PLACEMENT_COLUMNS and parse_placement(cell)
            for column, cell in zip(self.columns, cells, strict=False)
        )

    def split_line(self, line: str, row_number: int) -> list[str]:
        """Return one cell per header, or no cells for a page's header or footer."""
        if cells := self.split_by_position(line) or self.split_by_count(line):
            return cells
        if self.is_note(line):
            return []
        raise create_cell_count_error(row_number)

    def split_by_position(self, line: str) -> list[str] | None:
        line = self.collapse_name_spaces(line)
        cells = ALIGNED_CELL.findall(line)
        return cells if len(cells) == len(self.headers) else self.split_by_alignment(line)

    def collapse_name_spaces(self, line: str) -> str:
        """In an aligned line, a double space within the name's column does not separate cells."""
        has_fixed_separator = len(self.gaps.union(CELL_GAP.findall(line))) == 1
        name_span, *later_spans = self.spans[self.name_index :]
        column_end = later_spans[0].start if later_spans else len(line)
        cell_ends = (cell.end() for cell in ALIGNED_CELL.finditer(line))
        name_end = max((end for end in cell_ends if end <= column_end), default=0)
        name = DOUBLE_SPACED_NAME.match(line, name_span.start, name_end)
        if has_fixed_separator or not name:
            return line
        collapsed_name = " ".join(name[0].split()).ljust(len(name[0]))
        return line[: name.start()] + collapsed_name + line[name.end() :]

    def split_by_alignment(self, line: str) -> list[str] | None:
        cells = [""] * len(self.headers)
        for match in ALIGNED_CELL.finditer(line):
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
        words = split_words(line)
        name_start = self.name_index
        name_end = name_start + len(words) - len(self.headers) + 1
        leading, trailing = words[:name_start], words[name_end:]
        if name_end <= name_start or not all(map(NUMERIC_CELL.fullmatch, leading + trailing)):
            return None
        return [*leading, " ".join(words[name_start:name_end]), *trailing]

    def is_note(self, line: str) -> bool:
        """Whether `line` has neither a placement at its start nor a player's numbers at its end."""
        trailing_count = len(self.headers) - self.name_index - 1
        return (
            self.columns[0] in PLACEMENT_COLUMNS
            and trailing_count > 0
            and parse_leading_placement(line) is None
            and not all(map(NUMERIC_CELL.fullmatch, split_words(line)[-trailing_count:]))
        )


def create_cell_count_error(row_number: int) -> UnreadableStandingsError:
    return UnreadableStandingsError(
        f"Row {row_number} doesn't have one value under each heading.", row_number=row_number
    )


def split_words(line: str) -> list[str]:
    return SPACE_BEFORE_PERCENT.sub("", line).split()


def find_header_index(lines: list[str]) -> int | None:
    """Of the lines that could be the header, such as "The Players Place", choose the likeliest."""
    scores_by_index = {}
    for index, (line, next_line) in enumerate(itertools.pairwise([*lines, ""])):
        if len(line.split()) > MAX_COLUMN_COUNT or TITLE_PHRASE.search(line):
            continue
        layout = SpacedLayout(line)
        if is_header_row(layout.headers):
            known_column_count = sum(column is not None for column in layout.columns)
            scores_by_index[index] = (layout.is_player_line(next_line), known_column_count)
    return max(scores_by_index, key=lambda index: scores_by_index[index], default=None)
