import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import UnauthorizedError
from turnout.models.user import User


def check_not_deleted(user: User) -> User:
    """Reject an account that another request deleted after this one was authenticated."""
    if user.deletion_requested_at is not None:
        raise UnauthorizedError(f"user_id={user.id} is deleted")
    return user


async def get_user(session: AsyncSession, user_id: uuid.UUID) -> User:
    return check_not_deleted(await session.get_one(User, user_id))


async def lock_user(session: AsyncSession, user_id: uuid.UUID) -> User:
    """Lock the user's row for an update, so that no personal data is written after a deletion."""
    user = await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return check_not_deleted(user)


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def get_user_email(session: AsyncSession, user_id: uuid.UUID) -> str:
    user = await get_user(session, user_id)
    assert user.email is not None, f"user_id={user_id} is not deleted but has no email"
    return user.email
