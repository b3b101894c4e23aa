from datetime import datetime, timedelta

import pytest

from tests.factories.events import create_event
from tests.factories.stores import create_store_owner
from tests.search.support import search_titles, send_search
from tests.support import NOW


@pytest.fixture
async def second_owner(session, owner):
    """Create three events, a day apart, and return the owner of the last one's store."""
    await create_event(
        session, owner, NOW + timedelta(days=1), title="League", game_id="pokemon-tcg"
    )
    await create_event(session, owner, NOW + timedelta(days=2), title="100% Cup", game_id="catan")
    second_owner = await create_store_owner(session, distance_km=1, name="Dragon’s Den")
    await create_event(
        session, second_owner, NOW + timedelta(days=3), title="Турнир", game_id="kill-team"
    )
    return second_owner


@pytest.mark.usefixtures("second_owner")
@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"games": ["catan", "kill-team"]}, ["100% Cup", "Турнир"]),
        ({"games": ["unknown"]}, []),
        ({"categories": ["tcg", "miniatures"]}, ["League", "Турнир"]),
        ({"categories": ["tcg", "board"], "games": ["catan", "kill-team"]}, ["100% Cup"]),
        ({"from": "2027-03-03T00:00:00Z"}, ["100% Cup", "Турнир"]),
        ({"to": "2027-03-03T12:00:00Z"}, ["League"]),
        ({"searchText": "LEAG"}, ["League"]),
        ({"searchText": "pokemon"}, ["League"]),
        ({"searchText": "dragon's"}, ["Турнир"]),
        ({"searchText": "турнир"}, ["Турнир"]),
        ({"searchText": "%"}, ["100% Cup"]),
        ({"searchText": "_"}, []),
        ({"searchText": " "}, ["League", "100% Cup", "Турнир"]),
    ],
)
async def test_filter_selects_the_matching_events(client, player, params, expected):
    assert await search_titles(client, player, **params) == expected


async def test_store_filter_selects_one_store(client, player, second_owner):
    assert await search_titles(client, player, storeId=str(second_owner.store_id)) == ["Турнир"]


async def test_weekend_event_matches_today_on_its_second_day(client, session, clock, owner, player):
    saturday = datetime.fromisoformat("2027-03-06T10:00:00-06:00")
    await create_event(
        session, owner, saturday, ends_at=saturday + timedelta(hours=32), title="Open"
    )
    clock.now = saturday + timedelta(days=1)
    sunday = {"from": "2027-03-07T00:00:00-06:00", "to": "2027-03-08T00:00:00-06:00"}

    assert await search_titles(client, player, **sunday) == ["Open"]


async def test_past_date_range_does_not_list_an_ended_event(client, clock, player, event):
    clock.now = event.ends_at

    assert await search_titles(client, player, **{"from": NOW.isoformat()}) == []


@pytest.mark.parametrize(
    "params",
    [
        {"lat": 90.1},
        {"lng": "nan"},
        {"radiusKm": 0},
        {"radiusKm": 100.1},
        {"limit": 101},
        {"perStoreLimit": 0},
        {"categories": "sports"},
        {"searchText": "\x00"},
        {"from": "2027-03-03T00:00:00"},
        {"from": "2027-03-03T00:00:00Z", "to": "2027-03-02T00:00:00Z"},
        {"cursor": "not-a-cursor"},
    ],
)
async def test_invalid_filter_is_rejected(client, player, params):
    response = await send_search(client, player, **params)

    assert response.status_code == 422
