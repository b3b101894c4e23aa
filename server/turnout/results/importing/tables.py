"""Finds the standings table in a workbook, delimited text or a plain-text report."""

import csv
import io
import itertools
import math
import re
import zipfile
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

import charset_normalizer
import openpyxl
from openpyxl.worksheet.worksheet import Worksheet

from turnout.middleware import MAX_STANDINGS_FILE_BYTES, check_file_size
from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.columns import (
    MAX_COLUMN_COUNT,
    NAME_COLUMNS,
    PLACEMENT_COLUMNS,
    identify_column,
    is_header_row,
)
from turnout.results.importing.spaced_text import SpacedLayout, find_header_index

MAX_UNCOMPRESSED_BYTES = 10 * MAX_STANDINGS_FILE_BYTES
MAX_ROW_COUNT = 2000
MAX_SHEET_ROW_NUMBER = 5 * MAX_ROW_COUNT
MAX_HEADER_ROW_NUMBER = 100
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = "\t,;|"
ZIP_SIGNATURE = b"PK\x03\x04"
LETTER_OR_DIGIT = re.compile(r"[^\W_]")
# Code fences, and the invisible characters that come with text copied from a chat or a web page.
PASTE_ARTIFACTS = re.compile(r"```|[\xad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")


@dataclass(frozen=True)
class Table:
    headers: list[str]
    # Row numbers count from the top of the file, as the organizer's spreadsheet shows them.
    cells_by_row_number: dict[int, list[str]]
    # The source text. A workbook has none.
    lines: Sequence[str] = ()


def read_table(content: bytes) -> Table:
    check_file_size(len(content), MAX_STANDINGS_FILE_BYTES)
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_table(content)
    # The last three options turn off scoring as prose, which misreads UTF-8 names like "xX™Xx".
    decoded = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, steps=1, chunk_size=1, threshold=math.inf
    ).best()
    if decoded is None:
        raise create_file_type_error()
    return read_text_table(str(decoded))


def read_text_table(text: str) -> Table:
    if "\0" in text:
        raise create_file_type_error()
    text = PASTE_ARTIFACTS.sub("", text).replace("\N{NO-BREAK SPACE}", " ")
    if not LETTER_OR_DIGIT.search(text):
        raise UnreadableStandingsError("These standings are empty.", row_count=0)
    for delimiter in DELIMITERS:
        if table := find_delimited_table(text, delimiter):
            return table
    if table := find_spaced_table(text.splitlines()):
        return table
    raise create_missing_column_error(text)


def read_workbook_table(content: bytes) -> Table:
    sheets = read_sheets(content)
    tables = {title: table for title, rows in sheets.items() if (table := find_table(rows))}
    if len(tables) > 1:
        raise UnreadableStandingsError(
            f"Several sheets have standings: {', '.join(tables)}. Paste the one for this event.",
            sheet_titles=list(tables),
        )
    if not tables:
        # A report pasted into a sheet, or a CSV file of another locale, has each line in one cell.
        lines = ("\t".join(row).rstrip() for rows in sheets.values() for row in rows)
        return read_text_table("\n".join(lines))
    return tables.popitem()[1]


def read_sheets(content: bytes) -> dict[str, list[list[str]]]:
    """Return the rows of each visible sheet, by its title."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            byte_count = sum(entry.file_size for entry in archive.infolist())
        if byte_count <= MAX_UNCOMPRESSED_BYTES:
            workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
            return {
                sheet.title: read_sheet_rows(sheet)
                for sheet in workbook.worksheets
                if sheet.sheet_state == "visible"
            }
    # openpyxl has no base exception: a damaged part raises whatever its parser raises.
    except Exception as error:
        raise create_file_type_error() from error
    raise UnreadableStandingsError(
        "This workbook is too large. Save the standings sheet as CSV.",
        max_uncompressed_bytes=MAX_UNCOMPRESSED_BYTES,
    )


def read_sheet_rows(sheet: Worksheet) -> list[list[str]]:
    return [
        ["" if value is None else str(value) for value in values] if any(values) else []
        for values in sheet.iter_rows(
            min_row=1, max_row=MAX_SHEET_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True
        )
    ]


def find_table(rows: Iterable[list[str]]) -> Table | None:
    numbered_rows = enumerate(rows, start=1)
    for _, cells in itertools.islice(numbered_rows, MAX_HEADER_ROW_NUMBER):
        if is_header_row(cells[:MAX_COLUMN_COUNT]):
            return build_table(cells, numbered_rows)
    return None


def find_delimited_table(text: str, delimiter: str) -> Table | None:
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    try:
        table = find_table(reader)
    except csv.Error as error:
        raise create_quotation_error(reader.line_num) from error
    if table is None:
        return None
    for row_number, cells in table.cells_by_row_number.items():
        # An unclosed quotation mark makes the rows below it part of one cell.
        continuations = (cell.partition("\n")[2] for cell in cells)
        if any(lines.count(delimiter) >= len(table.headers) // 2 for lines in continuations):
            raise create_quotation_error(row_number)
    return replace(table, lines=text.splitlines())


def find_spaced_table(lines: list[str]) -> Table | None:
    numbered_lines = [item for item in enumerate(lines, start=1) if LETTER_OR_DIGIT.search(item[1])]
    header_index = find_header_index([line for _, line in numbered_lines[:MAX_HEADER_ROW_NUMBER]])
    if header_index is None:
        return None
    _, header_line = numbered_lines[header_index]
    layout = SpacedLayout(header_line)
    rows = (
        (row_number, layout.split_line(line, row_number))
        for row_number, line in numbered_lines[header_index:]
        if line.split() != header_line.split()
    )
    return replace(build_table(layout.headers, rows), lines=lines)


def build_table(headers: list[str], numbered_rows: Iterable[tuple[int, list[str]]]) -> Table:
    """Leave out empty rows, ruled lines and repeated headers."""
    if any(headers[MAX_COLUMN_COUNT:]):
        raise UnreadableStandingsError(
            f"Standings can have at most {MAX_COLUMN_COUNT} columns.",
            max_column_count=MAX_COLUMN_COUNT,
        )
    data_rows = (
        (row_number, [cell.strip() for cell in cells])
        for row_number, cells in numbered_rows
        if LETTER_OR_DIGIT.search("".join(cells)) and cells != headers
    )
    cells_by_row_number = dict(itertools.islice(data_rows, MAX_ROW_COUNT + 1))
    if len(cells_by_row_number) > MAX_ROW_COUNT:
        raise UnreadableStandingsError(
            f"Standings can have at most {MAX_ROW_COUNT:,} rows.", max_row_count=MAX_ROW_COUNT
        )
    return Table([header.strip() for header in headers], cells_by_row_number)


def create_quotation_error(row_number: int) -> UnreadableStandingsError:
    return UnreadableStandingsError(
        f"Row {row_number} is too long. Look for a missing quotation mark.", row_number=row_number
    )


def create_file_type_error() -> UnreadableStandingsError:
    return UnreadableStandingsError(
        "This file can't be read. Save it as CSV, text or .xlsx and try again.",
        supported_types=["csv", "tsv", "txt", "xlsx"],
    )


def create_missing_column_error(text: str) -> UnreadableStandingsError:
    columns = {identify_column(word) for word in set(re.findall(r"[\w#]+", text))}
    missing_headers = [
        header
        for header, accepted_columns in (("Rank", PLACEMENT_COLUMNS), ("Name", NAME_COLUMNS))
        if not columns & accepted_columns
    ]
    if not missing_headers:
        return UnreadableStandingsError(
            "No row of headings with Rank and Name was found. "
            "Put the headings on one line, and each player on a line below them.",
            missing_columns=["Rank", "Name"],
        )
    return UnreadableStandingsError(
        f"No {' or '.join(missing_headers)} column was found. "
        "Include the row of headings above the players.",
        missing_columns=missing_headers,
    )
