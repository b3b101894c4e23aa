import itertools

import pytest
from sqlalchemy import select

from tests.factories.registrations import create_guest
from tests.factories.results import create_running_event, get_error, get_items, send_concurrently
from tests.factories.rounds import (
    create_tournament,
    get_overview,
    get_seated_players,
    get_tables,
    pair_round,
    play_round,
    post_round,
    put_drop,
)
from turnout.models.notification import Notification
from turnout.models.round import DroppedPlayer
from turnout.models.round_format import PairingSystem
from turnout.rounds.seating import MAX_IN_PROCESS_PLAYER_COUNTS


def get_seated_ids(matches):
    return set(itertools.chain(*get_tables(matches)))


async def delete_round(client, attended, round_number):
    return await client.delete(f"{attended.path}/rounds/{round_number}", headers=attended.headers)


async def test_event_without_round_settings_has_an_empty_overview(client, session):
    overview = await get_overview(client, await create_running_event(session))

    assert (overview["settings"], overview["rounds"], overview["players"]) == (None, [], [])


async def test_pairing_needs_round_settings(client, session):
    attended = await create_running_event(session)

    assert get_error(await post_round(client, attended)) == (409, "rounds_not_enabled")


async def test_pairing_needs_two_players(client, session):
    attended = await create_tournament(session, player_count=1)

    assert get_error(await post_round(client, attended)) == (409, "not_enough_players")


async def test_bye_is_scored_as_a_two_game_win(client, session):
    attended = await create_tournament(session, player_count=3)

    _, bye = await pair_round(client, attended)

    assert (bye["status"], [item["score"] for item in bye["scores"]]) == ("confirmed", [2])


async def test_pairing_notifies_each_player_of_their_table(client, session):
    attended = await create_tournament(session, player_count=3)

    await pair_round(client, attended)

    assert sorted(await session.scalars(select(Notification.body))) == [
        "You have a bye in Modern Showdown. It counts as a win.",
        *["You're at table 1 in Modern Showdown."] * 2,
    ]


async def test_player_overview_has_only_their_match_and_no_display_path(client, session):
    attended = await create_tournament(session)
    _, match = await pair_round(client, attended)

    overview = await get_overview(client, attended, get_seated_players(attended, match)[0])

    assert overview["rounds"][0]["matches"] == [match]
    assert overview["myRegistrationId"] == match["registrationIds"][0]
    assert overview["displayPath"] is None


async def test_player_overview_has_the_standings_of_only_them_and_their_opponents(client, session):
    attended = await create_tournament(session)
    _, match = await play_round(client, attended)

    overview = await get_overview(client, attended, get_seated_players(attended, match)[0])

    standings = (await get_overview(client, attended))["players"]
    assert overview["players"] == [
        item for item in standings if item["registrationId"] in match["registrationIds"]
    ]


@pytest.mark.parametrize(
    ("params", "expected_counts"),
    [
        ({}, [0, 2]),
        ({"roundNumber": 1}, [2, 0]),
        ({"roundNumber": 3}, [0, 0]),
        ({"roundNumber": "all"}, [2, 2]),
    ],
)
async def test_organizer_overview_has_the_matches_of_the_requested_rounds(
    client, session, params, expected_counts
):
    attended = await create_tournament(session)
    await play_round(client, attended)
    await pair_round(client, attended)

    response = await client.get(f"{attended.path}/rounds", params=params, headers=attended.headers)

    assert [len(round_["matches"]) for round_ in response.json()["rounds"]] == expected_counts


async def test_spectator_overview_has_the_round_but_no_players(client, session, player):
    attended = await create_tournament(session)
    await pair_round(client, attended)

    overview = await get_overview(client, attended, player)

    assert (overview["players"], overview["rounds"][0]["matches"]) == ([], [])


async def test_pairing_names_number_duplicates_in_registration_order(client, session):
    attended = await create_tournament(session, player_count=0)
    for name in ("Zoë", "Ana", "zoe"):
        await create_guest(session, attended.event, name)

    players = (await get_overview(client, attended))["players"]

    names = {player["displayName"]: player["pairingName"] for player in players}
    assert names == {"Zoë": "Zoë #1", "Ana": "Ana", "zoe": "zoe #2"}


async def test_standings_have_points_and_the_tiebreakers_of_the_preset(client, session):
    attended = await create_tournament(session, player_count=2)
    await play_round(client, attended, scores=(2, 1))

    winner, _ = await get_items(client, attended.players[0], f"{attended.path}/rounds/standings")

    assert (winner["matchPoints"], winner["opponentMatchWinRate"]) == (3, 0.33)
    assert (winner["gameWinRate"], winner["opponentGameWinRate"]) == (2 / 3, 1 / 3)
    assert winner["victoryPoints"] is None


async def test_concurrent_pairing_requests_make_one_round(client, session):
    attended = await create_tournament(session)

    responses = await send_concurrently(client, [post_round(client, attended) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len((await get_overview(client, attended))["rounds"]) == 1


async def test_stale_round_number_is_rejected(client, session):
    attended = await create_tournament(session)
    await play_round(client, attended)

    response = await post_round(client, attended, roundNumber=1)

    assert get_error(response) == (409, "round_already_paired")


async def test_pairing_after_the_last_round_is_rejected(client, session):
    attended = await create_tournament(session, round_count=1)
    await play_round(client, attended)

    assert get_error(await post_round(client, attended)) == (409, "rounds_finished")


async def test_large_field_is_paired_outside_the_api_process(client, session, monkeypatch):
    player_count = MAX_IN_PROCESS_PLAYER_COUNTS[PairingSystem.SWISS] + 1
    attended = await create_tournament(session, player_count)
    monkeypatch.delattr("rustworkx.max_weight_matching")

    matches = await pair_round(client, attended)

    assert get_seated_ids(matches) == set(attended.registration_ids)


async def test_pods_of_24_players_are_paired_outside_the_api_process(client, session, monkeypatch):
    attended = await create_tournament(session, 24, pairing_system=PairingSystem.PODS)
    monkeypatch.delattr("turnout.rounds.pods.search_pods")

    matches = await pair_round(client, attended)

    assert get_seated_ids(matches) == set(attended.registration_ids)


async def test_five_players_get_three_different_byes_in_three_rounds(client, session):
    attended = await create_tournament(session, player_count=5)

    rounds = [await play_round(client, attended) for _ in range(3)]

    assert len(get_seated_ids(matches[-1] for matches in rounds)) == 3


async def test_drop_from_eight_players_leaves_three_matches_and_a_bye(client, session):
    attended = await create_tournament(session, player_count=8)
    await play_round(client, attended)
    await put_drop(client, attended.players[0], attended.registration_ids[0])

    matches = await pair_round(client, attended)

    assert [len(table) for table in get_tables(matches)] == [2, 2, 2, 1]
    assert get_seated_ids(matches) == set(attended.registration_ids[1:])


async def test_player_cannot_drop_another_player(client, session):
    attended = await create_tournament(session)

    response = await put_drop(client, attended.players[0], attended.registration_ids[1])

    assert response.status_code == 404


async def test_player_is_paired_again_after_a_drop_is_undone(client, session):
    attended = await create_tournament(session)
    registration_id = attended.registration_ids[0]
    (await put_drop(client, attended.organizer, registration_id)).raise_for_status()

    await client.delete(f"/registrations/{registration_id}/drop", headers=attended.headers)

    assert registration_id in get_seated_ids(await pair_round(client, attended))


async def test_undone_check_in_also_undoes_the_drop(client, session):
    attended = await create_tournament(session)
    registration_id = attended.registration_ids[0]
    (await put_drop(client, attended.organizer, registration_id)).raise_for_status()

    await client.delete(f"/registrations/{registration_id}/checkin", headers=attended.headers)

    assert await session.scalar(select(DroppedPlayer)) is None


async def test_player_who_deletes_their_account_is_not_paired_again(client, session):
    attended = await create_tournament(session)
    await play_round(client, attended)

    await client.post("/me/deletion", headers=attended.players[0].headers)

    assert get_seated_ids(await pair_round(client, attended)) == set(attended.registration_ids[1:])


async def test_player_who_has_dropped_can_delete_their_account(client, session):
    attended = await create_tournament(session)
    (await put_drop(client, attended.players[0], attended.registration_ids[0])).raise_for_status()

    response = await client.post("/me/deletion", headers=attended.players[0].headers)

    assert response.status_code == 204


async def test_guest_who_enters_late_is_paired_in_the_next_round(client, session):
    attended = await create_tournament(session, player_count=3)
    await play_round(client, attended)
    guest = await create_guest(session, attended.event)

    assert str(guest.id) in get_seated_ids(await pair_round(client, attended))


async def test_manual_pairing_gives_a_bye_and_leaves_out_an_omitted_player(client, session):
    attended = await create_tournament(session)
    first, second, third, _ = attended.registration_ids

    matches = await pair_round(client, attended, tables=[[third, first], [second]])

    assert get_tables(matches) == [[third, first], [second]]
    assert [match["status"] for match in matches] == ["pending", "confirmed"]


@pytest.mark.parametrize(
    "table_indexes",
    [
        pytest.param([[0, 1], [1, 2]], id="player seated twice"),
        pytest.param([[0, 1, 2]], id="three players at a Swiss table"),
        pytest.param([[0, 3]], id="dropped player"),
    ],
)
async def test_invalid_manual_pairing_is_rejected(client, session, table_indexes):
    attended = await create_tournament(session)
    await put_drop(client, attended.organizer, attended.registration_ids[3])
    tables = [[attended.registration_ids[index] for index in table] for table in table_indexes]

    assert get_error(await post_round(client, attended, tables=tables)) == (422, "invalid_tables")


async def test_round_whose_only_result_is_a_bye_can_be_undone(client, session):
    attended = await create_tournament(session, player_count=3)
    await pair_round(client, attended)

    await delete_round(client, attended, 1)

    assert (await get_overview(client, attended))["rounds"] == []


async def test_round_with_results_cannot_be_undone(client, session):
    attended = await create_tournament(session)
    await play_round(client, attended)

    assert get_error(await delete_round(client, attended, 1)) == (409, "round_has_results")


async def test_earlier_round_cannot_be_undone(client, session):
    attended = await create_tournament(session)
    await play_round(client, attended)
    await pair_round(client, attended)

    assert get_error(await delete_round(client, attended, 1)) == (409, "round_not_current")
