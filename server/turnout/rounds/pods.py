"""Multiplayer pairing by local search."""

import itertools
import random
from collections.abc import Sequence
from uuid import UUID

from turnout.rounds.pairing import (
    PairingPlayer,
    calculate_gap_bound,
    calculate_squared_gap,
    sort_by_points,
)

POD_SIZE = 4
SMALL_POD_SIZE = 3
MAX_SINGLE_POD_SIZE = 5
MAX_RESTART_COUNT = 30
MAX_JITTER = 4 * POD_SIZE
NEIGHBOR_POD_COUNT = 4

# A pod is a list of indexes into the players sorted by points.
Pod = list[int]
CostMatrix = list[list[int]]


def calculate_pod_sizes(player_count: int) -> list[int]:
    """Return as many pods of four as possible, then pods of three."""
    if player_count <= MAX_SINGLE_POD_SIZE:
        return [player_count]
    small_pod_count = -player_count % POD_SIZE
    full_pod_count = (player_count - SMALL_POD_SIZE * small_pod_count) // POD_SIZE
    return [POD_SIZE] * full_pod_count + [SMALL_POD_SIZE] * small_pod_count


def pair_pod_round(players: Sequence[PairingPlayer], seed: int) -> list[list[UUID]]:
    """Return pods with the fewest repeat opponents found, then the smallest point gaps."""
    generator = random.Random(seed)
    sorted_players = sort_by_points(players, generator)
    costs = build_cost_matrix(sorted_players)
    best_pods = search_pods(range(len(players)), costs)
    for _ in range(MAX_RESTART_COUNT):
        best_repeat_count = count_repeats(best_pods, sorted_players)
        if best_repeat_count == 0:
            break
        jittered_order = sorted(
            range(len(players)), key=lambda index: index + generator.uniform(0, MAX_JITTER)
        )
        pods = search_pods(jittered_order, costs)
        if count_repeats(pods, sorted_players) < best_repeat_count:
            best_pods = pods
    return [[sorted_players[index].id for index in pod] for pod in best_pods]


def build_cost_matrix(players: Sequence[PairingPlayer]) -> CostMatrix:
    repeat_cost = calculate_gap_bound(players)
    return [
        [
            calculate_squared_gap(player, other)
            + (repeat_cost if other.id in player.opponent_ids else 0)
            for other in players
        ]
        for player in players
    ]


def count_repeats(pods: Sequence[Pod], players: Sequence[PairingPlayer]) -> int:
    return sum(
        players[second].id in players[first].opponent_ids
        for pod in pods
        for first, second in itertools.combinations(pod, 2)
    )


def search_pods(initial_order: Sequence[int], costs: CostMatrix) -> list[Pod]:
    """Fill pods in `initial_order`, then swap between nearby pods while that lowers the cost."""
    indexes = iter(initial_order)
    pods = [list(itertools.islice(indexes, size)) for size in calculate_pod_sizes(len(costs))]
    has_improved = True
    while has_improved:
        has_improved = False
        for index, pod in enumerate(pods):
            for other_pod in pods[index + 1 : index + 1 + NEIGHBOR_POD_COUNT]:
                has_improved |= apply_improving_swap(pod, other_pod, costs)
    return pods


def apply_improving_swap(first_pod: Pod, second_pod: Pod, costs: CostMatrix) -> bool:
    """Apply the first swap that lowers the two pods' cost, and return whether one exists."""
    for (first_seat, first), (second_seat, second) in itertools.product(
        enumerate(first_pod), enumerate(second_pod)
    ):
        first_change = calculate_replacement_cost(first_pod, first, second, costs)
        second_change = calculate_replacement_cost(second_pod, second, first, costs)
        if first_change + second_change < 0:
            first_pod[first_seat], second_pod[second_seat] = second, first
            return True
    return False


def calculate_replacement_cost(pod: Pod, removed: int, added: int, costs: CostMatrix) -> int:
    return sum(costs[added][index] - costs[removed][index] for index in pod if index != removed)
