from sqlalchemy import select

from tests.support import NOW
from turnout.models.notification import Notification, NotificationType
from turnout.notifications.creation import NewNotification, create_notifications


async def notify_users(session, users, **fields):
    defaults = {
        "type": NotificationType.WAITLIST_PROMOTED,
        "title": "You have a seat",
        "body": "A seat opened up in Modern Showdown.",
    }
    notifications = [NewNotification(user_id=user.id, **{**defaults, **fields}) for user in users]
    await create_notifications(session, notifications, NOW)


async def list_notification_types(session, user):
    statement = select(Notification.type).where(Notification.user_id == user.id)
    return list(await session.scalars(statement.order_by(Notification.sequence_number)))
