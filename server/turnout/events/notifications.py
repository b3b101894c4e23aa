"""What an event's players and a store's followers are told."""

import uuid
from collections.abc import Collection, Mapping, Sequence
from dataclasses import asdict, dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.event import Event
from turnout.models.notification import NotificationType
from turnout.models.registration import IS_REGISTRATION_ACTIVE, Registration
from turnout.models.store import Store, StoreFollow, StoreStatus
from turnout.notifications.creation import NewNotification, create_notifications
from turnout.registrations.event_time import format_event_time


@dataclass(frozen=True)
class Message:
    type: NotificationType
    title: str
    body: str
    is_mailed: bool = False


async def notify_registrants(
    session: AsyncSession,
    messages_by_event_id: Mapping[uuid.UUID, Message],
    now: datetime,
    excluded_user_ids: Collection[uuid.UUID] = (),
) -> int:
    """Notify the seated and waitlisted players of each event; return the notification count."""
    result = await session.execute(
        select(Registration.event_id, Registration.user_id).where(
            Registration.event_id.in_(list(messages_by_event_id)), IS_REGISTRATION_ACTIVE
        )
    )
    notifications = [
        NewNotification(
            user_id=user_id, event_id=event_id, **asdict(messages_by_event_id[event_id])
        )
        for event_id, user_id in result
        if user_id is not None and user_id not in excluded_user_ids
    ]
    await create_notifications(session, notifications, now)
    return len(notifications)


def build_change_message(event: Event, changed_names: set[str], time_zone: str) -> Message | None:
    """Describe a change of time or capacity. Other edits are not announced."""
    start = format_event_time(event.starts_at, time_zone)
    end = format_event_time(event.ends_at, time_zone)
    descriptions = {
        "starts_at": ("New start time", f"starts on {start}"),
        "ends_at": ("New end time", f"ends on {end}"),
        "capacity": ("Seats changed", f"has {event.capacity} seats"),
    }
    changes = [description for name, description in descriptions.items() if name in changed_names]
    if not changes:
        return None
    titles, phrases = zip(*changes, strict=True)
    return Message(
        NotificationType.EVENT_CHANGED,
        titles[0],
        f"{event.title} now {' and '.join(phrases)}.",
        is_mailed=not changed_names.isdisjoint({"starts_at", "ends_at"}),
    )


def build_cancellation_message(event: Event, store: Store) -> Message:
    start = format_event_time(event.starts_at, store.time_zone)
    return Message(
        NotificationType.EVENT_CANCELLED,
        "Event cancelled",
        f"{event.title} at {store.name} on {start} is cancelled.",
        is_mailed=True,
    )


async def notify_followers(
    session: AsyncSession, store: Store, published_events: Sequence[Event], now: datetime
) -> None:
    """Send each follower one notification for `published_events`, which are in start order."""
    if not published_events or store.status is not StoreStatus.APPROVED:
        return
    first_event = published_events[0]
    start = format_event_time(first_event.starts_at, store.time_zone)
    event_count = len(published_events)
    dates = f"is on {start}" if event_count == 1 else f"has {event_count} new dates, from {start}"
    user_ids = await session.scalars(select(StoreFollow.user_id).filter_by(store_id=store.id))
    notifications = [
        NewNotification(
            user_id=user_id,
            type=NotificationType.EVENT_PUBLISHED,
            title=f"New at {store.name}",
            body=f"{first_event.title} {dates}.",
            event_id=first_event.id,
            store_id=store.id,
        )
        for user_id in user_ids
    ]
    await create_notifications(session, notifications, now)
