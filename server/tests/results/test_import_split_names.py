import pytest

from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.service import read_standings

KNOWN_NAMES = ["Zoë Quill", "Player 2", "Mothlight"]


def get_error_message(text, known_names=KNOWN_NAMES):
    with pytest.raises(UnreadableStandingsError) as error:
        read_standings(text, known_names)
    return error.value.user_message


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Rank,Name,Notes\n1,Quill,Zoë\n2,Bo", "Quill, Zoë"),
        ("Rank,Name,Notes\n1,Quill,Zoë\n2,Bo,", "Quill, Zoë"),
        ("Rank, Name, Deck\n1, Quill, Zoë\n2, Mothlight, Red", "Quill, Zoë"),
        ("Rank,Name\n1,Quill, Zoë", "Quill, Zoë"),
        ("Rank;Name;\n1;Zoë;Quill", "Zoë Quill"),
        ("Rank  Name  Notes\n1  Zoë  Quill\n2     Bo", "Zoë Quill"),
        ("Rank  Name  Deck  Points\n1  Zoë  Quill  9\n2  Mothlight  Red  4", "Zoë Quill"),
        ("Rank Name Pod Points\n1 Player 2 9\n2 Bo 1 4", "Player 2"),
    ],
)
def test_split_name_of_a_known_player_is_joined(text, expected_name):
    assert read_standings(text, KNOWN_NAMES)[0].names == (expected_name,)


def test_record_after_a_joined_name_is_read_from_its_own_columns():
    [row] = read_standings("Rank,Name,W,L,D\n1,Quill,Zoë,3,1,0", KNOWN_NAMES)

    assert (row.wins, row.losses, row.draws) == (3, 1, 0)


def test_split_name_before_an_incomplete_record_is_rejected():
    assert '"Quill" and "Zoë"' in get_error_message("Rank,Name,Notes,W,L\n1,Quill,Zoë,3,1")


def test_split_name_whose_first_part_is_another_player_is_rejected():
    message = get_error_message("Rank,Name,Notes\n1,Quill,Zoë", ["Zoë Quill", "Quill"])

    assert '"Quill" and "Zoë"' in message


def test_name_is_not_joined_to_that_of_a_player_who_has_a_row():
    rows = read_standings("Rank Name W L\n1 Player 2 0\n2 Player 2 1 1", KNOWN_NAMES)

    assert [(*row.names, row.wins) for row in rows] == [("Player", 2), ("Player 2", 1)]


@pytest.mark.parametrize(
    "text",
    [
        "Rank,Name,Notes\n1,Lovelace,Ada\n2,Bo",
        "Rank,Name,Notes\n1,Lovelace,Ada\n2,Bo,",
        "Rank,Name,Notes\n1,Lovelace,Ada\n2,Kim,Bo\n3,Quill,Zoë",
        "Rank,Name,Points,Notes\n1,Lovelace,Ada,9\n2,Bo,4",
        "Rank,Name,Notes\n1,Lovelace,Ada,\n2,Bo Kim,Paid",
        "Rank,Name,Notes\n1,van der Berg, Ada\n2,Bo Kim,Paid",
        "Rank,Name,Username\n1,Lovelace, Ada,",
        "Rank,Name\n1,Lovelace, Ada",
        "Rank  Name  Notes\n1  Ada  Lovelace\n2     Bo",
        "Rank  Name  Pod  Points\n1  Mary Ann  Lee    9\n2  Bo  1  4",
    ],
)
def test_split_name_of_an_unknown_player_is_rejected(text):
    assert "Row 2 may have one name in two columns" in get_error_message(text)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Rank,Name,Notes\n1,Mothlight,Dropped\n2,Bo,", "Mothlight"),
        ("Rank,Name,Notes\n1,Ada Lovelace,Dropped\n2,Bo,", "Ada Lovelace"),
        ("Rank,Name,Notes\n1,Ada,dropped\n2,Bo,", "Ada"),
        ('Rank,Name,Notes\n1,"Ada",Dropped\n2,Bo,', "Ada"),
        ("Rank,Name,Notes,Points\n1,Ada,Dropped,3\n2,Bo,,0", "Ada"),
        ("Rank;Name;Notes\n1;Ada;Dropped\n2;Bo;", "Ada"),
        ("Rank,Name,Notes\n1,Ada,Paid\n2,Zoë Quill,Paid\n3,Bo,\n4,Kim,", "Ada"),
        ("Rank,Name,Deck\n1,Ada,Red\n2,Bo,Blue", "Ada"),
        ("Rank,Name,Username\n1,Ada,Mothlight\n2,Bo,", "Ada"),
        ("Rank  Name    Notes\n1     Ada     Dropped\n2     Bo", "Ada"),
    ],
)
def test_text_after_a_whole_name_is_not_part_of_it(text, expected_name):
    assert read_standings(text, KNOWN_NAMES)[0].names[0] == expected_name
