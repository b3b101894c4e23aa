"""The rounds and standings of an event, which all its open apps request at the same moment."""

import uuid
from collections import defaultdict
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.dependencies import AuthenticatedUser
from turnout.database import release_connection
from turnout.models.event import Event
from turnout.models.round import Match
from turnout.rounds.coalescing import LoadCoalescer
from turnout.rounds.pairing import suggest_round_count
from turnout.rounds.scoring import SCORING_RULES
from turnout.rounds.tournament import Tournament, find_tournament
from turnout.rounds.views import build_round_detail, build_standings, get_round_title
from turnout.schemas.rounds import RoundSettingsBody, RoundsOverview, RoundStanding


class TournamentSnapshot:
    """A tournament with its standings, indexed by player. Requests share it and only read it."""

    def __init__(self, tournament: Tournament) -> None:
        self.tournament = tournament
        self.standings = build_standings(tournament)
        self.standings_by_id = {item.registration_id: item for item in self.standings}
        self.ids_by_user_id = {item.user_id: item.registration_id for item in self.standings}
        self.matches = [match for round_ in tournament.rounds for match in round_.matches]
        self.matches_by_id: dict[uuid.UUID, list[Match]] = defaultdict(list)
        for match in self.matches:
            for registration_id in match.registration_ids:
                self.matches_by_id[registration_id].append(match)

    def select_player_rows(
        self, registration_id: uuid.UUID | None
    ) -> tuple[list[RoundStanding], list[Match]]:
        """Return the standings of the player and their opponents, and the player's matches."""
        if registration_id is None:
            return [], []
        matches = self.matches_by_id.get(registration_id, [])
        ids = {registration_id}.union(*(match.registration_ids for match in matches))
        standings = (self.standings_by_id[id_] for id_ in ids)
        return sorted(standings, key=lambda item: item.rank), matches


snapshot_coalescer: LoadCoalescer[TournamentSnapshot | None] = LoadCoalescer()


async def find_snapshot(session: AsyncSession, event: Event) -> TournamentSnapshot | None:
    async def load_snapshot() -> TournamentSnapshot | None:
        tournament = await find_tournament(session, event)
        return TournamentSnapshot(tournament) if tournament else None

    await release_connection(session)
    return await snapshot_coalescer.get_value(event.id, load_snapshot)


def build_overview(
    snapshot: TournamentSnapshot, user: AuthenticatedUser, round_number: int | Literal["all"] | None
) -> RoundsOverview:
    """An organizer gets the matches of `round_number`, by default of the current round."""
    tournament = snapshot.tournament
    settings = tournament.settings
    is_organizer = user.store_id == tournament.event.store_id
    registration_id = snapshot.ids_by_user_id.get(user.id)
    if is_organizer:
        round_number = round_number or len(tournament.rounds)
        standings = snapshot.standings
        matches = [
            match for match in snapshot.matches if round_number in ("all", match.round_number)
        ]
    else:
        standings, matches = snapshot.select_player_rows(registration_id)
    next_stage = tournament.next_stage
    next_round_number = len(tournament.rounds) + 1
    return RoundsOverview(
        settings=RoundSettingsBody.model_validate(settings),
        suggested_round_count=suggest_round_count(settings.pairing_system, len(snapshot.standings)),
        tiebreakers=list(SCORING_RULES[settings.scoring_preset].tiebreakers),
        players=standings,
        my_registration_id=registration_id,
        rounds=[
            build_round_detail(
                tournament,
                round_,
                [match for match in matches if match.round_number == round_.round_number],
            )
            for round_ in tournament.rounds
        ],
        next_stage=next_stage,
        next_round_title=get_round_title(tournament, next_round_number) if next_stage else None,
        has_filled_results=settings.has_filled_results,
        display_path=f"/tv/{settings.display_token}" if is_organizer else None,
    )
