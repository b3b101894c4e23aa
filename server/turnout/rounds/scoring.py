"""Scoring presets, their tiebreakers and the standings order."""

import hashlib
import math
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from fractions import Fraction
from uuid import UUID

from turnout.models.round_format import ScoringPreset, Tiebreaker
from turnout.rounds.records import PlayerRecord, TableResult, build_records


@dataclass(frozen=True)
class ScoringRules:
    tiebreakers: tuple[Tiebreaker, ...]
    bye_score: int
    max_score: int
    max_table_total: int | None
    invalid_score_message: str


@dataclass(frozen=True)
class RankedPlayer:
    record: PlayerRecord
    tiebreakers: dict[Tiebreaker, Fraction]


SCORING_RULES = {
    ScoringPreset.BEST_OF_THREE: ScoringRules(
        tiebreakers=(
            Tiebreaker.OPPONENT_MATCH_WIN_RATE,
            Tiebreaker.GAME_WIN_RATE,
            Tiebreaker.OPPONENT_GAME_WIN_RATE,
        ),
        bye_score=2,
        max_score=2,
        max_table_total=3,
        invalid_score_message="A best of three ends when one player has won two games.",
    ),
    ScoringPreset.SINGLE_GAME: ScoringRules(
        tiebreakers=(
            Tiebreaker.OPPONENT_MATCH_WIN_RATE,
            Tiebreaker.OPPONENT_OPPONENT_MATCH_WIN_RATE,
        ),
        bye_score=1,
        max_score=1,
        max_table_total=None,
        invalid_score_message="In a single game the winner scores 1 and everyone else 0.",
    ),
    ScoringPreset.VICTORY_POINTS: ScoringRules(
        tiebreakers=(Tiebreaker.VICTORY_POINTS, Tiebreaker.VICTORY_POINT_SHARE),
        bye_score=0,
        max_score=9999,
        max_table_total=None,
        invalid_score_message="Victory points go from 0 to 9,999.",
    ),
}


def calculate_tiebreaker(
    tiebreaker: Tiebreaker, records: Mapping[UUID, PlayerRecord]
) -> dict[UUID, Fraction]:
    """Return every player's value of `tiebreaker`."""
    match tiebreaker:
        case Tiebreaker.OPPONENT_MATCH_WIN_RATE:
            rates = {player_id: record.match_win_rate for player_id, record in records.items()}
            return average_over_opponents(rates, records)
        case Tiebreaker.OPPONENT_OPPONENT_MATCH_WIN_RATE:
            rates = calculate_tiebreaker(Tiebreaker.OPPONENT_MATCH_WIN_RATE, records)
            return average_over_opponents(rates, records)
        case Tiebreaker.GAME_WIN_RATE:
            return {player_id: record.game_win_rate for player_id, record in records.items()}
        case Tiebreaker.OPPONENT_GAME_WIN_RATE:
            rates = calculate_tiebreaker(Tiebreaker.GAME_WIN_RATE, records)
            return average_over_opponents(rates, records)
        case Tiebreaker.VICTORY_POINTS:
            return {
                player_id: Fraction(record.total_score) for player_id, record in records.items()
            }
        case Tiebreaker.VICTORY_POINT_SHARE:
            return {player_id: record.score_share for player_id, record in records.items()}


def average_over_opponents(
    values: Mapping[UUID, Fraction], records: Mapping[UUID, PlayerRecord]
) -> dict[UUID, Fraction]:
    """Return each player's mean of their opponents' `values`; 0 for a player with no opponent."""
    # Adding integers over one denominator is exact and several times faster than adding fractions.
    denominator = math.lcm(*(value.denominator for value in values.values()))
    numerators = {
        player_id: value.numerator * (denominator // value.denominator)
        for player_id, value in values.items()
    }
    return {
        player_id: Fraction(
            sum(numerators[opponent_id] for opponent_id in record.opponent_ids),
            denominator * max(1, len(record.opponent_ids)),
        )
        for player_id, record in records.items()
    }


def rank_players(
    player_ids: Sequence[UUID], results: Iterable[TableResult], preset: ScoringPreset, seed: int
) -> list[RankedPlayer]:
    """Order by match points, then the preset's tiebreakers, then a draw seeded by `seed`."""
    records = build_records(player_ids, results)
    values_by_tiebreaker = {
        tiebreaker: calculate_tiebreaker(tiebreaker, records)
        for tiebreaker in SCORING_RULES[preset].tiebreakers
    }
    players = [
        RankedPlayer(
            record,
            {tiebreaker: values[player_id] for tiebreaker, values in values_by_tiebreaker.items()},
        )
        for player_id, record in records.items()
    ]
    return sorted(
        players,
        key=lambda player: (
            player.record.match_points,
            *player.tiebreakers.values(),
            get_draw_key(player.record.player_id, seed),
        ),
        reverse=True,
    )


def get_draw_key(player_id: UUID, seed: int) -> bytes:
    # A hash, unlike a shuffle, keeps the order of tied players when another player joins.
    return hashlib.sha256(f"{seed}:{player_id}".encode()).digest()


def is_valid_result(result: TableResult, preset: ScoringPreset) -> bool:
    rules = SCORING_RULES[preset]
    scores = result.scores.values()
    if rules.max_table_total is not None and sum(scores) > rules.max_table_total:
        return False
    return max(scores) <= rules.max_score
