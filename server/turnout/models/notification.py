import enum
import uuid
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base

NOTIFICATION_RETENTION = timedelta(days=90)


class NotificationType(enum.StrEnum):
    WAITLIST_PROMOTED = "waitlist_promoted"
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    EVENT_PUBLISHED = "event_published"
    RESULTS_PUBLISHED = "results_published"
    STORE_APPROVED = "store_approved"
    STORE_SUSPENDED = "store_suspended"
    REGISTRATION_REMOVED = "registration_removed"
    ANNOUNCEMENT = "announcement"
    ROUND_PAIRED = "round_paired"
    PROFILE_RESET = "profile_reset"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    # List order; rows of one transaction share their `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    title: Mapped[str]
    body: Mapped[str]
    # Navigation targets. Without foreign keys, deleting a draft event does not scan this table.
    event_id: Mapped[uuid.UUID | None]
    store_id: Mapped[uuid.UUID | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
