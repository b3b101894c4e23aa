"""The part of account deletion that concerns stores, events and registrations."""

import uuid
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.locking import lock_users
from turnout.models.player_token import PlayerToken
from turnout.models.store import StaffInvitation, StoreFollow
from turnout.models.user import User
from turnout.registrations.service import cancel_user_registrations, has_open_registrations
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
    if store.owner_user_id == user_id:
        store.owner_user_id = remaining_staff[0].user_id if remaining_staff else None
        await session.execute(delete(StaffInvitation).filter_by(store_id=store_id))
    if not remaining_staff:
        await suspend_store(session, store_id, "Its last organizer left.", now)


async def cancel_registrations_and_lock_user(
    session: AsyncSession, user_id: uuid.UUID, now: datetime
) -> None:
    """Retry if a new registration commits before the user is locked.

    Locking its event after the user could deadlock, so the rollback releases the locks first.
    """
    while True:
        async with session.begin_nested() as savepoint:
            await cancel_user_registrations(session, user_id, now)
            await lock_users(session, [user_id])
            if not await has_open_registrations(session, user_id):
                return
            await savepoint.rollback()


async def remove_user(session: AsyncSession, user_id: uuid.UUID, now: datetime) -> None:
    """Call this before taking any lock: it locks a store or events, and then the user."""
    if store_id := await session.scalar(select(User.store_id).where(User.id == user_id)):
        await leave_store(session, store_id, user_id, now)
    await cancel_registrations_and_lock_user(session, user_id, now)
    await session.execute(delete(StoreFollow).filter_by(user_id=user_id))
    await session.execute(delete(PlayerToken).filter_by(user_id=user_id))
