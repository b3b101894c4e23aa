"""Sign-up, sign-in, email confirmation and passwords."""

import uuid
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth import limits
from turnout.auth.codes import consume_code, issue_code, request_code
from turnout.auth.dependencies import AuthenticatedUser
from turnout.auth.passwords import hash_password, verify_password
from turnout.auth.sessions import create_session, revoke_sessions
from turnout.auth.users import find_user_by_email, get_user, get_user_email, lock_user
from turnout.database import release_connection
from turnout.errors import ConflictError, InvalidInputError, UnauthorizedError
from turnout.models.auth import CodePurpose, UserSession
from turnout.models.user import User
from turnout.rate_limits import record_attempt, reset_rate_limit
from turnout.schemas.auth import (
    PasswordChangeRequest,
    PasswordResetRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from turnout.settings import Settings


class EmailTakenError(ConflictError):
    code = "email_taken"
    user_message = "There's already an account with this email. Sign in instead."


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"
    user_message = "Wrong email or password."


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"
    user_message = "That isn't your current password."


async def sign_up(
    session: AsyncSession, request: SignUpRequest, settings: Settings, now: datetime
) -> SessionResponse:
    await record_attempt(session, limits.SIGN_UP_ACCOUNT_LIMIT, request.email, now)
    password_hash = await hash_password(request.password, settings.bcrypt_rounds)
    user = await session.scalar(
        insert(User)
        .values(email=request.email, password_hash=password_hash, role=request.role, created_at=now)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise EmailTakenError("email already has an account")
    await issue_code(session, user.id, CodePurpose.EMAIL_CONFIRMATION, settings, now)
    return await create_session(session, user, settings, now)


async def verify_and_lock_user(
    session: AsyncSession, user: User | None, password: str, settings: Settings
) -> User | None:
    """Return `user`, locked, if `password` is theirs and did not change during the check."""
    password_hash = user.password_hash if user else None
    await release_connection(session)
    if not await verify_password(password, password_hash, settings.bcrypt_rounds) or user is None:
        return None
    user = await lock_user(session, user.id)
    return user if user.password_hash == password_hash else None


async def sign_in(
    session: AsyncSession, request: SignInRequest, settings: Settings, now: datetime
) -> SessionResponse:
    await record_attempt(session, limits.SIGN_IN_ACCOUNT_LIMIT, request.email, now)
    user = await find_user_by_email(session, request.email)
    user = await verify_and_lock_user(session, user, request.password, settings)
    if user is None:
        raise InvalidCredentialsError("email or password does not match")
    await reset_rate_limit(session, limits.SIGN_IN_ACCOUNT_LIMIT, request.email)
    return await create_session(session, user, settings, now)


async def request_email_confirmation(
    session: AsyncSession, user_id: uuid.UUID, settings: Settings, now: datetime
) -> None:
    email = await get_user_email(session, user_id)
    await request_code(session, email, CodePurpose.EMAIL_CONFIRMATION, settings, now)


async def confirm_email(
    session: AsyncSession, user_id: uuid.UUID, code: str, settings: Settings, now: datetime
) -> User:
    email = await get_user_email(session, user_id)
    await consume_code(session, email, CodePurpose.EMAIL_CONFIRMATION, code, settings, now)
    user = await lock_user(session, user_id)
    user.email_confirmed_at = user.email_confirmed_at or now
    return user


async def reset_password(
    session: AsyncSession, request: PasswordResetRequest, settings: Settings, now: datetime
) -> SessionResponse:
    """Set the password, revoke every session and start a new one."""
    user_id = await consume_code(
        session, request.email, CodePurpose.PASSWORD_RESET, request.code, settings, now
    )
    password_hash = await hash_password(request.password, settings.bcrypt_rounds)
    user = await lock_user(session, user_id)
    user.password_hash = password_hash
    # The code reached the user, which confirms the address.
    user.email_confirmed_at = user.email_confirmed_at or now
    await revoke_sessions(session, UserSession.user_id == user.id)
    await reset_rate_limit(session, limits.SIGN_IN_ACCOUNT_LIMIT, request.email)
    return await create_session(session, user, settings, now)


async def change_password(
    session: AsyncSession,
    caller: AuthenticatedUser,
    request: PasswordChangeRequest,
    settings: Settings,
    now: datetime,
) -> None:
    """Set the password and revoke the user's other sessions."""
    await record_attempt(session, limits.PASSWORD_CHANGE_LIMIT, caller.id, now)
    password_hash = await hash_password(request.password, settings.bcrypt_rounds)
    user = await verify_and_lock_user(
        session, await get_user(session, caller.id), request.current_password, settings
    )
    if user is None:
        raise WrongPasswordError(f"current_password does not match for user_id={caller.id}")
    user.password_hash = password_hash
    await revoke_sessions(
        session, UserSession.user_id == user.id, UserSession.id != caller.session_id
    )
