import enum
import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base, UuidPrimaryKey


class Admin(Base):
    """A back-office account, unrelated to any app account."""

    __tablename__ = "admins"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # NULL once the account is disabled. The row stays for its audit entries.
    password_hash: Mapped[str | None]


class AdminSession(Base):
    __tablename__ = "admin_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    admin_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("admins.id"))
    expires_at: Mapped[datetime]


class AuditAction(enum.StrEnum):
    STORE_APPROVED = "store_approved"
    STORE_SUSPENDED = "store_suspended"
    STORE_RESTORED = "store_restored"
    GAME_ADDED = "game_added"
    GAME_EDITED = "game_edited"
    EVENT_CANCELLED = "event_cancelled"
    PLAYER_NAME_RESET = "player_name_reset"
    PLAYER_PHOTO_REMOVED = "player_photo_removed"
    REPORT_DISMISSED = "report_dismissed"


class AuditEntry(Base):
    """Who did what. It outlives accounts, so it names a player by id only."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # NULL for a CLI command.
    admin_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("admins.id"))
    action: Mapped[AuditAction]
    subject_id: Mapped[str] = mapped_column(index=True)
    subject_name: Mapped[str]
    note: Mapped[str]
    created_at: Mapped[datetime]
