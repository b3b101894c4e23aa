"""A user's notification list."""

import uuid
from datetime import datetime

from pydantic import Field
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from turnout.models.notification import Notification
from turnout.schemas.common import Cursor, PageQuery
from turnout.schemas.notifications import NotificationPage


class NotificationCursor(Cursor):
    sequence_number: int = Field(ge=0, lt=2**63)


async def list_notifications(
    session: AsyncSession, user_id: uuid.UUID, query: PageQuery
) -> NotificationPage:
    statement = (
        select(Notification)
        .where(Notification.user_id == user_id)
        .order_by(Notification.sequence_number.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        cursor = NotificationCursor.decode(query.cursor)
        statement = statement.where(Notification.sequence_number < cursor.sequence_number)
    notifications = (await session.scalars(statement)).all()
    items, next_cursor = NotificationCursor.split_page(notifications, query.limit)
    unread_count = await session.scalar(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return NotificationPage(items=items, next_cursor=next_cursor, unread_count=unread_count)


async def mark_notifications_read(
    session: AsyncSession, user_id: uuid.UUID, latest_id: uuid.UUID | None, now: datetime
) -> None:
    statement = (
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .values(read_at=now)
    )
    if latest_id is not None:
        latest = aliased(Notification)
        statement = statement.where(
            latest.id == latest_id, Notification.sequence_number <= latest.sequence_number
        )
    await session.execute(statement)
