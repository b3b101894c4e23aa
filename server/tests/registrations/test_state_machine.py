"""Compares random sequences of requests with a model: a queue whose head has the seats."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.events.support import get_counters
from tests.factories.accounts import create_players
from tests.factories.events import create_event
from tests.registrations.support import delete_registration, post_registration

PLAYER_COUNT = 6
INITIAL_CAPACITY = 2

ACTIONS = st.lists(
    st.tuples(st.just("toggle_registration"), st.integers(0, PLAYER_COUNT - 1))
    | st.tuples(st.just("set_capacity"), st.integers(2, 4)),
    min_size=10,
    max_size=25,
)


# Each example has its own event and players, so the examples can share one database state.
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(actions=ACTIONS)
async def test_registrations_follow_the_queue_model(client, session, owner, actions):
    event = await create_event(session, owner, capacity=INITIAL_CAPACITY)
    players = await create_players(session, PLAYER_COUNT)
    capacity = INITIAL_CAPACITY
    # Registration ids by player index, in registration order.
    queue = {}

    for action, value in actions:
        if action == "set_capacity":
            await client.patch(
                f"/events/{event.id}", json={"capacity": value}, headers=owner.headers
            )
            capacity = value if value >= min(capacity, len(queue)) else capacity
        elif value in queue:
            await delete_registration(client, players[value], queue.pop(value))
        else:
            queue[value] = (await post_registration(client, players[value], event)).json()["id"]

    response = await client.get(f"/events/{event.id}/registrations", headers=owner.headers)
    assert [(item["id"], item["waitlistPosition"]) for item in response.json()["items"]] == [
        (registration_id, index - capacity + 1 if index >= capacity else None)
        for index, registration_id in enumerate(queue.values())
    ]
    seated_count = min(capacity, len(queue))
    assert await get_counters(session, event) == (seated_count, len(queue) - seated_count)
