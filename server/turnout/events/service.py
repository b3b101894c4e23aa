"""Creates and edits events."""

import uuid
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import ConflictError
from turnout.events.notifications import build_change_message, notify_registrants
from turnout.events.schedule import (
    Schedule,
    check_duration,
    check_publishable_start,
    count_days_between,
    move_schedule,
    shift_schedule,
)
from turnout.games.service import check_games_exist
from turnout.live_updates import publish_event_changes
from turnout.locking import lock_occurrences
from turnout.models.event import ACTIVE_EVENT_STATES, UNSTARTED_EVENT_STATES, Event, EventState
from turnout.models.store import Store
from turnout.registrations.errors import check_event_state
from turnout.registrations.event_time import format_event_time
from turnout.registrations.waitlist import promote_waitlisted_players
from turnout.schemas.events import EventCreate, EventDetail, EventScope, EventUpdate
from turnout.search.event_queries import get_event_detail


class CapacityTooLowError(ConflictError):
    code = "capacity_below_registered_count"


async def create_event(
    session: AsyncSession, store_id: uuid.UUID, fields: EventCreate, now: datetime
) -> EventDetail:
    check_duration(fields.starts_at, fields.ends_at)
    await check_games_exist(session, [fields.game_id])
    # A retry derives the same id, so its insert does nothing.
    event_id = uuid.uuid5(store_id, str(fields.request_id)) if fields.request_id else uuid.uuid4()
    values = fields.model_dump(exclude={"request_id"}, by_alias=False)
    await session.execute(
        insert(Event)
        .values(**values, id=event_id, store_id=store_id, created_at=now)
        .on_conflict_do_nothing()
    )
    return await get_event_detail(session, event_id, Event.store_id == store_id)


def apply_values(event: Event, values: dict[str, Any], time_zone: str, now: datetime) -> set[str]:
    """Validate `values`, set them on `event` and return the names of the fields that changed."""
    changes = {name: value for name, value in values.items() if getattr(event, name) != value}
    if changes.get("capacity", event.capacity) < event.registered_count:
        start = format_event_time(event.starts_at, time_zone)
        raise CapacityTooLowError(
            f"capacity={changes['capacity']} is below registered_count={event.registered_count}",
            user_message=f"{event.registered_count} players already have a seat on {start}.",
            event_id=event.id,
            capacity=changes["capacity"],
            registered_count=event.registered_count,
        )
    if "starts_at" in changes:
        check_event_state(event, *UNSTARTED_EVENT_STATES)
        if event.state is EventState.PUBLISHED:
            check_publishable_start(changes["starts_at"], now)
    for name, value in changes.items():
        setattr(event, name, value)
    if changes:
        event.details_revision += 1
    return set(changes)


def build_occurrence_values(
    events: list[Event], update: EventUpdate, time_zone: ZoneInfo
) -> list[dict[str, Any]]:
    """Return the new values of each event, where `update` describes the first.

    A later occurrence takes the new wall-clock times and keeps its distance in days to the first.
    If `update` has only an end, it keeps its own start and takes the new wall-clock duration.
    """
    values = update.model_dump(exclude_unset=True, by_alias=False)
    if not (update.starts_at or update.ends_at):
        return [values] * len(events)
    first_event, *later_events = events
    schedule = Schedule(
        update.starts_at or first_event.starts_at, update.ends_at or first_event.ends_at
    )
    check_duration(*schedule)

    def reschedule_event(event: Event) -> Schedule:
        if update.starts_at is None:
            return move_schedule(schedule, event.starts_at, time_zone)
        day_count = count_days_between(first_event.starts_at, event.starts_at, time_zone)
        return shift_schedule(schedule, day_count, time_zone)

    return [values, *(values | reschedule_event(event)._asdict() for event in later_events)]


async def update_event(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    update: EventUpdate,
    now: datetime,
    scope: EventScope = EventScope.THIS,
) -> EventDetail:
    events = await lock_occurrences(session, store_id, event_id, scope)
    check_event_state(events[0], EventState.DRAFT, *ACTIVE_EVENT_STATES)
    if update.game_id:
        await check_games_exist(session, [update.game_id])
    store = await session.get_one(Store, store_id)

    messages_by_event_id = {}
    occurrence_values = build_occurrence_values(events, update, ZoneInfo(store.time_zone))
    for event, values in zip(events, occurrence_values, strict=True):
        changed_names = apply_values(event, values, store.time_zone, now)
        if message := build_change_message(event, changed_names, store.time_zone):
            messages_by_event_id[event.id] = message

    event_ids = [event.id for event in events]
    await notify_registrants(session, messages_by_event_id, now)
    # Either more seats or a later start can make a promotion possible.
    await promote_waitlisted_players(session, event_ids, now)
    await publish_event_changes(session, event_ids)
    return await get_event_detail(session, event_id)
