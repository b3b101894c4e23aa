import enum
import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base


class PlayerTokenPurpose(enum.StrEnum):
    PERSONAL_CODE = "personal_code"
    CALENDAR = "calendar"


class PlayerToken(Base):
    """A resettable random token that identifies a player for one purpose."""

    __tablename__ = "player_tokens"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[PlayerTokenPurpose] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
