import pytest

from tests.factories.results import get_error, send_concurrently
from tests.factories.rounds import (
    create_tournament,
    get_overview,
    get_seated_players,
    pair_round,
    post_round,
    put_match_result,
)


@pytest.fixture
async def attended(session):
    return await create_tournament(session, player_count=3)


@pytest.fixture
async def matches(client, attended):
    """Players 0 and 1 meet, and player 2 has the bye."""
    ids = attended.registration_ids
    return await pair_round(client, attended, tables=[ids[:2], ids[2:]])


@pytest.fixture
def put_result(client, matches):
    return lambda account, scores: put_match_result(client, account, matches[0], scores)


@pytest.fixture
async def dispute(attended, put_result):
    await put_result(attended.players[0], (2, 0))
    return await put_result(attended.players[1], (1, 2))


def get_outcome(response):
    match = response.json()
    return match["status"], [item["score"] for item in match["scores"]]


async def test_opponent_sees_a_reported_result(client, attended, put_result):
    response = await put_result(attended.players[0], (2, 1))

    overview = await get_overview(client, attended, attended.players[1])
    assert get_outcome(response) == ("reported", [2, 1])
    assert overview["rounds"][0]["matches"] == [response.json()]


async def test_player_replaces_their_own_report(attended, put_result):
    await put_result(attended.players[0], (2, 1))

    assert get_outcome(await put_result(attended.players[0], (2, 0))) == ("reported", [2, 0])


async def test_conflicting_report_makes_a_dispute_and_keeps_the_first_scores(dispute):
    assert get_outcome(dispute) == ("disputed", [2, 0])
    assert len(dispute.json()["reports"]) == 2


async def test_concurrent_conflicting_reports_make_a_dispute(client, session):
    attended = await create_tournament(session, player_count=16)
    requests = [
        put_match_result(client, player, match, scores)
        for match in await pair_round(client, attended)
        for player, scores in zip(
            get_seated_players(attended, match), [(2, 0), (0, 2)], strict=True
        )
    ]

    await send_concurrently(client, requests)

    [round_] = (await get_overview(client, attended))["rounds"]
    assert {match["status"] for match in round_["matches"]} == {"disputed"}


@pytest.mark.usefixtures("dispute")
async def test_dispute_blocks_the_next_round(client, attended):
    assert get_error(await post_round(client, attended)) == (409, "round_incomplete")


@pytest.mark.usefixtures("dispute")
async def test_agreeing_report_resolves_a_dispute(attended, put_result):
    assert get_outcome(await put_result(attended.players[0], (1, 2))) == ("reported", [1, 2])


@pytest.mark.usefixtures("dispute")
async def test_organizer_resolves_a_dispute(attended, put_result):
    assert get_outcome(await put_result(attended.organizer, (1, 1))) == ("confirmed", [1, 1])


@pytest.mark.usefixtures("dispute")
async def test_organizer_clears_a_result_and_its_reports(client, attended, matches):
    response = await client.delete(f"/matches/{matches[0]['id']}/result", headers=attended.headers)

    assert response.json() == matches[0]


async def test_player_cannot_change_a_confirmed_result(attended, put_result):
    await put_result(attended.organizer, (2, 0))

    assert get_error(await put_result(attended.players[1], (0, 2))) == (409, "match_confirmed")


async def test_player_cannot_report_another_table(attended, put_result):
    assert get_error(await put_result(attended.players[2], (2, 0))) == (404, "match_not_found")


async def test_player_cannot_change_an_earlier_round(client, attended, put_result):
    await put_result(attended.players[0], (2, 0))
    await pair_round(client, attended)

    assert get_error(await put_result(attended.players[1], (0, 2))) == (409, "round_not_current")


async def test_correction_of_an_earlier_round_changes_the_standings(client, attended, put_result):
    await put_result(attended.organizer, (2, 0))
    await pair_round(client, attended, tables=[attended.registration_ids[1:]])

    await put_result(attended.organizer, (0, 2))

    players = (await get_overview(client, attended))["players"]
    points = {player["displayName"]: player["matchPoints"] for player in players}
    assert points == {"Player 1": 0, "Player 2": 3, "Player 3": 3}


async def test_bye_cannot_be_rescored(client, attended, matches):
    response = await put_match_result(client, attended.organizer, matches[1], (0,))

    assert get_error(response) == (409, "bye_result")


@pytest.mark.parametrize("scores", [(2,), (2, 2), (3, 0)])
async def test_invalid_scores_are_rejected(attended, put_result, scores):
    assert get_error(await put_result(attended.organizer, scores)) == (422, "invalid_scores")
