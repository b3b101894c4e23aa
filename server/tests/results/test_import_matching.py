import pytest

from turnout.results.importing.matching import NameMatch, match_names, normalize_name

DISPLAY_NAMES = {1: "Alex", 2: "alex", 3: "Sam", 4: "Kim"}


@pytest.mark.parametrize(
    ("name", "other_name"),
    [
        ("Zoë Quill", "QUILL,  zoe"),
        ("Rook O'Dice", "rook o’dice"),
        ("Rook O'Dice", "Rook O\N{ACUTE ACCENT}Dice"),
        ("Michał Søndergaard", "Michal Sondergaard"),
        ("mothlight", "Moth Light"),
    ],
)
def test_spellings_of_one_name_are_equal(name, other_name):
    assert normalize_name(name) == normalize_name(other_name)


@pytest.mark.parametrize(("name", "other_name"), [("Player 1", "Player 2"), ("カイト", "ガイド")])
def test_different_names_stay_different(name, other_name):
    assert normalize_name(name) != normalize_name(other_name)


def test_name_of_two_players_is_not_guessed():
    assert match_names([["Alex"]], DISPLAY_NAMES, {}) == [NameMatch(None, [1, 2])]


def test_name_and_username_of_different_players_are_not_guessed():
    assert match_names([["Sam", "kim"]], DISPLAY_NAMES, {}) == [NameMatch(None, [3, 4])]


def test_player_who_fits_two_rows_is_not_guessed():
    assert match_names([["Sam"], ["SAM"]], DISPLAY_NAMES, {}) == [NameMatch(None, [3])] * 2


def test_remembered_choice_decides_between_candidates():
    assert match_names([["Alex"]], DISPLAY_NAMES, {"alex": 2}) == [NameMatch(2, [1, 2])]


def test_remembered_choice_does_not_override_a_player_of_that_name():
    assert match_names([["Sam"]], DISPLAY_NAMES, {"sam": 4}) == [NameMatch(None, [3, 4])]
