import uuid
import zoneinfo
from datetime import datetime
from typing import Annotated

from babel.numbers import list_currencies
from pydantic import AfterValidator, Field

from turnout.models.store import StoreStatus
from turnout.schemas.common import (
    ApiModel,
    Cursor,
    Instant,
    Latitude,
    Longitude,
    Omittable,
    Page,
    RequiredMultilineText,
    RequiredText,
    create_validation_error,
)

# The excluded names are files of the system's time zone directory, not regions.
TIME_ZONES = zoneinfo.available_timezones() - {"Factory", "localtime"}
CURRENCIES = list_currencies()


def check_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise create_validation_error("Choose a time zone from the list.")
    return time_zone


def check_currency(currency: str) -> str:
    if currency not in CURRENCIES:
        raise create_validation_error("Choose a currency from the list.")
    return currency


StoreName = Annotated[RequiredText, Field(max_length=80)]
Address = Annotated[RequiredMultilineText, Field(max_length=200)]
Hours = Annotated[RequiredMultilineText, Field(max_length=200)]
TimeZone = Annotated[str, AfterValidator(check_time_zone), Field(examples=["America/Chicago"])]
Currency = Annotated[str, AfterValidator(check_currency), Field(examples=["USD"])]


class StoreCreate(ApiModel):
    name: StoreName
    address: Address
    lat: Latitude
    lng: Longitude
    hours: Hours
    time_zone: TimeZone
    currency: Currency


class StoreUpdate(ApiModel):
    name: Omittable[StoreName] = None
    address: Omittable[Address] = None
    lat: Omittable[Latitude] = None
    lng: Omittable[Longitude] = None
    hours: Omittable[Hours] = None
    time_zone: Omittable[TimeZone] = None
    currency: Omittable[Currency] = None


class StoreSummary(ApiModel):
    id: uuid.UUID
    name: str
    address: str
    time_zone: str


class StoreResponse(StoreSummary):
    lat: float
    lng: float
    hours: str
    currency: str
    status: StoreStatus
    owner_user_id: uuid.UUID | None
    follower_count: int
    upcoming_event_count: int
    is_followed: bool


class StorePage(Page[StoreResponse]):
    """Followed stores, the most recently followed first."""


class FollowCursor(Cursor):
    followed_at: Instant
    id: uuid.UUID


class StaffMember(ApiModel):
    user_id: uuid.UUID
    display_name: str | None
    email: str
    avatar_url: str | None
    is_owner: bool
    joined_at: datetime


class StaffPage(Page[StaffMember]):
    """All organizers of a store, the longest-serving first."""


class StaffInvitationResponse(ApiModel):
    code: str = Field(description="8 capital letters and digits. It cannot be read again.")
    expires_at: datetime


class StoreMembershipCreate(ApiModel):
    code: Annotated[RequiredText, Field(max_length=20)] = Field(
        description="An invitation code; case, spaces and hyphens are ignored."
    )
