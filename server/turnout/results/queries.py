"""Reads participants, standings and history in the shape of the API's responses."""

import uuid
from typing import TypeVar

from sqlalchemy import RowMapping, case, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.event import Event, EventState
from turnout.models.registration import IS_REGISTRATION_ACTIVE, Registration, RegistrationStatus
from turnout.models.result import Result
from turnout.models.user import User
from turnout.registrations.queries import REGISTRATION_DISPLAY_NAME
from turnout.schemas.common import PageQuery, build_avatar_url
from turnout.schemas.events import EventCursor
from turnout.schemas.results import HistoryEntry, HistoryPage, Participant, Standing
from turnout.search.event_queries import EVENT_SUMMARY, join_store_and_game

ParticipantSchema = TypeVar("ParticipantSchema", bound=Participant)

SELECT_PARTICIPANTS = select(
    Registration.id.label("registration_id"),
    # A deleted account's id would link its results across events.
    case((User.deletion_requested_at.is_(None), User.id)).label("user_id"),
    REGISTRATION_DISPLAY_NAME.label("display_name"),
    User.avatar_id,
    Registration.user_id.is_(None).label("is_guest"),
    User.deletion_requested_at.is_not(None).label("is_deleted"),
).outerjoin_from(Registration, User)


def build_participant(schema: type[ParticipantSchema], row: RowMapping) -> ParticipantSchema:
    return schema(**row, avatar_url=build_avatar_url(row["avatar_id"]))


async def list_participants(session: AsyncSession, event_id: uuid.UUID) -> list[Participant]:
    """Return the event's checked-in players and guests, in registration order."""
    result = await session.execute(
        SELECT_PARTICIPANTS.where(
            Registration.event_id == event_id, Registration.status == RegistrationStatus.CHECKED_IN
        ).order_by(Registration.sequence_number)
    )
    return [build_participant(Participant, row) for row in result.mappings()]


async def list_saved_standings(session: AsyncSession, event_id: uuid.UUID) -> list[Standing]:
    result = await session.execute(
        SELECT_PARTICIPANTS.add_columns(
            Result.placement, Result.wins, Result.losses, Result.draws, Result.xp_awarded
        )
        .join(Result, Result.registration_id == Registration.id)
        .where(Result.event_id == event_id)
        .order_by(Result.placement)
    )
    return [build_participant(Standing, row) for row in result.mappings()]


async def list_final_standings(session: AsyncSession, event: Event) -> list[Standing]:
    """Saved results are private to the store until the event is finalized."""
    if event.state is not EventState.FINALIZED:
        return []
    return await list_saved_standings(session, event.id)


async def list_history(session: AsyncSession, user_id: uuid.UUID, query: PageQuery) -> HistoryPage:
    finalized_events = (
        select(Event.starts_at, Event.id)
        .join_from(Registration, Event)
        .where(
            Registration.user_id == user_id,
            IS_REGISTRATION_ACTIVE,
            Event.state == EventState.FINALIZED,
        )
    )
    statement = (
        join_store_and_game(finalized_events)
        .outerjoin(Result, Result.registration_id == Registration.id)
        .add_columns(
            EVENT_SUMMARY,
            Registration.status,
            Result.placement,
            func.coalesce(Result.xp_awarded, 0).label("xp_awarded"),
            # Finalize takes the no-shows out of this count.
            Event.registered_count.label("player_count"),
        )
        .order_by(Event.starts_at.desc(), Event.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        cursor = EventCursor.decode(query.cursor)
        statement = statement.where(
            tuple_(Event.starts_at, Event.id) < (cursor.starts_at, cursor.id)
        )
    result = await session.execute(statement)
    rows, next_cursor = EventCursor.split_page(result.all(), query.limit)
    total_count = await session.execute(finalized_events.with_only_columns(func.count()))
    return HistoryPage(
        items=[HistoryEntry.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        total_count=total_count.scalar_one(),
    )
