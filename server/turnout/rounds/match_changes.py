"""Chooses whose apps refetch after a match's result is reported or entered."""

import math

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import publish_event_change_to_users
from turnout.models.event import Event
from turnout.models.registration import Registration
from turnout.models.round import Match, Round
from turnout.models.user import User
from turnout.rounds.placements import propagate_round_change
from turnout.rounds.records import TableResult
from turnout.rounds.tournament import get_running_tournament, get_table_result

# Without batches, a round would cause tables × players requests.
MAX_RESULT_BATCH_COUNT = 16


async def propagate_match_change(
    session: AsyncSession,
    event: Event,
    round_: Round,
    match: Match,
    previous_result: TableResult | None,
) -> None:
    """Notify every subscriber only of a corrected result or a complete batch of new results."""
    result = get_table_result(match)
    if result != previous_result and (previous_result or is_result_batch_complete(round_)):
        await propagate_round_change(session, await get_running_tournament(session, event))
    else:
        await publish_change_to_table_and_staff(session, event, match)


def is_result_batch_complete(round_: Round) -> bool:
    """The round's last result always completes a batch."""
    batch_size = math.ceil(len(round_.matches) / MAX_RESULT_BATCH_COUNT)
    return sum(not match.is_decided for match in round_.matches) % batch_size == 0


async def publish_change_to_table_and_staff(
    session: AsyncSession, event: Event, match: Match
) -> None:
    user_ids = await session.scalars(
        union(
            select(User.id).join(Registration).where(Registration.id.in_(match.registration_ids)),
            select(User.id).where(User.store_id == event.store_id),
        )
    )
    await publish_event_change_to_users(session, event.id, user_ids)
