"""Publishes changes with NOTIFY. PostgreSQL delivers them to every API process at commit."""

import enum
import uuid
from collections.abc import Iterable

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, Uuid, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession


class Channel(enum.StrEnum):
    # The payload is an event id, or "EVENT_ID:USER_ID" for one user's sockets.
    EVENT_CHANGED = "event_changed"
    # The payloads are a user id and a session id, respectively.
    NOTIFICATION_CREATED = "notification_created"
    SESSION_REVOKED = "session_revoked"


def build_notify_expression(
    channel: Channel, subject_id: SQLColumnExpression[uuid.UUID]
) -> ColumnElement[None]:
    """Return a NOTIFY to put in a SELECT list or RETURNING clause, which saves a round trip."""
    return func.pg_notify(channel.value, cast(subject_id, Text))


NOTIFY_EVENT_CHANGES = select(
    build_notify_expression(
        Channel.EVENT_CHANGED, func.unnest(bindparam("event_ids", type_=ARRAY(Uuid)))
    )
)
NOTIFY_USER_EVENT_CHANGES = select(
    func.pg_notify(
        Channel.EVENT_CHANGED.value, func.unnest(bindparam("payloads", type_=ARRAY(Text)))
    )
)


def build_user_event_payload(event_id: uuid.UUID, user_id: uuid.UUID) -> str:
    return f"{event_id}:{user_id}"


def parse_event_id(payload: str) -> str:
    return payload.partition(":")[0]


async def publish_event_changes(session: AsyncSession, event_ids: Iterable[uuid.UUID]) -> None:
    await session.execute(NOTIFY_EVENT_CHANGES, {"event_ids": list(event_ids)})


async def publish_event_change_to_users(
    session: AsyncSession, event_id: uuid.UUID, user_ids: Iterable[uuid.UUID]
) -> None:
    """Reach only the subscribers in `user_ids`, so that the event's others do not refetch."""
    payloads = [build_user_event_payload(event_id, user_id) for user_id in user_ids]
    await session.execute(NOTIFY_USER_EVENT_CHANGES, {"payloads": payloads})
