from tests.factories.results import (
    create_finalized_event,
    create_placed_event,
    create_running_event,
    get_error,
    get_saved_results,
    post_finalize,
)
from tests.factories.rounds import create_tournament, pair_round


async def undo_first_check_in(client, attended):
    path = f"/registrations/{attended.registration_ids[0]}/checkin"
    return await client.delete(path, headers=attended.headers)


async def test_undo_returns_the_player_to_registered(client, session):
    attended = await create_running_event(session)
    registration = attended.registrations[0]

    await undo_first_check_in(client, attended)

    await session.refresh(registration)
    assert (registration.status, registration.checked_in_at) == ("registered", None)


async def test_repeated_undo_succeeds(client, session):
    attended = await create_running_event(session)
    await undo_first_check_in(client, attended)

    assert (await undo_first_check_in(client, attended)).status_code == 204


async def test_undo_deletes_the_saved_result_and_increments_the_revision(client, session):
    attended = await create_placed_event(session)

    await undo_first_check_in(client, attended)

    saved = await get_saved_results(client, attended)
    assert [result["placement"] for result in saved["results"]] == [2, 3, 4]
    assert saved["revision"] == 2


async def test_placement_above_the_new_player_count_blocks_finalize(client, session):
    attended = await create_placed_event(session)
    await undo_first_check_in(client, attended)

    response = await post_finalize(client, attended)

    assert response.json()["details"] == {"registrationIds": [attended.registration_ids[3]]}


async def test_undo_in_a_finalized_event_is_rejected(client, session):
    attended = await create_finalized_event(session)

    assert get_error(await undo_first_check_in(client, attended)) == (409, "invalid_event_state")


async def test_undo_for_a_paired_player_is_rejected(client, session):
    attended = await create_tournament(session)
    await pair_round(client, attended)

    assert get_error(await undo_first_check_in(client, attended)) == (409, "player_has_matches")
