import pytest

from tests.factories.results import (
    get_error,
    get_saved_results,
    get_xp_totals,
    post_finalize,
    put_results,
)
from tests.factories.rounds import (
    create_tournament,
    pair_round,
    play_round,
    put_match_result,
)


async def get_saved_records(client, attended):
    results = (await get_saved_results(client, attended))["results"]
    return [(result["registrationId"], result["wins"], result["losses"]) for result in results]


async def post_placements(client, attended):
    return await client.post(f"{attended.path}/rounds/placements", headers=attended.headers)


async def test_results_stay_empty_before_the_last_round(client, session):
    attended = await create_tournament(session, round_count=2)

    await play_round(client, attended)

    assert await get_saved_records(client, attended) == []


async def test_last_result_fills_placements_and_records_with_the_top_cut(client, session):
    attended = await create_tournament(session, player_count=2, round_count=1, top_cut_size=2)
    await play_round(client, attended)

    [final] = await play_round(client, attended, scores=(0, 2))

    top_seed_id, winner_id = final["registrationIds"]
    assert await get_saved_records(client, attended) == [(winner_id, 1, 1), (top_seed_id, 1, 1)]


async def test_played_rounds_finalize_without_entering_results(client, session):
    attended = await create_tournament(session, player_count=5)
    for _ in range(3):
        await play_round(client, attended)

    await post_finalize(client, attended)

    assert sorted(await get_xp_totals(session, attended.players)) == [60, 70, 80, 90, 100]


async def test_correction_updates_the_filled_results(client, session):
    attended = await create_tournament(session, player_count=2, round_count=1)
    [match] = await play_round(client, attended)

    await put_match_result(client, attended.organizer, match, (0, 2))

    loser_id, winner_id = match["registrationIds"]
    assert await get_saved_records(client, attended) == [(winner_id, 1, 0), (loser_id, 0, 1)]


async def test_dispute_in_the_last_round_blocks_finalize(client, session):
    attended = await create_tournament(session, player_count=2, round_count=1)
    [match] = await pair_round(client, attended)
    await put_match_result(client, attended.players[0], match, (2, 0))
    await put_match_result(client, attended.players[1], match, (0, 2))

    assert get_error(await post_finalize(client, attended)) == (409, "results_incomplete")


async def create_edited_tournament(client, session):
    """Return a finished tournament, its only match and its results, saved in reverse order."""
    attended = await create_tournament(session, player_count=2, round_count=1)
    [match] = await pair_round(client, attended)
    await put_match_result(client, attended.players[0], match, (2, 0))
    edited = (await put_results(client, attended, match["registrationIds"][::-1])).json()
    return attended, match, edited


@pytest.mark.parametrize("role", ["opponent", "organizer"])
@pytest.mark.parametrize("scores", [(2, 0), (2, 1), (0, 2)])
async def test_match_result_keeps_edited_placements(client, session, role, scores):
    attended, match, edited = await create_edited_tournament(client, session)
    account = attended.organizer if role == "organizer" else attended.players[1]

    response = await put_match_result(client, account, match, scores)

    assert response.is_success
    assert await get_saved_results(client, attended) == edited


async def test_clearing_a_result_keeps_edited_placements(client, session):
    attended, match, edited = await create_edited_tournament(client, session)

    response = await client.delete(f"/matches/{match['id']}/result", headers=attended.headers)

    assert response.is_success
    assert await get_saved_results(client, attended) == edited


async def test_results_that_are_saved_unchanged_follow_a_correction(client, session):
    attended, match, _ = await create_edited_tournament(client, session)
    filled = (await post_placements(client, attended)).json()
    response = await client.put(f"{attended.path}/results", json=filled, headers=attended.headers)
    response.raise_for_status()

    await put_match_result(client, attended.organizer, match, (0, 2))

    loser_id, winner_id = match["registrationIds"]
    assert await get_saved_records(client, attended) == [(winner_id, 1, 0), (loser_id, 0, 1)]


async def test_organizer_ends_the_rounds_early(client, session):
    attended = await create_tournament(session)
    await play_round(client, attended)

    response = await post_placements(client, attended)

    assert [result["wins"] for result in response.json()["results"]] == [1, 1, 0, 0]


async def test_placements_need_every_result_of_the_current_round(client, session):
    attended = await create_tournament(session)
    await pair_round(client, attended)

    assert get_error(await post_placements(client, attended)) == (409, "round_incomplete")
