"""Publishes, starts and cancels events. Repeating one of these requests changes nothing more."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import ConflictError
from turnout.events.notifications import (
    build_cancellation_message,
    notify_followers,
    notify_registrants,
)
from turnout.events.schedule import check_publishable_start
from turnout.live_updates import publish_event_changes
from turnout.locking import lock_occurrences, lock_store_event
from turnout.models.event import (
    ACTIVE_EVENT_STATES,
    CHECK_IN_LEAD_TIME,
    UNSTARTED_EVENT_STATES,
    Event,
    EventState,
)
from turnout.models.store import Store
from turnout.registrations.errors import EventStateError, check_event_state
from turnout.schemas.events import EventDetail, EventScope
from turnout.search.event_queries import get_event_detail


class StartTooEarlyError(ConflictError):
    code = "start_too_early"
    user_message = "You can start this event from 2 hours before its start time."


async def publish_event(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    now: datetime,
    scope: EventScope = EventScope.THIS,
) -> EventDetail:
    events = await lock_occurrences(session, store_id, event_id, scope)
    check_event_state(events[0], *UNSTARTED_EVENT_STATES)
    drafts = [event for event in events if event.state is EventState.DRAFT]
    for event in drafts:
        check_publishable_start(event.starts_at, now)
        event.state = EventState.PUBLISHED
    await notify_followers(session, await session.get_one(Store, store_id), drafts, now)
    await publish_event_changes(session, [event.id for event in drafts])
    return await get_event_detail(session, event_id)


async def start_event(
    session: AsyncSession, store_id: uuid.UUID, event_id: uuid.UUID, now: datetime
) -> EventDetail:
    event = await lock_store_event(session, store_id, event_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    opens_at = event.starts_at - CHECK_IN_LEAD_TIME
    if now < opens_at:
        raise StartTooEarlyError(f"now={now} is before opens_at={opens_at}", opens_at=opens_at)
    event.state = EventState.IN_PROGRESS
    await publish_event_changes(session, [event_id])
    return await get_event_detail(session, event_id)


async def cancel_events(
    session: AsyncSession, locked_events: Sequence[Event], now: datetime
) -> None:
    """Cancel those of `locked_events` that are published or running, and notify their players.

    The registrations keep their status, so the store still sees who had signed up.
    """
    events = [event for event in locked_events if event.state in ACTIVE_EVENT_STATES]
    stores = await session.scalars(
        select(Store).where(Store.id.in_({event.store_id for event in events}))
    )
    stores_by_id = {store.id: store for store in stores}
    for event in events:
        event.state = EventState.CANCELLED
        event.details_revision += 1
    messages_by_event_id = {
        event.id: build_cancellation_message(event, stores_by_id[event.store_id])
        for event in events
    }
    await notify_registrants(session, messages_by_event_id, now)
    await publish_event_changes(session, [event.id for event in locked_events])


async def cancel_event(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    now: datetime,
    scope: EventScope = EventScope.THIS,
) -> EventDetail:
    """Cancel the event. A draft is deleted, and this response is the last that shows it."""
    events = await lock_occurrences(session, store_id, event_id, scope)
    if events[0].state is EventState.FINALIZED:
        raise EventStateError(events[0])
    await cancel_events(session, events, now)
    detail = await get_event_detail(session, event_id)
    draft_ids = [event.id for event in events if event.state is EventState.DRAFT]
    await session.execute(delete(Event).where(Event.id.in_(draft_ids)))
    return detail.model_copy(update={"state": EventState.CANCELLED})
