"""Inserts registrations in any status and keeps the event's counters equal to its rows."""

from tests.support import NOW
from turnout.models.registration import Registration, RegistrationStatus


async def insert_registrations(session, event, status, column_sets):
    defaults = {
        "event_id": event.id,
        "status": status,
        "created_at": NOW,
        "checked_in_at": NOW if status == RegistrationStatus.CHECKED_IN else None,
    }
    registrations = [Registration(**{**defaults, **columns}) for columns in column_sets]
    await session.refresh(event)
    if status in (RegistrationStatus.REGISTERED, RegistrationStatus.CHECKED_IN):
        event.registered_count += len(registrations)
    elif status == RegistrationStatus.WAITLISTED:
        event.waitlist_count += len(registrations)
    session.add_all(registrations)
    await session.flush()
    return registrations


async def create_registrations(
    session, event, players, status=RegistrationStatus.REGISTERED, **columns
):
    """Register `players` in list order. `columns` override those of `Registration`."""
    column_sets = [{"user_id": player.id, **columns} for player in players]
    return await insert_registrations(session, event, status, column_sets)


async def create_registration(
    session, event, player, status=RegistrationStatus.REGISTERED, **columns
):
    [registration] = await create_registrations(session, event, [player], status, **columns)
    return registration


async def create_guest(session, event, guest_name="Guest", status=RegistrationStatus.CHECKED_IN):
    column_sets = [{"guest_name": guest_name, "is_walk_in": True}]
    [registration] = await insert_registrations(session, event, status, column_sets)
    return registration
