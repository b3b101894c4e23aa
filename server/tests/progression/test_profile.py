from tests.factories.accounts import create_player
from tests.factories.results import create_finalized_event, get_items, post_finalize, post_reopen


async def get_badges_by_id(client, player):
    return {badge["id"]: badge for badge in await get_items(client, player, "/me/badges")}


async def test_new_player_is_at_level_one_without_a_home_store(client, session):
    player = await create_player(session)

    progress = (await client.get("/me/progress", headers=player.headers)).json()

    assert (progress["xp"], progress["level"], progress["homeStore"]) == (0, 1, None)


async def test_progress_sums_finalized_results(client, session):
    first = await create_finalized_event(session, game_id="catan")
    await create_finalized_event(
        session, players=first.players[::-1], organizer=first.organizer, game_id="catan"
    )

    response = await client.get("/me/progress", headers=first.players[1].headers)

    assert response.json() == {
        "xp": 150,
        "level": 2,
        "levelStartXp": 100,
        "nextLevelXp": 400,
        "eventCount": 2,
        "bestPlacement": 2,
        "homeStore": {"id": str(first.organizer.store_id), "name": "Sleeve & Shuffle"},
        "games": [{"gameId": "catan", "gameName": "Catan", "category": "board", "xp": 150}],
    }


async def test_locked_badges_show_progress(client, session):
    attended = await create_finalized_event(session)

    badges = await get_items(client, attended.players[1], "/me/badges")

    locked_badges = [badge for badge in badges if badge["earnedAt"] is None]
    assert {badge["id"]: (badge["progress"], badge["target"]) for badge in locked_badges} == {
        "five-events": (1, 5),
        "three-games": (1, 3),
        "first-place": (0, 1),
        "twenty-five-events": (1, 25),
    }


async def test_earned_badge_names_its_event_and_is_unseen(client, session):
    attended = await create_finalized_event(session)

    badge = (await get_badges_by_id(client, attended.players[0]))["first-place"]

    assert (badge["eventTitle"], badge["isSeen"]) == ("Modern Showdown", False)


async def test_badge_stays_seen_after_its_event_is_finalized_again(client, session):
    attended = await create_finalized_event(session)
    await client.post("/me/badges/first-place/seen", headers=attended.players[0].headers)
    await post_reopen(client, attended)

    await post_finalize(client, attended)

    assert (await get_badges_by_id(client, attended.players[0]))["first-place"]["isSeen"]


async def test_locked_badge_cannot_be_marked_seen(client, session):
    player = await create_player(session)

    response = await client.post("/me/badges/first-place/seen", headers=player.headers)

    assert response.status_code == 404
