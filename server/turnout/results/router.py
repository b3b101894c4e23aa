import uuid
from typing import Annotated

from fastapi import APIRouter, Form, Query, UploadFile

from turnout.auth.dependencies import CurrentPlayer, CurrentStoreOrganizer, CurrentUser
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.locking import lock_store_event
from turnout.results import export, finalization, queries, service
from turnout.results.errors import UnreadableStandingsError
from turnout.results.importing.service import preview_import, remember_names
from turnout.schemas.common import PageQuery
from turnout.schemas.events import EventDetail
from turnout.schemas.results import (
    EventExportRequest,
    HistoryPage,
    ImportedResultPage,
    NameMatchesUpdate,
    ResultsUpdate,
    SavedResults,
    StandingPage,
)
from turnout.search.event_queries import get_event_detail, get_store_event, get_visible_event

router = APIRouter(tags=["results"])


@router.get("/events/{event_id}/results")
async def get_results(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, event_id: uuid.UUID
) -> SavedResults:
    event = await get_store_event(session, organizer.store_id, event_id)
    return await service.get_results(session, event)


@router.put("/events/{event_id}/results")
async def save_results(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    body: ResultsUpdate,
) -> SavedResults:
    event = await lock_store_event(session, organizer.store_id, event_id)
    return await service.save_results(session, event, body)


@router.post("/events/{event_id}/finalize")
async def finalize_event(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, event_id: uuid.UUID, now: Now
) -> EventDetail:
    event = await lock_store_event(session, organizer.store_id, event_id)
    await finalization.finalize_event(session, event, now)
    return await get_event_detail(session, event_id)


@router.post("/events/{event_id}/reopen")
async def reopen_event(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, event_id: uuid.UUID, now: Now
) -> EventDetail:
    event = await lock_store_event(session, organizer.store_id, event_id)
    await finalization.reopen_event(session, event, now)
    return await get_event_detail(session, event_id)


@router.get("/events/{event_id}/standings")
async def list_standings(
    session: DatabaseSession, user: CurrentUser, event_id: uuid.UUID
) -> StandingPage:
    event = await get_visible_event(session, user, event_id)
    return StandingPage(items=await queries.list_final_standings(session, event))


@router.get("/me/history")
async def list_history(
    session: DatabaseSession, player: CurrentPlayer, query: Annotated[PageQuery, Query()]
) -> HistoryPage:
    return await queries.list_history(session, player.id, query)


@router.post("/events/{event_id}/results/import")
async def import_results(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    file: UploadFile | None = None,
    text: Annotated[str, Form()] = "",
) -> ImportedResultPage:
    """Preview the standings in `file` or in pasted `text`. Nothing is saved."""
    event = await get_store_event(session, organizer.store_id, event_id)
    if bool(file) == bool(text):
        raise UnreadableStandingsError(
            "Choose a file or paste the standings.", exclusive_parameters=["file", "text"]
        )
    source = await file.read() if file else text
    return ImportedResultPage(items=await preview_import(session, event, source))


@router.put("/events/{event_id}/results/name-matches", status_code=204)
async def save_name_matches(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    body: NameMatchesUpdate,
) -> None:
    event = await get_store_event(session, organizer.store_id, event_id)
    await remember_names(session, event, body.matches)


@router.post("/events/{event_id}/exports", status_code=204)
async def export_event(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    body: EventExportRequest,
    now: Now,
) -> None:
    event = await get_store_event(session, organizer.store_id, event_id)
    await export.queue_event_export(session, event, organizer.id, body.content, now)
