import asyncio
import uuid

import pytest
from sqlalchemy import func, select

from tests.events.support import (
    assert_notified_once,
    create_full_event,
    get_error,
    list_notifications,
)
from tests.factories.events import create_event
from tests.factories.registrations import create_guest, create_registration
from tests.factories.stores import STORE_LAT, STORE_LNG, create_store_owner
from turnout.models.event import EventState
from turnout.models.mail import OutboxMail

EVENT_BODY = {
    "gameId": "catan",
    "title": "Winter Catan Open",
    "format": "3 rounds, then a final table",
    "description": "Boards are provided.\nNewcomers are welcome.",
    "startsAt": "2027-03-06T19:00:00Z",
    "endsAt": "2027-03-06T23:00:00Z",
    "capacity": 24,
    "feeCents": 750,
}


async def patch_event(client, owner, event, body):
    return await client.patch(f"/events/{event.id}", json=body, headers=owner.headers)


async def test_new_event_is_a_draft_with_the_position_and_currency_of_its_store(client, owner):
    response = await client.post("/events", json=EVENT_BODY, headers=owner.headers)

    expected = EVENT_BODY | {
        "state": "draft",
        "lat": STORE_LAT,
        "lng": STORE_LNG,
        "currency": "USD",
    }
    assert response.status_code == 201
    assert {key: response.json()[key] for key in expected} == expected


async def test_retried_creation_returns_the_first_event_unchanged(client, owner):
    body = EVENT_BODY | {"requestId": str(uuid.uuid4())}
    first_response = await client.post("/events", json=body, headers=owner.headers)

    response = await client.post("/events", json=body | {"capacity": 8}, headers=owner.headers)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_simultaneous_requests_with_one_request_id_create_one_event(client, owner):
    body = EVENT_BODY | {"requestId": str(uuid.uuid4())}

    responses = await asyncio.gather(
        *(client.post("/events", json=body, headers=owner.headers) for _ in range(3))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_request_id_is_scoped_to_the_store(client, session, owner):
    body = EVENT_BODY | {"requestId": str(uuid.uuid4())}
    other_owner = await create_store_owner(session)
    await client.post("/events", json=body, headers=owner.headers)

    response = await client.post("/events", json=body, headers=other_owner.headers)

    assert response.json()["storeId"] == str(other_owner.store_id)


@pytest.mark.parametrize(
    "fields",
    [
        {"gameId": "unknown"},
        {"title": " "},
        {"title": None},
        {"title": "x" * 81},
        {"format": "x" * 81},
        {"description": "x" * 4001},
        {"capacity": 1},
        {"capacity": 513},
        {"feeCents": -1},
        {"feeCents": 50_001},
        {"feeCents": 7.5},
        {"startsAt": "2027-03-06T19:00:00"},
        {"endsAt": "2027-03-06T19:00:00Z"},
        {"endsAt": "2027-03-13T19:00:01Z"},
    ],
)
@pytest.mark.parametrize(("method", "path"), [("POST", "/events"), ("PATCH", "/events/{event_id}")])
async def test_invalid_field_is_rejected(client, owner, event, method, path, fields):
    response = await client.request(
        method, path.format(event_id=event.id), json=EVENT_BODY | fields, headers=owner.headers
    )

    assert response.status_code == 422


async def test_edit_changes_only_the_given_fields(client, owner, event):
    original = (await client.get(f"/events/{event.id}", headers=owner.headers)).json()

    response = await patch_event(client, owner, event, {"title": "Pauper Night", "feeCents": 0})

    assert response.json() == original | {"title": "Pauper Night", "feeCents": 0}


async def test_time_change_notifies_seated_and_waitlisted_players(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=1)

    await patch_event(client, owner, full.event, {"startsAt": "2027-03-04T13:00:00Z"})

    await assert_notified_once(session, "event_changed", full.players)


@pytest.mark.parametrize(
    ("body", "expected_text", "expected_mail_count"),
    [
        ({"startsAt": "2027-03-04T13:00:00Z"}, "now starts on Thu 4 Mar at 7:00 AM.", 1),
        ({"endsAt": "2027-03-04T18:00:00Z"}, "now ends on Thu 4 Mar at 12:00 PM.", 1),
        ({"capacity": 16}, "now has 16 seats.", 0),
    ],
)
async def test_change_notification_describes_the_change(
    client, session, owner, player, event, body, expected_text, expected_mail_count
):
    await create_registration(session, event, player)
    await create_guest(session, event)

    await patch_event(client, owner, event, body)

    [notification] = await list_notifications(session, "event_changed")
    assert notification.body == f"Modern Showdown {expected_text}"
    assert await session.scalar(select(func.count(OutboxMail.id))) == expected_mail_count


async def test_edit_with_the_same_time_and_capacity_notifies_nobody(
    client, session, owner, player, event
):
    await create_registration(session, event, player)
    body = {"title": "Renamed", "startsAt": "2027-03-04T06:00:00-06:00", "capacity": event.capacity}

    response = await patch_event(client, owner, event, body)

    assert response.status_code == 200
    assert await list_notifications(session, "event_changed") == []


async def test_capacity_cannot_go_below_the_seats_taken(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=0, capacity=5)

    response = await patch_event(client, owner, full.event, {"capacity": 4})

    assert get_error(response) == (409, "capacity_below_registered_count")
    assert response.json()["details"]["registeredCount"] == 5


async def test_published_event_cannot_move_into_the_past(client, owner, event):
    response = await patch_event(client, owner, event, {"startsAt": "2027-03-01T11:00:00Z"})

    assert get_error(response) == (422, "invalid_start")


async def test_running_event_can_be_extended(client, session, clock, owner):
    event = await create_event(session, owner, state=EventState.IN_PROGRESS)
    clock.now = event.ends_at
    body = {"startsAt": event.starts_at.isoformat(), "endsAt": "2027-03-04T20:00:00Z"}

    response = await patch_event(client, owner, event, body)

    assert response.json()["endsAt"] == "2027-03-04T20:00:00Z"


async def test_start_of_a_running_event_cannot_change(client, session, owner):
    event = await create_event(session, owner, state=EventState.IN_PROGRESS)

    response = await patch_event(client, owner, event, {"startsAt": "2027-03-04T13:00:00Z"})

    assert get_error(response) == (409, "invalid_event_state")


@pytest.mark.parametrize("state", [EventState.FINALIZED, EventState.CANCELLED])
async def test_closed_event_cannot_be_edited(client, session, owner, state):
    event = await create_event(session, owner, state=state)

    response = await patch_event(client, owner, event, {"title": "Renamed"})

    assert get_error(response) == (409, "invalid_event_state")
