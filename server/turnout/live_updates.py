"""Publishes changes with NOTIFY. PostgreSQL delivers them to every API process at commit."""

import enum
import uuid
from collections.abc import Iterable

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, Uuid, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession


class Channel(enum.StrEnum):
    # The payloads are an event id, a user id and a session id, respectively.
    EVENT_CHANGED = "event_changed"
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


async def publish_event_changes(session: AsyncSession, event_ids: Iterable[uuid.UUID]) -> None:
    await session.execute(NOTIFY_EVENT_CHANGES, {"event_ids": list(event_ids)})
