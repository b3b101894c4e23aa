"""A player's registrations as an iCalendar subscription (RFC 5545 and RFC 7986)."""

from datetime import datetime, timedelta

import icalendar
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.event import Event, EventState
from turnout.models.player_token import PlayerTokenPurpose
from turnout.models.registration import IS_REGISTRATION_ACTIVE, Registration, RegistrationStatus
from turnout.models.store import Store
from turnout.registrations.errors import CalendarNotFoundError
from turnout.registrations.player_tokens import find_token_user_id

HISTORY_DURATION = timedelta(days=90)
REFRESH_INTERVAL = timedelta(hours=1)


def build_calendar_event(
    event: Event, store: Store, registration_status: RegistrationStatus, now: datetime
) -> icalendar.Event:
    # Some calendar apps ignore STATUS, so the summary repeats it.
    if event.state is EventState.CANCELLED:
        status, summary = "CANCELLED", f"Cancelled: {event.title}"
    elif registration_status is RegistrationStatus.WAITLISTED:
        status, summary = "TENTATIVE", f"Waitlist: {event.title}"
    else:
        status, summary = "CONFIRMED", event.title

    component = icalendar.Event()
    component.add("uid", str(event.id))
    component.add("sequence", event.details_revision)
    component.add("dtstamp", now)
    component.add("dtstart", event.starts_at)
    component.add("dtend", event.ends_at)
    component.add("status", status)
    component.add("summary", summary)
    component.add("description", f"{event.format}\n\n{event.description}".strip())
    component.add("location", f"{store.name}, {store.address}")
    component.add("geo", (store.lat, store.lng))
    component.add("url", f"turnout://events/{event.id}")
    return component


async def render_calendar(session: AsyncSession, token: str, now: datetime) -> bytes:
    """Omit cancelled registrations, so that a subscribed calendar deletes their entries."""
    user_id = await find_token_user_id(session, PlayerTokenPurpose.CALENDAR, token)
    if user_id is None:
        raise CalendarNotFoundError("token matches no calendar")
    result = await session.execute(
        select(Event, Store, Registration.status)
        .join_from(Registration, Event)
        .join(Store)
        .where(
            Registration.user_id == user_id,
            IS_REGISTRATION_ACTIVE,
            Event.ends_at > now - HISTORY_DURATION,
        )
        .order_by(Event.starts_at, Event.id)
    )
    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Turnout//Registrations//EN")
    calendar.add("name", "Turnout")
    calendar.add("x-wr-calname", "Turnout")
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    for event, store, registration_status in result:
        calendar.add_component(build_calendar_event(event, store, registration_status, now))
    return bytes(calendar.to_ical())
