from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from turnout.progression.summary import FinalizedResult, summarize_results

FIRST_STORE_ID = UUID(int=1)
SECOND_STORE_ID = UUID(int=2)


def build_result(day, *, game_id="catan", store_id=FIRST_STORE_ID, placement=2, xp_awarded=60):
    starts_at = datetime(2027, 1, 1, tzinfo=UTC) + timedelta(days=day)
    finalized_at = starts_at + timedelta(hours=4)
    return FinalizedResult(
        UUID(int=day), store_id, game_id, starts_at, finalized_at, placement, xp_awarded
    )


def test_summary_without_results_is_empty():
    summary = summarize_results([])

    assert (summary.xp, summary.home_store_id, summary.best_placement) == (0, None, None)
    assert summary.earning_result_by_badge_id == {}


def test_xp_is_totalled_per_game():
    results = [build_result(1), build_result(2), build_result(3, game_id="go", xp_awarded=90)]

    assert summarize_results(results).xp_by_game_id == {"catan": 120, "go": 90}


@pytest.mark.parametrize(
    ("event_count", "expected_badge_ids"),
    [
        (4, {"first-tournament"}),
        (5, {"first-tournament", "five-events"}),
        (24, {"first-tournament", "five-events"}),
        (25, {"first-tournament", "five-events", "twenty-five-events"}),
    ],
)
def test_event_count_earns_badges(event_count, expected_badge_ids):
    summary = summarize_results([build_result(day) for day in range(event_count)])

    assert set(summary.earning_result_by_badge_id) == expected_badge_ids


def test_first_place_badge_belongs_to_the_earliest_win():
    results = [build_result(3, placement=1), build_result(2, placement=1), build_result(1)]

    assert summarize_results(results).earning_result_by_badge_id["first-place"] == results[1]


def test_three_games_badge_counts_distinct_games():
    game_ids = ["catan", "go", "go", "chess"]
    results = [build_result(day, game_id=game_id) for day, game_id in enumerate(game_ids)]

    assert summarize_results(results).earning_result_by_badge_id["three-games"] == results[3]


def test_home_store_has_the_most_results():
    results = [build_result(1), build_result(2), build_result(3, store_id=SECOND_STORE_ID)]

    assert summarize_results(results).home_store_id == FIRST_STORE_ID


def test_home_store_tie_goes_to_the_latest_event():
    results = [build_result(2, store_id=SECOND_STORE_ID), build_result(1)]

    assert summarize_results(results).home_store_id == SECOND_STORE_ID
