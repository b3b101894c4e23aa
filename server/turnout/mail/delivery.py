"""Sends the outbox. Delivery is at least once: a crash after sending repeats that one mail."""

import asyncio
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.clock import Clock
from turnout.mail.mailer import Mail, Mailer
from turnout.mail.outbox import Attachment
from turnout.models.mail import OutboxMail
from turnout.models.user import User
from turnout.templating import render_template

# Below the database's idle-transaction timeout, because the row stays locked while it is sent.
SEND_TIMEOUT_SECONDS = 20
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DOUBLING_COUNT = 8

logger = structlog.get_logger()


def render_mail(row: OutboxMail, recipient: str) -> Mail:
    attachment = None
    if row.attachment_filename and row.attachment_media_type and row.attachment_content:
        attachment = Attachment(
            row.attachment_filename, row.attachment_media_type, row.attachment_content
        )
    return Mail(
        recipient=recipient,
        # A header cannot contain a line break.
        subject=" ".join(row.subject.split()),
        text=render_template("mail/message.txt", mail=row),
        html=render_template("mail/message.html", mail=row),
        attachment=attachment,
    )


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return 15 seconds after the first failure, doubling up to 64 minutes."""
    return FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, MAX_RETRY_DOUBLING_COUNT))


async def deliver_next_mail(session: AsyncSession, mailer: Mailer, now: datetime) -> bool:
    """Attempt the most urgent due mail, and return False when there is none."""
    result = await session.execute(
        select(OutboxMail, User.email)
        .join(User)
        .where(
            OutboxMail.next_attempt_at <= now, OutboxMail.expires_at > now, User.email.is_not(None)
        )
        # Codes expire soonest, so they overtake a batch of notifications.
        .order_by(OutboxMail.expires_at, OutboxMail.id)
        .limit(1)
        .with_for_update(of=OutboxMail, skip_locked=True)
    )
    row = result.first()
    if row is None:
        return False
    outbox_mail = row.OutboxMail
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await mailer.send_mail(render_mail(outbox_mail, row.email))
    except Exception as error:
        outbox_mail.attempt_count += 1
        outbox_mail.next_attempt_at = now + get_retry_delay(outbox_mail.attempt_count)
        logger.warning(
            "mail_failed",
            mail_id=outbox_mail.id,
            attempt_count=outbox_mail.attempt_count,
            error_type=type(error).__name__,
        )
    else:
        await session.delete(outbox_mail)
    return True


async def deliver_due_mail(session: AsyncSession, mailer: Mailer, clock: Clock) -> None:
    while await deliver_next_mail(session, mailer, clock()):
        await session.commit()
