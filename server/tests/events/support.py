from dataclasses import dataclass

from sqlalchemy import select

from tests.factories.accounts import Account, create_players
from tests.factories.events import create_event
from tests.factories.registrations import create_registrations
from turnout.models.event import Event
from turnout.models.notification import Notification
from turnout.models.registration import Registration, RegistrationStatus


@dataclass
class FullEvent:
    """`players` and `registrations` list the seated players first, then the waitlist."""

    event: Event
    players: list[Account]
    registrations: list[Registration]


async def create_full_event(session, owner, waitlist_count, capacity=2, **columns):
    event = await create_event(session, owner, capacity=capacity, **columns)
    players = await create_players(session, capacity + waitlist_count)
    seated = await create_registrations(session, event, players[:capacity])
    waitlisted = await create_registrations(
        session, event, players[capacity:], RegistrationStatus.WAITLISTED
    )
    return FullEvent(event, players, seated + waitlisted)


async def list_statuses(session, event):
    """Return the status of each registration of `event`, in registration order."""
    statuses = await session.scalars(
        select(Registration.status)
        .filter_by(event_id=event.id)
        .order_by(Registration.sequence_number)
    )
    return statuses.all()


async def get_counters(session, event):
    """Return `(registered_count, waitlist_count)`."""
    await session.refresh(event)
    return event.registered_count, event.waitlist_count


async def list_notifications(session, notification_type):
    return (await session.scalars(select(Notification).filter_by(type=notification_type))).all()


async def assert_notified_once(session, notification_type, accounts):
    notifications = await list_notifications(session, notification_type)
    notified_ids = sorted(notification.user_id for notification in notifications)
    assert notified_ids == sorted(account.id for account in accounts)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_item_values(response, key):
    return [item[key] for item in response.json()["items"]]


async def fetch_all_pages(client, path, account, **params):
    """Follow `nextCursor` to the end and return the items of all pages."""
    items = []
    while True:
        page = (await client.get(path, params=params, headers=account.headers)).json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]
