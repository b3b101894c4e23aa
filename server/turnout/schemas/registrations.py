import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool

from turnout.models.registration import RegistrationStatus
from turnout.schemas.common import ApiModel, Page, RequiredText
from turnout.schemas.events import EventSummary


class RegistrationResponse(ApiModel):
    id: uuid.UUID
    event_id: uuid.UUID
    status: RegistrationStatus
    waitlist_position: int | None
    check_in_token: str
    checked_in_at: datetime | None
    created_at: datetime
    fee_paid: bool


class PlayerRegistration(RegistrationResponse):
    event: EventSummary


class PlayerRegistrationPage(Page[PlayerRegistration]):
    """The caller's registrations in published and running events, soonest first."""


class OrganizerRegistration(RegistrationResponse):
    """A registration as the store sees it. A guest has no `userId` and no `level`."""

    user_id: uuid.UUID | None
    display_name: str
    avatar_url: str | None
    level: int | None
    is_walk_in: bool


class OrganizerRegistrationPage(Page[OrganizerRegistration]):
    """An event's registrations except cancelled ones, in registration order."""


class RegistrationUpdate(ApiModel):
    fee_paid: StrictBool


class AdmissionCreate(ApiModel):
    raise_capacity: StrictBool = Field(
        default=False, description="If the event is full, add one seat for this person."
    )


class GuestCreate(AdmissionCreate):
    # Wider than a display name, because imported standings have full names.
    display_name: Annotated[RequiredText, Field(max_length=80)]
    request_id: uuid.UUID | None = Field(
        default=None, description="A retry with the same value returns the guest already added."
    )


class WalkInCreate(AdmissionCreate):
    personal_token: Annotated[RequiredText, Field(max_length=100)]


class PersonalCodeResponse(ApiModel):
    token: str


class CalendarSubscriptionResponse(ApiModel):
    path: str
