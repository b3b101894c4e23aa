import uuid

from fastapi import APIRouter

from turnout.auth.dependencies import CurrentStoreOrganizer
from turnout.checkins import service
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.locking import lock_store_event
from turnout.registrations.errors import AlreadyCheckedInError
from turnout.registrations.queries import get_organizer_registration
from turnout.registrations.service import lock_store_registration
from turnout.schemas.checkins import CheckInRequest
from turnout.schemas.registrations import OrganizerRegistration

router = APIRouter(tags=["checkins"])


@router.post("/checkins")
async def create_check_in(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, scan: CheckInRequest, now: Now
) -> OrganizerRegistration:
    event = await lock_store_event(session, organizer.store_id, scan.event_id)
    outcome = await service.record_scan(session, event, scan, now)
    if outcome.is_duplicate:
        # The duplicate may have moved `checked_in_at` earlier, which the error must not roll back.
        await session.commit()
        raise AlreadyCheckedInError(outcome.registration)
    return await get_organizer_registration(session, outcome.registration.id)


@router.delete("/registrations/{registration_id}/checkin", status_code=204)
async def undo_check_in(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, registration_id: uuid.UUID
) -> None:
    event, registration = await lock_store_registration(
        session, organizer.store_id, registration_id
    )
    await service.undo_check_in(session, event, registration)
