"""Players' reports and organizers' results. The caller holds the lock on the event."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.event import Event
from turnout.models.registration import Registration
from turnout.models.round import Match, PlayerReport, RoundSettings
from turnout.models.round_format import MatchStatus, PairingSystem
from turnout.rounds.errors import (
    BracketAdvancedError,
    ByeResultError,
    InvalidScoresError,
    MatchConfirmedError,
)
from turnout.rounds.match_changes import propagate_match_change
from turnout.rounds.placements import propagate_round_change
from turnout.rounds.records import TableResult
from turnout.rounds.scoring import SCORING_RULES, is_valid_result
from turnout.rounds.service import notify_seated_players
from turnout.rounds.tournament import (
    Tournament,
    get_table_result,
    get_winner_id,
    load_current_round,
    require_round_number,
)
from turnout.schemas.rounds import MatchResultUpdate


async def report_result(
    session: AsyncSession,
    event: Event,
    match: Match,
    user_id: uuid.UUID,
    body: MatchResultUpdate,
) -> None:
    """Replace the player's own report. The match's scores change only when all reports agree."""
    if match.status is MatchStatus.CONFIRMED:
        raise MatchConfirmedError(f"match_id={match.id} is confirmed")
    # Reports arrive in bursts and queue for the lock, so the earlier rounds are not loaded.
    round_ = await load_current_round(session, event.id)
    require_round_number(round_, match.round_number)
    scores = validate_scores(await session.get_one(RoundSettings, event.id), match, body)
    seat_index = await get_seat_index(session, match, user_id)
    previous_result = get_table_result(match)
    other_reports = [report for report in match.reports if report["seat_index"] != seat_index]
    match.reports = [
        *other_reports,
        PlayerReport(seat_index=seat_index, scores=scores, drawn_game_count=body.drawn_game_count),
    ]
    if all(
        (report["scores"], report["drawn_game_count"]) == (scores, body.drawn_game_count)
        for report in other_reports
    ):
        set_result(match, MatchStatus.REPORTED, scores, body.drawn_game_count)
    else:
        match.status = MatchStatus.DISPUTED
    await propagate_match_change(session, event, round_, match, previous_result)


async def get_seat_index(session: AsyncSession, match: Match, user_id: uuid.UUID) -> int:
    registration_ids = await session.scalars(
        select(Registration.id).where(
            Registration.id.in_(match.registration_ids), Registration.user_id == user_id
        )
    )
    return match.registration_ids.index(registration_ids.one())


async def confirm_result(
    session: AsyncSession,
    tournament: Tournament,
    match: Match,
    body: MatchResultUpdate,
    now: datetime,
) -> None:
    """Enter or override the result of a match of any round."""
    require_opponent(match)
    scores = validate_scores(tournament.settings, match, body)
    previous_result = get_table_result(match)
    previous_winner_id = get_winner_id(match)
    set_result(match, MatchStatus.CONFIRMED, scores, body.drawn_game_count)
    winner_id = get_winner_id(match)
    round_ = tournament.get_round(match.round_number)
    has_advanced = (
        is_elimination(tournament.settings, match) and round_ is not tournament.rounds[-1]
    )
    if has_advanced and winner_id and winner_id != previous_winner_id:
        next_match = get_unplayed_next_match(tournament, match)
        next_match.registration_ids = [
            winner_id if id_ == previous_winner_id else id_ for id_ in next_match.registration_ids
        ]
        await notify_seated_players(session, tournament, [next_match], now)
    await propagate_match_change(session, tournament.event, round_, match, previous_result)


async def clear_result(session: AsyncSession, tournament: Tournament, match: Match) -> None:
    require_opponent(match)
    require_round_number(tournament.get_current_round(), match.round_number)
    set_result(match, MatchStatus.PENDING, scores=[], drawn_game_count=0)
    match.reports = []
    await propagate_round_change(session, tournament)


def set_result(match: Match, status: MatchStatus, scores: list[int], drawn_game_count: int) -> None:
    match.status = status
    match.scores = scores
    match.drawn_game_count = drawn_game_count


def require_opponent(match: Match) -> None:
    if match.is_bye:
        raise ByeResultError(f"match_id={match.id} is a bye")


def is_elimination(settings: RoundSettings, match: Match) -> bool:
    is_top_cut = match.round_number > settings.round_count
    return is_top_cut and settings.pairing_system is PairingSystem.SWISS


def get_unplayed_next_match(tournament: Tournament, match: Match) -> Match:
    for next_match in tournament.get_round(match.round_number + 1).matches:
        has_winner = not set(match.registration_ids).isdisjoint(next_match.registration_ids)
        if has_winner and next_match.status is MatchStatus.PENDING:
            return next_match
    raise BracketAdvancedError(f"the winner of match_id={match.id} has no pending next match")


def validate_scores(settings: RoundSettings, match: Match, body: MatchResultUpdate) -> list[int]:
    """Return the scores in the order of `match.registration_ids`."""
    if sorted(item.registration_id for item in body.scores) != sorted(match.registration_ids):
        raise InvalidScoresError(
            f"scores do not match registration_ids={match.registration_ids}",
            user_message="Enter one score for each player at the table.",
            registration_ids=match.registration_ids,
        )
    result = TableResult({item.registration_id: item.score for item in body.scores})
    scores = [result.scores[registration_id] for registration_id in match.registration_ids]
    preset = settings.scoring_preset
    if not is_valid_result(result, preset):
        raise InvalidScoresError(
            f"scores={scores} are invalid for scoring_preset={preset}",
            user_message=SCORING_RULES[preset].invalid_score_message,
            scores=scores,
        )
    if result.winner_id is None and is_elimination(settings, match):
        raise InvalidScoresError(
            f"scores={scores} have no winner",
            user_message="A top cut match needs a winner.",
            scores=scores,
        )
    return scores
