"""Forms and query strings of the server-rendered pages."""

from typing import Annotated

from pydantic import ConfigDict, Field

from turnout.models.store import StoreStatus
from turnout.schemas.auth import Email, Password
from turnout.schemas.common import ApiModel, RequiredText, SingleLineText
from turnout.schemas.games import GameCreate

SuspensionReason = Annotated[RequiredText, Field(max_length=300)]


class ListQuery(ApiModel):
    page: int = Field(default=1, ge=1, le=100_000)
    search: Annotated[SingleLineText, Field(max_length=100)] = ""


class StoreListQuery(ListQuery):
    status: StoreStatus = StoreStatus.PENDING


class GameForm(GameCreate):
    is_featured: bool = False


class AdminCreate(ApiModel):
    # The CLI prints this model's validation errors.
    model_config = ConfigDict(hide_input_in_errors=True)

    email: Email
    password: Annotated[Password, Field(min_length=12)]
