from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from turnout.database import DatabaseSession
from turnout.schemas.common import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/health/ready")
async def check_readiness(session: DatabaseSession) -> HealthResponse:
    """Respond with 503 while the database is unreachable."""
    await session.execute(select(1))
    return HealthResponse()
