"""Mailed 6-digit codes that prove access to an account's address."""

import secrets
import uuid
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth import limits
from turnout.auth.tokens import sign_text
from turnout.auth.users import find_user_by_email
from turnout.errors import InvalidInputError
from turnout.models.auth import CodePurpose, VerificationCode
from turnout.models.mail import OutboxMail
from turnout.rate_limits import consume_rate_limit
from turnout.settings import Settings

CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5

SUBJECTS_AND_BODIES = {
    CodePurpose.EMAIL_CONFIRMATION: (
        "Confirm your email address",
        "Enter this code in Turnout to confirm your address.",
    ),
    CodePurpose.PASSWORD_RESET: (
        "Reset your password",
        "Enter this code in Turnout to choose a new password.",
    ),
    CodePurpose.ACCOUNT_DELETION: (
        "Delete your account",
        "Enter this code on the deletion page to delete your Turnout account for good.",
    ),
}


class InvalidCodeError(InvalidInputError):
    """One error for every cause, so that the response does not reveal whether an account exists."""

    code = "invalid_code"
    user_message = "That code is wrong or has expired. Check it, or ask for a new one."


def hash_code(code: str, user_id: uuid.UUID, settings: Settings) -> str:
    """Return a keyed hash; an unkeyed one could be reversed by trying all million codes."""
    return sign_text(f"code:{user_id}:{code}", settings.secret_key)


async def issue_code(
    session: AsyncSession,
    user_id: uuid.UUID,
    purpose: CodePurpose,
    settings: Settings,
    now: datetime,
) -> None:
    """Replace the user's code for `purpose` and queue its mail."""
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = now + CODE_LIFETIME
    values = {
        "code_hash": hash_code(code, user_id, settings),
        "attempt_count": 0,
        "expires_at": expires_at,
    }
    await session.execute(
        insert(VerificationCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    subject, body = SUBJECTS_AND_BODIES[purpose]
    await session.execute(
        insert(OutboxMail).values(
            user_id=user_id,
            subject=subject,
            body=f"{body} It works for {CODE_LIFETIME // timedelta(minutes=1)} minutes.",
            code=code,
            next_attempt_at=now,
            expires_at=expires_at,
        )
    )


async def request_code(
    session: AsyncSession, email: str, purpose: CodePurpose, settings: Settings, now: datetime
) -> None:
    """Mail a code if `email` has an account. The caller cannot tell whether it has."""
    for limit in (limits.CODE_REQUEST_HOURLY_LIMIT, limits.CODE_REQUEST_DAILY_LIMIT):
        await consume_rate_limit(session, limit, f"{purpose}:{email}", now)
    if user := await find_user_by_email(session, email):
        await issue_code(session, user.id, purpose, settings, now)


async def consume_code(
    session: AsyncSession,
    email: str,
    purpose: CodePurpose,
    code: str,
    settings: Settings,
    now: datetime,
) -> uuid.UUID:
    """Use up a correct code and return its user's id.

    This commits the attempt count, so call it before the request's first write or lock.
    """
    user = await find_user_by_email(session, email)
    if user is None:
        raise InvalidCodeError("email has no account")
    is_current_code = (
        (VerificationCode.user_id == user.id)
        & (VerificationCode.purpose == purpose)
        & (VerificationCode.expires_at > now)
    )
    attempt_count = await session.scalar(
        update(VerificationCode)
        .where(is_current_code, VerificationCode.attempt_count < MAX_ATTEMPT_COUNT)
        .values(attempt_count=VerificationCode.attempt_count + 1)
        .returning(VerificationCode.attempt_count)
    )
    await session.commit()
    if attempt_count is None:
        raise InvalidCodeError(f"user_id={user.id} has no usable code for purpose={purpose}")

    user_id = await session.scalar(
        delete(VerificationCode)
        .where(is_current_code, VerificationCode.code_hash == hash_code(code, user.id, settings))
        .returning(VerificationCode.user_id)
    )
    if user_id is None:
        raise InvalidCodeError(f"wrong code for user_id={user.id}, attempt_count={attempt_count}")
    return user_id
