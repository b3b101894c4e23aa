import pytest

from turnout.models.game import Game

GAME_ID = "magic-the-gathering"
EDIT_PATH = f"/admin/games/{GAME_ID}/edit"


async def test_added_game_is_in_catalogue(admin, session):
    await admin.submit_form("/admin/games/new", name="Moth War", category="board", isFeatured="on")

    game = await session.get(Game, "moth-war")
    assert (game.name, game.category, game.is_featured) == ("Moth War", "board", True)


async def test_edit_changes_everything_but_id(admin, session):
    await admin.submit_form(EDIT_PATH, name="Magic", category="other")

    game = await session.get(Game, GAME_ID)
    assert (game.name, game.category, game.is_featured) == ("Magic", "other", False)


async def test_edit_form_shows_current_values(admin):
    page = await admin.read_page(EDIT_PATH)

    assert 'value="Magic: The Gathering"' in page
    assert 'value="tcg" selected' in page


@pytest.mark.parametrize("path", ["/admin/games/new", EDIT_PATH])
async def test_taken_name_shows_error_and_keeps_input(admin, path):
    response = await admin.submit_form(path, name="CATAN", category="board")

    assert response.status_code == 409
    assert "That game is already in the list." in response.text
    assert 'value="CATAN"' in response.text
    assert "No activity yet" in await admin.read_page("/admin/activity")


async def test_search_ignores_case(admin):
    page = await admin.read_page("/admin/games", search="GATHERING")

    assert EDIT_PATH in page
    assert "Catan" not in page
