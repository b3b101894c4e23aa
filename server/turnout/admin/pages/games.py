from typing import Annotated

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import HTMLResponse

from turnout.admin import games
from turnout.admin.pages.dependencies import (
    AdminLayout,
    CurrentAuditContext,
    Layout,
    redirect_after_action,
)
from turnout.database import DatabaseSession
from turnout.errors import ApiError
from turnout.games.service import GameExistsError
from turnout.models.admin import AuditAction
from turnout.models.game import Game
from turnout.schemas.admin import GameForm, ListQuery
from turnout.schemas.common import Slug

router = APIRouter(prefix="/admin/games", default_response_class=HTMLResponse)


async def render_form(
    layout: Layout, heading: str, game: Game | GameForm | None, error: ApiError | None = None
) -> Response:
    return await layout.render_page(
        "admin/game.html",
        error.status_code if error else 200,
        heading=heading,
        game=game,
        error=error.user_message if error else None,
    )


@router.get("")
async def show_games(
    query: Annotated[ListQuery, Query()], layout: AdminLayout, session: DatabaseSession
) -> Response:
    page = await games.list_games(session, query)
    return await layout.render_page("admin/games.html", query=query, page=page)


@router.get("/new")
async def show_new_game(layout: AdminLayout) -> Response:
    return await render_form(layout, "Add game", None)


@router.post("/new")
async def add_game(
    form: Annotated[GameForm, Form()],
    layout: AdminLayout,
    context: CurrentAuditContext,
    session: DatabaseSession,
) -> Response:
    try:
        await games.add_game(session, form, context)
    except GameExistsError as error:
        return await render_form(layout, "Add game", form, error)
    return redirect_after_action("/admin/games", AuditAction.GAME_ADDED)


@router.get("/{game_id}/edit")
async def show_game(game_id: Slug, layout: AdminLayout, session: DatabaseSession) -> Response:
    return await render_form(layout, "Edit game", await games.get_game(session, game_id))


@router.post("/{game_id}/edit")
async def edit_game(
    game_id: Slug,
    form: Annotated[GameForm, Form()],
    layout: AdminLayout,
    context: CurrentAuditContext,
    session: DatabaseSession,
) -> Response:
    try:
        await games.edit_game(session, game_id, form, context)
    except GameExistsError as error:
        return await render_form(layout, "Edit game", form, error)
    return redirect_after_action("/admin/games", AuditAction.GAME_EDITED)
