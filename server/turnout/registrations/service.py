"""Creates and cancels registrations."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import UnauthorizedError
from turnout.locking import lock_rows
from turnout.models.event import ACTIVE_EVENT_STATES, IS_EVENT_ACTIVE, Event
from turnout.models.registration import (
    CANCELLABLE_STATUSES,
    Registration,
    RegistrationStatus,
    generate_token,
)
from turnout.registrations.errors import (
    AlreadyCheckedInError,
    EventStateError,
    RegistrationClosedError,
    RegistrationNotFoundError,
)
from turnout.registrations.queries import find_active_registration
from turnout.registrations.statements import INSERT_REGISTRATION, LOCK_REGISTRATION_EVENT
from turnout.registrations.waitlist import cancel_and_promote
from turnout.schemas.registrations import RegistrationResponse
from turnout.search.event_queries import build_player_visibility_condition, get_event

# Registration closes this long before `starts_at`.
REGISTRATION_LEAD_TIME = timedelta(minutes=30)


async def create_registration(
    session: AsyncSession, user_id: uuid.UUID, event_id: uuid.UUID, now: datetime
) -> RegistrationResponse:
    """Register or waitlist the player, or return the active registration that they already have."""
    parameters = {
        "registration_id": uuid.uuid4(),
        "target_event_id": event_id,
        "player_id": user_id,
        "token": generate_token(),
        "min_starts_at": now + REGISTRATION_LEAD_TIME,
        "now": now,
    }
    connection = await session.connection()
    try:
        result = await connection.execute(INSERT_REGISTRATION, parameters)
    except IntegrityError:
        # Another request of the same player committed while this one waited for the lock.
        await session.rollback()
    else:
        if row := result.first():
            if row.is_player_deleted:
                raise UnauthorizedError(f"user_id={user_id} was deleted during the request")
            return RegistrationResponse.model_validate(row)

    event = await get_event(session, event_id, build_player_visibility_condition(user_id))
    registration = await find_active_registration(session, user_id, event_id)
    if registration is None or event.state not in ACTIVE_EVENT_STATES:
        raise RegistrationClosedError(
            f"event_id={event_id} has state={event.state} and starts_at={event.starts_at}",
            state=event.state,
            closes_at=event.starts_at - REGISTRATION_LEAD_TIME,
        )
    return registration


async def cancel_registration(
    session: AsyncSession, user_id: uuid.UUID, registration_id: uuid.UUID, now: datetime
) -> None:
    connection = await session.connection()
    event_id = await connection.scalar(
        LOCK_REGISTRATION_EVENT, {"registration_id": registration_id, "player_id": user_id}
    )
    if event_id is None:
        raise RegistrationNotFoundError(
            f"registration_id={registration_id} does not belong to user_id={user_id}"
        )
    if await cancel_and_promote(session, [registration_id], now):
        return

    registration = await session.get_one(Registration, registration_id, populate_existing=True)
    if registration.status is RegistrationStatus.CHECKED_IN:
        raise AlreadyCheckedInError(
            registration, user_message="You're already checked in. Ask at the counter to leave."
        )
    if registration.status is RegistrationStatus.NO_SHOW:
        raise EventStateError(await get_event(session, event_id))


def select_open_registration_ids(user_id: uuid.UUID) -> Select[uuid.UUID]:
    """Include events that have ended, because a published one can still be rescheduled."""
    return (
        select(Registration.id)
        .join_from(Registration, Event)
        .where(
            Registration.user_id == user_id,
            Registration.status.in_(CANCELLABLE_STATUSES),
            IS_EVENT_ACTIVE,
        )
    )


async def has_open_registrations(session: AsyncSession, user_id: uuid.UUID) -> bool:
    return await session.scalar(select_open_registration_ids(user_id)) is not None


async def cancel_user_registrations(
    session: AsyncSession, user_id: uuid.UUID, now: datetime
) -> None:
    """Cancel the user's seats and waitlist positions in published and running events."""
    open_registrations = select_open_registration_ids(user_id)
    event_ids = open_registrations.with_only_columns(Registration.event_id)
    events = await lock_rows(session, Event, Event.id.in_(event_ids))
    registration_ids = await session.scalars(
        open_registrations.where(Registration.event_id.in_([event.id for event in events]))
    )
    await cancel_and_promote(session, list(registration_ids), now)


async def lock_store_registration(
    session: AsyncSession, store_id: uuid.UUID, registration_id: uuid.UUID
) -> tuple[Event, Registration]:
    """Lock the registration's event, then read the registration under that lock."""
    event_id = select(Registration.event_id).where(Registration.id == registration_id)
    events = await lock_rows(
        session, Event, Event.id == event_id.scalar_subquery(), Event.store_id == store_id
    )
    if not events:
        raise RegistrationNotFoundError(
            f"registration_id={registration_id} does not belong to store_id={store_id}"
        )
    return events[0], await session.get_one(Registration, registration_id, populate_existing=True)
