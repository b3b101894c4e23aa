"""What staff do at the counter. These actions ignore the closing time and the waitlist order."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.store_approval import check_store_approved
from turnout.live_updates import publish_event_changes
from turnout.locking import lock_store_event
from turnout.models.event import ACTIVE_EVENT_STATES, MAX_CAPACITY, Event
from turnout.models.notification import NotificationType
from turnout.models.player_token import PlayerTokenPurpose
from turnout.models.registration import IS_REGISTRATION_ACTIVE, Registration, RegistrationStatus
from turnout.notifications.creation import NewNotification, create_notifications
from turnout.registrations.errors import (
    AlreadyCheckedInError,
    EventFullError,
    InvalidPersonalTokenError,
    RegistrationCancelledError,
    check_event_state,
)
from turnout.registrations.player_tokens import find_token_user_id
from turnout.registrations.queries import get_organizer_registration
from turnout.registrations.service import lock_store_registration
from turnout.registrations.waitlist import cancel_and_promote
from turnout.schemas.registrations import (
    AdmissionCreate,
    GuestCreate,
    OrganizerRegistration,
    RegistrationUpdate,
    WalkInCreate,
)


def check_not_cancelled(registration: Registration) -> None:
    if registration.status is RegistrationStatus.CANCELLED:
        raise RegistrationCancelledError(f"registration_id={registration.id} is cancelled")


def allocate_seat(event: Event, admission: AdmissionCreate) -> None:
    if event.registered_count == event.capacity:
        if not admission.raise_capacity or event.capacity == MAX_CAPACITY:
            raise EventFullError(
                f"event_id={event.id} has reached capacity={event.capacity}",
                capacity=event.capacity,
                max_capacity=MAX_CAPACITY,
            )
        event.capacity += 1
    event.registered_count += 1


async def save_registration(
    session: AsyncSession, registration: Registration
) -> OrganizerRegistration:
    session.add(registration)
    await session.flush()
    await publish_event_changes(session, [registration.event_id])
    return await get_organizer_registration(session, registration.id)


def build_walk_in(event: Event, now: datetime, **identity: str | uuid.UUID) -> Registration:
    return Registration(
        event_id=event.id,
        status=RegistrationStatus.CHECKED_IN,
        is_walk_in=True,
        created_at=now,
        checked_in_at=now,
        **identity,
    )


def apply_admission(
    event: Event, registration: Registration, admission: AdmissionCreate, now: datetime
) -> None:
    if registration.status is RegistrationStatus.CHECKED_IN:
        raise AlreadyCheckedInError(registration)
    if registration.status is RegistrationStatus.WAITLISTED:
        allocate_seat(event, admission)
        event.waitlist_count -= 1
    registration.status = RegistrationStatus.CHECKED_IN
    registration.checked_in_at = now


async def add_guest(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    guest: GuestCreate,
    now: datetime,
) -> OrganizerRegistration:
    event = await lock_store_event(session, store_id, event_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    identity = {
        "guest_name": guest.display_name,
        "check_in_request_id": str(guest.request_id or uuid.uuid4()),
    }
    existing_id = await session.scalar(
        select(Registration.id).filter_by(event_id=event_id, **identity)
    )
    if existing_id:
        return await get_organizer_registration(session, existing_id)
    allocate_seat(event, guest)
    registration = build_walk_in(event, now, **identity)
    return await save_registration(session, registration)


async def add_walk_in(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    walk_in: WalkInCreate,
    now: datetime,
) -> OrganizerRegistration:
    """Check in the owner of a personal code, with their own registration if they have one."""
    event = await lock_store_event(session, store_id, event_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    user_id = await find_token_user_id(
        session, PlayerTokenPurpose.PERSONAL_CODE, walk_in.personal_token
    )
    if user_id is None:
        raise InvalidPersonalTokenError("personal_token matches no player")
    registration = await session.scalar(
        select(Registration).where(
            Registration.event_id == event_id,
            Registration.user_id == user_id,
            IS_REGISTRATION_ACTIVE,
        )
    )
    if registration is None:
        await check_store_approved(
            session, store_id, "Until your store is approved, add this player as a guest."
        )
        allocate_seat(event, walk_in)
        registration = build_walk_in(event, now, user_id=user_id)
    else:
        apply_admission(event, registration, walk_in, now)
    return await save_registration(session, registration)


async def admit_registration(
    session: AsyncSession,
    store_id: uuid.UUID,
    registration_id: uuid.UUID,
    admission: AdmissionCreate,
    now: datetime,
) -> OrganizerRegistration:
    event, registration = await lock_store_registration(session, store_id, registration_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    check_not_cancelled(registration)
    apply_admission(event, registration, admission, now)
    return await save_registration(session, registration)


async def update_registration(
    session: AsyncSession,
    store_id: uuid.UUID,
    registration_id: uuid.UUID,
    changes: RegistrationUpdate,
) -> OrganizerRegistration:
    _, registration = await lock_store_registration(session, store_id, registration_id)
    check_not_cancelled(registration)
    registration.fee_paid = changes.fee_paid
    return await save_registration(session, registration)


async def remove_registration(
    session: AsyncSession, store_id: uuid.UUID, registration_id: uuid.UUID, now: datetime
) -> None:
    event, registration = await lock_store_registration(session, store_id, registration_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    if registration.status is RegistrationStatus.CHECKED_IN:
        raise AlreadyCheckedInError(registration, user_message="Undo the check-in first.")
    cancelled_count = await cancel_and_promote(session, [registration_id], now)
    if cancelled_count and registration.user_id:
        notification = NewNotification(
            user_id=registration.user_id,
            type=NotificationType.REGISTRATION_REMOVED,
            title="Registration removed",
            body=f"The store took you off the list for {event.title}.",
            event_id=event.id,
            is_mailed=True,
        )
        await create_notifications(session, [notification], now)
