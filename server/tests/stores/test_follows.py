from tests.events.support import (
    assert_notified_once,
    fetch_all_pages,
    get_error,
    list_notifications,
)
from tests.factories.events import create_event
from tests.factories.stores import create_store_owner
from tests.support import NOW
from turnout.models.event import EventState
from turnout.models.store import StoreStatus
from turnout.stores.moderation import suspend_store

WEEKLY = {"intervalWeeks": 1, "occurrenceCount": 5}


async def follow_store(client, player, owner):
    return await client.put(f"/stores/{owner.store_id}/follow", headers=player.headers)


async def test_repeated_follow_counts_once(client, owner, player):
    await follow_store(client, player, owner)

    await follow_store(client, player, owner)

    store = (await client.get(f"/stores/{owner.store_id}", headers=player.headers)).json()
    assert (store["isFollowed"], store["followerCount"]) == (True, 1)


async def test_unfollow_removes_the_store_from_the_list(client, owner, player):
    await follow_store(client, player, owner)

    await client.delete(f"/stores/{owner.store_id}/follow", headers=player.headers)

    assert await fetch_all_pages(client, "/me/followed-stores", player) == []


async def test_followed_stores_are_listed_latest_first(client, session, clock, player):
    for name in ("First", "Second"):
        owner = await create_store_owner(session, name=name)
        await follow_store(client, player, owner)
        clock.advance(minutes=1)
    await create_event(session, owner)

    stores = await fetch_all_pages(client, "/me/followed-stores", player, limit=1)

    assert [(store["name"], store["upcomingEventCount"]) for store in stores] == [
        ("Second", 1),
        ("First", 0),
    ]


async def test_pending_store_cannot_be_followed(client, session, player):
    owner = await create_store_owner(session, status=StoreStatus.PENDING)

    assert get_error(await follow_store(client, player, owner)) == (404, "store_not_found")


async def test_publishing_a_series_notifies_a_follower_once(client, session, owner, player):
    await follow_store(client, player, owner)
    draft = await create_event(session, owner, state=EventState.DRAFT)
    await client.post(f"/events/{draft.id}/occurrences", json=WEEKLY, headers=owner.headers)

    await client.post(f"/events/{draft.id}/publish?scope=following", headers=owner.headers)

    [notification] = await list_notifications(session, "event_published")
    assert (notification.user_id, notification.event_id) == (player.id, draft.id)
    assert notification.body == "Modern Showdown has 6 new dates, from Thu 4 Mar at 6:00 AM."


async def test_repeating_a_published_event_notifies_a_follower_once(
    client, session, owner, player, event
):
    await follow_store(client, player, owner)

    await client.post(f"/events/{event.id}/occurrences", json=WEEKLY, headers=owner.headers)

    await assert_notified_once(session, "event_published", [player])


async def test_publishing_again_notifies_nobody(client, session, owner, player, event):
    await follow_store(client, player, owner)

    response = await client.post(f"/events/{event.id}/publish", headers=owner.headers)

    assert response.status_code == 200
    assert await list_notifications(session, "event_published") == []


async def test_suspended_store_notifies_no_followers(client, session, owner, player):
    await follow_store(client, player, owner)
    await suspend_store(session, owner.store_id, "Spam", NOW)
    draft = await create_event(session, owner, state=EventState.DRAFT)

    await client.post(f"/events/{draft.id}/publish", headers=owner.headers)

    assert await list_notifications(session, "event_published") == []
