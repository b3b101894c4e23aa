"""What the Swiss and pod pairing systems have in common."""

import math
import random
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from turnout.models.round_format import PairingSystem
from turnout.rounds.records import PlayerRecord


@dataclass(frozen=True)
class PairingPlayer:
    id: UUID
    match_points: int = 0
    opponent_ids: frozenset[UUID] = frozenset()
    has_had_bye: bool = False


def build_pairing_player(record: PlayerRecord) -> PairingPlayer:
    return PairingPlayer(
        record.player_id, record.match_points, frozenset(record.opponent_ids), record.has_had_bye
    )


def sort_by_points(
    players: Sequence[PairingPlayer], generator: random.Random
) -> list[PairingPlayer]:
    """Sort by descending points, at random within equal points, whatever the input order."""
    shuffled_players = sorted(players, key=lambda player: player.id)
    generator.shuffle(shuffled_players)
    return sorted(shuffled_players, key=lambda player: -player.match_points)


def calculate_squared_gap(first: PairingPlayer, second: PairingPlayer) -> int:
    return (first.match_points - second.match_points) ** 2


def calculate_gap_bound(players: Sequence[PairingPlayer]) -> int:
    """Return a cost above the sum of squared point gaps of any assignment of `players`."""
    top_points = max(player.match_points for player in players)
    return (len(players) * top_points) ** 2 + 1


def suggest_round_count(pairing_system: PairingSystem, player_count: int) -> int:
    """Return the rounds that leave one undefeated player, plus one for pods."""
    swiss_round_count = math.ceil(math.log2(max(player_count, 2)))
    if pairing_system is PairingSystem.SWISS:
        return swiss_round_count
    return math.ceil(swiss_round_count / 2) + 1
