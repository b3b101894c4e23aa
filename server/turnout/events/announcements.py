import uuid
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.events.notifications import Message, notify_registrants
from turnout.models.event import ACTIVE_EVENT_STATES
from turnout.models.notification import NotificationType
from turnout.rate_limits import RateLimit, consume_rate_limit
from turnout.registrations.errors import check_event_state
from turnout.schemas.events import AnnouncementCreate, AnnouncementResponse
from turnout.search.event_queries import get_store_event

ANNOUNCEMENT_LIMIT = RateLimit(
    "announcement", 5, timedelta(hours=1), "You can send 5 announcements an hour."
)


async def send_announcement(
    session: AsyncSession,
    store_id: uuid.UUID,
    event_id: uuid.UUID,
    announcement: AnnouncementCreate,
    now: datetime,
) -> AnnouncementResponse:
    event = await get_store_event(session, store_id, event_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    await consume_rate_limit(session, ANNOUNCEMENT_LIMIT, event_id, now)
    message = Message(NotificationType.ANNOUNCEMENT, event.title, announcement.message)
    recipient_count = await notify_registrants(session, {event_id: message}, now)
    return AnnouncementResponse(recipient_count=recipient_count)
