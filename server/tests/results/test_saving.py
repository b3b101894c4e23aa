import pytest

from tests.factories.accounts import create_player
from tests.factories.registrations import create_registration
from tests.factories.results import (
    create_placed_event,
    create_running_event,
    get_error,
    get_saved_results,
    put_results,
    send_concurrently,
)
from turnout.models.event import EventState


async def put_entries(client, attended, entries):
    return await client.put(
        f"{attended.path}/results", json={"results": entries}, headers=attended.headers
    )


async def test_partial_results_replace_the_saved_set(client, session):
    attended = await create_placed_event(session)
    entry = {"registrationId": attended.registration_ids[3], "placement": 2, "wins": 3, "losses": 1}

    await put_entries(client, attended, [entry])

    saved = await get_saved_results(client, attended)
    assert saved == {"results": [{**entry, "draws": None}], "revision": 2}


@pytest.mark.parametrize(
    ("placements", "expected_indexes"),
    [
        pytest.param([(0, 1), (1, 1), (2, 2)], [0, 1], id="duplicate placement"),
        pytest.param([(0, 1), (1, 5)], [1], id="placement above the player count"),
        pytest.param([(0, 1), (0, 2)], [0, 0], id="duplicate player"),
    ],
)
async def test_invalid_results_name_their_registrations(
    client, session, placements, expected_indexes
):
    attended = await create_running_event(session)
    ids = attended.registration_ids
    entries = [{"registrationId": ids[index], "placement": value} for index, value in placements]

    response = await put_entries(client, attended, entries)

    assert get_error(response) == (422, "invalid_results")
    assert response.json()["details"]["registrationIds"] == [ids[i] for i in expected_indexes]


async def test_result_of_a_player_who_is_not_checked_in_is_rejected(client, session):
    attended = await create_running_event(session)
    absent = await create_registration(session, attended.event, await create_player(session))

    response = await put_results(client, attended, [str(absent.id)])

    assert get_error(response) == (422, "invalid_results")


@pytest.mark.parametrize(
    "state", [EventState.PUBLISHED, EventState.FINALIZED, EventState.CANCELLED]
)
async def test_results_need_a_running_event(client, session, state):
    attended = await create_running_event(session, state=state)

    response = await put_results(client, attended, attended.registration_ids)

    assert get_error(response) == (409, "invalid_event_state")


async def test_stale_revision_is_rejected(client, session):
    attended = await create_placed_event(session)

    response = await put_results(client, attended, [], revision=0)

    assert get_error(response) == (409, "results_conflict")
    assert response.json()["details"] == {"revision": 1}


async def test_one_of_two_concurrent_saves_of_a_revision_succeeds(client, session):
    attended = await create_running_event(session)

    responses = await send_concurrently(
        client,
        [
            put_results(client, attended, attended.registration_ids, revision=0),
            put_results(client, attended, attended.registration_ids[::-1], revision=0),
        ],
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
