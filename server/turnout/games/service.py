import re
import secrets
import unicodedata
import uuid
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.store_approval import check_store_approved
from turnout.errors import ConflictError, InvalidInputError
from turnout.models.game import Game
from turnout.rate_limits import RateLimit, consume_rate_limit
from turnout.schemas.games import GameCreate, GamePage

GAME_CREATION_LIMIT = RateLimit(
    "game_creation", 20, timedelta(days=1), "Your store has added a lot of games today."
)


class UnknownGameError(InvalidInputError):
    code = "unknown_game"
    user_message = "Choose a game from the list."


class GameExistsError(ConflictError):
    code = "game_exists"
    user_message = "That game is already in the list."


async def list_games(session: AsyncSession) -> GamePage:
    result = await session.execute(
        select(Game.id, Game.name, Game.category, Game.is_featured).order_by(Game.search_text)
    )
    return GamePage(items=result.all())


async def check_games_exist(session: AsyncSession, game_ids: list[str]) -> None:
    known_ids = await session.scalars(select(Game.id).where(Game.id.in_(game_ids)))
    if unknown_ids := sorted(set(game_ids) - set(known_ids)):
        raise UnknownGameError(f"game_ids={unknown_ids} do not exist", game_ids=unknown_ids)


async def generate_game_id(session: AsyncSession, name: str) -> str:
    """Return the slug of `name`, with a random suffix if it is taken or has no Latin letters."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    slug = "-".join(re.findall(r"[a-z0-9]+", ascii_name.lower()[:80]))
    if slug and await session.get(Game, slug) is None:
        return slug
    return f"{slug or 'game'}-{secrets.token_hex(4)}"


async def create_game(session: AsyncSession, fields: GameCreate) -> Game:
    game_id = await generate_game_id(session, fields.name)
    game = await session.scalar(
        insert(Game)
        .values(id=game_id, name=fields.name, category=fields.category)
        .on_conflict_do_nothing()
        .returning(Game)
    )
    if game is None:
        existing_id = await session.scalar(
            select(Game.id).where(func.lower(Game.name) == func.lower(fields.name))
        )
        raise GameExistsError(f"name is taken by game_id={existing_id}", game_id=existing_id)
    return game


async def create_store_game(
    session: AsyncSession, store_id: uuid.UUID, fields: GameCreate, now: datetime
) -> Game:
    await check_store_approved(session, store_id, "You can add games once your store is approved.")
    await consume_rate_limit(session, GAME_CREATION_LIMIT, store_id, now)
    return await create_game(session, fields)
