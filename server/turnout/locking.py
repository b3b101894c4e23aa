"""Row locks. A transaction takes them in the order store, events, users, each in id order.

Every lock is FOR NO KEY UPDATE, which does not block inserts that reference the row. The entities
are reloaded by the locking statement, because a value read before the lock may be stale.
"""

import uuid
from collections.abc import Iterable, Sequence
from typing import TypeVar

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import EventNotFoundError
from turnout.models.event import IS_LATER_OCCURRENCE, UNSTARTED_EVENT_STATES, Event, LaterEvent
from turnout.models.store import Store
from turnout.models.user import User
from turnout.schemas.events import EventScope

Entity = TypeVar("Entity", Store, Event, User)


async def lock_rows(
    session: AsyncSession, model: type[Entity], *conditions: ColumnElement[bool]
) -> Sequence[Entity]:
    result = await session.scalars(
        select(model)
        .where(*conditions)
        .order_by(model.id)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )
    return result.all()


async def lock_event(
    session: AsyncSession, event_id: uuid.UUID, *conditions: ColumnElement[bool]
) -> Event:
    """Lock and return the event; raise EventNotFoundError unless it meets `conditions`."""
    events = await lock_rows(session, Event, Event.id == event_id, *conditions)
    if not events:
        raise EventNotFoundError(f"event_id={event_id} is missing or not accessible")
    return events[0]


async def lock_store_event(
    session: AsyncSession, store_id: uuid.UUID, event_id: uuid.UUID
) -> Event:
    return await lock_event(session, event_id, Event.store_id == store_id)


async def lock_occurrences(
    session: AsyncSession, store_id: uuid.UUID, event_id: uuid.UUID, scope: EventScope
) -> list[Event]:
    """Lock the event and, for `following`, its later unstarted occurrences; sort them by start."""
    event_ids = [event_id]
    if scope is EventScope.FOLLOWING:
        event_ids += await session.scalars(
            select(LaterEvent.id).where(Event.id == event_id, IS_LATER_OCCURRENCE)
        )
    events = await lock_rows(session, Event, Event.id.in_(event_ids), Event.store_id == store_id)
    events_by_id = {event.id: event for event in events}
    if event_id not in events_by_id:
        raise EventNotFoundError(f"event_id={event_id} does not belong to store_id={store_id}")
    first_event = events_by_id.pop(event_id)
    later_events = (
        event for event in events_by_id.values() if event.state in UNSTARTED_EVENT_STATES
    )
    return [first_event, *sorted(later_events, key=lambda event: event.starts_at)]


async def lock_users(session: AsyncSession, user_ids: Iterable[uuid.UUID]) -> Sequence[User]:
    return await lock_rows(session, User, User.id.in_(user_ids))
