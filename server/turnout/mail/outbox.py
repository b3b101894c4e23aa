"""Queues mail in the caller's transaction. The worker sends it after the commit."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import ConflictError
from turnout.models.mail import OutboxMail
from turnout.models.user import User
from turnout.rate_limits import RateLimit, consume_rate_limit

# Mail that is still undelivered after this long is dropped.
MAIL_LIFETIME = timedelta(days=3)
ATTACHMENT_MAIL_LIMIT = RateLimit(
    "attachment_mail", 20, timedelta(hours=1), "You've asked for a lot of files."
)


class EmailUnconfirmedError(ConflictError):
    code = "email_unconfirmed"
    user_message = "Confirm your email address in Settings first."


@dataclass(frozen=True)
class Attachment:
    filename: str
    media_type: str
    content: bytes


async def queue_attachment_mail(
    session: AsyncSession,
    user_id: uuid.UUID,
    now: datetime,
    *,
    subject: str,
    body: str,
    attachment: Attachment,
) -> None:
    """Queue a file for a user whose address is confirmed. `body` is plain text."""
    if await session.scalar(select(User.email_confirmed_at).where(User.id == user_id)) is None:
        raise EmailUnconfirmedError(f"user_id={user_id} has no email_confirmed_at")
    await consume_rate_limit(session, ATTACHMENT_MAIL_LIMIT, user_id, now)
    await session.execute(
        insert(OutboxMail).values(
            user_id=user_id,
            subject=subject,
            body=body,
            attachment_filename=attachment.filename,
            attachment_media_type=attachment.media_type,
            attachment_content=attachment.content,
            next_attempt_at=now,
            expires_at=now + MAIL_LIFETIME,
        )
    )
