from datetime import timedelta

import pytest

from tests.events.support import create_full_event, get_counters, get_error, list_statuses
from tests.factories.accounts import create_player
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from tests.factories.stores import create_store_owner
from tests.registrations.support import delete_registration, post_registration
from turnout.models.event import EventState
from turnout.models.registration import RegistrationStatus
from turnout.models.store import StoreStatus


async def test_registration_takes_a_free_seat(client, session, player, event):
    response = await post_registration(client, player, event)

    registration = response.json()
    assert (registration["status"], registration["waitlistPosition"]) == ("registered", None)
    assert len(registration["checkInToken"]) == 32
    assert await get_counters(session, event) == (1, 0)


async def test_registration_for_a_full_event_joins_the_waitlist(client, session, owner, player):
    full = await create_full_event(session, owner, waitlist_count=1)

    response = await post_registration(client, player, full.event)

    assert (response.json()["status"], response.json()["waitlistPosition"]) == ("waitlisted", 2)
    assert await get_counters(session, full.event) == (2, 2)


async def test_registration_is_one_statement_after_authentication(
    client, player, event, record_statements
):
    with record_statements() as statements:
        await post_registration(client, player, event)

    assert len(statements) == 2


async def test_repeated_registration_returns_the_existing_one(client, session, player, event):
    first_response = await post_registration(client, player, event)

    second_response = await post_registration(client, player, event)

    assert second_response.json() == first_response.json()
    assert await get_counters(session, event) == (1, 0)


async def test_registration_is_open_until_30_minutes_before_the_start(client, clock, player, event):
    clock.now = event.starts_at - timedelta(minutes=30, seconds=1)

    response = await post_registration(client, player, event)

    assert response.json()["status"] == "registered"


async def test_registration_is_closed_30_minutes_before_the_start(client, clock, player, event):
    clock.now = event.starts_at - timedelta(minutes=30)

    response = await post_registration(client, player, event)

    assert get_error(response) == (409, "registration_closed")


@pytest.mark.parametrize(
    "state", [EventState.IN_PROGRESS, EventState.FINALIZED, EventState.CANCELLED]
)
async def test_registration_needs_a_published_event(client, session, owner, player, state):
    event = await create_event(session, owner, state=state)

    response = await post_registration(client, player, event)

    assert get_error(response) == (409, "registration_closed")


async def test_registration_for_a_draft_is_not_found(client, session, owner, player):
    event = await create_event(session, owner, state=EventState.DRAFT)

    response = await post_registration(client, player, event)

    assert get_error(response) == (404, "event_not_found")


@pytest.mark.parametrize("status", [StoreStatus.PENDING, StoreStatus.SUSPENDED])
async def test_registration_needs_an_approved_store(client, session, player, status):
    event = await create_event(session, await create_store_owner(session, status=status))

    response = await post_registration(client, player, event)

    assert get_error(response) == (404, "event_not_found")


async def test_cancellation_frees_the_seat(client, session, player, event):
    registration = await create_registration(session, event, player)

    response = await delete_registration(client, player, registration.id)

    assert response.status_code == 204
    assert await list_statuses(session, event) == ["cancelled"]
    assert await get_counters(session, event) == (0, 0)


async def test_repeated_cancellation_frees_no_second_seat(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=0)
    await delete_registration(client, full.players[0], full.registrations[0].id)

    response = await delete_registration(client, full.players[0], full.registrations[0].id)

    assert response.status_code == 204
    assert await get_counters(session, full.event) == (1, 0)


async def test_checked_in_player_cannot_cancel(client, session, player, event):
    registration = await create_registration(session, event, player, RegistrationStatus.CHECKED_IN)

    response = await delete_registration(client, player, registration.id)

    assert get_error(response) == (409, "already_checked_in")


async def test_no_show_cannot_be_cancelled(client, session, owner, player):
    event = await create_event(session, owner, state=EventState.FINALIZED)
    registration = await create_registration(session, event, player, RegistrationStatus.NO_SHOW)

    response = await delete_registration(client, player, registration.id)

    assert get_error(response) == (409, "invalid_event_state")


async def test_player_cannot_cancel_another_players_registration(client, session, player, event):
    registration = await create_registration(session, event, await create_player(session))

    response = await delete_registration(client, player, registration.id)

    assert get_error(response) == (404, "registration_not_found")
    assert await list_statuses(session, event) == ["registered"]
