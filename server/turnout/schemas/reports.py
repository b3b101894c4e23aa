import uuid
from typing import Annotated, Self

from pydantic import Field, model_validator

from turnout.models.report import ReportTargetType
from turnout.schemas.common import ApiModel, RequiredMultilineText, create_validation_error


class ReportCreate(ApiModel):
    """Needs `eventId` for an event, and `userId` for a player's name or photo."""

    target_type: ReportTargetType
    event_id: uuid.UUID | None = None
    user_id: uuid.UUID | None = None
    reason: Annotated[RequiredMultilineText, Field(max_length=1000)]

    def get_target_id(self) -> uuid.UUID:
        target_id = self.event_id if self.target_type is ReportTargetType.EVENT else self.user_id
        if target_id is None:
            raise create_validation_error("Choose what you want to report.")
        return target_id

    @model_validator(mode="after")
    def check_target_id(self) -> Self:
        self.get_target_id()
        return self
