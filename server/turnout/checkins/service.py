"""Checks players in and undoes check-ins. The caller holds the lock on the event."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.checkins.errors import (
    CheckInClosedError,
    CheckInNotOpenError,
    EventFinalizedError,
    InvalidTokenError,
    PlayerHasMatchesError,
)
from turnout.live_updates import publish_event_changes
from turnout.models.event import ACTIVE_EVENT_STATES, CHECK_IN_LEAD_TIME, Event, EventState
from turnout.models.registration import Registration, RegistrationStatus
from turnout.models.result import Result
from turnout.models.round import DroppedPlayer, Match
from turnout.registrations.errors import check_event_state
from turnout.schemas.checkins import CheckInRequest

REJECTION_REASONS = {
    RegistrationStatus.WAITLISTED: "This player is on the waitlist.",
    RegistrationStatus.CANCELLED: "This registration was cancelled.",
}


@dataclass(frozen=True)
class ScanOutcome:
    registration: Registration
    # Another scan had already checked the player in.
    is_duplicate: bool


async def record_scan(
    session: AsyncSession, event: Event, scan: CheckInRequest, now: datetime
) -> ScanOutcome:
    """Judge the scan by its `scanned_at`, so that it gives the same outcome when it syncs late."""
    registration = await get_scanned_registration(session, event, scan)
    if scan.request_id and scan.request_id == registration.check_in_request_id:
        return ScanOutcome(registration, is_duplicate=False)
    check_event_state(event, *ACTIVE_EVENT_STATES, EventState.FINALIZED)
    scanned_at = min(scan.scanned_at, now)
    validate_scan_time(event, scanned_at)

    is_duplicate = registration.status is RegistrationStatus.CHECKED_IN
    if not is_duplicate:
        if event.state is EventState.FINALIZED:
            raise EventFinalizedError(
                f"event_id={event.id} is finalized", registration_id=registration.id
            )
        registration.status = RegistrationStatus.CHECKED_IN
        registration.check_in_request_id = scan.request_id
    registration.checked_in_at = min(scanned_at, registration.checked_in_at or scanned_at)
    await publish_event_changes(session, [event.id])
    return ScanOutcome(registration, is_duplicate)


async def get_scanned_registration(
    session: AsyncSession, event: Event, scan: CheckInRequest
) -> Registration:
    is_scanned = (
        Registration.check_in_token == scan.token
        if scan.token
        else Registration.id == scan.registration_id
    )
    registration = await session.scalar(
        select(Registration).where(Registration.event_id == event.id, is_scanned)
    )
    if registration is None:
        raise InvalidTokenError(f"the scan matches no registration of event_id={event.id}")
    if reason := REJECTION_REASONS.get(registration.status):
        raise InvalidTokenError(
            f"registration_id={registration.id} has status={registration.status}",
            status=registration.status,
            reason=reason,
        )
    return registration


def validate_scan_time(event: Event, scanned_at: datetime) -> None:
    opens_at = event.starts_at - CHECK_IN_LEAD_TIME
    if scanned_at < opens_at:
        raise CheckInNotOpenError(
            f"scanned_at={scanned_at} is before opens_at={opens_at}", opens_at=opens_at
        )
    if scanned_at > event.ends_at:
        raise CheckInClosedError(
            f"scanned_at={scanned_at} is after ends_at={event.ends_at}", closed_at=event.ends_at
        )


async def undo_check_in(session: AsyncSession, event: Event, registration: Registration) -> None:
    """Return the player to `registered` and delete their drop and saved result."""
    check_event_state(event, *ACTIVE_EVENT_STATES)
    if registration.status is not RegistrationStatus.CHECKED_IN:
        return
    has_match = exists().where(
        Match.event_id == event.id, Match.registration_ids.contains([registration.id])
    )
    if await session.scalar(select(has_match)):
        raise PlayerHasMatchesError(f"registration_id={registration.id} is seated in a match")
    # `check_in_request_id` stays, so a late retry of the undone scan does not repeat it.
    registration.status = RegistrationStatus.REGISTERED
    registration.checked_in_at = None
    await session.execute(
        delete(DroppedPlayer).filter_by(event_id=event.id, registration_id=registration.id)
    )
    deleted_placement = await session.scalar(
        delete(Result).where(Result.registration_id == registration.id).returning(Result.placement)
    )
    if deleted_placement is not None:
        event.results_revision += 1
    await publish_event_changes(session, [event.id])
