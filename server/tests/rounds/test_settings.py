import uuid

import pytest
from sqlalchemy import select

from tests.factories.events import create_event
from tests.factories.results import create_running_event, get_error, get_saved_results
from tests.factories.rounds import ROUND_SETTINGS, create_tournament, get_overview, play_round
from turnout.models.round import RoundSettings


async def put_settings(client, attended, scope="this", **fields):
    path = f"{attended.path}/round-settings?scope={scope}"
    return await client.put(path, json={**ROUND_SETTINGS, **fields}, headers=attended.headers)


async def delete_settings(client, attended):
    return await client.delete(f"{attended.path}/round-settings", headers=attended.headers)


async def test_player_reads_the_saved_settings(client, session):
    attended = await create_running_event(session)
    await put_settings(client, attended)

    response = await client.get(
        f"{attended.path}/round-settings", headers=attended.players[0].headers
    )

    assert response.json() == ROUND_SETTINGS


@pytest.mark.parametrize(
    "fields",
    [
        {"pairingSystem": "pods"},
        {"pairingSystem": "pods", "scoringPreset": "single_game", "topCutSize": 8},
        {"topCutSize": 3},
        {"roundCount": 0},
    ],
)
async def test_invalid_settings_are_rejected(client, session, fields):
    attended = await create_running_event(session)

    assert get_error(await put_settings(client, attended, **fields)) == (422, "invalid_input")


async def test_following_scope_saves_the_settings_of_later_occurrences(client, session):
    series_id = uuid.uuid4()
    attended = await create_running_event(session, series_id=series_id)
    later_event = await create_event(session, attended.organizer, series_id=series_id)

    await put_settings(client, attended, scope="following")

    event_ids = set(await session.scalars(select(RoundSettings.event_id)))
    assert event_ids == {attended.event.id, later_event.id}


@pytest.mark.parametrize("fields", [{"scoringPreset": "single_game"}, {"roundCount": 1}])
async def test_settings_cannot_contradict_played_rounds(client, session, fields):
    attended = await create_tournament(session)
    await play_round(client, attended)
    await play_round(client, attended)

    response = await put_settings(client, attended, **fields)

    assert get_error(response) == (409, "round_settings_locked")


async def test_round_count_is_fixed_during_the_top_cut(client, session):
    attended = await create_tournament(session, round_count=1, top_cut_size=4)
    for _ in range(2):
        await play_round(client, attended)

    response = await put_settings(client, attended, roundCount=3, topCutSize=4)

    assert get_error(response) == (409, "round_settings_locked")


async def test_lowering_the_round_count_to_the_played_rounds_fills_the_results(client, session):
    attended = await create_tournament(session)
    await play_round(client, attended)

    await put_settings(client, attended, roundCount=1)

    assert len((await get_saved_results(client, attended))["results"]) == 4


async def test_rounds_can_be_turned_off_before_pairing(client, session):
    attended = await create_tournament(session)

    await delete_settings(client, attended)

    assert (await get_overview(client, attended))["settings"] is None


async def test_rounds_cannot_be_turned_off_after_pairing(client, session):
    attended = await create_tournament(session)
    await play_round(client, attended)

    assert get_error(await delete_settings(client, attended)) == (409, "round_settings_locked")


async def test_round_count_is_suggested_for_a_field_size(client, session):
    attended = await create_running_event(session)
    path = "/round-count-suggestion?pairingSystem=swiss&playerCount=24"

    assert (await client.get(path, headers=attended.headers)).json() == {"roundCount": 5}
