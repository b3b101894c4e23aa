import enum
import secrets
import uuid
from datetime import datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    false,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base, UuidPrimaryKey


def generate_token() -> str:
    """Return 32 random URL-safe characters."""
    return secrets.token_urlsafe(24)


class RegistrationStatus(enum.StrEnum):
    REGISTERED = "registered"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"
    CHECKED_IN = "checked_in"
    NO_SHOW = "no_show"


CANCELLABLE_STATUSES = (RegistrationStatus.REGISTERED, RegistrationStatus.WAITLISTED)


class Registration(Base):
    """A player's or a guest's entry in an event. A guest has `guest_name` and no `user_id`."""

    __tablename__ = "registrations"
    __table_args__ = (
        CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name="user_or_guest"),
        UniqueConstraint("event_id", "check_in_token"),
        Index(
            "uq_registrations_active",
            "event_id",
            "user_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
        Index(
            "ix_registrations_waitlist",
            "event_id",
            "sequence_number",
            postgresql_where=text("status = 'waitlisted'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("events.id"))
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    guest_name: Mapped[str | None]
    status: Mapped[RegistrationStatus]
    # Waitlist order. Assigned under the event lock, unlike `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    check_in_token: Mapped[str] = mapped_column(default=generate_token)
    is_walk_in: Mapped[bool] = mapped_column(default=False, server_default=false())
    fee_paid: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[datetime]
    checked_in_at: Mapped[datetime | None]
    # The `requestId` of the scan that checked the player in; identifies a retry of that scan.
    check_in_request_id: Mapped[str | None]


# Literals, not bind parameters: a generic plan cannot use a partial index otherwise.
IS_REGISTRATION_ACTIVE = Registration.status != literal_column("'cancelled'")
IS_WAITLISTED = Registration.status == literal_column("'waitlisted'")
