import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.events.support import fetch_all_pages, get_error
from tests.factories.accounts import create_organizer
from tests.factories.events import create_event
from tests.factories.stores import create_store_owner
from tests.support import NOW
from turnout.models.event import EventState
from turnout.models.store import Store, StoreStatus

STORE_BODY = {
    "name": "Pip & Pawn",
    "address": "8 Tanner's Row, Dublin 8",
    "lat": 53.34,
    "lng": -6.28,
    "hours": "Tue–Sun, 11:00–22:00",
    "timeZone": "Europe/Dublin",
    "currency": "EUR",
}


async def post_store(client, organizer, **fields):
    return await client.post("/stores", json=STORE_BODY | fields, headers=organizer.headers)


async def test_new_store_is_pending_and_owned_by_its_creator(client, session):
    organizer = await create_organizer(session)

    store = (await post_store(client, organizer)).json()

    expected = STORE_BODY | {"status": "pending", "ownerUserId": str(organizer.id)}
    assert {key: store[key] for key in expected} == expected
    assert (await client.get("/me", headers=organizer.headers)).json()["storeId"] == store["id"]


async def test_simultaneous_requests_create_one_store(client, session):
    organizer = await create_organizer(session)

    responses = await asyncio.gather(post_store(client, organizer), post_store(client, organizer))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert await session.scalar(select(func.count(Store.id))) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"name": ""},
        {"name": "x" * 81},
        {"address": "x" * 201},
        {"hours": "x" * 201},
        {"lat": 91},
        {"timeZone": "Mars/Olympus"},
        {"timeZone": "localtime"},
        {"currency": "eur"},
        {"currency": "ZZZ"},
    ],
)
async def test_invalid_store_is_rejected(client, session, fields):
    response = await post_store(client, await create_organizer(session), **fields)

    assert response.status_code == 422


async def test_moving_a_store_moves_its_events(client, owner, event):
    await client.patch(f"/stores/{owner.store_id}", json={"lat": 42.0}, headers=owner.headers)

    response = await client.get(f"/events/{event.id}", headers=owner.headers)
    assert response.json()["lat"] == 42.0


async def test_organizer_cannot_edit_another_store(client, session, owner):
    other_owner = await create_store_owner(session)

    response = await client.patch(
        f"/stores/{owner.store_id}", json={"name": "Taken"}, headers=other_owner.headers
    )

    assert get_error(response) == (404, "store_not_found")


@pytest.mark.parametrize("suffix", ["", "/events"])
async def test_pending_store_is_visible_only_to_its_staff(client, session, player, suffix):
    owner = await create_store_owner(session, status=StoreStatus.PENDING)
    path = f"/stores/{owner.store_id}{suffix}"

    assert (await client.get(path, headers=owner.headers)).status_code == 200
    assert (await client.get(path, headers=player.headers)).status_code == 404


async def test_store_page_lists_upcoming_events_soonest_first(client, session, owner, player):
    for day_offset, title in [(2, "Later"), (1, "Sooner"), (-1, "Ended")]:
        await create_event(session, owner, NOW + timedelta(days=day_offset), title=title)
    await create_event(session, owner, state=EventState.DRAFT)

    items = await fetch_all_pages(client, f"/stores/{owner.store_id}/events", player, limit=1)

    assert [item["title"] for item in items] == ["Sooner", "Later"]
