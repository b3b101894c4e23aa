import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.admin.audit import AuditContext, record_action
from turnout.admin.paging import NumberedPage, fetch_page
from turnout.models.admin import AuditAction
from turnout.models.event import IS_EVENT_ACTIVE, Event
from turnout.models.store import Store, StoreStatus
from turnout.models.user import User
from turnout.schemas.admin import StoreListQuery
from turnout.stores import moderation
from turnout.stores.errors import StoreNotFoundError
from turnout.stores.queries import lock_store

UPCOMING_EVENT_COUNT = 5


async def list_stores(session: AsyncSession, query: StoreListQuery) -> NumberedPage:
    """List the stores of one status, oldest first, each with its owner's email."""
    searched_columns = (Store.name, Store.address, User.email)
    statement = (
        select(Store, User.email)
        .outerjoin(User, User.id == Store.owner_user_id)
        .where(
            Store.status == query.status,
            or_(*(column.icontains(query.search, autoescape=True) for column in searched_columns)),
        )
        .order_by(Store.created_at, Store.id)
    )
    return await fetch_page(session, statement, query.page)


async def count_stores_by_status(session: AsyncSession) -> dict[StoreStatus, int]:
    rows = await session.execute(select(Store.status, func.count()).group_by(Store.status))
    return dict.fromkeys(StoreStatus, 0) | dict(rows.all())


async def get_store(session: AsyncSession, store_id: uuid.UUID) -> Store:
    store = await session.get(Store, store_id)
    if store is None:
        raise StoreNotFoundError(f"store_id={store_id} does not exist")
    return store


async def list_organizers(session: AsyncSession, store_id: uuid.UUID) -> Sequence[User]:
    statement = select(User).filter_by(store_id=store_id).order_by(User.created_at)
    return (await session.scalars(statement)).all()


async def list_upcoming_events(
    session: AsyncSession, store_id: uuid.UUID, now: datetime
) -> Sequence[Event]:
    events = await session.scalars(
        select(Event)
        .where(Event.store_id == store_id, IS_EVENT_ACTIVE, Event.starts_at > now)
        .order_by(Event.starts_at)
        .limit(UPCOMING_EVENT_COUNT)
    )
    return events.all()


async def approve_store(session: AsyncSession, store_id: uuid.UUID, context: AuditContext) -> Store:
    store = await lock_store(session, store_id)
    if store.status is not StoreStatus.APPROVED:
        await moderation.approve_store(session, store_id, context.now)
        record_action(session, context, AuditAction.STORE_APPROVED, store.id, store.name)
    return store


async def suspend_store(
    session: AsyncSession, store_id: uuid.UUID, reason: str, context: AuditContext
) -> None:
    store = await lock_store(session, store_id)
    if store.status is not StoreStatus.SUSPENDED:
        await moderation.suspend_store(session, store_id, reason, context.now)
        record_action(session, context, AuditAction.STORE_SUSPENDED, store.id, store.name, reason)


async def restore_store(session: AsyncSession, store_id: uuid.UUID, context: AuditContext) -> None:
    store = await lock_store(session, store_id)
    if store.status is not StoreStatus.APPROVED:
        await moderation.restore_store(session, store_id, context.now)
        record_action(session, context, AuditAction.STORE_RESTORED, store.id, store.name)
