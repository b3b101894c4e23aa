"""Back-office accounts and their sessions."""

import hashlib
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.passwords import hash_password, verify_password
from turnout.database import release_connection
from turnout.errors import NotFoundError
from turnout.models.admin import Admin, AdminSession
from turnout.rate_limits import RateLimit, record_attempt, reset_rate_limit
from turnout.schemas.auth import SignInRequest

SESSION_LIFETIME = timedelta(hours=12)
SIGN_IN_ACCOUNT_LIMIT = RateLimit("admin_sign_in_by_account", 5, timedelta(minutes=15))
SIGN_IN_ADDRESS_LIMIT = RateLimit("admin_sign_in_by_address", 60, timedelta(hours=1))


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


async def create_admin(
    session: AsyncSession, email: str, password: str, bcrypt_rounds: int
) -> None:
    """Create the account, or replace its password and end its sessions."""
    password_hash = await hash_password(password, bcrypt_rounds)
    admin_id = await session.scalar(
        insert(Admin)
        .values(email=email, password_hash=password_hash)
        .on_conflict_do_update(index_elements=["email"], set_={"password_hash": password_hash})
        .returning(Admin.id)
    )
    await session.execute(delete(AdminSession).filter_by(admin_id=admin_id))


async def disable_admin(session: AsyncSession, email: str) -> None:
    admin_id = await session.scalar(
        update(Admin).filter_by(email=email).values(password_hash=None).returning(Admin.id)
    )
    if admin_id is None:
        raise NotFoundError(f"email={email} is not an admin")


async def sign_in(
    session: AsyncSession, request: SignInRequest, bcrypt_rounds: int, now: datetime
) -> str | None:
    """Return a new session token, or None for wrong credentials."""
    await record_attempt(session, SIGN_IN_ACCOUNT_LIMIT, request.email, now)
    admin = await session.scalar(select(Admin).filter_by(email=request.email))
    await release_connection(session)
    password_hash = admin.password_hash if admin else None
    if not await verify_password(request.password, password_hash, bcrypt_rounds) or admin is None:
        return None
    await reset_rate_limit(session, SIGN_IN_ACCOUNT_LIMIT, request.email)
    token = generate_token()
    session.add(
        AdminSession(
            token_hash=hash_token(token), admin_id=admin.id, expires_at=now + SESSION_LIFETIME
        )
    )
    return token


async def sign_out(session: AsyncSession, token: str) -> None:
    await session.execute(delete(AdminSession).filter_by(token_hash=hash_token(token)))


async def find_session_admin(session: AsyncSession, token: str, now: datetime) -> Admin | None:
    return await session.scalar(
        select(Admin)
        .join(AdminSession)
        .where(
            AdminSession.token_hash == hash_token(token),
            AdminSession.expires_at > now,
            Admin.password_hash.is_not(None),
        )
    )
