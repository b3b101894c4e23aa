from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.admin.audit import AuditContext, record_action
from turnout.admin.paging import NumberedPage, fetch_page
from turnout.errors import NotFoundError
from turnout.games.service import GameExistsError, create_game
from turnout.models.admin import AuditAction
from turnout.models.game import Game
from turnout.schemas.admin import GameForm, ListQuery


async def list_games(session: AsyncSession, query: ListQuery) -> NumberedPage:
    statement = select(Game).where(Game.name.icontains(query.search, autoescape=True))
    return await fetch_page(session, statement.order_by(Game.search_text, Game.id), query.page)


async def get_game(session: AsyncSession, game_id: str) -> Game:
    game = await session.get(Game, game_id)
    if game is None:
        raise NotFoundError(f"game_id={game_id} does not exist")
    return game


def describe_game(game: Game) -> str:
    return f"{game.name} ({game.category}{', featured' if game.is_featured else ''})"


async def add_game(session: AsyncSession, form: GameForm, context: AuditContext) -> None:
    game = await create_game(session, form)
    game.is_featured = form.is_featured
    record_action(session, context, AuditAction.GAME_ADDED, game.id, game.name)


async def edit_game(
    session: AsyncSession, game_id: str, form: GameForm, context: AuditContext
) -> None:
    game = await get_game(session, game_id)
    note = f"Was {describe_game(game)}"
    try:
        # The savepoint keeps the transaction usable for showing the form again.
        async with session.begin_nested():
            game.name, game.category, game.is_featured = form.name, form.category, form.is_featured
    except IntegrityError as error:
        raise GameExistsError(f"new name of game_id={game_id} is taken") from error
    record_action(session, context, AuditAction.GAME_EDITED, game.id, game.name, note)
