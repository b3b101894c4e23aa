"""Locks and loads a running tournament for its organizers or for the player concerned."""

import uuid

from sqlalchemy import any_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.dependencies import AuthenticatedUser
from turnout.locking import lock_event, lock_store_event
from turnout.models.event import Event, EventState
from turnout.models.registration import Registration
from turnout.models.round import Match
from turnout.registrations.errors import RegistrationNotFoundError, check_event_state
from turnout.rounds.errors import MatchNotFoundError
from turnout.rounds.tournament import Tournament, get_running_tournament


async def lock_store_tournament(
    session: AsyncSession, store_id: uuid.UUID, event_id: uuid.UUID
) -> Tournament:
    return await get_running_tournament(
        session, await lock_store_event(session, store_id, event_id)
    )


async def lock_registration_tournament(
    session: AsyncSession, user: AuthenticatedUser, registration_id: uuid.UUID
) -> Tournament:
    event_id = await session.scalar(
        select(Event.id)
        .join(Registration)
        .where(
            Registration.id == registration_id,
            or_(Registration.user_id == user.id, Event.store_id == user.store_id),
        )
    )
    if event_id is None:
        raise RegistrationNotFoundError(
            f"registration_id={registration_id} is not accessible to user_id={user.id}"
        )
    return await get_running_tournament(session, await lock_event(session, event_id))


async def lock_match_event(
    session: AsyncSession, user: AuthenticatedUser, match_id: uuid.UUID
) -> tuple[Event, Match]:
    event = await lock_event(session, (await get_match(session, user, match_id)).event_id)
    # Read again under the lock: the round may have been undone or the table reseated.
    match = await get_match(session, user, match_id)
    check_event_state(event, EventState.IN_PROGRESS)
    return event, match


async def get_match(session: AsyncSession, user: AuthenticatedUser, match_id: uuid.UUID) -> Match:
    is_seated = exists().where(
        Registration.id == any_(Match.registration_ids), Registration.user_id == user.id
    )
    match = await session.scalar(
        select(Match)
        .join(Event, Event.id == Match.event_id)
        .where(Match.id == match_id, or_(is_seated, Event.store_id == user.store_id))
        .execution_options(populate_existing=True)
    )
    if match is None:
        raise MatchNotFoundError(f"match_id={match_id} is not accessible to user_id={user.id}")
    return match
