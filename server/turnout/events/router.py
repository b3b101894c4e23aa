import uuid
from typing import Annotated

from fastapi import APIRouter, Query, status

from turnout.auth.dependencies import CurrentStoreOrganizer, CurrentUser
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.events import announcements, lifecycle, listing, series, service
from turnout.schemas.events import (
    AnnouncementCreate,
    AnnouncementResponse,
    DashboardPage,
    DashboardQuery,
    EventCreate,
    EventDetail,
    EventPage,
    EventScope,
    EventUpdate,
    OccurrencesCreate,
)
from turnout.search.event_queries import build_visibility_condition, get_event_detail

router = APIRouter(tags=["events"])


@router.get("/events/{event_id}")
async def get_event(
    event_id: uuid.UUID, user: CurrentUser, session: DatabaseSession
) -> EventDetail:
    return await get_event_detail(session, event_id, build_visibility_condition(user))


@router.get("/me/store/events")
async def list_dashboard_events(
    query: Annotated[DashboardQuery, Query()],
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
) -> DashboardPage:
    return await listing.list_dashboard_events(session, organizer.store_id, query, now)


@router.post("/events", status_code=status.HTTP_201_CREATED)
async def create_event(
    body: EventCreate, organizer: CurrentStoreOrganizer, session: DatabaseSession, now: Now
) -> EventDetail:
    return await service.create_event(session, organizer.store_id, body, now)


@router.patch("/events/{event_id}")
async def update_event(
    event_id: uuid.UUID,
    body: EventUpdate,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
    scope: EventScope = EventScope.THIS,
) -> EventDetail:
    return await service.update_event(session, organizer.store_id, event_id, body, now, scope)


@router.post("/events/{event_id}/publish")
async def publish_event(
    event_id: uuid.UUID,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
    scope: EventScope = EventScope.THIS,
) -> EventDetail:
    return await lifecycle.publish_event(session, organizer.store_id, event_id, now, scope)


@router.post("/events/{event_id}/start")
async def start_event(
    event_id: uuid.UUID, organizer: CurrentStoreOrganizer, session: DatabaseSession, now: Now
) -> EventDetail:
    return await lifecycle.start_event(session, organizer.store_id, event_id, now)


@router.post("/events/{event_id}/cancel")
async def cancel_event(
    event_id: uuid.UUID,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
    scope: EventScope = EventScope.THIS,
) -> EventDetail:
    """Cancel the event and notify its players. Cancelling a draft deletes it."""
    return await lifecycle.cancel_event(session, organizer.store_id, event_id, now, scope)


@router.post("/events/{event_id}/occurrences", status_code=status.HTTP_201_CREATED)
async def create_occurrences(
    event_id: uuid.UUID,
    body: OccurrencesCreate,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
) -> EventPage:
    """Repeat the event at the same wall-clock time in the store's time zone."""
    return await series.create_occurrences(session, organizer.store_id, event_id, body, now)


@router.post("/events/{event_id}/announcements")
async def send_announcement(
    event_id: uuid.UUID,
    body: AnnouncementCreate,
    organizer: CurrentStoreOrganizer,
    session: DatabaseSession,
    now: Now,
) -> AnnouncementResponse:
    return await announcements.send_announcement(session, organizer.store_id, event_id, body, now)
