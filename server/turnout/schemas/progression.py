import uuid
from datetime import datetime

from pydantic import Field

from turnout.models.game import GameCategory
from turnout.schemas.common import ApiModel, Page


class HomeStore(ApiModel):
    id: uuid.UUID
    name: str


class PlayedGame(ApiModel):
    game_id: str
    game_name: str
    category: GameCategory
    xp: int


class Progress(ApiModel):
    xp: int
    level: int
    level_start_xp: int
    next_level_xp: int
    event_count: int
    best_placement: int | None
    home_store: HomeStore | None
    games: list[PlayedGame]


class Badge(ApiModel):
    id: str
    name: str
    description: str
    criteria: str
    progress: int
    target: int
    earned_at: datetime | None
    event_title: str | None = Field(description="The event that earned the badge.")
    is_seen: bool = Field(description="Whether the app has celebrated the badge.")


class BadgePage(Page[Badge]):
    pass


class GameRank(PlayedGame):
    rank: int
    player_count: int


class GameRankPage(Page[GameRank]):
    pass


class LeaderboardEntry(ApiModel):
    rank: int
    user_id: uuid.UUID
    display_name: str
    avatar_url: str | None
    level: int
    xp: int


class LeaderboardPage(Page[LeaderboardEntry]):
    pass
