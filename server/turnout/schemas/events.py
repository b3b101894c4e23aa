import enum
import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictInt

from turnout.models.event import MAX_CAPACITY, MAX_FEE_CENTS, MIN_CAPACITY, EventState
from turnout.schemas.common import (
    ApiModel,
    Cursor,
    Instant,
    MultilineText,
    Omittable,
    Page,
    PageQuery,
    RequiredMultilineText,
    RequiredText,
    Slug,
)
from turnout.schemas.games import GameSummary
from turnout.schemas.stores import StoreSummary

Title = Annotated[RequiredText, Field(max_length=80)]
Format = Annotated[RequiredText, Field(max_length=80)]
Description = Annotated[MultilineText, Field(max_length=4000)]
Capacity = Annotated[StrictInt, Field(ge=MIN_CAPACITY, le=MAX_CAPACITY)]
FeeCents = Annotated[StrictInt, Field(ge=0, le=MAX_FEE_CENTS)]


class EventScope(enum.StrEnum):
    """Which occurrences of a repeated event an action applies to."""

    THIS = "this"
    FOLLOWING = "following"


class EventFields(ApiModel):
    game_id: Slug
    title: Title
    format: Format
    description: Description = ""
    starts_at: Instant
    ends_at: Instant
    capacity: Capacity
    fee_cents: FeeCents


class EventCreate(EventFields):
    request_id: uuid.UUID | None = Field(
        default=None,
        description="A retry with the same value returns the event already created, unchanged.",
    )


class EventUpdate(ApiModel):
    game_id: Omittable[Slug] = None
    title: Omittable[Title] = None
    format: Omittable[Format] = None
    description: Omittable[Description] = None
    starts_at: Omittable[Instant] = None
    ends_at: Omittable[Instant] = None
    capacity: Omittable[Capacity] = None
    fee_cents: Omittable[FeeCents] = None


class EventSummary(ApiModel):
    id: uuid.UUID
    store_id: uuid.UUID
    game_id: str
    series_id: uuid.UUID | None
    title: str
    format: str
    description: str
    starts_at: datetime
    ends_at: datetime
    capacity: int
    fee_cents: int
    currency: str
    state: EventState
    registered_count: int
    lat: float
    lng: float
    store: StoreSummary
    game: GameSummary


class EventDetail(EventSummary):
    waitlist_count: int
    checked_in_count: int
    guest_count: int = Field(description="Registrations without an account, except cancelled ones.")
    later_occurrence_count: int = Field(
        description="Draft and published events of the same series that start later."
    )
    later_registration_count: int = Field(
        description="Seats taken and waitlist entries in those later events."
    )
    finalized_at: datetime | None


class EventPage(Page[EventSummary]):
    pass


class EventCursor(Cursor):
    starts_at: Instant
    id: uuid.UUID


class DashboardQuery(PageQuery):
    state: list[EventState] = Field(default=list(EventState), max_length=len(EventState))
    is_overdue: bool | None = Field(
        default=None, description="Whether still published or running 12 hours after its end."
    )


class EventCounts(ApiModel):
    draft: int = 0
    published: int = 0
    in_progress: int = 0
    finalized: int = 0
    cancelled: int = 0
    overdue: int = Field(description="Also counted in `published` or `inProgress`.")


class DashboardPage(Page[EventDetail]):
    """Latest first when `state` names only `finalized` or `cancelled`, otherwise soonest first."""

    counts: EventCounts


class OccurrencesCreate(ApiModel):
    interval_weeks: Annotated[StrictInt, Field(ge=1, le=4)]
    occurrence_count: Annotated[StrictInt, Field(ge=1, le=26)]


class AnnouncementCreate(ApiModel):
    message: Annotated[RequiredMultilineText, Field(max_length=500)]


class AnnouncementResponse(ApiModel):
    recipient_count: int
