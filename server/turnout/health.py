from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import ProgrammingError

from turnout.database import RETRY_AFTER_SECONDS, DatabaseSession
from turnout.errors import ServiceUnavailableError
from turnout.models.game import Game
from turnout.schemas.common import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/health/ready")
async def check_readiness(session: DatabaseSession) -> HealthResponse:
    """Respond with 503 while the database is unreachable, missing or without its tables."""
    try:
        await session.execute(select(Game.id).limit(1))
    except ProgrammingError as error:
        raise ServiceUnavailableError(
            f"cannot read table={Game.__tablename__}", retry_after_seconds=RETRY_AFTER_SECONDS
        ) from error
    return HealthResponse()
