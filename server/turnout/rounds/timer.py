"""The current round's timer. The caller holds the lock on the event."""

import math
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import publish_event_changes
from turnout.models.round import Round


def get_remaining_seconds(round_: Round, now: datetime) -> float:
    if round_.ends_at is None:
        return round_.paused_remaining_seconds or 0
    return max(0, (round_.ends_at - now).total_seconds())


async def set_timer(
    session: AsyncSession, round_: Round, now: datetime, *, is_paused: bool, extra_minutes: int = 0
) -> None:
    """Time that has run out is extended from `now`."""
    remaining_seconds = get_remaining_seconds(round_, now) + 60 * extra_minutes
    round_.paused_remaining_seconds = math.ceil(remaining_seconds) if is_paused else None
    round_.ends_at = None if is_paused else now + timedelta(seconds=remaining_seconds)
    await publish_event_changes(session, [round_.event_id])
