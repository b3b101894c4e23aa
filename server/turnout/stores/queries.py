import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import Select, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.locking import lock_rows
from turnout.models.event import Event
from turnout.models.store import IS_STORE_APPROVED, Store, StoreFollow
from turnout.models.user import User
from turnout.schemas.stores import StoreResponse
from turnout.search.event_queries import build_upcoming_condition
from turnout.stores.errors import StoreNotFoundError


def select_visible_stores(user_id: uuid.UUID, now: datetime) -> Select[*tuple[Any, ...]]:
    """Select approved stores and the user's own, as rows that validate as StoreResponse."""
    follows = select(StoreFollow).where(StoreFollow.store_id == Store.id).correlate(Store)
    is_staff = exists().where(User.id == user_id, User.store_id == Store.id)
    return select(
        Store.__table__,
        follows.with_only_columns(func.count()).label("follower_count"),
        follows.where(StoreFollow.user_id == user_id).exists().label("is_followed"),
        select(func.count())
        .where(Event.store_id == Store.id, build_upcoming_condition(now))
        .label("upcoming_event_count"),
    ).where(or_(IS_STORE_APPROVED, is_staff))


async def get_visible_store(
    session: AsyncSession, user_id: uuid.UUID, store_id: uuid.UUID, now: datetime
) -> StoreResponse:
    result = await session.execute(select_visible_stores(user_id, now).where(Store.id == store_id))
    row = result.first()
    if row is None:
        raise StoreNotFoundError(f"store_id={store_id} is not visible to user_id={user_id}")
    return StoreResponse.model_validate(row)


async def lock_store(session: AsyncSession, store_id: uuid.UUID) -> Store:
    stores = await lock_rows(session, Store, Store.id == store_id)
    if not stores:
        raise StoreNotFoundError(f"store_id={store_id} does not exist")
    return stores[0]
