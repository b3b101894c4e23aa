from datetime import timedelta

from tests.factories.accounts import create_player
from tests.factories.registrations import create_registration
from tests.factories.results import (
    create_finalized_event,
    create_placed_event,
    get_items,
    post_finalize,
)
from tests.support import NOW


async def test_any_player_reads_final_standings_in_placement_order(client, session):
    attended = await create_finalized_event(session, player_count=2)

    standings = await get_items(client, await create_player(session), f"{attended.path}/standings")

    assert [(item["placement"], item["displayName"], item["xpAwarded"]) for item in standings] == [
        (1, "Player 1", 70),
        (2, "Player 2", 60),
    ]


async def test_saved_results_are_not_standings_before_finalize(client, session):
    attended = await create_placed_event(session)

    assert await get_items(client, attended.players[0], f"{attended.path}/standings") == []


async def test_standings_carry_no_email_or_token(client, session):
    attended = await create_finalized_event(session)

    response = await client.get(f"{attended.path}/standings", headers=attended.players[0].headers)

    assert attended.players[1].display_name in response.text
    assert attended.players[1].email not in response.text
    assert attended.registrations[1].check_in_token not in response.text


async def test_deleted_account_is_anonymous_in_standings(client, session):
    deleted_player = await create_player(session, deletion_requested_at=NOW)
    attended = await create_finalized_event(session, players=[deleted_player])

    [item] = await get_items(client, attended.organizer, f"{attended.path}/standings")

    assert (item["displayName"], item["userId"], item["isDeleted"]) == (
        "Deleted player",
        None,
        True,
    )


async def test_history_has_placement_xp_and_player_count(client, session):
    attended = await create_finalized_event(session)

    [entry] = await get_items(client, attended.players[1], "/me/history")

    assert entry["event"]["id"] == str(attended.event.id)
    assert (entry["placement"], entry["playerCount"], entry["xpAwarded"]) == (2, 4, 80)


async def test_history_includes_a_no_show(client, session):
    attended = await create_placed_event(session)
    player = await create_player(session)
    await create_registration(session, attended.event, player)
    await post_finalize(client, attended)

    [entry] = await get_items(client, player, "/me/history")

    assert (entry["status"], entry["placement"], entry["xpAwarded"]) == ("no_show", None, 0)


async def test_history_leaves_out_a_running_event(client, session):
    attended = await create_placed_event(session)

    assert await get_items(client, attended.players[0], "/me/history") == []


async def test_history_is_paged_from_the_latest_event(client, session):
    player = await create_player(session)
    for day_count in (2, 1, 3):
        starts_at = NOW - timedelta(days=day_count)
        await create_finalized_event(
            session, players=[player], title=f"{day_count} days ago", starts_at=starts_at
        )

    page = (await client.get("/me/history?limit=2", headers=player.headers)).json()
    next_items = await get_items(client, player, "/me/history", cursor=page["nextCursor"])

    assert [entry["event"]["title"] for entry in page["items"]] == ["1 days ago", "2 days ago"]
    assert [entry["event"]["title"] for entry in next_items] == ["3 days ago"]
    assert page["totalCount"] == 3
