from datetime import timedelta

import pytest

from tests.events.support import get_item_values
from tests.factories.events import create_event
from tests.factories.stores import STORE_LAT, STORE_LNG, create_store_owner
from tests.search.support import send_search
from turnout.models.event import EventState
from turnout.schemas.common import MAX_PAGE_SIZE


@pytest.mark.parametrize(
    ("params", "event_count", "category"), [({}, 2, "board"), ({"categories": "tcg"}, 1, "tcg")]
)
async def test_pin_has_the_match_count_and_the_next_category(
    client, session, owner, player, event, params, event_count, category
):
    await create_event(session, owner, event.starts_at - timedelta(days=1), game_id="catan")

    response = await send_search(client, player, "/map/stores", **params)

    assert response.json()["items"] == [
        {
            "storeId": str(owner.store_id),
            "name": "Sleeve & Shuffle",
            "lat": STORE_LAT,
            "lng": STORE_LNG,
            "eventCount": event_count,
            "category": category,
        }
    ]


async def test_store_without_a_matching_event_has_no_pin(client, session, owner, player):
    await create_event(session, owner, state=EventState.DRAFT)

    response = await send_search(client, player, "/map/stores")

    assert response.json()["items"] == []


async def test_pins_are_not_paged_and_come_nearest_first(client, session, player):
    names = [f"Store {index}" for index in range(MAX_PAGE_SIZE + 1)]
    for index, name in enumerate(names):
        await create_event(session, await create_store_owner(session, index / 10, name=name))

    response = await send_search(client, player, "/map/stores")

    assert get_item_values(response, "name") == names
