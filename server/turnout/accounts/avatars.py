import asyncio
import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.accounts.images import convert_to_avatar
from turnout.auth.users import lock_user
from turnout.errors import NotFoundError
from turnout.middleware import MAX_AVATAR_BYTES, check_file_size
from turnout.models.user import Avatar, User
from turnout.rate_limits import RateLimit, record_attempt

AVATAR_UPLOAD_LIMIT = RateLimit("avatar_upload", 20, timedelta(hours=1))

# One image at a time: a 50-megapixel PNG decodes to 200 MB.
executor = ThreadPoolExecutor(1, thread_name_prefix="avatar")


async def remove_avatar(session: AsyncSession, user_id: uuid.UUID) -> User:
    user = await lock_user(session, user_id)
    await session.execute(delete(Avatar).where(Avatar.user_id == user_id))
    user.avatar_id = None
    return user


async def replace_avatar(
    session: AsyncSession, user_id: uuid.UUID, upload: bytes, now: datetime
) -> User:
    check_file_size(len(upload), MAX_AVATAR_BYTES)
    await record_attempt(session, AVATAR_UPLOAD_LIMIT, user_id, now)
    content = await asyncio.get_running_loop().run_in_executor(executor, convert_to_avatar, upload)
    user = await remove_avatar(session, user_id)
    user.avatar_id = uuid.uuid4()
    session.add(Avatar(id=user.avatar_id, user_id=user_id, content=content))
    return user


async def get_avatar_content(session: AsyncSession, avatar_id: uuid.UUID) -> bytes:
    content = await session.scalar(select(Avatar.content).where(Avatar.id == avatar_id))
    if content is None:
        raise NotFoundError(f"avatar_id={avatar_id} does not exist")
    return content
