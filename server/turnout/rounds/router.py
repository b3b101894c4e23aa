import uuid
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from turnout.auth.dependencies import CurrentStoreOrganizer, CurrentUser
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.locking import lock_occurrences
from turnout.rounds import matches, service, settings, views
from turnout.rounds.access import (
    lock_match_event,
    lock_registration_tournament,
    lock_store_tournament,
)
from turnout.rounds.display import render_display_page
from turnout.rounds.overview import build_overview, find_snapshot
from turnout.rounds.pairing import suggest_round_count
from turnout.rounds.placements import fill_results
from turnout.rounds.timer import set_timer
from turnout.rounds.tournament import get_running_tournament
from turnout.schemas.common import SingleLineText
from turnout.schemas.events import EventScope
from turnout.schemas.results import SavedResults
from turnout.schemas.rounds import (
    MatchDetail,
    MatchResultUpdate,
    RoundCountQuery,
    RoundCountSuggestion,
    RoundDetail,
    RoundRequest,
    RoundSettingsBody,
    RoundsOverview,
    RoundsQuery,
    RoundStandingPage,
    TimerExtension,
)
from turnout.search.event_queries import get_visible_event

router = APIRouter(tags=["rounds"])


@router.get("/round-count-suggestion")
async def get_round_count_suggestion(
    _organizer: CurrentStoreOrganizer, query: Annotated[RoundCountQuery, Query()]
) -> RoundCountSuggestion:
    round_count = suggest_round_count(query.pairing_system, query.player_count)
    return RoundCountSuggestion(round_count=round_count)


@router.get("/events/{event_id}/round-settings")
async def get_round_settings(
    session: DatabaseSession, user: CurrentUser, event_id: uuid.UUID
) -> RoundSettingsBody:
    event = await get_visible_event(session, user, event_id)
    return await settings.get_round_settings(session, event.id)


@router.put("/events/{event_id}/round-settings")
async def save_round_settings(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    body: RoundSettingsBody,
    scope: EventScope = EventScope.THIS,
) -> RoundSettingsBody:
    events = await lock_occurrences(session, organizer.store_id, event_id, scope)
    await settings.save_round_settings(session, events, body)
    return body


@router.delete("/events/{event_id}/round-settings", status_code=204)
async def delete_round_settings(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    scope: EventScope = EventScope.THIS,
) -> None:
    events = await lock_occurrences(session, organizer.store_id, event_id, scope)
    await settings.delete_round_settings(session, events)


@router.get("/events/{event_id}/rounds")
async def get_rounds(
    session: DatabaseSession,
    user: CurrentUser,
    event_id: uuid.UUID,
    query: Annotated[RoundsQuery, Query()],
) -> RoundsOverview:
    snapshot = await find_snapshot(session, await get_visible_event(session, user, event_id))
    return build_overview(snapshot, user, query.round_number) if snapshot else RoundsOverview()


@router.get("/events/{event_id}/rounds/standings")
async def list_round_standings(
    session: DatabaseSession, user: CurrentUser, event_id: uuid.UUID
) -> RoundStandingPage:
    snapshot = await find_snapshot(session, await get_visible_event(session, user, event_id))
    return RoundStandingPage(items=snapshot.standings if snapshot else [])


@router.post("/events/{event_id}/rounds", status_code=201)
async def create_round(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    now: Now,
    body: RoundRequest | None = None,
) -> RoundDetail:
    tournament = await lock_store_tournament(session, organizer.store_id, event_id)
    await service.create_round(session, tournament, body or RoundRequest(), now)
    return views.build_current_round_detail(tournament)


@router.delete("/events/{event_id}/rounds/{round_number}", status_code=204)
async def undo_round(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    round_number: int,
) -> None:
    tournament = await lock_store_tournament(session, organizer.store_id, event_id)
    await service.undo_round(session, tournament, round_number)


@router.post("/events/{event_id}/rounds/timer/pause")
async def pause_timer(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, event_id: uuid.UUID, now: Now
) -> RoundDetail:
    tournament = await lock_store_tournament(session, organizer.store_id, event_id)
    await set_timer(session, tournament.get_current_round(), now, is_paused=True)
    return views.build_current_round_detail(tournament)


@router.post("/events/{event_id}/rounds/timer/resume")
async def resume_timer(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, event_id: uuid.UUID, now: Now
) -> RoundDetail:
    tournament = await lock_store_tournament(session, organizer.store_id, event_id)
    await set_timer(session, tournament.get_current_round(), now, is_paused=False)
    return views.build_current_round_detail(tournament)


@router.post("/events/{event_id}/rounds/timer/extension")
async def extend_timer(
    session: DatabaseSession,
    organizer: CurrentStoreOrganizer,
    event_id: uuid.UUID,
    body: TimerExtension,
    now: Now,
) -> RoundDetail:
    tournament = await lock_store_tournament(session, organizer.store_id, event_id)
    round_ = tournament.get_current_round()
    await set_timer(session, round_, now, is_paused=round_.is_paused, extra_minutes=body.minutes)
    return views.build_current_round_detail(tournament)


@router.post("/events/{event_id}/rounds/placements")
async def fill_placements(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, event_id: uuid.UUID
) -> SavedResults:
    tournament = await lock_store_tournament(session, organizer.store_id, event_id)
    return await fill_results(session, tournament)


@router.put("/matches/{match_id}/result")
async def save_match_result(
    session: DatabaseSession,
    user: CurrentUser,
    match_id: uuid.UUID,
    body: MatchResultUpdate,
    now: Now,
) -> MatchDetail:
    """A player at the table reports the result; an organizer confirms or overrides it."""
    event, match = await lock_match_event(session, user, match_id)
    if user.store_id == event.store_id:
        tournament = await get_running_tournament(session, event)
        await matches.confirm_result(session, tournament, match, body, now)
    else:
        await matches.report_result(session, event, match, user.id, body)
    return views.build_match_detail(match)


@router.delete("/matches/{match_id}/result")
async def clear_match_result(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, match_id: uuid.UUID
) -> MatchDetail:
    event, match = await lock_match_event(session, organizer, match_id)
    await matches.clear_result(session, await get_running_tournament(session, event), match)
    return views.build_match_detail(match)


@router.put("/registrations/{registration_id}/drop", status_code=204)
async def drop_player(
    session: DatabaseSession, user: CurrentUser, registration_id: uuid.UUID
) -> None:
    tournament = await lock_registration_tournament(session, user, registration_id)
    await service.drop_player(session, tournament, registration_id)


@router.delete("/registrations/{registration_id}/drop", status_code=204)
async def undo_drop(
    session: DatabaseSession, organizer: CurrentStoreOrganizer, registration_id: uuid.UUID
) -> None:
    tournament = await lock_registration_tournament(session, organizer, registration_id)
    await service.undo_drop(session, tournament, registration_id)


@router.get("/tv/{token}", response_class=HTMLResponse)
async def get_display_page(
    session: DatabaseSession, token: SingleLineText, now: Now
) -> HTMLResponse:
    return await render_display_page(session, token, now)
