"""The scheduled job that enforces the retention periods on the privacy page."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.accounts.deletion import delete_account
from turnout.models.admin import AdminSession
from turnout.models.auth import RateLimitCounter, UserSession, VerificationCode
from turnout.models.base import Base
from turnout.models.mail import OutboxMail
from turnout.models.notification import NOTIFICATION_RETENTION, Notification
from turnout.models.store import StaffInvitation
from turnout.models.user import User

BATCH_SIZE = 5000
DELETION_REPEAT_PERIOD = timedelta(hours=1)


async def delete_in_batches(
    session: AsyncSession, model: type[Base], condition: ColumnElement[bool]
) -> None:
    """Commit after each batch, so that a backlog stays within the statement timeout."""
    key_columns = model.__mapper__.primary_key
    batch = (
        select(*key_columns).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    )
    statement = delete(model).where(tuple_(*key_columns).in_(batch)).returning(*key_columns)
    while (await session.execute(statement)).all():
        await session.commit()


async def repeat_recent_deletions(session: AsyncSession, now: datetime) -> None:
    """Erase rows from requests that were already authenticated when their account was deleted."""
    user_ids = await session.scalars(
        select(User.id).where(User.deletion_requested_at > now - DELETION_REPEAT_PERIOD)
    )
    for user_id in user_ids.all():
        await delete_account(session, user_id, now)
        await session.commit()


async def delete_expired_data(session: AsyncSession, now: datetime) -> None:
    is_recipient_deleted = exists().where(
        User.id == OutboxMail.user_id, User.deletion_requested_at.is_not(None)
    )
    conditions_by_model: dict[type[Base], ColumnElement[bool]] = {
        OutboxMail: (OutboxMail.expires_at <= now) | is_recipient_deleted,
        VerificationCode: VerificationCode.expires_at <= now,
        RateLimitCounter: RateLimitCounter.expires_at <= now,
        UserSession: UserSession.expires_at <= now,
        AdminSession: AdminSession.expires_at <= now,
        StaffInvitation: StaffInvitation.expires_at <= now,
        Notification: Notification.created_at <= now - NOTIFICATION_RETENTION,
    }
    for model, condition in conditions_by_model.items():
        await delete_in_batches(session, model, condition)
    await repeat_recent_deletions(session, now)
