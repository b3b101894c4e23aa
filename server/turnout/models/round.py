import base64
import secrets
import uuid
from datetime import datetime
from typing import TypedDict

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Integer, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from turnout.models.base import Base, UuidPrimaryKey
from turnout.models.round_format import MatchStatus, PairingSystem, RoundStage, ScoringPreset


def generate_seed() -> int:
    return secrets.randbits(31)


def generate_display_token() -> str:
    """Return 80 random bits as 16 lower-case characters, which a TV remote can type."""
    return base64.b32encode(secrets.token_bytes(10)).decode().lower()


class RoundSettings(Base):
    """Exists only for an event that Turnout pairs."""

    __tablename__ = "round_settings"

    event_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    pairing_system: Mapped[PairingSystem]
    scoring_preset: Mapped[ScoringPreset]
    round_count: Mapped[int]
    round_duration_minutes: Mapped[int]
    top_cut_size: Mapped[int]
    seed: Mapped[int] = mapped_column(default=generate_seed)
    display_token: Mapped[str] = mapped_column(default=generate_display_token, unique=True)
    # Whether the event's saved results came from the rounds, and so must follow a correction.
    has_filled_results: Mapped[bool] = mapped_column(default=False)

    def copy_for_event(self, event_id: uuid.UUID) -> "RoundSettings":
        """Return the same format with its own seed and display token."""
        return RoundSettings(
            event_id=event_id,
            pairing_system=self.pairing_system,
            scoring_preset=self.scoring_preset,
            round_count=self.round_count,
            round_duration_minutes=self.round_duration_minutes,
            top_cut_size=self.top_cut_size,
        )


class PlayerReport(TypedDict):
    # The reporting player's index in `Match.registration_ids`.
    seat_index: int
    scores: list[int]
    drawn_game_count: int


class Match(Base):
    """One table of one round. A match with one player is a bye."""

    __tablename__ = "matches"
    __table_args__ = (
        ForeignKeyConstraint(
            ["event_id", "round_number"],
            ["rounds.event_id", "rounds.round_number"],
            ondelete="CASCADE",
        ),
        UniqueConstraint("event_id", "round_number", "table_number"),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[uuid.UUID]
    round_number: Mapped[int]
    table_number: Mapped[int]
    registration_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[MatchStatus]
    # In the order of `registration_ids`; empty while the match is pending.
    scores: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    drawn_game_count: Mapped[int] = mapped_column(default=0)
    reports: Mapped[list[PlayerReport]] = mapped_column(JSONB, default=list)

    @property
    def is_bye(self) -> bool:
        return len(self.registration_ids) == 1

    @property
    def is_decided(self) -> bool:
        return self.status in (MatchStatus.REPORTED, MatchStatus.CONFIRMED)


class Round(Base):
    __tablename__ = "rounds"

    event_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("round_settings.event_id"), primary_key=True
    )
    round_number: Mapped[int] = mapped_column(primary_key=True)
    stage: Mapped[RoundStage]
    # Exactly one of these two is set.
    ends_at: Mapped[datetime | None]
    paused_remaining_seconds: Mapped[int | None]

    # Joined, so that a read outside a transaction never sees a round without its matches.
    matches: Mapped[list[Match]] = relationship(
        lazy="joined", order_by=Match.table_number, cascade="all, delete-orphan"
    )

    @property
    def is_paused(self) -> bool:
        return self.ends_at is None


class DroppedPlayer(Base):
    """A player who is paired no more, but keeps their record and gets a placement."""

    __tablename__ = "dropped_players"

    event_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("round_settings.event_id", ondelete="CASCADE"), primary_key=True
    )
    registration_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("registrations.id"), primary_key=True
    )
