"""Per-game ranks among the caller and the players whose home store is near a position."""

import uuid

from sqlalchemy import Select, any_, func, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from turnout.errors import NotFoundError
from turnout.models.game import Game, GameCategory
from turnout.models.progression import GameTotal
from turnout.models.store import Store
from turnout.models.user import PUBLIC_DISPLAY_NAME, User
from turnout.schemas.common import Position, build_avatar_url
from turnout.schemas.progression import GameRank, LeaderboardEntry
from turnout.search.area import IS_STORE_IN_AREA, build_area_parameters

RANK_RADIUS_KM = 50
LEADERBOARD_SIZE = 50

OtherTotal = aliased(GameTotal)

# An array is evaluated once and becomes an index condition, whatever the planner's estimates.
NEARBY_STORE_IDS = func.array(select(Store.id).where(IS_STORE_IN_AREA).scalar_subquery())

NEARBY_PLAYER_COUNTS = (
    select(
        (func.count().filter(OtherTotal.xp > GameTotal.xp) + 1).label("rank"),
        (func.count() + 1).label("player_count"),
    )
    .where(
        OtherTotal.game_id == GameTotal.game_id,
        OtherTotal.home_store_id == any_(NEARBY_STORE_IDS),
        OtherTotal.user_id != GameTotal.user_id,
    )
    .correlate(GameTotal)
    .lateral()
)


def select_played_games(user_id: uuid.UUID) -> Select[str, str, GameCategory, int]:
    return (
        select(GameTotal.game_id, Game.name.label("game_name"), Game.category, GameTotal.xp)
        .join_from(GameTotal, Game)
        .where(GameTotal.user_id == user_id)
        .order_by(GameTotal.xp.desc(), GameTotal.game_id)
    )


async def list_ranks(
    session: AsyncSession, user_id: uuid.UUID, position: Position
) -> list[GameRank]:
    rows = await session.execute(
        select_played_games(user_id)
        .join(NEARBY_PLAYER_COUNTS, true())
        .add_columns(NEARBY_PLAYER_COUNTS),
        build_area_parameters(position.lat, position.lng, RANK_RADIUS_KM),
    )
    return [GameRank.model_validate(row) for row in rows]


async def list_leaderboard(
    session: AsyncSession, user_id: uuid.UUID, game_id: str, position: Position
) -> list[LeaderboardEntry]:
    if await session.get(Game, game_id) is None:
        raise NotFoundError(f"game_id={game_id} does not exist")
    game_totals = select(GameTotal.user_id, GameTotal.xp).where(GameTotal.game_id == game_id)
    # With OR instead of a union, the nearby totals would not be an index-only scan.
    totals = union_all(
        game_totals.where(
            GameTotal.home_store_id == any_(NEARBY_STORE_IDS), GameTotal.user_id != user_id
        ),
        game_totals.where(GameTotal.user_id == user_id),
    )
    top_totals = (
        totals.order_by(totals.selected_columns.xp.desc(), totals.selected_columns.user_id)
        .limit(LEADERBOARD_SIZE)
        .subquery()
    )
    result = await session.execute(
        select(
            top_totals,
            func.rank().over(order_by=top_totals.c.xp.desc()).label("rank"),
            PUBLIC_DISPLAY_NAME.label("display_name"),
            User.avatar_id,
            User.level,
        )
        .join(User, User.id == top_totals.c.user_id)
        .order_by(top_totals.c.xp.desc(), User.id),
        build_area_parameters(position.lat, position.lng, RANK_RADIUS_KM),
    )
    return [
        LeaderboardEntry(**row, avatar_url=build_avatar_url(row["avatar_id"]))
        for row in result.mappings()
    ]
