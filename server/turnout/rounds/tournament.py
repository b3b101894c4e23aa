"""An event's settings, players and rounds, and the values derived from them."""

import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.event import Event, EventState
from turnout.models.round import DroppedPlayer, Match, Round, RoundSettings
from turnout.models.round_format import RoundStage
from turnout.registrations.errors import check_event_state
from turnout.results.queries import list_participants
from turnout.rounds.errors import (
    NoRoundError,
    RoundIncompleteError,
    RoundNotCurrentError,
    RoundsNotEnabledError,
)
from turnout.rounds.records import TableResult
from turnout.rounds.scoring import RankedPlayer, rank_players
from turnout.rounds.top_cut import TopCutTable, order_by_top_cut
from turnout.schemas.results import Participant


@dataclass
class Tournament:
    event: Event
    settings: RoundSettings
    rounds: list[Round]
    participants_by_id: dict[uuid.UUID, Participant]
    dropped_ids: set[uuid.UUID]

    @property
    def active_ids(self) -> set[uuid.UUID]:
        return self.participants_by_id.keys() - self.dropped_ids

    @property
    def undecided_matches(self) -> list[Match]:
        current_matches = self.rounds[-1].matches if self.rounds else []
        return [match for match in current_matches if not match.is_decided]

    @property
    def next_stage(self) -> RoundStage | None:
        """The stage of the next round, or None when the last round has been paired."""
        if top_cut_rounds := self.get_rounds(RoundStage.TOP_CUT):
            is_final = top_cut_rounds[-1].matches[-1].table_number == 1
            return None if is_final else RoundStage.TOP_CUT
        if len(self.rounds) < self.settings.round_count:
            return RoundStage.REGULAR
        return RoundStage.TOP_CUT if self.settings.top_cut_size else None

    def get_rounds(self, stage: RoundStage) -> list[Round]:
        return [round_ for round_ in self.rounds if round_.stage is stage]

    def get_round(self, round_number: int) -> Round:
        return self.rounds[round_number - 1]

    def get_current_round(self) -> Round:
        if not self.rounds:
            raise NoRoundError(f"event_id={self.event.id} has no rounds")
        return self.rounds[-1]

    def require_decided_matches(self) -> None:
        if table_numbers := [match.table_number for match in self.undecided_matches]:
            raise RoundIncompleteError(
                f"table_numbers={table_numbers} are pending or disputed",
                table_numbers=table_numbers,
            )

    def calculate_ranking(self) -> list[RankedPlayer]:
        """Points and tiebreakers come from the regular rounds; the top cut only reorders."""
        players = rank_players(
            list(self.participants_by_id),
            list_table_results(self.get_rounds(RoundStage.REGULAR)),
            self.settings.scoring_preset,
            self.settings.seed,
        )
        players_by_id = {player.record.player_id: player for player in players}
        top_cut = [
            [
                TopCutTable(match.registration_ids, get_table_result(match))
                for match in round_.matches
            ]
            for round_ in self.get_rounds(RoundStage.TOP_CUT)
        ]
        return [players_by_id[id_] for id_ in order_by_top_cut(list(players_by_id), top_cut)]


def require_round_number(current_round: Round, round_number: int) -> None:
    if round_number != current_round.round_number:
        raise RoundNotCurrentError(
            f"round_number={round_number} is not current_round_number={current_round.round_number}",
            current_round_number=current_round.round_number,
        )


def get_table_result(match: Match) -> TableResult | None:
    if not match.is_decided:
        return None
    scores = dict(zip(match.registration_ids, match.scores, strict=True))
    return TableResult(scores, match.drawn_game_count)


def get_winner_id(match: Match) -> uuid.UUID | None:
    result = get_table_result(match)
    return result.winner_id if result else None


def list_table_results(rounds: list[Round]) -> list[TableResult]:
    results = (get_table_result(match) for round_ in rounds for match in round_.matches)
    return [result for result in results if result]


async def find_tournament(session: AsyncSession, event: Event) -> Tournament | None:
    settings = await session.get(RoundSettings, event.id)
    return await load_tournament(session, event, settings) if settings else None


async def load_tournament(
    session: AsyncSession, event: Event, settings: RoundSettings
) -> Tournament:
    rounds = await session.scalars(
        select(Round).where(Round.event_id == event.id).order_by(Round.round_number)
    )
    # Read after the rounds, so that it includes a late entry who was paired a moment ago.
    participants = await list_participants(session, event.id)
    dropped_ids = await session.scalars(
        select(DroppedPlayer.registration_id).where(DroppedPlayer.event_id == event.id)
    )
    return Tournament(
        event=event,
        settings=settings,
        rounds=list(rounds.unique()),
        participants_by_id={item.registration_id: item for item in participants},
        dropped_ids=set(dropped_ids),
    )


async def load_current_round(session: AsyncSession, event_id: uuid.UUID) -> Round:
    rounds = await session.scalars(
        select(Round).where(Round.event_id == event_id).order_by(Round.round_number.desc()).limit(1)
    )
    return rounds.unique().one()


async def get_running_tournament(session: AsyncSession, event: Event) -> Tournament:
    """Load the tournament for a write. The caller holds the lock on `event`."""
    check_event_state(event, EventState.IN_PROGRESS)
    tournament = await find_tournament(session, event)
    if tournament is None:
        raise RoundsNotEnabledError(f"event_id={event.id} has no round settings")
    return tournament
