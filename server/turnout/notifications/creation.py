"""Creates notifications in the transaction of their cause."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import (
    Boolean,
    DateTime,
    Executable,
    Text,
    Uuid,
    bindparam,
    column,
    func,
    insert,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import Channel, build_notify_expression
from turnout.mail.outbox import MAIL_LIFETIME
from turnout.models.mail import OutboxMail
from turnout.models.notification import Notification, NotificationType
from turnout.models.user import User


@dataclass(frozen=True, kw_only=True)
class NewNotification:
    user_id: uuid.UUID
    type: NotificationType
    title: str
    body: str
    event_id: uuid.UUID | None = None
    store_id: uuid.UUID | None = None
    # Also mail `title` and `body`, if the user's address is confirmed.
    is_mailed: bool = False


INPUT_COLUMNS = (
    column("user_id", Uuid),
    column("type", Text),
    column("title", Text),
    column("body", Text),
    column("event_id", Uuid),
    column("store_id", Uuid),
    column("is_mailed", Boolean),
)


def build_insert_statement() -> Executable:
    """Build the statement that inserts the rows, queues their mail and issues their NOTIFY.

    It is one round trip because callers hold an event lock. Each input column is an array.
    """
    arrays = (bindparam(f"{item.name}_values", type_=ARRAY(item.type)) for item in INPUT_COLUMNS)
    inputs = func.unnest(*arrays).table_valued(*INPUT_COLUMNS).render_derived()
    rows = (
        select(inputs, User.email_confirmed_at)
        .join(User, User.id == inputs.c.user_id)
        .where(User.deletion_requested_at.is_(None))
        .cte()
    )
    now = bindparam("now", type_=DateTime(timezone=True))
    mail_expires_at = bindparam("mail_expires_at", type_=DateTime(timezone=True))

    copied_names = ("user_id", "type", "title", "body", "event_id", "store_id")
    insert_notifications = insert(Notification).from_select(
        [*copied_names, "created_at"], select(*rows.c[copied_names], now)
    )
    insert_mails = insert(OutboxMail).from_select(
        ["user_id", "subject", "body", "next_attempt_at", "expires_at"],
        select(rows.c.user_id, rows.c.title, rows.c.body, now, mail_expires_at).where(
            rows.c.is_mailed, rows.c.email_confirmed_at.is_not(None)
        ),
    )
    return select(build_notify_expression(Channel.NOTIFICATION_CREATED, rows.c.user_id)).add_cte(
        insert_notifications.cte(), insert_mails.cte()
    )


INSERT_NOTIFICATIONS = build_insert_statement()


async def create_notifications(
    session: AsyncSession, notifications: Sequence[NewNotification], now: datetime
) -> None:
    """Create any number of notifications in one statement, skipping deleted users."""
    if not notifications:
        return
    arrays = {
        f"{item.name}_values": [getattr(notification, item.name) for notification in notifications]
        for item in INPUT_COLUMNS
    }
    await session.execute(
        INSERT_NOTIFICATIONS, {**arrays, "now": now, "mail_expires_at": now + MAIL_LIFETIME}
    )
