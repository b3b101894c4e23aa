import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool, computed_field

from turnout.models.user import UserRole
from turnout.schemas.common import (
    ApiModel,
    DisplayName,
    Omittable,
    RequiredText,
    Slug,
    build_avatar_url,
)

MAX_FAVOURITE_GAME_COUNT = 100


class UserResponse(ApiModel):
    id: uuid.UUID
    email: str
    role: UserRole
    display_name: str | None
    favourite_games: list[str]
    store_id: uuid.UUID | None
    xp: int
    level: int
    created_at: datetime
    avatar_id: uuid.UUID | None = Field(exclude=True)
    email_confirmed_at: datetime | None = Field(exclude=True)

    @computed_field
    def avatar_url(self) -> str | None:
        return build_avatar_url(self.avatar_id)

    @computed_field
    def email_confirmed(self) -> bool:
        return self.email_confirmed_at is not None


class UserUpdate(ApiModel):
    display_name: Omittable[DisplayName] = None
    favourite_games: Omittable[
        Annotated[list[Slug], Field(max_length=MAX_FAVOURITE_GAME_COUNT)]
    ] = None


# The aliases are explicit because the generator would produce "remind24H".
class ReminderPreferences(ApiModel):
    remind_24h: bool = Field(alias="remind24h")
    remind_2h: bool = Field(alias="remind2h")
    push_token: str | None


class ReminderPreferencesUpdate(ApiModel):
    remind_24h: Omittable[StrictBool] = Field(default=None, alias="remind24h")
    remind_2h: Omittable[StrictBool] = Field(default=None, alias="remind2h")
    push_token: Annotated[RequiredText, Field(max_length=200)] | None = None


class DeletionPreview(ApiModel):
    closes_store: bool
