import uuid

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base


class Result(Base):
    """A checked-in registration's placement. It counts only while its event is finalized."""

    __tablename__ = "results"
    __table_args__ = (
        UniqueConstraint("event_id", "placement"),
        CheckConstraint("placement >= 1", name="placement"),
    )

    registration_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("registrations.id"), primary_key=True
    )
    event_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("events.id"))
    placement: Mapped[int]
    wins: Mapped[int | None]
    losses: Mapped[int | None]
    draws: Mapped[int | None]
    xp_awarded: Mapped[int] = mapped_column(default=0)


class RememberedName(Base):
    """The account that a store chose for a name in its imported standings."""

    __tablename__ = "remembered_names"

    store_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    normalized_name: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
