"""Game totals and badges, which `recompute_progression` derives from finalized results."""

import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base


class GameTotal(Base):
    """A player's XP in one game."""

    __tablename__ = "game_totals"
    __table_args__ = (
        Index(None, "home_store_id", "game_id", postgresql_include=["xp", "user_id"]),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    game_id: Mapped[str] = mapped_column(ForeignKey("games.id"), primary_key=True)
    # The same on all rows of a player, so that a rank is read from this table's index alone.
    home_store_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stores.id"))
    xp: Mapped[int]


class UserBadge(Base):
    __tablename__ = "user_badges"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    badge_id: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("events.id"), index=True)
    earned_at: Mapped[datetime]


class SeenBadge(Base):
    """A badge that the app has celebrated. Unlike UserBadge, it outlives a reopened event."""

    __tablename__ = "seen_badges"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    badge_id: Mapped[str] = mapped_column(primary_key=True)
