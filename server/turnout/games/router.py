from fastapi import APIRouter, Depends, status

from turnout.auth.dependencies import CurrentStoreOrganizer, require_user
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.games import service
from turnout.schemas.games import GameCreate, GamePage, GameResponse

router = APIRouter(tags=["games"])


@router.get("/games", dependencies=[Depends(require_user)])
async def list_games(session: DatabaseSession) -> GamePage:
    return await service.list_games(session)


@router.post("/games", status_code=status.HTTP_201_CREATED)
async def create_game(
    body: GameCreate, organizer: CurrentStoreOrganizer, session: DatabaseSession, now: Now
) -> GameResponse:
    game = await service.create_store_game(session, organizer.store_id, body, now)
    return GameResponse.model_validate(game)
