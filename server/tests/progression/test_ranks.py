import pytest

from tests.factories.accounts import create_player
from tests.factories.results import create_finalized_event, get_items
from tests.factories.stores import STORE_LAT, STORE_LNG, create_store_owner

POSITION = {"lat": STORE_LAT, "lng": STORE_LNG}
LEADERBOARD_PATH = "/games/magic-the-gathering/leaderboard"


async def create_event_at_distance(session, distance_km, **options):
    organizer = await create_store_owner(session, distance_km)
    return await create_finalized_event(session, organizer=organizer, **options)


async def get_ranks(client, player):
    items = await get_items(client, player, "/me/ranks", **POSITION)
    return [(item["rank"], item["playerCount"]) for item in items]


async def test_each_game_is_ranked_separately(client, session):
    attended = await create_finalized_event(session)
    await create_finalized_event(session, players=attended.players[1:3], game_id="catan")

    items = await get_items(client, attended.players[1], "/me/ranks", **POSITION)

    assert [(item["gameId"], item["xp"], item["rank"], item["playerCount"]) for item in items] == [
        ("magic-the-gathering", 80, 2, 4),
        ("catan", 70, 1, 2),
    ]


@pytest.mark.parametrize(("distance_km", "expected_rank"), [(49, (3, 8)), (51, (2, 4))])
async def test_rank_counts_home_stores_within_50_km(client, session, distance_km, expected_rank):
    attended = await create_finalized_event(session)
    await create_event_at_distance(session, distance_km)

    assert await get_ranks(client, attended.players[1]) == [expected_rank]


async def test_caller_is_ranked_outside_their_home_area(client, session):
    await create_finalized_event(session)
    distant = await create_event_at_distance(session, 200)

    assert await get_ranks(client, distant.players[1]) == [(2, 5)]


async def test_visitor_with_a_distant_home_store_is_not_counted(client, session):
    visitor, local_player = await create_player(session), await create_player(session)
    distant = await create_event_at_distance(session, 200, players=[visitor])
    await create_finalized_event(session, players=[visitor], organizer=distant.organizer)
    await create_finalized_event(session, players=[visitor, local_player])

    assert await get_ranks(client, local_player) == [(1, 1)]


async def test_equal_xp_shares_a_leaderboard_rank(client, session):
    attended = await create_finalized_event(session, player_count=2)
    await create_finalized_event(session, player_count=2)

    items = await get_items(client, attended.players[0], LEADERBOARD_PATH, **POSITION)

    assert [(item["rank"], item["xp"]) for item in items] == [(1, 70), (1, 70), (3, 60), (3, 60)]


async def test_leaderboard_lists_the_top_50(client, session):
    attended = await create_finalized_event(session, player_count=52)

    items = await get_items(client, attended.players[-1], LEADERBOARD_PATH, **POSITION)

    assert [item["displayName"] for item in items] == [f"Player {rank}" for rank in range(1, 51)]


async def test_leaderboard_includes_the_caller_but_no_other_distant_player(client, session):
    distant = await create_event_at_distance(session, 200)

    items = await get_items(client, distant.players[1], LEADERBOARD_PATH, **POSITION)

    assert [item["userId"] for item in items] == [str(distant.players[1].id)]


async def test_leaderboard_of_an_unknown_game_is_not_found(client, session):
    player = await create_player(session)

    response = await client.get("/games/none/leaderboard", params=POSITION, headers=player.headers)

    assert response.status_code == 404
