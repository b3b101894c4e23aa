"""Takes one event through its states. Each step runs at the time at which it would happen."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.catalogue import EventTemplate
from turnout.checkins.service import record_scan
from turnout.events.lifecycle import publish_event, start_event
from turnout.events.service import create_event
from turnout.locking import lock_event
from turnout.models.event import Event
from turnout.models.round_format import PairingSystem, ScoringPreset
from turnout.registrations.service import create_registration
from turnout.results.finalization import finalize_event
from turnout.results.service import save_results
from turnout.rounds.matches import confirm_result
from turnout.rounds.service import create_round
from turnout.rounds.settings import save_round_settings
from turnout.rounds.tournament import get_running_tournament
from turnout.schemas.checkins import CheckInRequest
from turnout.schemas.events import EventCreate
from turnout.schemas.results import ResultEntry, ResultsUpdate
from turnout.schemas.rounds import MatchResultUpdate, PlayerScore, RoundRequest, RoundSettingsBody

EVENT_DURATION = timedelta(hours=4)
SWISS_SETTINGS = RoundSettingsBody(
    pairing_system=PairingSystem.SWISS,
    scoring_preset=ScoringPreset.BEST_OF_THREE,
    round_count=4,
    round_duration_minutes=50,
    top_cut_size=4,
)


async def seed_draft(
    session: AsyncSession,
    store_id: uuid.UUID,
    template: EventTemplate,
    starts_at: datetime,
    capacity: int = 24,
) -> Event:
    fields = EventCreate(
        **template._asdict(),
        starts_at=starts_at,
        ends_at=starts_at + EVENT_DURATION,
        capacity=capacity,
    )
    draft = await create_event(session, store_id, fields, starts_at - timedelta(days=35))
    return await lock_event(session, draft.id)


async def publish_and_register(
    session: AsyncSession, event: Event, player_ids: Sequence[uuid.UUID]
) -> list[uuid.UUID]:
    """Return the registration ids in the order of `player_ids`."""
    published_at = event.starts_at - timedelta(days=34)
    await publish_event(session, event.store_id, event.id, published_at)
    registrations = [
        await create_registration(session, user_id, event.id, published_at + timedelta(hours=index))
        for index, user_id in enumerate(player_ids)
    ]
    return [registration.id for registration in registrations]


async def check_in_players(
    session: AsyncSession, event: Event, registration_ids: Sequence[uuid.UUID]
) -> None:
    event = await lock_event(session, event.id)
    for index, registration_id in enumerate(registration_ids):
        now = event.starts_at - timedelta(minutes=119 - index)
        scan = CheckInRequest(event_id=event.id, registration_id=registration_id, scanned_at=now)
        await record_scan(session, event, scan, now)


async def check_in_and_start(
    session: AsyncSession, event: Event, registration_ids: Sequence[uuid.UUID]
) -> Event:
    await check_in_players(session, event, registration_ids)
    await start_event(session, event.store_id, event.id, event.starts_at)
    return await lock_event(session, event.id)


async def seed_results(
    session: AsyncSession, event: Event, registration_ids: Sequence[uuid.UUID]
) -> None:
    """Finalize `event` with `registration_ids` in finishing order."""
    event = await check_in_and_start(session, event, registration_ids)
    round_count = SWISS_SETTINGS.round_count
    results = []
    for index, registration_id in enumerate(registration_ids):
        losses = round(round_count * (index / len(registration_ids)) ** 0.7)
        results.append(
            ResultEntry(
                registration_id=registration_id,
                placement=index + 1,
                wins=round_count - losses,
                losses=losses,
                draws=0,
            )
        )
    await save_results(session, event, ResultsUpdate(results=results))
    await finalize_event(session, event, event.ends_at)


async def seed_rounds(
    session: AsyncSession, event: Event, registration_ids: Sequence[uuid.UUID], now: datetime
) -> None:
    """Leave `event` in its second round, with the tables of the first three players undecided."""
    await save_round_settings(session, [event], SWISS_SETTINGS)
    event = await check_in_and_start(session, event, registration_ids)
    tournament = await get_running_tournament(session, event)
    for paired_at, playing_ids in ((event.starts_at, set()), (now, set(registration_ids[:3]))):
        await create_round(session, tournament, RoundRequest(), paired_at)
        for match in list(tournament.undecided_matches):
            if playing_ids.isdisjoint(match.registration_ids):
                winner_id, loser_id = match.registration_ids
                scores = [
                    PlayerScore(registration_id=winner_id, score=2),
                    PlayerScore(registration_id=loser_id, score=match.table_number % 2),
                ]
                result = MatchResultUpdate(scores=scores)
                await confirm_result(session, tournament, match, result, now)
