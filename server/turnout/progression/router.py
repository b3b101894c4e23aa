from typing import Annotated

from fastapi import APIRouter, Query

from turnout.auth.dependencies import CurrentPlayer
from turnout.database import DatabaseSession
from turnout.progression import ranks, service
from turnout.schemas.common import Position, Slug
from turnout.schemas.progression import BadgePage, GameRankPage, LeaderboardPage, Progress

router = APIRouter(tags=["progression"])

PositionQuery = Annotated[Position, Query()]


@router.get("/me/progress")
async def get_progress(session: DatabaseSession, player: CurrentPlayer) -> Progress:
    return await service.get_progress(session, player.id)


@router.get("/me/badges")
async def list_badges(session: DatabaseSession, player: CurrentPlayer) -> BadgePage:
    return BadgePage(items=await service.list_badges(session, player.id))


@router.post("/me/badges/{badge_id}/seen", status_code=204)
async def mark_badge_seen(session: DatabaseSession, player: CurrentPlayer, badge_id: Slug) -> None:
    await service.mark_badge_seen(session, player.id, badge_id)


@router.get("/me/ranks")
async def list_ranks(
    session: DatabaseSession, player: CurrentPlayer, position: PositionQuery
) -> GameRankPage:
    return GameRankPage(items=await ranks.list_ranks(session, player.id, position))


@router.get("/games/{game_id}/leaderboard")
async def list_leaderboard(
    session: DatabaseSession, player: CurrentPlayer, game_id: Slug, position: PositionQuery
) -> LeaderboardPage:
    return LeaderboardPage(
        items=await ranks.list_leaderboard(session, player.id, game_id, position)
    )
