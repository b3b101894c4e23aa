"""A store's organizers. Changes to them are serialized by the store's row lock."""

import uuid
from datetime import datetime

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.dependencies import StoreOrganizer
from turnout.auth.users import lock_user
from turnout.models.store import StaffTenure, Store
from turnout.models.user import User
from turnout.schemas.common import build_avatar_url
from turnout.schemas.stores import StaffMember
from turnout.stores.errors import (
    OwnerRemovalError,
    OwnerRequiredError,
    StaffMemberNotFoundError,
    StoreMembershipExistsError,
)
from turnout.stores.queries import lock_store


def check_owner(store: Store, user_id: uuid.UUID) -> None:
    if store.owner_user_id != user_id:
        raise OwnerRequiredError(f"user_id={user_id} does not own store_id={store.id}")


async def list_staff(session: AsyncSession, store_id: uuid.UUID) -> list[StaffMember]:
    """Return the store's organizers, the longest-serving first."""
    result = await session.execute(
        select(
            StaffTenure.user_id,
            StaffTenure.joined_at,
            User.display_name,
            User.email,
            User.avatar_id,
            (Store.owner_user_id == User.id).label("is_owner"),
        )
        .join_from(User, StaffTenure)
        .join(Store, Store.id == User.store_id)
        .where(User.store_id == store_id)
        .order_by(StaffTenure.joined_at, User.id)
    )
    return [
        StaffMember(**row, avatar_url=build_avatar_url(row["avatar_id"]))
        for row in result.mappings()
    ]


async def is_last_organizer(session: AsyncSession, user_id: uuid.UUID) -> bool:
    store_id = select(User.store_id).where(User.id == user_id).correlate(None).scalar_subquery()
    organizer_count = await session.scalar(select(func.count()).where(User.store_id == store_id))
    return organizer_count == 1


async def add_staff_member(
    session: AsyncSession, store_id: uuid.UUID, user_id: uuid.UUID, now: datetime
) -> None:
    user = await lock_user(session, user_id)
    if user.store_id:
        raise StoreMembershipExistsError(f"user_id={user_id} already has store_id={user.store_id}")
    user.store_id = store_id
    session.add(StaffTenure(user_id=user_id, joined_at=now))


async def delete_membership(session: AsyncSession, store_id: uuid.UUID, user_id: uuid.UUID) -> bool:
    """Unlink the user from the store, and return whether they belonged to it."""
    member_id = await session.scalar(
        update(User)
        .where(User.id == user_id, User.store_id == store_id)
        .values(store_id=None)
        .returning(User.id)
    )
    if member_id is None:
        return False
    await session.execute(delete(StaffTenure).where(StaffTenure.user_id == user_id))
    return True


async def remove_staff_member(
    session: AsyncSession, organizer: StoreOrganizer, user_id: uuid.UUID
) -> None:
    """Let the owner remove anyone else, and anyone else remove themselves."""
    store = await lock_store(session, organizer.store_id)
    if user_id != organizer.id:
        check_owner(store, organizer.id)
    if user_id == store.owner_user_id:
        raise OwnerRemovalError(f"user_id={user_id} owns store_id={store.id}")
    if not await delete_membership(session, store.id, user_id):
        raise StaffMemberNotFoundError(f"user_id={user_id} is not staff of store_id={store.id}")
