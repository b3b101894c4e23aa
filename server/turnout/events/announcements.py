import uuid
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.events.notifications import Message, notify_registrants
from turnout.locking import lock_store_event
from turnout.models.event import ACTIVE_EVENT_STATES
from turnout.models.notification import Notification, NotificationType
from turnout.models.registration import IS_REGISTRATION_ACTIVE, Registration
from turnout.rate_limits import RateLimit, consume_rate_limit
from turnout.registrations.errors import check_event_state
from turnout.schemas.events import AnnouncementCreate, AnnouncementResponse

ANNOUNCEMENT_LIMIT = RateLimit(
    "announcement", 5, timedelta(hours=1), "You can send 5 announcements an hour."
)
DEDUPLICATION_WINDOW = timedelta(minutes=15)


async def find_notified_user_ids(
    session: AsyncSession, event_id: uuid.UUID, body: str, now: datetime
) -> set[uuid.UUID]:
    """Return the players whose latest announcement within `DEDUPLICATION_WINDOW` is `body`."""
    result = await session.execute(
        select(Notification.user_id, Notification.body)
        .join(Registration, Registration.user_id == Notification.user_id)
        .where(
            Registration.event_id == event_id,
            IS_REGISTRATION_ACTIVE,
            Notification.event_id == event_id,
            Notification.type == NotificationType.ANNOUNCEMENT,
            Notification.created_at > now - DEDUPLICATION_WINDOW,
        )
        .order_by(Notification.sequence_number)
    )
    latest_bodies = {row.user_id: row.body for row in result}
    return {user_id for user_id, latest_body in latest_bodies.items() if latest_body == body}


async def send_announcement(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    announcement: AnnouncementCreate,
    now: datetime,
) -> AnnouncementResponse:
    """Notify the event's players. A retry skips those who already have the message."""
    event = await lock_store_event(session, store_id, event_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    notified_ids = await find_notified_user_ids(session, event_id, announcement.message, now)
    if not notified_ids:
        await consume_rate_limit(session, ANNOUNCEMENT_LIMIT, event_id, now)
    message = Message(NotificationType.ANNOUNCEMENT, event.title, announcement.message)
    created_count = await notify_registrants(session, {event_id: message}, now, notified_ids)
    return AnnouncementResponse(recipient_count=len(notified_ids) + created_count)
