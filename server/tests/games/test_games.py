import re

import pytest

from tests.events.support import get_error, get_item_values
from tests.factories.stores import create_store_owner
from turnout.models.game import GameCategory
from turnout.models.store import StoreStatus


async def post_game(client, organizer, name):
    body = {"name": name, "category": "board"}
    return await client.post("/games", json=body, headers=organizer.headers)


async def test_catalogue_has_a_generic_entry_in_every_category(client, player):
    games = (await client.get("/games", headers=player.headers)).json()["items"]

    generic_games = [game for game in games if game["name"].startswith("Other ")]
    assert {game["category"] for game in generic_games} == set(GameCategory)
    assert len(games) - len(generic_games) == 60


async def test_added_game_is_listed_under_its_slug(client, owner, player):
    await post_game(client, owner, "Orléans: Invasion")

    response = await client.get("/games", headers=player.headers)
    assert "orleans-invasion" in get_item_values(response, "id")


@pytest.mark.parametrize(("name", "id_prefix"), [("Catan!", "catan"), ("将棋", "game")])
async def test_taken_or_empty_slug_gets_a_suffix(client, owner, name, id_prefix):
    response = await post_game(client, owner, name)

    assert re.fullmatch(rf"{id_prefix}-[0-9a-f]{{8}}", response.json()["id"])


async def test_game_names_are_unique_ignoring_case(client, owner):
    response = await post_game(client, owner, " CATAN ")

    assert get_error(response) == (409, "game_exists")
    assert response.json()["details"] == {"gameId": "catan"}


async def test_pending_store_cannot_add_a_game(client, session):
    owner = await create_store_owner(session, status=StoreStatus.PENDING)

    response = await post_game(client, owner, "Orléans")

    assert get_error(response) == (403, "store_not_approved")
