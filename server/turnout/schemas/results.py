import enum
import uuid
from typing import Annotated

from pydantic import Field, StrictInt

from turnout.models.event import MAX_CAPACITY
from turnout.models.registration import RegistrationStatus
from turnout.schemas.common import ApiModel, Page, RequiredText
from turnout.schemas.events import EventSummary

MAX_RECORD_COUNT = 99
MAX_IMPORTED_NAME_LENGTH = 120

RecordCount = Annotated[StrictInt, Field(ge=0, le=MAX_RECORD_COUNT)]


class ResultEntry(ApiModel):
    registration_id: uuid.UUID
    placement: Annotated[StrictInt, Field(ge=1, le=MAX_CAPACITY)]
    wins: RecordCount | None = None
    losses: RecordCount | None = None
    draws: RecordCount | None = None


class ResultsUpdate(ApiModel):
    results: list[ResultEntry] = Field(max_length=MAX_CAPACITY)
    revision: Annotated[StrictInt, Field(ge=0)] | None = None


class SavedResults(ApiModel):
    results: list[ResultEntry]
    revision: int


class Participant(ApiModel):
    """A checked-in player or guest, as other people see them."""

    registration_id: uuid.UUID
    user_id: uuid.UUID | None = Field(description="Null for a guest or a deleted account.")
    display_name: str
    avatar_url: str | None
    is_guest: bool
    is_deleted: bool


class Standing(Participant):
    placement: int
    wins: int | None
    losses: int | None
    draws: int | None
    xp_awarded: int


class StandingPage(Page[Standing]):
    pass


class HistoryEntry(ApiModel):
    event: EventSummary
    status: RegistrationStatus
    placement: int | None
    xp_awarded: int
    player_count: int


class HistoryPage(Page[HistoryEntry]):
    """The caller's finalized events, no-shows included, latest first."""

    total_count: int


class ImportedResult(ApiModel):
    name: str
    placement: int
    wins: int | None
    losses: int | None
    draws: int | None
    registration_id: uuid.UUID | None
    candidates: list[uuid.UUID] = Field(description="Ids of the registrations that fit the row.")


class ImportedResultPage(Page[ImportedResult]):
    pass


class NameMatchChoice(ApiModel):
    name: Annotated[RequiredText, Field(max_length=MAX_IMPORTED_NAME_LENGTH)]
    registration_id: uuid.UUID


class NameMatchesUpdate(ApiModel):
    matches: list[NameMatchChoice] = Field(max_length=MAX_CAPACITY)


class ExportContent(enum.StrEnum):
    REGISTRATIONS = "registrations"
    STANDINGS = "standings"


class EventExportRequest(ApiModel):
    content: ExportContent
