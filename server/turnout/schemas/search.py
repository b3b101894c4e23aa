import uuid
from typing import Annotated, Self

from pydantic import Field, model_validator

from turnout.models.game import GameCategory
from turnout.schemas.common import (
    MAX_PAGE_SIZE,
    ApiModel,
    Instant,
    Page,
    PageQuery,
    Position,
    SingleLineText,
    Slug,
    create_validation_error,
)
from turnout.schemas.events import EventCursor


class SearchFilters(Position):
    radius_km: float = Field(default=25, gt=0, le=100)
    games: list[Slug] = Field(default_factory=list, max_length=100)
    categories: list[GameCategory] = Field(default_factory=list, max_length=len(GameCategory))
    range_start: Instant | None = Field(default=None, alias="from")
    range_end: Instant | None = Field(default=None, alias="to", description="Exclusive.")
    search_text: Annotated[SingleLineText, Field(max_length=80)] = ""
    store_id: uuid.UUID | None = None

    @model_validator(mode="after")
    def check_date_range(self) -> Self:
        if self.range_start and self.range_end and self.range_end < self.range_start:
            raise create_validation_error("The last day can't be before the first day.")
        return self


class SearchQuery(PageQuery, SearchFilters):
    per_store_limit: int | None = Field(default=None, ge=1, le=MAX_PAGE_SIZE)


class SearchCursor(EventCursor):
    distance_km: float


class MapStore(ApiModel):
    store_id: uuid.UUID
    name: str
    lat: float
    lng: float
    event_count: int
    category: GameCategory = Field(description="The category of the next matching event.")


class MapStorePage(Page[MapStore]):
    """Every store in the radius that has a matching event, nearest first."""


class LocationResponse(ApiModel):
    position: Position | None
