"""Saves an event's placements. A function that writes takes an event that the caller has locked."""

import uuid
from collections import Counter
from collections.abc import Sequence

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import publish_event_changes
from turnout.models.event import Event, EventState
from turnout.models.result import Result
from turnout.models.round import RoundSettings
from turnout.registrations.errors import check_event_state
from turnout.results.errors import (
    InvalidResultsError,
    ResultsConflictError,
)
from turnout.results.queries import list_participants
from turnout.schemas.results import ResultEntry, ResultsUpdate, SavedResults


async def get_results(session: AsyncSession, event: Event) -> SavedResults:
    results = await session.scalars(
        select(Result).where(Result.event_id == event.id).order_by(Result.placement)
    )
    entries = [ResultEntry.model_validate(result) for result in results]
    return SavedResults(results=entries, revision=event.results_revision)


async def save_results(session: AsyncSession, event: Event, body: ResultsUpdate) -> SavedResults:
    check_event_state(event, EventState.IN_PROGRESS)
    if body.revision not in (None, event.results_revision):
        raise ResultsConflictError(
            f"revision={body.revision} differs from results_revision={event.results_revision}",
            revision=event.results_revision,
        )
    participants = await list_participants(session, event.id)
    validate_entries(body.results, {participant.registration_id for participant in participants})
    previous = await get_results(session, event)
    saved = await replace_results(session, event, body.results)
    if saved.results != previous.results:
        # Edited results stop following the rounds, so that a correction cannot overwrite them.
        await session.execute(
            update(RoundSettings).filter_by(event_id=event.id).values(has_filled_results=False)
        )
    return saved


def validate_entries(entries: Sequence[ResultEntry], checked_in_ids: set[uuid.UUID]) -> None:
    player_count = len(checked_in_ids)
    entry_counts = Counter(entry.registration_id for entry in entries)
    placement_counts = Counter(entry.placement for entry in entries)
    invalid_entries_by_message = {
        "Only checked-in players can have a placement.": [
            entry for entry in entries if entry.registration_id not in checked_in_ids
        ],
        "A player can have only one placement.": [
            entry for entry in entries if entry_counts[entry.registration_id] > 1
        ],
        f"Placements go from 1 to {player_count}.": [
            entry for entry in entries if entry.placement > player_count
        ],
        "Two players can't have the same placement.": [
            entry for entry in entries if placement_counts[entry.placement] > 1
        ],
    }
    for user_message, invalid_entries in invalid_entries_by_message.items():
        if invalid_entries:
            raise InvalidResultsError(
                f"{len(invalid_entries)} entries are invalid for player_count={player_count}",
                user_message=user_message,
                registration_ids=[entry.registration_id for entry in invalid_entries],
            )


async def replace_results(
    session: AsyncSession, event: Event, entries: Sequence[ResultEntry]
) -> SavedResults:
    await session.execute(delete(Result).where(Result.event_id == event.id))
    if entries:
        rows = [{**entry.model_dump(by_alias=False), "event_id": event.id} for entry in entries]
        # Without render_nulls, each change in which columns are None starts a new statement.
        await session.execute(insert(Result).execution_options(render_nulls=True), rows)
    event.results_revision += 1
    await publish_event_changes(session, [event.id])
    return SavedResults(
        results=sorted(entries, key=lambda entry: entry.placement), revision=event.results_revision
    )
