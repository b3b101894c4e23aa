from tests.events.support import assert_notified_once, create_full_event, get_error
from tests.factories.registrations import create_registration
from turnout.events.announcements import ANNOUNCEMENT_LIMIT
from turnout.models.registration import RegistrationStatus


async def post_announcement(client, owner, event):
    body = {"message": "Doors open at 18:30."}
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
