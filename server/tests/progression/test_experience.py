import pytest
from hypothesis import given
from hypothesis import strategies as st

from turnout.progression.experience import calculate_level, calculate_level_start_xp, calculate_xp


@pytest.mark.parametrize(
    ("placement", "player_count", "expected_xp"),
    [(1, 4, 90), (4, 4, 60), (5, 24, 250), (1, 512, 5170), (9, 4, 50)],
)
def test_calculate_xp(placement, player_count, expected_xp):
    assert calculate_xp(placement, player_count) == expected_xp


@pytest.mark.parametrize(
    ("xp", "expected_level"), [(0, 1), (99, 1), (100, 2), (399, 2), (400, 3), (2140, 5)]
)
def test_calculate_level(xp, expected_level):
    assert calculate_level(xp) == expected_level


@given(st.integers(min_value=0, max_value=10**9))
def test_xp_lies_within_the_bounds_of_its_level(xp):
    level = calculate_level(xp)

    assert calculate_level_start_xp(level) <= xp < calculate_level_start_xp(level + 1)
