import uuid
from datetime import timedelta

import pytest

from tests.events.support import assert_notified_once, list_notifications
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from tests.factories.stores import create_staff_member, create_store_owner
from tests.search.support import search_titles
from tests.support import NOW
from turnout.models.event import EventState
from turnout.models.store import StoreStatus
from turnout.stores.errors import StoreNotFoundError, StoreStatusError
from turnout.stores.moderation import approve_store, restore_store, suspend_store


@pytest.mark.parametrize(
    ("status", "action"),
    [(StoreStatus.PENDING, approve_store), (StoreStatus.SUSPENDED, restore_store)],
)
async def test_action_shows_the_store_to_players(client, session, player, status, action):
    owner = await create_store_owner(session, status=status)
    event = await create_event(session, owner)

    await action(session, owner.store_id, NOW)

    assert await search_titles(client, player) == [event.title]


async def test_repeated_approval_notifies_each_organizer_once(session):
    owner = await create_store_owner(session, status=StoreStatus.PENDING)
    member = await create_staff_member(session, owner)
    await approve_store(session, owner.store_id, NOW)

    await approve_store(session, owner.store_id, NOW)

    await assert_notified_once(session, "store_approved", [owner, member])


async def test_approval_of_an_unknown_store_fails(session):
    with pytest.raises(StoreNotFoundError):
        await approve_store(session, uuid.uuid4(), NOW)


@pytest.mark.parametrize(
    ("columns", "action"),
    [
        ({"status": StoreStatus.SUSPENDED}, approve_store),
        ({"status": StoreStatus.PENDING}, restore_store),
        ({"status": StoreStatus.SUSPENDED, "owner_user_id": None}, restore_store),
    ],
)
async def test_invalid_status_change_is_rejected(session, columns, action):
    owner = await create_store_owner(session, **columns)

    with pytest.raises(StoreStatusError):
        await action(session, owner.store_id, NOW)


async def test_suspension_cancels_future_events(session, owner, player, event):
    await create_registration(session, event, player)

    await suspend_store(session, owner.store_id, "Fake events", NOW)

    await session.refresh(event)
    assert event.state is EventState.CANCELLED
    await assert_notified_once(session, "event_cancelled", [player])


@pytest.mark.parametrize("state", [EventState.IN_PROGRESS, EventState.FINALIZED])
async def test_suspension_keeps_events_that_have_started(session, owner, state):
    event = await create_event(session, owner, NOW - timedelta(hours=1), state=state)

    await suspend_store(session, owner.store_id, "Fake events", NOW)

    await session.refresh(event)
    assert event.state is state


async def test_suspension_tells_the_organizers_the_reason(session, owner):
    await suspend_store(session, owner.store_id, "Fake events", NOW)

    [notification] = await list_notifications(session, "store_suspended")
    assert notification.user_id == owner.id
    assert notification.body.endswith("Reason: Fake events")
