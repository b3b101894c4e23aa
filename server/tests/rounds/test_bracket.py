from uuid import UUID

import pytest

from turnout.rounds.records import TableResult
from turnout.rounds.top_cut import TopCutTable, order_by_top_cut, seed_bracket


def build_seeded_ids(player_count):
    return [UUID(int=seed) for seed in range(1, player_count + 1)]


def build_table(score_by_seed):
    scores = {UUID(int=seed): score for seed, score in score_by_seed.items()}
    return TopCutTable(list(scores), TableResult(scores))


def get_seeds(player_ids):
    return [player_id.int for player_id in player_ids]


@pytest.mark.parametrize(
    ("player_count", "expected_tables"),
    [
        (2, [[1, 2]]),
        (4, [[1, 4], [2, 3]]),
        (8, [[1, 8], [4, 5], [2, 7], [3, 6]]),
        (6, [[1], [4, 5], [2], [3, 6]]),
    ],
)
def test_seed_bracket(player_count, expected_tables):
    tables = seed_bracket(build_seeded_ids(player_count))

    assert [get_seeds(table) for table in tables.values()] == expected_tables


def test_players_eliminated_in_the_same_round_keep_their_swiss_order():
    semifinals = [build_table({1: 0, 4: 2}), build_table({2: 1, 3: 2})]
    final = [build_table({4: 2, 3: 0})]

    assert get_seeds(order_by_top_cut(build_seeded_ids(5), [semifinals, final])) == [4, 3, 1, 2, 5]


def test_players_with_an_unfinished_match_rank_above_eliminated_players():
    semifinals = [build_table({1: 0, 4: 2}), TopCutTable([UUID(int=2), UUID(int=3)], None)]

    assert get_seeds(order_by_top_cut(build_seeded_ids(4), [semifinals])) == [4, 2, 3, 1]


def test_winner_who_drops_ranks_in_swiss_order_among_the_losers_of_the_next_round():
    quarterfinals = [
        build_table({1: 2}),
        build_table({4: 2, 5: 0}),
        build_table({2: 2}),
        build_table({3: 2}),
    ]
    semifinals = [build_table({1: 2}), build_table({2: 2, 3: 0})]

    ordered_ids = order_by_top_cut(build_seeded_ids(5), [quarterfinals, semifinals])

    assert get_seeds(ordered_ids) == [1, 2, 3, 4, 5]


def test_final_table_is_ordered_by_score_then_seed():
    final_table = [build_table({1: 7, 2: 9, 3: 7, 4: 10})]

    assert get_seeds(order_by_top_cut(build_seeded_ids(5), [final_table])) == [4, 2, 1, 3, 5]
