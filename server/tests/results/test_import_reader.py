import csv
import io
import re
import zipfile
from datetime import date
from pathlib import Path

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.matching import match_names
from turnout.results.importing.service import read_standings
from turnout.results.importing.tables import MAX_ROW_COUNT, MAX_UNCOMPRESSED_BYTES

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
REPORT_SAMPLE = "eventlink-report.txt"
DELIMITERS_BY_SAMPLE = {
    "melee-export.csv": ",",
    "spreadsheet.csv": ",",
    "spreadsheet-semicolons.csv": ";",
}
SAMPLES = [REPORT_SAMPLE, *DELIMITERS_BY_SAMPLE]
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252"]
EXPECTED_ROWS = [
    (1, "Zoë Quill", 3, 0, 0),
    (2, "Player 2", 1, 1, 1),
    (3, "Rook O'Dice", 1, 2, 0),
    (4, "mothlight", 0, 2, 1),
]


def get_expected_rows(sample):
    return [
        (*row[:2], None, None, None) if sample == REPORT_SAMPLE else row for row in EXPECTED_ROWS
    ]


def read_sample_text(sample):
    return (SAMPLE_DIRECTORY / sample).read_text(encoding="utf-8-sig")


def read_sample_cells(sample):
    lines = read_sample_text(sample).splitlines()
    return list(csv.reader(lines, delimiter=DELIMITERS_BY_SAMPLE[sample]))


def read_matched_rows(source):
    display_names = {name: name for _, name, *_ in EXPECTED_ROWS}
    rows = read_standings(source, display_names)
    matches = match_names([row.names for row in rows], display_names, remembered_ids={})
    return [
        (row.placement, match.registration_id, row.wins, row.losses, row.draws)
        for row, match in zip(rows, matches, strict=True)
    ]


def build_workbook(*sheets):
    workbook = openpyxl.Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append([int(cell) if str(cell).isdigit() else cell for cell in row])
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_archive(content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", content)
    return buffer.getvalue()


def get_error_message(source):
    with pytest.raises(UnreadableStandingsError) as error:
        read_standings(source)
    return error.value.user_message


@pytest.mark.parametrize("sample", SAMPLES)
def test_sample_is_read(sample):
    assert read_matched_rows((SAMPLE_DIRECTORY / sample).read_bytes()) == get_expected_rows(sample)


@pytest.mark.parametrize("sample", SAMPLES)
@pytest.mark.parametrize("encoding", ENCODINGS)
@pytest.mark.parametrize(
    "transform",
    [
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(lambda text: text.replace("\n", "\r"), id="CR"),
        pytest.param(str.upper, id="upper case"),
        pytest.param(str.lower, id="lower case"),
        pytest.param(
            lambda text: f"Players by rank\nEvent # 12, 4 players\n{text}", id="title rows"
        ),
        pytest.param(lambda text: text.replace("\n", "\n\n"), id="empty rows"),
        pytest.param(lambda text: f"{text}\nPrinted at Pip & Pawn", id="footer"),
        pytest.param(lambda text: f"sep=;\n{text}", id="separator line"),
    ],
)
def test_sample_is_read_after_saving_again(sample, encoding, transform):
    content = transform(read_sample_text(sample)).encode(encoding)

    assert read_matched_rows(content) == get_expected_rows(sample)


@pytest.mark.parametrize("sample", DELIMITERS_BY_SAMPLE)
@pytest.mark.parametrize("delimiter", ",;\t|")
def test_sample_is_read_with_another_delimiter_and_column_order(sample, delimiter):
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows(
        row[::-1] for row in read_sample_cells(sample)
    )

    assert read_matched_rows(buffer.getvalue()) == EXPECTED_ROWS


@pytest.mark.parametrize("sample", DELIMITERS_BY_SAMPLE)
def test_sample_is_read_from_a_workbook(sample):
    assert read_matched_rows(build_workbook(read_sample_cells(sample))) == EXPECTED_ROWS


@pytest.mark.parametrize("sample", SAMPLES)
def test_sample_is_read_from_a_workbook_with_each_line_in_one_cell(sample):
    workbook = build_workbook([[line] for line in read_sample_text(sample).splitlines()])

    assert read_matched_rows(workbook) == get_expected_rows(sample)


@pytest.mark.parametrize("separator", [" ", "  ", "\t", "\N{NO-BREAK SPACE}"])
def test_report_is_read_without_its_alignment(separator):
    text = re.sub(" {2,}", separator, read_sample_text(REPORT_SAMPLE))

    assert read_matched_rows(text) == get_expected_rows(REPORT_SAMPLE)


@pytest.mark.parametrize("title", ["Last Place Draft", "No Ban List for new players"])
def test_event_title_with_header_words_is_not_the_header(title):
    text = read_sample_text(REPORT_SAMPLE).replace("Friday Draft", title)

    assert read_matched_rows(text) == get_expected_rows(REPORT_SAMPLE)


def test_report_is_read_across_a_printed_page_break():
    *first_page, last_line = read_sample_text(REPORT_SAMPLE).splitlines()
    page_break = ["about:blank 1/2", "09.01.27, 22:41 Round 3 Standings", *first_page[:7]]

    text = "\n".join([*first_page, *page_break, last_line, "Page 2 of 2"])

    assert read_matched_rows(text) == get_expected_rows(REPORT_SAMPLE)


@pytest.mark.parametrize("footer", ["1", "1 of 1 1/9/27, 10:41 PM"])
def test_page_number_below_a_report_is_ignored(footer):
    text = read_sample_text(REPORT_SAMPLE) + footer

    assert read_matched_rows(text) == get_expected_rows(REPORT_SAMPLE)


def test_unused_rows_of_a_numbered_template_are_ignored():
    text = read_sample_text("spreadsheet.csv") + "5,,,,\n6,,0,0,0\n"

    assert read_matched_rows(text) == EXPECTED_ROWS


@pytest.mark.parametrize(
    "text",
    [
        "Rank,Name,Matches,,\n,,W,L,D\n1,Ada,3,1,0",
        "Rank,Name,Matches\n,,Won,Drawn,Lost\n1,Ada,3,0,1",
        "Rank,Name,Record,,,Points\n,,W,L,D,\n1,Ada,3,1,0,9",
        "Rank,Name,Games,,Matches,,\n,,W,L,W,L,D\n1,Ada,7,2,3,1,0",
        "Rank,Name,Swiss\n,,W-L-D,OMW%\n1,Ada,3-1-0,55",
    ],
)
def test_record_is_read_under_a_two_row_header(text):
    [row] = read_standings(text)

    assert (row.wins, row.losses, row.draws) == (3, 1, 0)


def test_record_is_read_under_a_two_row_header_of_a_workbook():
    rows = [["Rank", "Name", "Matches"], [None, None, "W", "L", "D"], [1, "Ada", 3, 1, 0]]

    [row] = read_standings(build_workbook(rows))

    assert (row.wins, row.losses, row.draws) == (3, 1, 0)


def test_row_numbers_are_placements_when_the_other_columns_agree():
    rows = read_standings("#,Name,Points,W,Table\n2,Bo,3,1,1\n1,Ada,9,3,1")

    assert [(row.placement, *row.names) for row in rows] == [(1, "Ada"), (2, "Bo")]


@pytest.mark.parametrize(
    "text",
    [
        "Rank Name\n2 Player 2",
        "Rank Name Points\n2 Player 2 4",
        "Rank Player Name Match Points OMW %\n2 Player 2 4 55.5%",
        "Rank Name Round 1 Round 2\n2 Player 2 3 1",
        "Rank Name Points OMW% GW%\n2 Player 2 4 55,6 % 50,0\N{NARROW NO-BREAK SPACE}%",
        "Name Rank\nPlayer 2 2nd",
        "The Players Place\nRank Name\n2 Player 2",
        "Rank,Name,Surname\n2,Player,2",
        "Rank,Name,First name\n2,2,Player",
        "Rank,Name,First name\n2,Player 2,Player",
        "Rank\tPlayers/Teams\tGame Record\n2\tPlayer 2\t6-1-0",
        "Rank   Name        Pod   Points\n2      Player 2          4",
        "Rank   Name        Pod   Points\n2      Player  2         4",
        "Rank   Name        Points\n2      Player 2    DQ",
        "#  Participant name  Points\n2  Player 2  4",
        "Rank  Name  Deck\n2  Player 2  Red",
        "Rank,Name,Points\n2,Player 2,4,",
        "Rank, Name, Deck\n2, Player 2, Red",
        "```Rank,Name\n2,Player 2```",
        "Rank Name\n🥈 Player 2",
        "Rank\tName\n\N{LEFT-TO-RIGHT MARK}2\tPlay\N{SOFT HYPHEN}er 2",
        "#,Name,Rank\n1,Player 2,2",
        "#,Username\n#2,Player 2",
        "Pos.,Last name,First name,Win %\n2.,2,Player,50",
        'Rank;Name\n2,00E+00;"Player\n2"',
        "Rank,Name,Wins\n\N{FULLWIDTH DIGIT TWO},Player 2,n/a\nTotal,,1",
    ],
)
def test_layout_without_a_record_is_read(text):
    assert read_matched_rows(text) == [(2, "Player 2", None, None, None)]


@pytest.mark.parametrize(
    "text",
    [
        "Finish,Participant,Won,Lost,Tied\n2,Player 2,3,1,0",
        "Place Player W/L\n2 Player 2 3–1",
        "Rank,Name,Win/Loss/Draw\n2,Player 2,3/1/0",
        "Standing\tName\tMatch Record\n2\tPlayer 2\t3/1/0 (9)",
        "Rank,Name,Record (W-D-L)\n2,Player 2,3-0-1",
    ],
)
def test_record_is_read_under_its_synonyms(text):
    assert read_matched_rows(text) == [(2, "Player 2", 3, 1, 0)]


@pytest.mark.parametrize(
    "text",
    [
        "Rank   Name          Pod   Points\n1      Zoë  Quill          9",
        "Rank   Name          Points   Deck\n1      Zoë  Quill    9",
        "Rank  Name        Points  Deck\n1     Zoë  Quill  9",
        "Rank  Player name  Deck\n1     Zoë  Quill",
        "Rank   Pod   Name          Points\n1            Zoë  Quill    9",
        "Rank   Pod   Name\n1            Zoë  Quill",
    ],
)
def test_double_spaced_name_beside_a_blank_cell_is_read_whole(text):
    [row] = read_standings(text)

    assert row.names == ("Zoë Quill",)


@given(st.text(st.characters(categories=["L"]), min_size=1, max_size=24))
def test_utf8_name_in_any_script_is_read_unchanged(name):
    [row] = read_standings(f"Rank,Name\n1,{name}".encode())

    assert row.names == (name,)


@pytest.mark.parametrize("encoding", ENCODINGS)
def test_name_with_symbols_is_decoded_unchanged(encoding):
    [row] = read_standings("#,Name\n1,xX™Xx".encode(encoding))

    assert row.names == ("xX™Xx",)


@pytest.mark.parametrize(
    ("source", "expected_text"),
    [
        (b"", "empty"),
        (b"\x89PNG\r\n\x1a\n\x00\x00", "can't be read"),
        (b"PK\x03\x04 damaged", "can't be read"),
        ("Name,Wins\nAda,3", "No Rank column"),
        ("Rank,Wins\n1,3", "No Name column"),
        ("Rank,Name\n", "no players"),
        ("Rank,Place,Name\n1,2,Ada", 'Both "Rank" and "Place"'),
        ("Title\nRank,Name\n\nfirst,Ada", 'Row 4 has "first" as its rank'),
        ("Rank,Name\n0,Ada", 'Row 2 has "0" as its rank'),
        ("Rank,Name\n,Ada", "Row 2 has a name but no rank"),
        ("Rank,Name\n1,", "Row 2 has a rank but no name"),
        ("Rank,Name\n1,Ada\n1,Bo", "Row 3 repeats rank 1"),
        ("Rank,Name,Wins\n1,Ada,2.5", 'Row 2 has "2.5" as its wins'),
        ("Rank,Name,Record\n1,Ada,1/1/2001", 'Row 2 has "1/1/2001" as its record'),
        ("Rank,Name,Wins\n1,Ada,2,5", "Row 2 has more values"),
        ('Rank,Name,Notes\n1,Ada,"paid\n2,Bo,late', "Row 2 is too long"),
        ("Rank,Name\n1,Ada\n2;Bo", "Row 3 doesn't have one value under each heading"),
        ("Place Name\n1. Ada Lee\n2) Bo", "Row 3 doesn't have one value under each heading"),
        ("Rank  Name  Deck\n1     Ada   Red\nT2 Bo Kim Blue", "Row 3 doesn't have one value"),
        ("Rank Name Points OMW%\n1 Ada 9 50\nBo Kim 6 50", "Row 3 doesn't have one value"),
        ("Rank  Name  Deck\n1  Ada  Red\n2-3 Bo Kim Blue", "Row 3 doesn't have one value"),
        ("Rank  Name  Deck\n🥇 Ada Lee Red\n2  Bo  Blue", "Row 2 doesn't have one value"),
        ("Rank\tName\t\tW\tL\n1\tAda Lovelace\t3\t0", "Row 2 doesn't have one value"),
        ("Player Standings\n1. Ada 9\n2. Bo 4", "No row of headings"),
        ("Rank\nName\n1\nAda", "Put the headings on one line"),
        ("Rank,Name,,Player,Paid\n1,Ada,,Bo,yes", 'Both "Name" and "Player"'),
        ("#,Name,Points\n1,Ada,3\n2,Bo,9", '"#" and "Points" give different orders'),
        ("Nr;Name;Platz\n1;Ada;2.\n2;Bo;1.", '"Nr" and "Platz" give different orders'),
        ("Rank Name Pod Points\n1 Zoë Quill 9", "Row 2 doesn't have one value under each heading"),
    ],
)
def test_unreadable_source_gets_a_message_that_names_the_cause(source, expected_text):
    assert expected_text in get_error_message(source)


def test_record_that_a_workbook_stored_as_a_date_is_rejected():
    workbook = build_workbook([["Rank", "Name", "Record"], [1, "Ada", date(2001, 1, 1)]])

    assert "formatted as text" in get_error_message(workbook)


def test_workbook_with_two_standings_sheets_is_rejected():
    rows = read_sample_cells("spreadsheet.csv")

    assert "Several sheets" in get_error_message(build_workbook(rows, rows))


def test_workbook_that_expands_past_the_limit_is_rejected():
    assert "too large" in get_error_message(build_archive(b" " * (MAX_UNCOMPRESSED_BYTES + 1)))


def test_row_count_is_limited():
    rows = (f"{rank},Player" for rank in range(1, MAX_ROW_COUNT + 2))

    assert "at most 2,000 rows" in get_error_message("\n".join(["Rank,Name", *rows]))
