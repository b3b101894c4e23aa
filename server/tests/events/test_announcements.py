import asyncio

from tests.events.support import (
    assert_notified_once,
    create_full_event,
    get_error,
    list_notifications,
)
from tests.factories.registrations import create_registration
from turnout.events.announcements import ANNOUNCEMENT_LIMIT, DEDUPLICATION_WINDOW
from turnout.models.registration import RegistrationStatus


async def post_announcement(client, owner, event, message="Doors open at 18:30."):
    body = {"message": message}
    return await client.post(f"/events/{event.id}/announcements", json=body, headers=owner.headers)


async def test_announcement_reaches_seated_and_waitlisted_players(client, session, owner, player):
    full = await create_full_event(session, owner, waitlist_count=1)
    await create_registration(session, full.event, player, RegistrationStatus.CANCELLED)

    response = await post_announcement(client, owner, full.event)

    assert response.json() == {"recipientCount": 3}
    await assert_notified_once(session, "announcement", full.players)


async def test_announcements_are_rate_limited(client, owner, event):
    for _ in range(ANNOUNCEMENT_LIMIT.max_attempt_count):
        (await post_announcement(client, owner, event)).raise_for_status()

    response = await post_announcement(client, owner, event)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "3600"


async def test_concurrent_retries_count_as_one_announcement(client, session, owner, event, player):
    await create_registration(session, event, player)
    request_count = ANNOUNCEMENT_LIMIT.max_attempt_count + 1

    responses = await asyncio.gather(
        *(post_announcement(client, owner, event) for _ in range(request_count))
    )

    assert [response.json() for response in responses] == [{"recipientCount": 1}] * request_count
    await assert_notified_once(session, "announcement", [player])


async def test_resent_announcement_reaches_a_new_registrant(client, session, owner, player):
    full = await create_full_event(session, owner, waitlist_count=1)
    await post_announcement(client, owner, full.event)
    await create_registration(session, full.event, player, RegistrationStatus.WAITLISTED)

    await post_announcement(client, owner, full.event)

    await assert_notified_once(session, "announcement", [*full.players, player])


async def test_same_message_is_sent_after_the_window(client, session, clock, owner, event, player):
    await create_registration(session, event, player)
    await post_announcement(client, owner, event)
    clock.now += DEDUPLICATION_WINDOW

    await post_announcement(client, owner, event)

    assert len(await list_notifications(session, "announcement")) == 2


async def test_same_message_is_sent_after_a_different_one(client, session, owner, event, player):
    await create_registration(session, event, player)

    for message in ("Use the side door.", "Use the front door.", "Use the side door."):
        await post_announcement(client, owner, event, message)

    assert len(await list_notifications(session, "announcement")) == 3
