from datetime import timedelta

import pytest

from tests.events.support import fetch_all_pages
from tests.factories.events import create_event
from tests.factories.stores import create_store_owner
from tests.support import NOW
from turnout.models.event import EventState

STATES_BY_DAY_OFFSET = {
    -9: EventState.FINALIZED,
    -8: EventState.FINALIZED,
    -2: EventState.PUBLISHED,
    0: EventState.IN_PROGRESS,
    1: EventState.PUBLISHED,
    2: EventState.DRAFT,
}


@pytest.fixture(autouse=True)
async def store_events(session, owner):
    """Create events whose titles are their day offsets, and one event of another store."""
    for offset, state in STATES_BY_DAY_OFFSET.items():
        await create_event(
            session, owner, NOW + timedelta(days=offset), state=state, title=str(offset)
        )
    await create_event(session, await create_store_owner(session))


@pytest.mark.parametrize(
    ("params", "expected_offsets"),
    [
        ({}, [-9, -8, -2, 0, 1, 2]),
        ({"state": ["published", "in_progress"]}, [-2, 0, 1]),
        ({"state": ["published", "in_progress"], "isOverdue": False}, [0, 1]),
        ({"isOverdue": True}, [-2]),
        ({"state": "finalized"}, [-8, -9]),
    ],
)
async def test_dashboard_pages_through_the_selected_events(client, owner, params, expected_offsets):
    items = await fetch_all_pages(client, "/me/store/events", owner, limit=1, **params)

    assert [int(item["title"]) for item in items] == expected_offsets


async def test_dashboard_counts_every_state(client, owner):
    response = await client.get("/me/store/events?state=draft", headers=owner.headers)

    assert response.json()["counts"] == {
        "draft": 1,
        "published": 2,
        "inProgress": 1,
        "finalized": 2,
        "cancelled": 0,
        "overdue": 1,
    }
