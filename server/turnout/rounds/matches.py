"""Players' reports and organizers' results. The caller holds the lock on the event."""

import uuid
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import publish_event_changes
from turnout.models.round import Match, PlayerReport
from turnout.models.round_format import MatchStatus, PairingSystem, RoundStage
from turnout.rounds.errors import (
    BracketAdvancedError,
    ByeResultError,
    InvalidScoresError,
    MatchConfirmedError,
)
from turnout.rounds.placements import propagate_round_change
from turnout.rounds.records import TableResult
from turnout.rounds.scoring import SCORING_RULES, is_valid_result
from turnout.rounds.service import notify_seated_players
from turnout.rounds.tournament import Tournament, get_table_result, get_winner_id
from turnout.schemas.rounds import MatchResultUpdate


async def report_result(
    session: AsyncSession,
    tournament: Tournament,
    match: Match,
    user_id: uuid.UUID,
    body: MatchResultUpdate,
) -> None:
    """Replace the player's own report. The match's scores change only when all reports agree."""
    if match.status is MatchStatus.CONFIRMED:
        raise MatchConfirmedError(f"match_id={match.id} is confirmed")
    tournament.require_current_round(match.round_number)
    scores = validate_scores(tournament, match, body)
    seated_user_ids = [tournament.participants_by_id[id_].user_id for id_ in match.registration_ids]
    seat_index = seated_user_ids.index(user_id)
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
    if get_table_result(match) == previous_result:
        # Refilling the results would discard the organizer's edits to them.
        await publish_event_changes(session, [match.event_id])
    else:
        await propagate_round_change(session, tournament)


async def confirm_result(
    session: AsyncSession,
    tournament: Tournament,
    match: Match,
    body: MatchResultUpdate,
    now: datetime,
) -> None:
    """Enter or override the result of a match of any round."""
    require_opponent(match)
    scores = validate_scores(tournament, match, body)
    previous_winner_id = get_winner_id(match)
    set_result(match, MatchStatus.CONFIRMED, scores, body.drawn_game_count)
    winner_id = get_winner_id(match)
    has_advanced = is_elimination(tournament, match) and match.round_number < len(tournament.rounds)
    if has_advanced and winner_id and winner_id != previous_winner_id:
        next_match = get_unplayed_next_match(tournament, match)
        next_match.registration_ids = [
            winner_id if id_ == previous_winner_id else id_ for id_ in next_match.registration_ids
        ]
        await notify_seated_players(session, tournament, [next_match], now)
    await propagate_round_change(session, tournament)


async def clear_result(session: AsyncSession, tournament: Tournament, match: Match) -> None:
    require_opponent(match)
    tournament.require_current_round(match.round_number)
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


def is_elimination(tournament: Tournament, match: Match) -> bool:
    return (
        tournament.settings.pairing_system is PairingSystem.SWISS
        and tournament.get_round(match.round_number).stage is RoundStage.TOP_CUT
    )


def get_unplayed_next_match(tournament: Tournament, match: Match) -> Match:
    for next_match in tournament.get_round(match.round_number + 1).matches:
        has_winner = not set(match.registration_ids).isdisjoint(next_match.registration_ids)
        if has_winner and next_match.status is MatchStatus.PENDING:
            return next_match
    raise BracketAdvancedError(f"the winner of match_id={match.id} has no pending next match")


def validate_scores(tournament: Tournament, match: Match, body: MatchResultUpdate) -> list[int]:
    """Return the scores in the order of `match.registration_ids`."""
    if sorted(item.registration_id for item in body.scores) != sorted(match.registration_ids):
        raise InvalidScoresError(
            f"scores do not match registration_ids={match.registration_ids}",
            user_message="Enter one score for each player at the table.",
            registration_ids=match.registration_ids,
        )
    result = TableResult({item.registration_id: item.score for item in body.scores})
    scores = [result.scores[registration_id] for registration_id in match.registration_ids]
    preset = tournament.settings.scoring_preset
    if not is_valid_result(result, preset):
        raise InvalidScoresError(
            f"scores={scores} are invalid for scoring_preset={preset}",
            user_message=SCORING_RULES[preset].invalid_score_message,
            scores=scores,
        )
    if result.winner_id is None and is_elimination(tournament, match):
        raise InvalidScoresError(
            f"scores={scores} have no winner",
            user_message="A top cut match needs a winner.",
            scores=scores,
        )
    return scores
