import uuid
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.dependencies import AuthenticatedUser
from turnout.auth.tokens import encode_session_token
from turnout.auth.users import get_user
from turnout.live_updates import Channel, build_notify_expression
from turnout.models.auth import UserSession
from turnout.models.user import User
from turnout.schemas.accounts import UserResponse
from turnout.schemas.auth import SessionResponse
from turnout.settings import Settings

SESSION_LIFETIME = timedelta(days=90)


def build_session_response(
    session_id: uuid.UUID, user: User, settings: Settings
) -> SessionResponse:
    return SessionResponse(
        token=encode_session_token(session_id, settings.secret_key),
        user=UserResponse.model_validate(user),
    )


async def create_session(
    session: AsyncSession, user: User, settings: Settings, now: datetime
) -> SessionResponse:
    session_id = uuid.uuid4()
    await session.execute(
        insert(UserSession).values(
            id=session_id, user_id=user.id, created_at=now, expires_at=now + SESSION_LIFETIME
        )
    )
    return build_session_response(session_id, user, settings)


async def renew_session(
    session: AsyncSession, caller: AuthenticatedUser, settings: Settings, now: datetime
) -> SessionResponse:
    """Extend the session. Its token stays valid, so a lost response signs nobody out."""
    await session.execute(
        update(UserSession)
        .where(UserSession.id == caller.session_id)
        .values(expires_at=now + SESSION_LIFETIME)
    )
    return build_session_response(caller.session_id, await get_user(session, caller.id), settings)


async def revoke_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions and close their sockets on every API process."""
    await session.execute(
        delete(UserSession)
        .where(*conditions)
        .returning(build_notify_expression(Channel.SESSION_REVOKED, UserSession.id))
    )


async def sign_out(session: AsyncSession, caller: AuthenticatedUser) -> None:
    await revoke_sessions(session, UserSession.id == caller.session_id)
