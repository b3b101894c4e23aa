"""Finalizes and reopens an event that the caller has locked."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import publish_event_changes
from turnout.models.event import Event, EventState
from turnout.models.notification import NotificationType
from turnout.models.registration import Registration, RegistrationStatus
from turnout.models.result import Result
from turnout.notifications.creation import NewNotification, create_notifications
from turnout.progression.experience import calculate_xp
from turnout.progression.service import recompute_progression
from turnout.registrations.errors import check_event_state
from turnout.results.errors import (
    ReopenExpiredError,
    ResultsIncompleteError,
)
from turnout.results.queries import list_participants, list_saved_standings
from turnout.schemas.results import Participant, Standing

REOPEN_PERIOD = timedelta(days=14)
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd"}


async def finalize_event(session: AsyncSession, event: Event, now: datetime) -> None:
    """Award XP and badges and mark no-shows. A finalized event is left unchanged."""
    if event.state is EventState.FINALIZED:
        return
    check_event_state(event, EventState.IN_PROGRESS)
    standings = await list_saved_standings(session, event.id)
    require_complete_results(await list_participants(session, event.id), standings)
    await award_xp(session, standings)
    await change_statuses(session, event, RegistrationStatus.REGISTERED, RegistrationStatus.NO_SHOW)
    await change_statuses(
        session, event, RegistrationStatus.WAITLISTED, RegistrationStatus.CANCELLED
    )
    notifications = build_result_notifications(event, standings)
    event.state = EventState.FINALIZED
    # A correction keeps the first time, which dates the badges and starts the reopen period.
    event.finalized_at = event.finalized_at or now
    event.registered_count = len(standings)
    event.waitlist_count = 0
    await recompute_progression(session, get_user_ids(standings))
    await create_notifications(session, notifications, now)
    await publish_event_changes(session, [event.id])


async def reopen_event(session: AsyncSession, event: Event, now: datetime) -> None:
    """Return the event to `in_progress`; its XP and badges are withdrawn until it is finalized."""
    check_event_state(event, EventState.FINALIZED)
    if event.finalized_at and now > event.finalized_at + REOPEN_PERIOD:
        raise ReopenExpiredError(
            f"finalized_at={event.finalized_at} is more than {REOPEN_PERIOD} before now={now}",
            finalized_at=event.finalized_at,
        )
    event.registered_count += await change_statuses(
        session, event, RegistrationStatus.NO_SHOW, RegistrationStatus.REGISTERED
    )
    event.state = EventState.IN_PROGRESS
    await recompute_progression(session, get_user_ids(await list_participants(session, event.id)))
    await publish_event_changes(session, [event.id])


def require_complete_results(
    participants: Sequence[Participant], standings: Sequence[Standing]
) -> None:
    # An undone check-in can leave a saved placement above the player count.
    placed_ids = {
        standing.registration_id
        for standing in standings
        if standing.placement <= len(participants)
    }
    missing_ids = [
        participant.registration_id
        for participant in participants
        if participant.registration_id not in placed_ids
    ]
    if missing_ids:
        raise ResultsIncompleteError(
            f"{len(missing_ids)} of {len(participants)} checked-in players have no valid placement",
            registration_ids=missing_ids,
        )


async def award_xp(session: AsyncSession, standings: Sequence[Standing]) -> None:
    """Set `xp_awarded` on `standings` and on their result rows. Guests keep 0."""
    rows = []
    for standing in standings:
        if not standing.is_guest:
            standing.xp_awarded = calculate_xp(standing.placement, len(standings))
            rows.append(
                {"registration_id": standing.registration_id, "xp_awarded": standing.xp_awarded}
            )
    if rows:
        await session.execute(update(Result), rows)


async def change_statuses(
    session: AsyncSession, event: Event, old_status: RegistrationStatus, status: RegistrationStatus
) -> int:
    """Return the number of the event's registrations that changed."""
    changed_ids = await session.scalars(
        update(Registration)
        .where(Registration.event_id == event.id, Registration.status == old_status)
        .values(status=status)
        .returning(Registration.id)
    )
    return len(changed_ids.all())


def get_user_ids(participants: Sequence[Participant]) -> list[uuid.UUID]:
    return [participant.user_id for participant in participants if participant.user_id]


def build_result_notifications(
    event: Event, standings: Sequence[Standing]
) -> list[NewNotification]:
    return [
        NewNotification(
            user_id=standing.user_id,
            type=NotificationType.RESULTS_PUBLISHED,
            title="Results were updated" if event.finalized_at else "Results are in",
            body=(
                f"You finished {format_ordinal(standing.placement)} of {len(standings)} "
                f"in {event.title} and earned {standing.xp_awarded:,} XP."
            ),
            event_id=event.id,
        )
        for standing in standings
        if standing.user_id
    ]


def format_ordinal(number: int) -> str:
    is_teen = number % 100 in (11, 12, 13)
    return f"{number}{'th' if is_teen else ORDINAL_SUFFIXES.get(number % 10, 'th')}"
