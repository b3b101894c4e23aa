"""Store status changes, for the CLI and the back office. Repeating one changes nothing more."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.events.lifecycle import cancel_events
from turnout.locking import lock_rows
from turnout.models.event import IS_EVENT_ACTIVE, Event
from turnout.models.notification import NotificationType
from turnout.models.store import Store, StoreStatus
from turnout.models.user import User
from turnout.notifications.creation import NewNotification, create_notifications
from turnout.stores.errors import StoreStatusError
from turnout.stores.queries import lock_store

NOTIFICATION_TYPES_BY_STATUS = {
    StoreStatus.APPROVED: NotificationType.STORE_APPROVED,
    StoreStatus.SUSPENDED: NotificationType.STORE_SUSPENDED,
}


async def change_status(
    session: AsyncSession,
    store: Store,
    status: StoreStatus,
    now: datetime,
    *,
    title: str,
    body: str,
) -> None:
    """Set the status of a locked store and, if it changed, notify the store's organizers."""
    if store.status is status:
        return
    store.status = status
    user_ids = await session.scalars(select(User.id).where(User.store_id == store.id))
    notifications = [
        NewNotification(
            user_id=user_id,
            type=NOTIFICATION_TYPES_BY_STATUS[status],
            title=title,
            body=body,
            store_id=store.id,
            is_mailed=True,
        )
        for user_id in user_ids
    ]
    await create_notifications(session, notifications, now)


async def approve_store(session: AsyncSession, store_id: uuid.UUID, now: datetime) -> Store:
    store = await lock_store(session, store_id)
    if store.status is StoreStatus.SUSPENDED:
        raise StoreStatusError(
            f"store_id={store_id} is suspended",
            user_message="This store is suspended. Restore it instead.",
        )
    body = f"Players can now find {store.name} and register for its events."
    await change_status(
        session, store, StoreStatus.APPROVED, now, title="Store approved", body=body
    )
    return store


async def restore_store(session: AsyncSession, store_id: uuid.UUID, now: datetime) -> Store:
    """Lift a suspension. The events that it cancelled stay cancelled."""
    store = await lock_store(session, store_id)
    if store.status is StoreStatus.PENDING or store.owner_user_id is None:
        raise StoreStatusError(
            f"store_id={store_id} has status={store.status}, owner_user_id={store.owner_user_id}",
            user_message="Only a suspended store that still has an organizer can be restored.",
        )
    body = f"Players can find {store.name} again."
    await change_status(
        session, store, StoreStatus.APPROVED, now, title="Store restored", body=body
    )
    return store


async def suspend_store(
    session: AsyncSession, store_id: uuid.UUID, reason: str, now: datetime
) -> Store:
    """Hide the store and cancel its future events."""
    store = await lock_store(session, store_id)
    body = (
        f"{store.name} is hidden from players and its future events are cancelled. Reason: {reason}"
    )
    await change_status(
        session, store, StoreStatus.SUSPENDED, now, title="Store suspended", body=body
    )
    future_events = await lock_rows(
        session, Event, Event.store_id == store_id, IS_EVENT_ACTIVE, Event.starts_at > now
    )
    await cancel_events(session, future_events, now)
    return store
