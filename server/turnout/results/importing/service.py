"""Previews imported standings and remembers the store's choices of player."""

import asyncio
import uuid
from collections.abc import Iterable, Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.locking import lock_users
from turnout.models.event import Event
from turnout.models.registration import Registration, RegistrationStatus
from turnout.models.result import RememberedName
from turnout.results.errors import InvalidResultsError
from turnout.results.importing.matching import match_names, normalize_name
from turnout.results.importing.rows import StandingsRow, parse_standings
from turnout.results.importing.split_names import join_split_names
from turnout.results.importing.subheaders import merge_subheaders
from turnout.results.importing.tables import read_table, read_text_table
from turnout.results.queries import list_participants
from turnout.schemas.results import ImportedResult, NameMatchChoice


def read_standings(source: bytes | str, known_names: Iterable[str] = ()) -> list[StandingsRow]:
    """Read a file's content or pasted text. `known_names` decide where a name ends."""
    table = read_table(source) if isinstance(source, bytes) else read_text_table(source)
    table = merge_subheaders(table)
    return parse_standings(join_split_names(table, set(map(normalize_name, known_names))))


async def preview_import(
    session: AsyncSession, event: Event, source: bytes | str
) -> list[ImportedResult]:
    display_names = {
        participant.registration_id: participant.display_name
        for participant in await list_participants(session, event.id)
    }
    remembered_ids = await load_remembered_ids(session, event)
    known_names = [*display_names.values(), *remembered_ids]
    rows = await asyncio.to_thread(read_standings, source, known_names)
    matches = match_names([row.names for row in rows], display_names, remembered_ids)
    return [
        ImportedResult(
            name=row.names[0],
            placement=row.placement,
            wins=row.wins,
            losses=row.losses,
            draws=row.draws,
            registration_id=match.registration_id,
            candidates=match.candidate_ids,
        )
        for row, match in zip(rows, matches, strict=True)
    ]


async def load_remembered_ids(session: AsyncSession, event: Event) -> dict[str, uuid.UUID]:
    """Return checked-in registration ids by the names that the store matched to their accounts."""
    rows = await session.execute(
        select(RememberedName.normalized_name, Registration.id)
        .join(Registration, Registration.user_id == RememberedName.user_id)
        .where(
            RememberedName.store_id == event.store_id,
            Registration.event_id == event.id,
            Registration.status == RegistrationStatus.CHECKED_IN,
        )
    )
    return {row.normalized_name: row.id for row in rows}


async def remember_names(
    session: AsyncSession, event: Event, choices: Sequence[NameMatchChoice]
) -> None:
    """Store the choices that name an account. A guest has no identity outside one event."""
    user_ids = {
        participant.registration_id: participant.user_id
        for participant in await list_participants(session, event.id)
    }
    if unknown_ids := {choice.registration_id for choice in choices} - user_ids.keys():
        raise InvalidResultsError(
            f"registration_ids={unknown_ids} are not checked in",
            user_message="Only checked-in players can be matched.",
            registration_ids=sorted(unknown_ids),
        )
    user_id_by_name = {
        normalize_name(choice.name): user_id
        for choice in choices
        if (user_id := user_ids[choice.registration_id])
    }
    # The lock keeps a concurrent account deletion from missing these rows.
    users = await lock_users(session, user_id_by_name.values())
    active_user_ids = {user.id for user in users if user.deletion_requested_at is None}
    rows = [
        {"store_id": event.store_id, "normalized_name": name, "user_id": user_id}
        for name, user_id in sorted(user_id_by_name.items())
        if user_id in active_user_ids
    ]
    if rows:
        statement = insert(RememberedName).values(rows)
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=[RememberedName.store_id, RememberedName.normalized_name],
                set_={"user_id": statement.excluded.user_id},
            )
        )


async def erase_remembered_names(session: AsyncSession, user_id: uuid.UUID) -> None:
    await session.execute(delete(RememberedName).where(RememberedName.user_id == user_id))
