"""Creates and undoes rounds and drops players. The caller holds the lock on the event."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import publish_event_changes
from turnout.models.event import IS_EVENT_ACTIVE, Event
from turnout.models.notification import NotificationType
from turnout.models.registration import Registration, RegistrationStatus
from turnout.models.round import DroppedPlayer, Match, Round, RoundSettings
from turnout.models.round_format import MatchStatus
from turnout.notifications.creation import NewNotification, create_notifications
from turnout.rounds.errors import (
    PlayerNotCheckedInError,
    RoundAlreadyPairedError,
    RoundHasResultsError,
    RoundsFinishedError,
)
from turnout.rounds.placements import propagate_round_change
from turnout.rounds.scoring import SCORING_RULES
from turnout.rounds.seating import choose_tables
from turnout.rounds.tournament import Tournament, require_round_number
from turnout.rounds.views import get_round_title
from turnout.schemas.rounds import RoundRequest


async def create_round(
    session: AsyncSession, tournament: Tournament, body: RoundRequest, now: datetime
) -> None:
    round_number = len(tournament.rounds) + 1
    if body.round_number not in (None, round_number):
        raise RoundAlreadyPairedError(
            f"round_number={body.round_number} differs from next_round_number={round_number}",
            next_round_number=round_number,
        )
    tournament.require_decided_matches()
    if tournament.next_stage is None:
        raise RoundsFinishedError(f"event_id={tournament.event.id} has no further round")
    tables = await choose_tables(tournament, body.tables)
    bye_score = SCORING_RULES[tournament.settings.scoring_preset].bye_score
    round_ = Round(
        event_id=tournament.event.id,
        round_number=round_number,
        stage=tournament.next_stage,
        ends_at=now + timedelta(minutes=tournament.settings.round_duration_minutes),
        matches=[build_match(number, ids, bye_score) for number, ids in tables.items()],
    )
    session.add(round_)
    await session.flush()
    tournament.rounds.append(round_)
    await notify_seated_players(session, tournament, round_.matches, now)
    await propagate_round_change(session, tournament)


def build_match(table_number: int, registration_ids: list[uuid.UUID], bye_score: int) -> Match:
    match = Match(table_number=table_number, registration_ids=registration_ids)
    match.status = MatchStatus.CONFIRMED if match.is_bye else MatchStatus.PENDING
    match.scores = [bye_score] if match.is_bye else []
    return match


async def notify_seated_players(
    session: AsyncSession, tournament: Tournament, matches: Sequence[Match], now: datetime
) -> None:
    # The text names no opponent, because it would outlive the deletion of that account.
    notifications = [
        NewNotification(
            user_id=user_id,
            type=NotificationType.ROUND_PAIRED,
            title=f"{get_round_title(tournament, match.round_number)}: pairings are up",
            body=(
                f"You have a bye in {tournament.event.title}. It counts as a win."
                if match.is_bye
                else f"You're at table {match.table_number} in {tournament.event.title}."
            ),
            event_id=tournament.event.id,
        )
        for match in matches
        for registration_id in match.registration_ids
        if (user_id := tournament.participants_by_id[registration_id].user_id)
    ]
    await create_notifications(session, notifications, now)


async def undo_round(session: AsyncSession, tournament: Tournament, round_number: int) -> None:
    round_ = tournament.get_current_round()
    require_round_number(round_, round_number)
    if any(match.scores and not match.is_bye for match in round_.matches):
        raise RoundHasResultsError(f"round_number={round_number} has results")
    await session.delete(tournament.rounds.pop())
    await propagate_round_change(session, tournament)


async def drop_player(
    session: AsyncSession, tournament: Tournament, registration_id: uuid.UUID
) -> None:
    """Leave the player out of later rounds. Their current match still needs a result."""
    if registration_id not in tournament.participants_by_id:
        raise PlayerNotCheckedInError(f"registration_id={registration_id} is not checked in")
    await session.execute(
        insert(DroppedPlayer)
        .values(event_id=tournament.event.id, registration_id=registration_id)
        .on_conflict_do_nothing()
    )
    tournament.dropped_ids.add(registration_id)
    await publish_event_changes(session, [tournament.event.id])


async def drop_deleted_user(session: AsyncSession, user_id: uuid.UUID) -> None:
    """Drop the user from every active event that uses rounds. This needs no event lock."""
    registrations = (
        select(Registration.event_id, Registration.id)
        .join(Event)
        .join(RoundSettings)
        .where(
            Registration.user_id == user_id,
            Registration.status == RegistrationStatus.CHECKED_IN,
            IS_EVENT_ACTIVE,
        )
    )
    event_ids = await session.scalars(
        insert(DroppedPlayer)
        .from_select(["event_id", "registration_id"], registrations)
        .on_conflict_do_nothing()
        .returning(DroppedPlayer.event_id)
    )
    await publish_event_changes(session, list(event_ids))


async def undo_drop(
    session: AsyncSession, tournament: Tournament, registration_id: uuid.UUID
) -> None:
    await session.execute(
        delete(DroppedPlayer).filter_by(
            event_id=tournament.event.id, registration_id=registration_id
        )
    )
    tournament.dropped_ids.discard(registration_id)
    await publish_event_changes(session, [tournament.event.id])
