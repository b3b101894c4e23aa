"""Creates and edits stores."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.dependencies import StoreOrganizer
from turnout.live_updates import publish_event_changes
from turnout.models.event import Event
from turnout.models.store import Store
from turnout.schemas.stores import StoreCreate, StoreResponse, StoreUpdate
from turnout.search.event_queries import build_upcoming_condition
from turnout.stores.queries import get_visible_store, lock_store
from turnout.stores.staff import add_staff_member


async def create_store(
    session: AsyncSession, user_id: uuid.UUID, fields: StoreCreate, now: datetime
) -> StoreResponse:
    """Create a pending store that the user owns."""
    store = Store(**dict(fields), owner_user_id=user_id, created_at=now)
    session.add(store)
    await session.flush()
    await add_staff_member(session, store.id, user_id, now)
    return await get_visible_store(session, user_id, store.id, now)


async def update_store(
    session: AsyncSession, organizer: StoreOrganizer, update: StoreUpdate, now: datetime
) -> StoreResponse:
    store = await lock_store(session, organizer.store_id)
    for name in update.model_fields_set:
        setattr(store, name, getattr(update, name))
    # Events show their store's name, address, position and currency.
    event_ids = await session.scalars(
        select(Event.id).where(Event.store_id == store.id, build_upcoming_condition(now))
    )
    await publish_event_changes(session, event_ids)
    return await get_visible_store(session, organizer.id, store.id, now)
