"""Players' records and win rates. Rates are exact fractions, so rounding never breaks a tie."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from fractions import Fraction
from uuid import UUID

WIN_POINTS = 3
DRAW_POINTS = 1
MINIMUM_WIN_RATE = Fraction(33, 100)


@dataclass(frozen=True)
class TableResult:
    """Games won or victory points by player id. A result with one player is a bye."""

    scores: Mapping[UUID, int]
    drawn_game_count: int = 0

    @property
    def winner_id(self) -> UUID | None:
        """The player with the highest score, or None when several share it."""
        top_score = max(self.scores.values())
        leader_ids = [player_id for player_id, score in self.scores.items() if score == top_score]
        return leader_ids[0] if len(leader_ids) == 1 else None


@dataclass
class PlayerRecord:
    player_id: UUID
    wins: int = 0
    losses: int = 0
    draws: int = 0
    opponent_ids: list[UUID] = field(default_factory=list)
    results: list[TableResult] = field(default_factory=list)

    @property
    def match_points(self) -> int:
        return WIN_POINTS * self.wins + DRAW_POINTS * self.draws

    @property
    def has_had_bye(self) -> bool:
        return any(len(result.scores) == 1 for result in self.results)

    @property
    def total_score(self) -> int:
        return sum(result.scores[self.player_id] for result in self.results)

    @property
    def match_win_rate(self) -> Fraction:
        return calculate_win_rate(self.match_points, len(self.results))

    @property
    def game_win_rate(self) -> Fraction:
        drawn_count = sum(result.drawn_game_count for result in self.results)
        decided_count = sum(sum(result.scores.values()) for result in self.results)
        game_points = WIN_POINTS * self.total_score + DRAW_POINTS * drawn_count
        return calculate_win_rate(game_points, decided_count + drawn_count)

    @property
    def score_share(self) -> Fraction:
        """The sum, over the player's tables, of their score divided by the table's total."""
        shares = (
            Fraction(result.scores[self.player_id], table_total)
            for result in self.results
            if (table_total := sum(result.scores.values()))
        )
        return sum(shares, Fraction(0))


def calculate_win_rate(points: int, played_count: int) -> Fraction:
    if played_count == 0:
        return MINIMUM_WIN_RATE
    return max(Fraction(points, WIN_POINTS * played_count), MINIMUM_WIN_RATE)


def build_records(
    player_ids: Sequence[UUID], results: Iterable[TableResult]
) -> dict[UUID, PlayerRecord]:
    """The top score at a table wins, a shared top score draws, and every other score loses."""
    records = {player_id: PlayerRecord(player_id) for player_id in player_ids}
    for result in results:
        scores = list(result.scores.values())
        top_score = max(scores)
        for player_id, score in result.scores.items():
            record = records[player_id]
            record.results.append(result)
            record.opponent_ids += [other_id for other_id in result.scores if other_id != player_id]
            if score < top_score:
                record.losses += 1
            elif scores.count(top_score) > 1:
                record.draws += 1
            else:
                record.wins += 1
    return records
