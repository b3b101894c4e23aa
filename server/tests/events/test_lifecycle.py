from datetime import timedelta

import pytest

from tests.events.support import assert_notified_once, create_full_event, get_error
from tests.factories.events import create_event
from tests.factories.registrations import create_guest, create_registration
from tests.factories.stores import create_store_owner
from tests.support import NOW
from turnout.models.event import EventState
from turnout.models.registration import RegistrationStatus
from turnout.models.store import StoreStatus


async def post_action(client, organizer, event, action):
    return await client.post(f"/events/{event.id}/{action}", headers=organizer.headers)


async def get_event(client, account, event):
    return await client.get(f"/events/{event.id}", headers=account.headers)


async def test_draft_is_hidden_from_players(client, session, owner, player):
    draft = await create_event(session, owner, state=EventState.DRAFT)

    assert get_error(await get_event(client, player, draft)) == (404, "event_not_found")


async def test_publishing_shows_the_event_to_players(client, session, owner, player):
    draft = await create_event(session, owner, state=EventState.DRAFT)

    await post_action(client, owner, draft, "publish")

    assert (await get_event(client, player, draft)).json()["state"] == "published"


async def test_event_published_by_a_pending_store_stays_hidden(client, session, player):
    owner = await create_store_owner(session, status=StoreStatus.PENDING)
    draft = await create_event(session, owner, state=EventState.DRAFT)

    response = await post_action(client, owner, draft, "publish")

    assert response.json()["state"] == "published"
    assert (await get_event(client, player, draft)).status_code == 404


async def test_registered_player_can_read_an_event_of_a_suspended_store(client, session, player):
    owner = await create_store_owner(session, status=StoreStatus.SUSPENDED)
    event = await create_event(session, owner, state=EventState.CANCELLED)
    await create_registration(session, event, player)

    assert (await get_event(client, player, event)).status_code == 200


@pytest.mark.parametrize("state", [EventState.FINALIZED, EventState.CANCELLED])
async def test_closed_event_stays_readable(client, session, owner, player, state):
    event = await create_event(session, owner, state=state)

    assert (await get_event(client, player, event)).json()["state"] == state


async def test_detail_counts_check_ins_and_the_waitlist(client, session, player, event):
    await create_guest(session, event)
    await create_guest(session, event, status=RegistrationStatus.REGISTERED)
    await create_registration(session, event, player, RegistrationStatus.WAITLISTED)

    detail = (await get_event(client, player, event)).json()

    assert [detail["registeredCount"], detail["checkedInCount"], detail["waitlistCount"]] == [
        2,
        1,
        1,
    ]


@pytest.mark.parametrize("starts_at", [NOW, NOW.replace(year=2029) + timedelta(seconds=1)])
async def test_publishing_needs_a_start_within_two_years(client, session, owner, starts_at):
    draft = await create_event(session, owner, starts_at, state=EventState.DRAFT)

    response = await post_action(client, owner, draft, "publish")

    assert get_error(response) == (422, "invalid_start")


async def test_event_can_start_two_hours_early(client, clock, owner, event):
    clock.now = event.starts_at - timedelta(hours=2)

    response = await post_action(client, owner, event, "start")

    assert response.json()["state"] == "in_progress"


async def test_event_cannot_start_more_than_two_hours_early(client, clock, owner, event):
    clock.now = event.starts_at - timedelta(hours=2, seconds=1)

    response = await post_action(client, owner, event, "start")

    assert get_error(response) == (409, "start_too_early")


@pytest.mark.parametrize(
    ("state", "action"),
    [
        (EventState.IN_PROGRESS, "publish"),
        (EventState.CANCELLED, "publish"),
        (EventState.DRAFT, "start"),
        (EventState.FINALIZED, "start"),
        (EventState.CANCELLED, "start"),
        (EventState.FINALIZED, "cancel"),
    ],
)
async def test_invalid_transition_is_rejected(client, session, owner, state, action):
    event = await create_event(session, owner, NOW + timedelta(hours=1), state=state)

    response = await post_action(client, owner, event, action)

    assert get_error(response) == (409, "invalid_event_state")


@pytest.mark.parametrize("state", [EventState.PUBLISHED, EventState.IN_PROGRESS])
async def test_repeated_cancellation_notifies_each_player_once(client, session, owner, state):
    full = await create_full_event(session, owner, waitlist_count=1, state=state)
    await post_action(client, owner, full.event, "cancel")

    response = await post_action(client, owner, full.event, "cancel")

    assert response.json()["state"] == "cancelled"
    await assert_notified_once(session, "event_cancelled", full.players)


async def test_cancelling_a_draft_deletes_it(client, session, owner):
    draft = await create_event(session, owner, state=EventState.DRAFT)

    response = await post_action(client, owner, draft, "cancel")

    assert response.json()["state"] == "cancelled"
    assert (await get_event(client, owner, draft)).status_code == 404
