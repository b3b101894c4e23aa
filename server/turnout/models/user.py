import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, Text, case, func, text, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base, UuidPrimaryKey

DELETED_PLAYER_NAME = "Deleted player"
UNNAMED_PLAYER_NAME = "New player"


class UserRole(enum.StrEnum):
    PLAYER = "player"
    ORGANIZER = "organizer"


class User(Base):
    """An account. Deletion erases the personal columns and keeps the row for past results."""

    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that erasing an email is not a key update, which would wait for every
        # transaction that references the user.
        Index("uq_users_email", "email", unique=True, postgresql_where=text("email IS NOT NULL")),
        Index(None, "store_id", postgresql_where=text("store_id IS NOT NULL")),
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # The authentication subject, in lower case.
    email: Mapped[str | None]
    email_confirmed_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    role: Mapped[UserRole]
    display_name: Mapped[str | None]
    # A copy of avatars.id, so that lists of players need no join.
    avatar_id: Mapped[uuid.UUID | None]
    favourite_games: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    store_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("stores.id", use_alter=True))
    xp: Mapped[int] = mapped_column(server_default="0")
    level: Mapped[int] = mapped_column(server_default="1")
    remind_24h: Mapped[bool] = mapped_column(server_default=true())
    remind_2h: Mapped[bool] = mapped_column(server_default=true())
    push_token: Mapped[str | None]
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]


class Avatar(Base):
    """A 512 px JPEG. Each upload gets a new id, so clients can cache its URL."""

    __tablename__ = "avatars"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    content: Mapped[bytes]


# The name that other people see, as a SQL expression. It is never NULL.
PUBLIC_DISPLAY_NAME = case(
    (User.deletion_requested_at.is_not(None), DELETED_PLAYER_NAME),
    else_=func.coalesce(User.display_name, UNNAMED_PLAYER_NAME),
)
