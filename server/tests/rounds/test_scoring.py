from fractions import Fraction
from uuid import UUID, uuid4

import pytest

from turnout.models.round_format import ScoringPreset, Tiebreaker
from turnout.rounds.records import TableResult
from turnout.rounds.scoring import is_valid_result, rank_players

PLAYER_ID = UUID(int=1)
RIVAL_ID = UUID(int=2)
OPPONENT_RECORDS = [
    (4, 4, 0),
    (7, 1, 0),
    (1, 3, 1),
    (3, 3, 1),
    (6, 2, 0),
    (5, 2, 1),
    (4, 3, 1),
    (6, 1, 1),
]


def build_result(player_id, score, *opponent_scores, drawn_game_count=0):
    opponents = {uuid4(): opponent_score for opponent_score in opponent_scores}
    return TableResult({player_id: score, **opponents}, drawn_game_count)


def build_record_results(player_id, wins, losses, draws):
    scores = [(2, 0)] * wins + [(0, 2)] * losses + [(1, 1)] * draws
    return [build_result(player_id, *pair) for pair in scores]


def build_wins_against(opponent_records):
    results = []
    for wins, losses, draws in opponent_records:
        opponent_id = uuid4()
        results.append(TableResult({PLAYER_ID: 2, opponent_id: 0}))
        results += build_record_results(opponent_id, wins, losses - 1, draws)
    return results


def rank_results(results, preset=ScoringPreset.BEST_OF_THREE, seed=0):
    """Return the ranked players by id, in rank order."""
    player_ids = list({player_id for result in results for player_id in result.scores})
    players = rank_players(player_ids, results, preset, seed)
    return {player.record.player_id: player for player in players}


def rank_tied_players(player_count, seed):
    player_ids = [UUID(int=index) for index in range(player_count)]
    players = rank_players(player_ids, [], ScoringPreset.BEST_OF_THREE, seed)
    return [player.record.player_id.int for player in players]


def test_match_win_rate_is_points_over_possible_points():
    player = rank_results(build_record_results(PLAYER_ID, 5, 2, 1))[PLAYER_ID]

    assert player.record.match_win_rate == Fraction(2, 3)


def test_match_win_rate_has_a_floor():
    player = rank_results(build_record_results(PLAYER_ID, 1, 3, 0))[PLAYER_ID]

    assert player.record.match_win_rate == Fraction("0.33")


def test_match_win_rate_counts_a_bye_as_a_win():
    results = [build_result(PLAYER_ID, 2), *build_record_results(PLAYER_ID, 2, 2, 0)]

    assert rank_results(results)[PLAYER_ID].record.match_win_rate == Fraction("0.60")


def test_game_win_rate_is_game_points_over_possible_points():
    results = [build_result(PLAYER_ID, *games) for games in [(2, 0), (2, 1), (1, 2), (2, 0)]]

    assert rank_results(results)[PLAYER_ID].record.game_win_rate == Fraction("0.70")


def test_game_win_rate_has_its_floor_after_a_draw_without_games():
    player = rank_results([build_result(PLAYER_ID, 0, 0)])[PLAYER_ID]

    assert player.record.game_win_rate == Fraction("0.33")


def test_drawn_game_scores_one_game_point():
    results = [build_result(PLAYER_ID, 2, 0, drawn_game_count=1)]

    assert rank_results(results)[PLAYER_ID].record.game_win_rate == Fraction(7, 9)


def test_opponent_match_win_rate_applies_the_floor_before_averaging():
    tiebreakers = rank_results(build_wins_against(OPPONENT_RECORDS))[PLAYER_ID].tiebreakers

    assert round(tiebreakers[Tiebreaker.OPPONENT_MATCH_WIN_RATE], 6) == Fraction("0.616399")


def test_bye_adds_no_opponent():
    results = [build_result(PLAYER_ID, 2), *build_wins_against(OPPONENT_RECORDS[1:])]

    tiebreakers = rank_results(results)[PLAYER_ID].tiebreakers

    assert round(tiebreakers[Tiebreaker.OPPONENT_MATCH_WIN_RATE], 6) == Fraction("0.633027")


def test_single_game_averages_the_opponent_rates_of_opponents():
    third_id = uuid4()
    results = [TableResult({PLAYER_ID: 1, RIVAL_ID: 0}), TableResult({RIVAL_ID: 1, third_id: 0})]

    player = rank_results(results, ScoringPreset.SINGLE_GAME)[PLAYER_ID]

    assert player.tiebreakers == {
        Tiebreaker.OPPONENT_MATCH_WIN_RATE: Fraction(1, 2),
        Tiebreaker.OPPONENT_OPPONENT_MATCH_WIN_RATE: Fraction("1.33") / 2,
    }


def test_victory_point_share_breaks_a_tie_in_wins_and_victory_points():
    player_tables = [(10, 7, 7, 6), (10, 8, 8, 7), (8, 10, 9, 9)]
    rival_tables = [(10, 8, 7, 7), (8, 10, 6, 6), (10, 9, 9, 8)]
    results = [build_result(PLAYER_ID, *scores) for scores in player_tables]
    results += [build_result(RIVAL_ID, *scores) for scores in rival_tables]

    players = rank_results(results, ScoringPreset.VICTORY_POINTS)

    assert [
        (player_id, round(player.tiebreakers[Tiebreaker.VICTORY_POINT_SHARE], 6))
        for player_id, player in players.items()
    ][:2] == [(PLAYER_ID, Fraction("0.858586")), (RIVAL_ID, Fraction("0.856944"))]


def test_shared_top_score_is_a_draw_and_the_rest_of_the_pod_loses():
    players = rank_results([build_result(PLAYER_ID, 9, 9, 4)], ScoringPreset.VICTORY_POINTS)

    assert [(player.record.draws, player.record.losses) for player in players.values()] == [
        (1, 0),
        (1, 0),
        (0, 1),
    ]


def test_full_tie_order_depends_on_the_seed():
    assert rank_tied_players(8, seed=1) != rank_tied_players(8, seed=2)


def test_full_tie_order_is_unchanged_by_a_late_entry():
    order_with_late_entry = rank_tied_players(9, seed=1)

    assert [index for index in order_with_late_entry if index != 8] == rank_tied_players(8, seed=1)


@pytest.mark.parametrize(
    ("preset", "scores", "is_expected_valid"),
    [
        (ScoringPreset.BEST_OF_THREE, (2, 1), True),
        (ScoringPreset.BEST_OF_THREE, (0, 0), True),
        (ScoringPreset.BEST_OF_THREE, (2, 2), False),
        (ScoringPreset.BEST_OF_THREE, (3, 0), False),
        (ScoringPreset.SINGLE_GAME, (1, 0, 0, 0), True),
        (ScoringPreset.SINGLE_GAME, (2, 0), False),
        (ScoringPreset.VICTORY_POINTS, (120, 98, 0), True),
    ],
)
def test_is_valid_result(preset, scores, is_expected_valid):
    assert is_valid_result(build_result(PLAYER_ID, *scores), preset) is is_expected_valid
