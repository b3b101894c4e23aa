"""The part of account deletion that concerns stores, events and registrations."""

import uuid
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.player_token import PlayerToken
from turnout.models.store import StaffInvitation, StoreFollow
from turnout.models.user import User
from turnout.registrations.service import cancel_user_registrations
from turnout.stores.moderation import suspend_store
from turnout.stores.queries import lock_store
from turnout.stores.staff import delete_membership, list_staff


async def leave_store(
    session: AsyncSession, store_id: uuid.UUID, user_id: uuid.UUID, now: datetime
) -> None:
    """Pass ownership to the longest-serving organizer, or close the store if none is left."""
    store = await lock_store(session, store_id)
    await delete_membership(session, store_id, user_id)
    remaining_staff = await list_staff(session, store_id)
    if not remaining_staff:
        store.owner_user_id = None
        await session.execute(delete(StaffInvitation).filter_by(store_id=store_id))
        await suspend_store(session, store_id, "Its last organizer left.", now)
    elif store.owner_user_id == user_id:
        store.owner_user_id = remaining_staff[0].user_id


async def remove_user(session: AsyncSession, user_id: uuid.UUID, now: datetime) -> None:
    """Call this before locking the user's row, because it locks a store or events."""
    if store_id := await session.scalar(select(User.store_id).where(User.id == user_id)):
        await leave_store(session, store_id, user_id, now)
    await cancel_user_registrations(session, user_id, now)
    await session.execute(delete(StoreFollow).filter_by(user_id=user_id))
    await session.execute(delete(PlayerToken).filter_by(user_id=user_id))
