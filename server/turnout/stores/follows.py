import uuid
from datetime import datetime

from sqlalchemy import delete, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.store import Store, StoreFollow
from turnout.schemas.common import PageQuery
from turnout.schemas.stores import FollowCursor, StorePage
from turnout.stores.queries import get_visible_store, select_visible_stores


async def follow_store(
    session: AsyncSession, user_id: uuid.UUID, store_id: uuid.UUID, now: datetime
) -> None:
    store = await get_visible_store(session, user_id, store_id, now)
    await session.execute(
        insert(StoreFollow)
        .values(user_id=user_id, store_id=store.id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unfollow_store(session: AsyncSession, user_id: uuid.UUID, store_id: uuid.UUID) -> None:
    await session.execute(delete(StoreFollow).filter_by(user_id=user_id, store_id=store_id))


async def list_followed_stores(
    session: AsyncSession, user_id: uuid.UUID, query: PageQuery, now: datetime
) -> StorePage:
    statement = (
        select_visible_stores(user_id, now)
        .add_columns(StoreFollow.created_at.label("followed_at"))
        .join_from(Store, StoreFollow)
        .where(StoreFollow.user_id == user_id)
        .order_by(StoreFollow.created_at.desc(), Store.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        cursor = FollowCursor.decode(query.cursor)
        statement = statement.where(
            tuple_(StoreFollow.created_at, Store.id) < (cursor.followed_at, cursor.id)
        )
    result = await session.execute(statement)
    rows, next_cursor = FollowCursor.split_page(result.all(), query.limit)
    return StorePage(items=rows, next_cursor=next_cursor)
