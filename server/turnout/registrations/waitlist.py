"""Frees seats and hands them to the waitlist. The caller holds the lock of every affected event."""

import uuid
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.notification import NotificationType
from turnout.notifications.creation import NewNotification, create_notifications
from turnout.registrations.event_time import format_event_time
from turnout.registrations.statements import CANCEL_REGISTRATIONS, PROMOTE_REGISTRATIONS


async def promote_waitlisted_players(
    session: AsyncSession, event_ids: list[uuid.UUID], now: datetime
) -> None:
    if not event_ids:
        return
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(PROMOTE_REGISTRATIONS, {"event_ids": event_ids, "now": now})
    notifications = [
        NewNotification(
            user_id=row.user_id,
            type=NotificationType.WAITLIST_PROMOTED,
            title="You got a seat",
            body=(
                f"A spot opened in {row.title}. "
                f"You're registered for {format_event_time(row.starts_at, row.time_zone)}."
            ),
            event_id=row.event_id,
            is_mailed=True,
        )
        for row in result
    ]
    await create_notifications(session, notifications, now)


async def cancel_and_promote(
    session: AsyncSession, registration_ids: list[uuid.UUID], now: datetime
) -> int:
    """Cancel those of `registration_ids` that are registered or waitlisted; return their count.

    No two of the registrations may belong to one event.
    """
    connection = await session.connection()
    result = await connection.execute(CANCEL_REGISTRATIONS, {"registration_ids": registration_ids})
    events = result.all()
    event_ids = [event.id for event in events if event.needs_promotion]
    await promote_waitlisted_players(session, event_ids, now)
    return len(events)
