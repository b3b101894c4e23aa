"""Reads registrations in the shape of the API's responses."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import RowMapping, and_, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from turnout.models.event import IS_EVENT_ACTIVE, Event
from turnout.models.registration import (
    IS_REGISTRATION_ACTIVE,
    IS_WAITLISTED,
    Registration,
    RegistrationStatus,
)
from turnout.models.user import PUBLIC_DISPLAY_NAME, User
from turnout.schemas.common import build_avatar_url
from turnout.schemas.registrations import (
    OrganizerRegistration,
    PlayerRegistration,
    RegistrationResponse,
)
from turnout.search.event_queries import EVENT_SUMMARY, join_store_and_game

# A checked-in player keeps an event that runs late, or awaits its results, for this long.
OVERRUN_GRACE_PERIOD = timedelta(hours=24)

OtherRegistration = aliased(Registration)

# Needs an outer join to users.
REGISTRATION_DISPLAY_NAME = func.coalesce(Registration.guest_name, PUBLIC_DISPLAY_NAME)

REGISTRATION_COLUMNS = (
    Registration.id,
    Registration.event_id,
    Registration.status,
    Registration.check_in_token,
    Registration.checked_in_at,
    Registration.created_at,
    Registration.fee_paid,
)
WAITLIST_POSITION = case(
    (
        IS_WAITLISTED,
        select(func.count())
        .where(
            OtherRegistration.event_id == Registration.event_id,
            OtherRegistration.status == RegistrationStatus.WAITLISTED,
            OtherRegistration.sequence_number <= Registration.sequence_number,
        )
        .scalar_subquery(),
    )
).label("waitlist_position")
# The same value in one pass, for a statement that reads a whole event.
RUNNING_WAITLIST_POSITION = case(
    (IS_WAITLISTED, func.count().filter(IS_WAITLISTED).over(order_by=Registration.sequence_number))
).label("waitlist_position")

SELECT_ORGANIZER_REGISTRATIONS = select(
    *REGISTRATION_COLUMNS,
    Registration.user_id,
    Registration.is_walk_in,
    REGISTRATION_DISPLAY_NAME.label("display_name"),
    User.avatar_id,
    User.level,
).outerjoin_from(Registration, User)


def build_organizer_registration(row: RowMapping) -> OrganizerRegistration:
    return OrganizerRegistration(**row, avatar_url=build_avatar_url(row["avatar_id"]))


async def get_organizer_registration(
    session: AsyncSession, registration_id: uuid.UUID
) -> OrganizerRegistration:
    result = await session.execute(
        SELECT_ORGANIZER_REGISTRATIONS.add_columns(WAITLIST_POSITION).where(
            Registration.id == registration_id
        )
    )
    return build_organizer_registration(result.mappings().one())


async def list_organizer_registrations(
    session: AsyncSession, event_id: uuid.UUID
) -> list[OrganizerRegistration]:
    result = await session.execute(
        SELECT_ORGANIZER_REGISTRATIONS.add_columns(RUNNING_WAITLIST_POSITION)
        .where(Registration.event_id == event_id, IS_REGISTRATION_ACTIVE)
        .order_by(Registration.sequence_number)
    )
    return [build_organizer_registration(row) for row in result.mappings()]


async def find_active_registration(
    session: AsyncSession, user_id: uuid.UUID, event_id: uuid.UUID
) -> RegistrationResponse | None:
    result = await session.execute(
        select(*REGISTRATION_COLUMNS, WAITLIST_POSITION).where(
            Registration.event_id == event_id,
            Registration.user_id == user_id,
            IS_REGISTRATION_ACTIVE,
        )
    )
    row = result.first()
    return RegistrationResponse.model_validate(row) if row else None


async def list_player_registrations(
    session: AsyncSession, user_id: uuid.UUID, now: datetime
) -> list[PlayerRegistration]:
    is_current = or_(
        Event.ends_at > now,
        and_(
            Registration.status == RegistrationStatus.CHECKED_IN,
            Event.ends_at > now - OVERRUN_GRACE_PERIOD,
        ),
    )
    statement = select(*REGISTRATION_COLUMNS, WAITLIST_POSITION, EVENT_SUMMARY)
    result = await session.execute(
        join_store_and_game(statement.join_from(Registration, Event))
        .where(Registration.user_id == user_id, IS_REGISTRATION_ACTIVE, IS_EVENT_ACTIVE, is_current)
        .order_by(Event.starts_at, Event.id)
    )
    return [PlayerRegistration.model_validate(row) for row in result]
