import json

import pytest
from sqlalchemy import select

from turnout.models.game import Game


async def patch_json(client, player, path, body):
    # json.dumps escapes lone surrogates, which the client's own encoder rejects.
    headers = {**player.headers, "Content-Type": "application/json"}
    return await client.patch(path, content=json.dumps(body), headers=headers)


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [
        ("  Ada  ", "Ada"),
        ("x" * 24, "x" * 24),
        ("e\u0301" * 24, "é" * 24),
        ("山田太郎", "山田太郎"),
        ("🎲" * 24, "🎲" * 24),
    ],
)
async def test_display_name_is_trimmed_and_normalized(client, player, display_name, expected_name):
    await patch_json(client, player, "/me", {"displayName": display_name})

    response = await client.get("/me", headers=player.headers)

    assert response.json()["displayName"] == expected_name


@pytest.mark.parametrize(
    "display_name",
    [
        "ab",
        " ab ",
        "x" * 25,
        "a\x00bc",
        "ab\ncd",
        "abc\ud800",
        "abc\u202e",
        "\u200b" * 3,
        "\u3164" * 3,
        "",
        None,
        123,
    ],
)
async def test_invalid_display_name_is_rejected(client, player, display_name):
    response = await patch_json(client, player, "/me", {"displayName": display_name})

    assert response.status_code == 422
    assert response.json()["message"].startswith("Display name")


async def test_updating_favourite_games_keeps_display_name(client, session, player):
    game_ids = list(await session.scalars(select(Game.id).limit(2)))

    response = await patch_json(client, player, "/me", {"favouriteGames": game_ids})

    assert response.json()["favouriteGames"] == game_ids
    assert response.json()["displayName"] == player.display_name


async def test_unknown_favourite_game_is_rejected(client, player):
    response = await patch_json(client, player, "/me", {"favouriteGames": ["no-such-game"]})

    assert response.status_code == 422
    assert response.json()["details"] == {"gameIds": ["no-such-game"]}


async def test_role_and_xp_are_not_editable(client, player):
    response = await patch_json(client, player, "/me", {"role": "organizer", "xp": 9000})

    assert (response.json()["role"], response.json()["xp"]) == ("player", 0)


async def test_both_reminders_are_on_by_default(client, player):
    response = await client.get("/me/reminder-preferences", headers=player.headers)

    assert response.json() == {"remind24h": True, "remind2h": True, "pushToken": None}


async def test_reminder_update_changes_only_given_fields(client, player):
    path = "/me/reminder-preferences"
    await patch_json(client, player, path, {"pushToken": "installation-1"})

    response = await patch_json(client, player, path, {"remind2h": False})

    assert response.json() == {"remind24h": True, "remind2h": False, "pushToken": "installation-1"}
