import itertools
import random
from uuid import UUID

import networkx
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from turnout.models.round_format import PairingSystem
from turnout.rounds.pairing import PairingPlayer, build_pairing_player, suggest_round_count
from turnout.rounds.pods import calculate_pod_sizes, pair_pod_round
from turnout.rounds.records import TableResult, build_records
from turnout.rounds.swiss import build_edges, find_matching, pair_swiss_round

SEEDS = st.integers(min_value=0, max_value=2**32)
DROP_PROBABILITY = 0.3
LATE_ENTRY_PROBABILITY = 0.2


def build_players(player_count):
    return [PairingPlayer(UUID(int=index)) for index in range(player_count)]


def simulate_rounds(pair_round, player_count, round_count, seed):
    """Yield each round's (players, tables) of an event with draws, drops and late entries."""
    generator = random.Random(seed)
    player_ids = [UUID(int=index) for index in range(player_count)]
    active_ids = list(player_ids)
    results = []
    for round_index in range(round_count):
        records = build_records(player_ids, results)
        players = {player_id: build_pairing_player(records[player_id]) for player_id in active_ids}
        tables = pair_round(list(players.values()), seed + round_index)
        yield list(players.values()), [[players[id_] for id_ in table] for table in tables]
        results += [TableResult({id_: generator.randrange(4) for id_ in table}) for table in tables]
        if len(active_ids) > 2 and generator.random() < DROP_PROBABILITY:
            active_ids.remove(generator.choice(active_ids))
        if len(active_ids) <= player_count and generator.random() < LATE_ENTRY_PROBABILITY:
            player_ids.append(UUID(int=len(player_ids)))
            active_ids.append(player_ids[-1])


def calculate_cost(tables):
    """Return (repeat count, points of the player with the bye, sum of squared point gaps)."""
    pairs = [pair for table in tables for pair in itertools.combinations(table, 2)]
    byes = [table[0] for table in tables if len(table) == 1]
    rematch_count = sum(second.id in first.opponent_ids for first, second in pairs)
    return (
        rematch_count + sum(player.has_had_bye for player in byes),
        sum(player.match_points for player in byes),
        sum((first.match_points - second.match_points) ** 2 for first, second in pairs),
    )


def enumerate_pairings(players):
    if not players:
        yield []
        return
    first, *others = players
    if len(players) % 2:
        yield from ([[first], *tables] for tables in enumerate_pairings(others))
    for opponent in others:
        remaining = [player for player in others if player is not opponent]
        yield from ([[first, opponent], *tables] for tables in enumerate_pairings(remaining))


def has_pairing_without_repeats(players):
    graph = networkx.Graph(
        (first.id, second.id)
        for first, second in itertools.combinations(players, 2)
        if second.id not in first.opponent_ids
    )
    if len(players) % 2:
        graph.add_edges_from((player.id, "bye") for player in players if not player.has_had_bye)
    return 2 * len(networkx.max_weight_matching(graph, maxcardinality=True)) >= len(players)


@pytest.mark.parametrize("pair_round", [pair_swiss_round, pair_pod_round])
@settings(max_examples=20)
@given(player_count=st.integers(2, 64), seed=SEEDS)
def test_every_active_player_is_seated_once(pair_round, player_count, seed):
    for players, tables in simulate_rounds(pair_round, player_count, 3, seed):
        seated_ids = [player.id for table in tables for player in table]
        assert sorted(seated_ids) == sorted(player.id for player in players)


@settings(max_examples=60)
@given(player_count=st.integers(2, 64), seed=SEEDS)
def test_swiss_repeats_only_when_no_other_pairing_exists(player_count, seed):
    for players, tables in simulate_rounds(pair_swiss_round, player_count, 8, seed):
        repeat_count, _, _ = calculate_cost(tables)
        assert repeat_count == 0 or not has_pairing_without_repeats(players)


@settings(max_examples=60)
@given(player_count=st.integers(2, 8), seed=SEEDS)
def test_swiss_cost_equals_the_brute_force_minimum(player_count, seed):
    for players, tables in simulate_rounds(pair_swiss_round, player_count, 7, seed):
        assert calculate_cost(tables) == min(map(calculate_cost, enumerate_pairings(players)))


@settings(max_examples=10)
@given(player_count=st.integers(9, 64), seed=SEEDS)
def test_swiss_cost_equals_that_of_the_full_graph(player_count, seed):
    for players, tables in simulate_rounds(pair_swiss_round, player_count, 8, seed):
        node_count = len(players) + len(players) % 2
        pairs = find_matching(node_count, build_edges(players, neighbor_count=len(players)))
        expected_tables = [
            [players[index] for index in pair if index < len(players)] for pair in pairs
        ]
        assert calculate_cost(tables) == calculate_cost(expected_tables)


@pytest.mark.parametrize("player_count", [20, 21])
def test_swiss_pairs_the_leader_with_the_only_new_opponent_at_any_distance(player_count):
    player_ids = [UUID(int=index) for index in range(player_count)]
    leader_id, *met_ids, last_id = player_ids
    players = [
        PairingPlayer(leader_id, 6, frozenset(met_ids)),
        *(PairingPlayer(player_id, 3, frozenset({leader_id})) for player_id in met_ids),
        PairingPlayer(last_id, 0),
    ]

    assert pair_swiss_round(players, seed=1)[0] == [leader_id, last_id]


def test_swiss_gives_the_bye_to_the_fewest_points_even_when_that_adds_a_point_gap():
    players = [
        PairingPlayer(UUID(int=index), points) for index, points in enumerate([3, 3, 3, 0, 0])
    ]

    *_, [bye_id] = pair_swiss_round(players, seed=1)

    assert players[bye_id.int].match_points == 0


def test_swiss_lists_the_bye_last():
    assert [len(table) for table in pair_swiss_round(build_players(7), seed=1)] == [2, 2, 2, 1]


@pytest.mark.parametrize("pair_round", [pair_swiss_round, pair_pod_round])
def test_same_seed_gives_the_same_tables_in_any_input_order(pair_round):
    players = build_players(21)

    assert pair_round(players, seed=7) == pair_round(players[::-1], seed=7)


@pytest.mark.parametrize("pair_round", [pair_swiss_round, pair_pod_round])
def test_different_seed_gives_different_tables(pair_round):
    players = build_players(21)

    assert pair_round(players, seed=7) != pair_round(players, seed=8)


@pytest.mark.parametrize(
    ("player_count", "expected_sizes"),
    [(2, [2]), (5, [5]), (6, [3, 3]), (7, [4, 3]), (8, [4, 4]), (9, [3, 3, 3]), (10, [4, 3, 3])],
)
def test_calculate_pod_sizes(player_count, expected_sizes):
    assert calculate_pod_sizes(player_count) == expected_sizes


def test_pods_group_players_by_points():
    players = [PairingPlayer(UUID(int=index), match_points=3 * (index % 2)) for index in range(8)]

    tables = pair_pod_round(players, seed=1)

    assert [{player_id.int for player_id in table} for table in tables] == [
        {1, 3, 5, 7},
        {0, 2, 4, 6},
    ]


@settings(max_examples=40)
@given(seed=SEEDS)
def test_two_pods_have_the_brute_force_minimum_of_repeat_opponents(seed):
    for players, tables in simulate_rounds(pair_pod_round, 7, 3, seed):
        splits = (
            [pod, [player for player in players if player not in pod]]
            for pod in itertools.combinations(players, len(tables[0]))
        )
        assert calculate_cost(tables)[0] == min(map(calculate_cost, splits))[0]


@settings(max_examples=10)
@given(player_count=st.integers(28, 64), seed=SEEDS)
def test_pods_in_a_large_field_have_no_repeat_opponents(player_count, seed):
    for _, tables in simulate_rounds(pair_pod_round, player_count, 3, seed):
        assert calculate_cost(tables)[0] == 0


@pytest.mark.parametrize(
    ("pairing_system", "player_count", "expected_count"),
    [
        (PairingSystem.SWISS, 0, 1),
        (PairingSystem.SWISS, 8, 3),
        (PairingSystem.SWISS, 9, 4),
        (PairingSystem.SWISS, 512, 9),
        (PairingSystem.PODS, 16, 3),
        (PairingSystem.PODS, 17, 4),
    ],
)
def test_suggest_round_count(pairing_system, player_count, expected_count):
    assert suggest_round_count(pairing_system, player_count) == expected_count
