"""Authentication and role checks. Each dependency costs one SQL statement per request."""

import uuid
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.tokens import decode_session_token
from turnout.database import DatabaseSession
from turnout.errors import ForbiddenError, UnauthorizedError
from turnout.models.auth import UserSession
from turnout.models.user import User, UserRole


@dataclass(frozen=True, slots=True)
class AuthenticatedUser:
    id: uuid.UUID
    role: UserRole
    store_id: uuid.UUID | None
    session_id: uuid.UUID


@dataclass(frozen=True, slots=True)
class StoreOrganizer(AuthenticatedUser):
    store_id: uuid.UUID


class StoreRequiredError(ForbiddenError):
    code = "store_required"
    user_message = "Set up your store first."


SELECT_SESSION_USER = (
    select(User.id, User.role, User.store_id)
    .join(UserSession, UserSession.user_id == User.id)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("now"),
        User.deletion_requested_at.is_(None),
    )
)

bearer_scheme = HTTPBearer(auto_error=False)


async def get_session_user(
    session: AsyncSession, session_id: uuid.UUID, now: datetime
) -> AuthenticatedUser:
    # Executing on the connection skips the ORM's result processing, on every request's path.
    connection = await session.connection()
    result = await connection.execute(SELECT_SESSION_USER, {"session_id": session_id, "now": now})
    row = result.first()
    if row is None:
        raise UnauthorizedError(f"session_id={session_id} is revoked or expired")
    return AuthenticatedUser(row.id, row.role, row.store_id, session_id)


async def require_user(
    request: Request,
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    state = request.app.state
    session_id = decode_session_token(credentials.credentials, state.settings.secret_key)
    return await get_session_user(session, session_id, state.clock())


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_player(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not UserRole.PLAYER:
        raise ForbiddenError(
            f"role={user.role} is not player", user_message="You need a player account for this."
        )
    return user


async def require_organizer(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not UserRole.ORGANIZER:
        raise ForbiddenError(
            f"role={user.role} is not organizer", user_message="You need a store account for this."
        )
    return user


CurrentPlayer = Annotated[AuthenticatedUser, Depends(require_player)]
CurrentOrganizer = Annotated[AuthenticatedUser, Depends(require_organizer)]


async def require_store_organizer(user: CurrentOrganizer) -> StoreOrganizer:
    if user.store_id is None:
        raise StoreRequiredError(f"user_id={user.id} has no store")
    return StoreOrganizer(user.id, user.role, user.store_id, user.session_id)


CurrentStoreOrganizer = Annotated[StoreOrganizer, Depends(require_store_organizer)]
