"""Swiss pairing as a minimum-cost perfect matching.

Nodes are indexes into the players sorted by points. An odd field has one more node, the bye.
"""

import random
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

import rustworkx

from turnout.rounds.pairing import (
    PairingPlayer,
    calculate_gap_bound,
    calculate_squared_gap,
    sort_by_points,
)


class Edge(NamedTuple):
    first_index: int
    second_index: int
    cost: int
    # A rematch or a second bye.
    is_repeat: bool


def pair_swiss_round(players: Sequence[PairingPlayer], seed: int) -> list[list[UUID]]:
    """Return tables in descending order of points; a bye is a last table of one.

    Minimizes, in order of priority: rematches and second byes, the points of the player with the
    bye, and the sum of squared point gaps.
    """
    sorted_players = sort_by_points(players, random.Random(seed))
    bye_index = len(players)
    node_count = len(players) + len(players) % 2

    nearby_edges = build_edges(sorted_players, calculate_neighbor_count(players))
    pairs = find_matching(node_count, [edge for edge in nearby_edges if not edge.is_repeat])
    if 2 * len(pairs) < node_count:
        pairs = find_matching(node_count, build_edges(sorted_players, len(players)))

    pairs.sort(key=lambda pair: (bye_index in pair, pair))
    return [[sorted_players[index].id for index in pair if index != bye_index] for pair in pairs]


def calculate_neighbor_count(players: Sequence[PairingPlayer]) -> int:
    """Return the index distance within which a best pairing without repeats has all its tables.

    A player between two opponents can exchange opponents with one of them at no extra cost, unless
    that makes a rematch. So only their past opponents' tables and the bye need to be between them,
    at one player per past opponent.
    """
    max_opponent_count = max(len(player.opponent_ids) for player in players)
    bye_count = len(players) % 2
    return 2 * max_opponent_count + bye_count + 1


def build_edges(players: Sequence[PairingPlayer], neighbor_count: int) -> list[Edge]:
    """Connect each player to the next `neighbor_count` players and, in an odd field, the bye."""
    edges = [
        Edge(
            index,
            other_index,
            calculate_squared_gap(player, other),
            other.id in player.opponent_ids,
        )
        for index, player in enumerate(players)
        for other_index, other in enumerate(
            players[index + 1 : index + 1 + neighbor_count], start=index + 1
        )
    ]
    if len(players) % 2:
        cost_per_point = calculate_gap_bound(players)
        edges += [
            Edge(index, len(players), player.match_points * cost_per_point, player.has_had_bye)
            for index, player in enumerate(players)
        ]
    return edges


def find_matching(node_count: int, edges: Sequence[Edge]) -> list[list[int]]:
    """Return the largest matching with the fewest repeats and, among those, the lowest cost."""
    cost_bound = max((edge.cost for edge in edges), default=0) + 1
    new_pairing_weight = cost_bound * node_count
    graph: rustworkx.PyGraph[int, int] = rustworkx.PyGraph()
    graph.add_nodes_from(range(node_count))
    for first_index, second_index, cost, is_repeat in edges:
        weight = cost_bound - cost + (0 if is_repeat else new_pairing_weight)
        graph.add_edge(first_index, second_index, weight)
    matching = rustworkx.max_weight_matching(graph, max_cardinality=True, weight_fn=int)
    return [sorted(pair) for pair in matching]
