"""Repeated events. Each occurrence is an ordinary event; they share a `series_id`."""

import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import ConflictError
from turnout.events.notifications import notify_followers
from turnout.events.schedule import Schedule, check_publishable_start, shift_schedule
from turnout.live_updates import publish_event_changes
from turnout.locking import lock_store_event
from turnout.models.event import UNSTARTED_EVENT_STATES, Event, EventState
from turnout.models.round import RoundSettings
from turnout.models.store import Store
from turnout.registrations.errors import check_event_state
from turnout.registrations.event_time import format_event_time
from turnout.schemas.events import EventFields, EventPage, OccurrencesCreate
from turnout.search.event_queries import SELECT_EVENT_SUMMARIES

COPIED_FIELD_NAMES = (*EventFields.model_fields, "store_id", "series_id", "state")


class OccurrenceExistsError(ConflictError):
    code = "occurrence_exists"


async def check_starts_are_free(
    session: AsyncSession, series_id: uuid.UUID, schedules: list[Schedule], time_zone: str
) -> None:
    """Reject a second occurrence at the same start, which a retried request would create."""
    taken_start = await session.scalar(
        select(Event.starts_at)
        .where(
            Event.series_id == series_id,
            Event.state != EventState.CANCELLED,
            Event.starts_at.in_([schedule.starts_at for schedule in schedules]),
        )
        .order_by(Event.starts_at)
    )
    if taken_start:
        raise OccurrenceExistsError(
            f"series_id={series_id} already has starts_at={taken_start}",
            user_message=(
                f"This event already repeats on {format_event_time(taken_start, time_zone)}. "
                "To add more dates, repeat the last one."
            ),
            starts_at=taken_start,
        )


async def create_occurrences(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    recurrence: OccurrencesCreate,
    now: datetime,
) -> EventPage:
    source = await lock_store_event(session, store_id, event_id)
    check_event_state(source, *UNSTARTED_EVENT_STATES)
    store = await session.get_one(Store, store_id)
    source_schedule = Schedule(source.starts_at, source.ends_at)
    interval_days = recurrence.interval_weeks * 7
    schedules = [
        shift_schedule(source_schedule, interval_days * (index + 1), ZoneInfo(store.time_zone))
        for index in range(recurrence.occurrence_count)
    ]
    source.series_id = source.series_id or uuid.uuid4()
    await check_starts_are_free(session, source.series_id, schedules, store.time_zone)

    fields = {name: getattr(source, name) for name in COPIED_FIELD_NAMES}
    occurrences = [Event(**fields | schedule._asdict(), created_at=now) for schedule in schedules]
    session.add_all(occurrences)
    await session.flush()
    if source.state is EventState.PUBLISHED:
        for occurrence in occurrences:
            check_publishable_start(occurrence.starts_at, now)
        await notify_followers(session, store, occurrences, now)

    occurrence_ids = [occurrence.id for occurrence in occurrences]
    if round_settings := await session.get(RoundSettings, source.id):
        session.add_all(map(round_settings.copy_for_event, occurrence_ids))
    await publish_event_changes(session, [source.id])
    result = await session.execute(
        SELECT_EVENT_SUMMARIES.where(Event.id.in_(occurrence_ids)).order_by(Event.starts_at)
    )
    return EventPage(items=result.all())
