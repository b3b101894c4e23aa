"""Reads events in the shape of the API's responses, for every domain that returns one."""

import uuid
from datetime import datetime
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from turnout.auth.dependencies import AuthenticatedUser
from turnout.errors import EventNotFoundError
from turnout.models.event import (
    IS_EVENT_ACTIVE,
    IS_LATER_OCCURRENCE,
    MAX_EVENT_DURATION,
    Event,
    EventState,
    LaterEvent,
)
from turnout.models.game import Game
from turnout.models.registration import IS_REGISTRATION_ACTIVE, Registration, RegistrationStatus
from turnout.models.store import IS_STORE_APPROVED, Store
from turnout.schemas.events import EventDetail

Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])


EVENT_SUMMARY_COLUMNS: tuple[Any, ...] = (
    Event.id,
    Event.store_id,
    Event.game_id,
    Event.series_id,
    Event.title,
    Event.format,
    Event.description,
    Event.starts_at,
    Event.ends_at,
    Event.capacity,
    Event.fee_cents,
    Event.state,
    Event.registered_count,
    Store.currency,
    Store.lat,
    Store.lng,
    Bundle("store", Store.id, Store.name, Store.address, Store.time_zone),
    Bundle("game", Game.id, Game.name, Game.category),
)
# A row attribute named `event` that validates as EventSummary.
EVENT_SUMMARY: Bundle[Any] = Bundle("event", *EVENT_SUMMARY_COLUMNS)

CHECKED_IN_COUNT = (
    select(func.count())
    .where(Registration.event_id == Event.id, Registration.status == RegistrationStatus.CHECKED_IN)
    .label("checked_in_count")
)
GUEST_COUNT = (
    select(func.count())
    .where(
        Registration.event_id == Event.id, Registration.user_id.is_(None), IS_REGISTRATION_ACTIVE
    )
    .label("guest_count")
)
LATER_OCCURRENCE_COUNT = (
    select(func.count()).where(IS_LATER_OCCURRENCE).label("later_occurrence_count")
)
LATER_REGISTRATION_COUNT = (
    select(func.coalesce(func.sum(LaterEvent.registered_count + LaterEvent.waitlist_count), 0))
    .where(IS_LATER_OCCURRENCE)
    .label("later_registration_count")
)


def join_store_and_game(statement: Statement) -> Statement:
    """Add the tables that the summary columns need to a statement that selects from events."""
    return statement.join(Store, Store.id == Event.store_id).join(Game, Game.id == Event.game_id)


SELECT_EVENT_SUMMARIES = join_store_and_game(select(*EVENT_SUMMARY_COLUMNS).select_from(Event))
SELECT_EVENT_DETAILS = SELECT_EVENT_SUMMARIES.add_columns(
    Event.waitlist_count,
    Event.finalized_at,
    CHECKED_IN_COUNT,
    GUEST_COUNT,
    LATER_OCCURRENCE_COUNT,
    LATER_REGISTRATION_COUNT,
)


def build_upcoming_condition(instant: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match published and running events that end after `instant`."""
    # The bound on `starts_at` lets the index skip old events that were never finalized.
    return and_(
        IS_EVENT_ACTIVE, Event.starts_at > instant - MAX_EVENT_DURATION, Event.ends_at > instant
    )


def build_player_visibility_condition(user_id: uuid.UUID) -> ColumnElement[bool]:
    """Match the non-draft events of approved stores, and those the player has registered for."""
    has_approved_store = exists().where(Store.id == Event.store_id, IS_STORE_APPROVED)
    has_registration = exists().where(
        Registration.event_id == Event.id, Registration.user_id == user_id
    )
    return or_(
        and_(Event.state != EventState.DRAFT, has_approved_store.correlate(Event)),
        has_registration.correlate(Event),
    )


def build_visibility_condition(user: AuthenticatedUser) -> ColumnElement[bool]:
    return or_(Event.store_id == user.store_id, build_player_visibility_condition(user.id))


async def get_event(
    session: AsyncSession, event_id: uuid.UUID, *conditions: ColumnElement[bool]
) -> Event:
    """Return the event without a lock; raise EventNotFoundError unless it meets `conditions`."""
    event = await session.scalar(select(Event).where(Event.id == event_id, *conditions))
    if event is None:
        raise EventNotFoundError(f"event_id={event_id} is missing or not accessible")
    return event


async def get_store_event(session: AsyncSession, store_id: uuid.UUID, event_id: uuid.UUID) -> Event:
    return await get_event(session, event_id, Event.store_id == store_id)


async def get_visible_event(
    session: AsyncSession, user: AuthenticatedUser, event_id: uuid.UUID
) -> Event:
    return await get_event(session, event_id, build_visibility_condition(user))


async def get_event_detail(
    session: AsyncSession, event_id: uuid.UUID, *conditions: ColumnElement[bool]
) -> EventDetail:
    result = await session.execute(SELECT_EVENT_DETAILS.where(Event.id == event_id, *conditions))
    row = result.first()
    if row is None:
        raise EventNotFoundError(f"event_id={event_id} is missing or not accessible")
    return EventDetail.model_validate(row)
