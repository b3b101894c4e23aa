"""Derives one player's progression from their finalized results."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from turnout.progression.badges import BADGES, BadgeCriteria


class FinalizedResult(NamedTuple):
    event_id: UUID
    store_id: UUID
    game_id: str
    starts_at: datetime
    finalized_at: datetime
    placement: int
    xp_awarded: int


@dataclass(frozen=True)
class ProgressionSummary:
    xp_by_game_id: Counter[str]
    home_store_id: UUID | None
    best_placement: int | None
    criteria_values: Counter[BadgeCriteria]
    earning_result_by_badge_id: dict[str, FinalizedResult]

    @property
    def xp(self) -> int:
        return self.xp_by_game_id.total()


def summarize_results(results: Sequence[FinalizedResult]) -> ProgressionSummary:
    """The summary does not depend on the order of `results`."""
    xp_by_game_id: Counter[str] = Counter()
    criteria_values: Counter[BadgeCriteria] = Counter()
    earning_result_by_badge_id: dict[str, FinalizedResult] = {}
    for result in sorted(results, key=lambda result: (result.finalized_at, result.event_id)):
        xp_by_game_id[result.game_id] += result.xp_awarded
        criteria_values[BadgeCriteria.EVENT_COUNT] += 1
        criteria_values[BadgeCriteria.GAME_COUNT] = len(xp_by_game_id)
        if result.placement == 1:
            criteria_values[BadgeCriteria.FIRST_PLACE_COUNT] += 1
        for badge in BADGES:
            if criteria_values[badge.criteria] >= badge.target:
                earning_result_by_badge_id.setdefault(badge.id, result)
    return ProgressionSummary(
        xp_by_game_id=xp_by_game_id,
        home_store_id=find_home_store_id(results),
        best_placement=min((result.placement for result in results), default=None),
        criteria_values=criteria_values,
        earning_result_by_badge_id=earning_result_by_badge_id,
    )


def find_home_store_id(results: Sequence[FinalizedResult]) -> UUID | None:
    """Return the store with the most results; of several, the one with the latest event."""
    if not results:
        return None
    result_counts = Counter(result.store_id for result in results)
    return max(
        results,
        key=lambda result: (result_counts[result.store_id], result.starts_at, result.event_id),
    ).store_id
