from datetime import timedelta

import pytest

from tests.events.support import fetch_all_pages
from tests.factories.events import create_event
from tests.factories.stores import create_store_owner
from tests.search.support import POSITION, search_titles, send_search
from tests.support import NOW
from turnout.models.event import EventState
from turnout.models.store import StoreStatus
from turnout.schemas.events import EventSummary


async def create_store_events(session, titles, **store_columns):
    """Create a store with one event a day for each title, the first tomorrow."""
    owner = await create_store_owner(session, **store_columns)
    for index, title in reversed(list(enumerate(titles))):
        await create_event(session, owner, NOW + timedelta(days=index + 1), title=title)


@pytest.mark.parametrize(
    ("params", "expected"), [({}, ["3 km"]), ({"radiusKm": 50}, ["3 km", "40 km"])]
)
async def test_search_is_limited_to_the_radius(client, session, player, params, expected):
    await create_store_events(session, ["40 km"], distance_km=40)
    await create_store_events(session, ["3 km"], distance_km=3)

    assert await search_titles(client, player, **params) == expected


async def test_search_excludes_the_corners_of_the_bounding_box(client, session, player):
    await create_store_events(session, ["31 km"], lat=0.2, lng=0.2)

    assert await search_titles(client, player, lat=0, lng=0) == []


async def test_search_orders_by_distance_then_start(client, session, player):
    await create_store_events(session, ["Far 1", "Far 2"], distance_km=2)
    await create_store_events(session, ["Near 1", "Near 2"], distance_km=1)

    assert await search_titles(client, player) == ["Near 1", "Near 2", "Far 1", "Far 2"]


@pytest.mark.parametrize("microsecond", [0, 500_000])
async def test_search_item_equals_the_serialized_schema(
    client, session, owner, player, microsecond
):
    starts_at = NOW.replace(hour=20, microsecond=microsecond)
    event = await create_event(session, owner, starts_at, description='"遊戯王" \\ 🎲\n')
    detail = (await client.get(f"/events/{event.id}", headers=player.headers)).json()

    [item] = (await send_search(client, player)).json()["items"]

    assert item == EventSummary.model_validate(detail).model_dump(mode="json")


@pytest.mark.parametrize("sign", [1, -1])
@pytest.mark.parametrize(("radius_km", "expected"), [(10.7, ["Taveuni"]), (10.6, [])])
async def test_search_crosses_the_antimeridian(client, session, player, sign, radius_km, expected):
    await create_store_events(session, ["Taveuni"], lat=-16.8, lng=-179.95 * sign)

    titles = await search_titles(client, player, lat=-16.8, lng=179.95 * sign, radiusKm=radius_km)

    assert titles == expected


@pytest.mark.parametrize("lat", [89.95, 90])
async def test_search_crosses_the_pole(client, session, player, lat):
    await create_store_events(session, ["Pole"], lat=89.95, lng=-170)

    assert await search_titles(client, player, lat=lat, lng=20) == ["Pole"]


async def test_search_accepts_a_subnormal_coordinate(client, session, player):
    await create_store_events(session, ["Origin"], lat=0, lng=0)

    assert await search_titles(client, player, lat=5e-324, lng=5e-324) == ["Origin"]


async def test_search_lists_published_and_running_events(client, session, owner, player):
    for state in EventState:
        await create_event(session, owner, state=state, title=state.value)

    assert sorted(await search_titles(client, player)) == ["in_progress", "published"]


@pytest.mark.parametrize("status", [StoreStatus.PENDING, StoreStatus.SUSPENDED])
async def test_search_hides_unapproved_stores(client, session, player, status):
    await create_store_events(session, ["Hidden"], status=status)

    assert await search_titles(client, player) == []


@pytest.mark.parametrize(("seconds_before_end", "expected_count"), [(1, 1), (0, 0)])
async def test_seven_day_event_is_listed_until_its_end(
    client, session, clock, owner, player, seconds_before_end, expected_count
):
    event = await create_event(session, owner, NOW, ends_at=NOW + timedelta(days=7))
    clock.now = event.ends_at - timedelta(seconds=seconds_before_end)

    assert len(await search_titles(client, player)) == expected_count


async def test_per_store_limit_holds_across_pages(client, session, player):
    await create_store_events(session, ["A1", "A2", "A3", "A4"], distance_km=1)
    await create_store_events(session, ["B1"], distance_km=2)

    items = await fetch_all_pages(client, "/events", player, **POSITION, perStoreLimit=3, limit=2)

    assert [item["title"] for item in items] == ["A1", "A2", "A3", "B1"]


async def test_pages_cover_events_with_equal_distance_and_start(client, session, player):
    for distance_km in (1.1, 1.1, 7.3):
        await create_store_events(session, ["First", "Second"], distance_km=distance_km)

    items = await fetch_all_pages(client, "/events", player, **POSITION, limit=1)

    assert [item["title"] for item in items] == [
        "First",
        "First",
        "Second",
        "Second",
        "First",
        "Second",
    ]
    assert len({item["id"] for item in items}) == 6
