import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base


class ReportTargetType(enum.StrEnum):
    EVENT = "event"
    PLAYER_NAME = "player_name"
    PLAYER_PHOTO = "player_photo"


class Report(Base):
    """An open report. Handling it deletes the row and leaves an audit entry."""

    __tablename__ = "reports"

    # An event id or a user id, according to `target_type`.
    target_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    target_type: Mapped[ReportTargetType] = mapped_column(primary_key=True)
    reporter_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id"), primary_key=True, index=True
    )
    reason: Mapped[str]
    created_at: Mapped[datetime]
