from typing import Annotated

from pydantic import Field

from turnout.models.game import GameCategory
from turnout.schemas.common import ApiModel, Page, RequiredText


class GameCreate(ApiModel):
    name: Annotated[RequiredText, Field(max_length=80)]
    category: GameCategory


class GameSummary(ApiModel):
    id: str
    name: str
    category: GameCategory


class GameResponse(GameSummary):
    is_featured: bool


class GamePage(Page[GameResponse]):
    """The whole catalogue, by name."""
