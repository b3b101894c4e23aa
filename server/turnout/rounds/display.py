"""The read-only page for the store's television."""

from dataclasses import dataclass
from datetime import datetime

from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.event import Event, EventState
from turnout.models.round import Match, RoundSettings
from turnout.models.store import Store
from turnout.results.importing.matching import fold_name
from turnout.results.queries import list_final_standings
from turnout.rounds.timer import get_remaining_seconds
from turnout.rounds.tournament import Tournament, load_tournament
from turnout.rounds.views import build_standings, get_round_title
from turnout.schemas.rounds import RoundStanding
from turnout.templating import render_page


@dataclass(frozen=True)
class Seat:
    player: RoundStanding
    opponents: list[RoundStanding]
    match: Match


@dataclass(frozen=True)
class CurrentRound:
    title: str
    remaining_seconds: float
    is_paused: bool
    table_count: int
    undecided_table_count: int
    seats: list[Seat]


async def render_display_page(session: AsyncSession, token: str, now: datetime) -> HTMLResponse:
    result = await session.execute(
        select(RoundSettings, Event, Store.name)
        .join_from(RoundSettings, Event)
        .join(Store)
        .where(RoundSettings.display_token == token.lower())
    )
    row = result.first()
    if row is None:
        return render_page("tv/not_found.html", status_code=404)
    settings, event, store_name = row
    tournament = await load_tournament(session, event, settings)
    standings = build_standings(tournament)
    return render_page(
        "tv/page.html",
        event=event,
        store_name=store_name,
        round=build_current_round(tournament, standings, now),
        standings=standings,
        # Before the first result, the standings are only a bye and the seeded draw.
        has_played_match=any(player.losses or player.draws for player in standings),
        final_standings=await list_final_standings(session, event),
    )


def build_current_round(
    tournament: Tournament, standings: list[RoundStanding], now: datetime
) -> CurrentRound | None:
    if not tournament.rounds or tournament.event.state is not EventState.IN_PROGRESS:
        return None
    round_ = tournament.get_current_round()
    players = {player.registration_id: player for player in standings}
    seats = [
        Seat(
            players[id_],
            [players[other] for other in match.registration_ids if other != id_],
            match,
        )
        for match in round_.matches
        for id_ in match.registration_ids
    ]
    return CurrentRound(
        title=get_round_title(tournament, round_.round_number),
        remaining_seconds=get_remaining_seconds(round_, now),
        is_paused=round_.is_paused,
        table_count=sum(not match.is_bye for match in round_.matches),
        undecided_table_count=len(tournament.undecided_matches),
        seats=sorted(seats, key=lambda seat: fold_name(seat.player.pairing_name)),
    )
