import uuid
from typing import Annotated, Self

from pydantic import Field, model_validator

from turnout.schemas.common import ApiModel, Instant, RequiredText


class CheckInRequest(ApiModel):
    event_id: uuid.UUID
    scanned_at: Instant
    token: Annotated[RequiredText, Field(max_length=200)] | None = None
    registration_id: uuid.UUID | None = None
    request_id: Annotated[RequiredText, Field(max_length=100)] | None = None

    @model_validator(mode="after")
    def check_single_identifier(self) -> Self:
        if (self.token is None) == (self.registration_id is None):
            raise ValueError("exactly one of token and registrationId is required")
        return self
