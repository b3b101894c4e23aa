import uuid
from datetime import timedelta

import pytest

from tests.events.support import (
    assert_notified_once,
    create_full_event,
    get_counters,
    get_error,
    list_statuses,
)
from tests.factories.events import create_event
from tests.factories.registrations import create_guest, create_registration
from tests.factories.stores import create_store_owner
from turnout.models.event import MAX_CAPACITY, EventState
from turnout.models.registration import RegistrationStatus
from turnout.models.store import StoreStatus


async def post_guest(client, owner, event, **fields):
    body = {"displayName": "Sam", **fields}
    return await client.post(f"/events/{event.id}/guests", json=body, headers=owner.headers)


async def get_personal_token(client, player):
    return (await client.get("/me/personal-code", headers=player.headers)).json()["token"]


async def post_walk_in(client, owner, event, token):
    body = {"personalToken": token}
    return await client.post(f"/events/{event.id}/walk-ins", json=body, headers=owner.headers)


async def post_action(client, owner, registration, action, body=None):
    return await client.post(
        f"/registrations/{registration.id}/{action}", json=body, headers=owner.headers
    )


async def test_guest_is_checked_in_even_after_the_end(client, session, clock, owner, event):
    clock.now = event.ends_at + timedelta(hours=1)

    guest = (await post_guest(client, owner, event)).json()

    assert (guest["displayName"], guest["userId"]) == ("Sam", None)
    assert (guest["status"], guest["isWalkIn"]) == ("checked_in", True)
    assert await get_counters(session, event) == (1, 0)


@pytest.mark.parametrize("state", [EventState.DRAFT, EventState.FINALIZED, EventState.CANCELLED])
async def test_guest_needs_an_active_event(client, session, owner, state):
    response = await post_guest(client, owner, await create_event(session, owner, state=state))

    assert get_error(response) == (409, "invalid_event_state")


async def test_guest_is_rejected_by_a_full_event(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=0)

    response = await post_guest(client, owner, full.event)

    assert get_error(response) == (409, "event_full")


async def test_seat_added_for_a_guest_bypasses_the_waitlist(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=1)

    await post_guest(client, owner, full.event, raiseCapacity=True)

    assert await get_counters(session, full.event) == (3, 1)
    assert full.event.capacity == 3


async def test_retried_guest_request_returns_the_same_guest(client, session, owner):
    event = await create_event(session, owner, capacity=2)
    await create_guest(session, event)
    request_id = str(uuid.uuid4())
    first_response = await post_guest(client, owner, event, requestId=request_id)

    second_response = await post_guest(client, owner, event, requestId=request_id)

    assert second_response.json() == first_response.json()
    assert await get_counters(session, event) == (2, 0)


async def test_two_guests_can_share_a_name(client, session, owner, event):
    await post_guest(client, owner, event)

    await post_guest(client, owner, event)

    assert await get_counters(session, event) == (2, 0)


async def test_capacity_is_not_raised_past_its_limit(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=0, capacity=MAX_CAPACITY)

    response = await post_guest(client, owner, full.event, raiseCapacity=True)

    assert get_error(response) == (409, "event_full")


async def test_personal_code_checks_in_its_owner(client, owner, player, event):
    token = await get_personal_token(client, player)

    walk_in = (await post_walk_in(client, owner, event, token)).json()

    assert walk_in["userId"] == str(player.id)
    assert (walk_in["status"], walk_in["isWalkIn"]) == ("checked_in", True)


@pytest.mark.parametrize("status", [StoreStatus.PENDING, StoreStatus.SUSPENDED])
async def test_unapproved_store_cannot_register_by_personal_code(client, session, player, status):
    owner = await create_store_owner(session, status=status)
    event = await create_event(session, owner)

    response = await post_walk_in(client, owner, event, await get_personal_token(client, player))

    assert get_error(response) == (403, "store_not_approved")


async def test_personal_code_uses_an_existing_registration(client, session, owner, player, event):
    await create_registration(session, event, player)

    await post_walk_in(client, owner, event, await get_personal_token(client, player))

    assert await list_statuses(session, event) == ["checked_in"]
    assert await get_counters(session, event) == (1, 0)


async def test_second_scan_of_a_personal_code_reports_the_check_in(client, owner, player, event):
    token = await get_personal_token(client, player)
    walk_in = (await post_walk_in(client, owner, event, token)).json()

    response = await post_walk_in(client, owner, event, token)

    assert get_error(response) == (409, "already_checked_in")
    assert response.json()["details"]["checkedInAt"] == walk_in["checkedInAt"]


async def test_personal_code_is_stable(client, player):
    assert await get_personal_token(client, player) == await get_personal_token(client, player)


async def test_reset_invalidates_the_personal_code(client, owner, player, event):
    token = await get_personal_token(client, player)

    await client.post("/me/personal-code/reset", headers=player.headers)

    assert get_error(await post_walk_in(client, owner, event, token)) == (422, "invalid_token")


async def test_admission_seats_a_player_out_of_waitlist_order(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=2)

    await post_action(client, owner, full.registrations[3], "admission", {"raiseCapacity": True})

    assert (await list_statuses(session, full.event))[2:] == ["waitlisted", "checked_in"]
    assert await get_counters(session, full.event) == (3, 1)


async def test_admission_is_rejected_by_a_full_event(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=1)

    response = await post_action(client, owner, full.registrations[2], "admission")

    assert get_error(response) == (409, "event_full")


async def test_cancelled_registration_cannot_be_admitted(client, session, owner, player, event):
    registration = await create_registration(session, event, player, RegistrationStatus.CANCELLED)

    response = await post_action(client, owner, registration, "admission")

    assert get_error(response) == (409, "registration_cancelled")


async def test_fee_can_be_marked_as_paid(client, session, owner, player, event):
    registration = await create_registration(session, event, player)

    response = await client.patch(
        f"/registrations/{registration.id}", json={"feePaid": True}, headers=owner.headers
    )

    assert response.json()["feePaid"] is True


async def test_removal_promotes_the_waitlist(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=1)

    await post_action(client, owner, full.registrations[0], "removal")

    assert await list_statuses(session, full.event) == ["cancelled", "registered", "registered"]


async def test_repeated_removal_notifies_the_player_once(client, session, owner, player, event):
    registration = await create_registration(session, event, player)
    await post_action(client, owner, registration, "removal")

    response = await post_action(client, owner, registration, "removal")

    assert response.status_code == 204
    await assert_notified_once(session, "registration_removed", [player])


async def test_removal_frees_the_seat_of_a_guest(client, session, owner, event):
    guest = await create_guest(session, event, status=RegistrationStatus.REGISTERED)

    await post_action(client, owner, guest, "removal")

    assert await get_counters(session, event) == (0, 0)


async def test_checked_in_player_cannot_be_removed(client, session, owner, event):
    response = await post_action(client, owner, await create_guest(session, event), "removal")

    assert get_error(response) == (409, "already_checked_in")


async def test_another_store_cannot_remove_a_player(client, session, player, event):
    registration = await create_registration(session, event, player)

    response = await post_action(client, await create_store_owner(session), registration, "removal")

    assert get_error(response) == (404, "registration_not_found")
