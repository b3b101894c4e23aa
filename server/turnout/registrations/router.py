import uuid
from typing import Annotated

from fastapi import APIRouter, Path, Response, status

from turnout.auth.dependencies import CurrentPlayer, CurrentStoreOrganizer
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.models.player_token import PlayerTokenPurpose
from turnout.registrations import calendar, player_tokens, queries, service, staff_actions
from turnout.schemas.registrations import (
    AdmissionCreate,
    CalendarSubscriptionResponse,
    GuestCreate,
    OrganizerRegistration,
    OrganizerRegistrationPage,
    PersonalCodeResponse,
    PlayerRegistrationPage,
    RegistrationResponse,
    RegistrationUpdate,
    WalkInCreate,
)
from turnout.search.event_queries import get_store_event

CALENDAR_PATH = "/calendars/{token}.ics"

router = APIRouter(tags=["registrations"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.post("/events/{event_id}/registrations")
async def create_registration(
    event_id: uuid.UUID, player: CurrentPlayer, session: DatabaseSession, now: Now
) -> RegistrationResponse:
    """Take a seat or join the waitlist. A repeated request returns the existing registration."""
    return await service.create_registration(session, player.id, event_id, now)


@router.delete("/registrations/{registration_id}", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_registration(
    registration_id: uuid.UUID, player: CurrentPlayer, session: DatabaseSession, now: Now
) -> None:
    await service.cancel_registration(session, player.id, registration_id, now)


@router.get("/me/registrations")
async def list_my_registrations(
    player: CurrentPlayer, session: DatabaseSession, now: Now
) -> PlayerRegistrationPage:
    items = await queries.list_player_registrations(session, player.id, now)
    return PlayerRegistrationPage(items=items)


@router.get("/events/{event_id}/registrations")
async def list_event_registrations(
    event_id: uuid.UUID, organizer: CurrentStoreOrganizer, session: DatabaseSession
) -> OrganizerRegistrationPage:
    event = await get_store_event(session, organizer.store_id, event_id)
    items = await queries.list_organizer_registrations(session, event.id)
    return OrganizerRegistrationPage(items=items)


@router.post("/events/{event_id}/guests", status_code=status.HTTP_201_CREATED)
async def add_guest(
    event_id: uuid.UUID,
    body: GuestCreate,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
) -> OrganizerRegistration:
    return await staff_actions.add_guest(session, organizer.store_id, event_id, body, now)


@router.post("/events/{event_id}/walk-ins")
async def add_walk_in(
    event_id: uuid.UUID,
    body: WalkInCreate,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
) -> OrganizerRegistration:
    return await staff_actions.add_walk_in(session, organizer.store_id, event_id, body, now)


@router.post("/registrations/{registration_id}/admission")
async def admit_registration(
    registration_id: uuid.UUID,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
    body: AdmissionCreate | None = None,
) -> OrganizerRegistration:
    """Give a waitlisted player who is present a seat, and check them in."""
    return await staff_actions.admit_registration(
        session, organizer.store_id, registration_id, body or AdmissionCreate(), now
    )


@router.patch("/registrations/{registration_id}")
async def update_registration(
    registration_id: uuid.UUID,
    body: RegistrationUpdate,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
) -> OrganizerRegistration:
    return await staff_actions.update_registration(
        session, organizer.store_id, registration_id, body
    )


@router.post("/registrations/{registration_id}/removal", status_code=status.HTTP_204_NO_CONTENT)
async def remove_registration(
    registration_id: uuid.UUID, organizer: CurrentStoreOrganizer, session: DatabaseSession, now: Now
) -> None:
    """Cancel an absent player's registration and notify them."""
    await staff_actions.remove_registration(session, organizer.store_id, registration_id, now)


@router.get("/me/personal-code")
async def get_personal_code(
    player: CurrentPlayer, session: DatabaseSession
) -> PersonalCodeResponse:
    token = await player_tokens.get_or_create_token(
        session, player.id, PlayerTokenPurpose.PERSONAL_CODE
    )
    return PersonalCodeResponse(token=token)


@router.post("/me/personal-code/reset")
async def reset_personal_code(
    player: CurrentPlayer, session: DatabaseSession
) -> PersonalCodeResponse:
    token = await player_tokens.reset_token(session, player.id, PlayerTokenPurpose.PERSONAL_CODE)
    return PersonalCodeResponse(token=token)


@router.get("/me/calendar")
async def get_calendar_subscription(
    player: CurrentPlayer, session: DatabaseSession
) -> CalendarSubscriptionResponse:
    token = await player_tokens.get_or_create_token(session, player.id, PlayerTokenPurpose.CALENDAR)
    return CalendarSubscriptionResponse(path=CALENDAR_PATH.format(token=token))


@router.post("/me/calendar/reset")
async def reset_calendar_subscription(
    player: CurrentPlayer, session: DatabaseSession
) -> CalendarSubscriptionResponse:
    token = await player_tokens.reset_token(session, player.id, PlayerTokenPurpose.CALENDAR)
    return CalendarSubscriptionResponse(path=CALENDAR_PATH.format(token=token))


@router.get(CALENDAR_PATH, response_class=CalendarResponse)
async def get_calendar(
    token: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]+$")], session: DatabaseSession, now: Now
) -> CalendarResponse:
    """Serve a calendar app, which has no session: the token in the address is the credential."""
    content = await calendar.render_calendar(session, token, now)
    return CalendarResponse(content, headers={"Cache-Control": "private, no-cache"})
