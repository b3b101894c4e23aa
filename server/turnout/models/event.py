import enum
import uuid
from datetime import datetime, timedelta

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, literal_column, text
from sqlalchemy.orm import Mapped, aliased, mapped_column

from turnout.models.base import Base, UuidPrimaryKey
from turnout.models.search_text import create_search_text_column

MIN_CAPACITY = 2
MAX_CAPACITY = 512
MAX_FEE_CENTS = 50_000
MAX_EVENT_DURATION = timedelta(days=7)
# Check-in and "Start event" open this long before `starts_at`.
CHECK_IN_LEAD_TIME = timedelta(hours=2)


class EventState(enum.StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    IN_PROGRESS = "in_progress"
    FINALIZED = "finalized"
    CANCELLED = "cancelled"


ACTIVE_EVENT_STATES = (EventState.PUBLISHED, EventState.IN_PROGRESS)
UNSTARTED_EVENT_STATES = (EventState.DRAFT, EventState.PUBLISHED)


class Event(Base):
    """A tournament. Its position, time zone and currency are those of its store."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint(f"capacity BETWEEN {MIN_CAPACITY} AND {MAX_CAPACITY}", name="capacity"),
        CheckConstraint(f"fee_cents BETWEEN 0 AND {MAX_FEE_CENTS}", name="fee_cents"),
        CheckConstraint("registered_count BETWEEN 0 AND capacity", name="registered_count"),
        CheckConstraint("waitlist_count >= 0", name="waitlist_count"),
        CheckConstraint("ends_at > starts_at", name="ends_at"),
        Index(
            "ix_events_active",
            "store_id",
            "starts_at",
            "id",
            # Lets the map count a store's events without reading the table.
            postgresql_include=["ends_at", "game_id"],
            postgresql_where=text("state IN ('published', 'in_progress')"),
        ),
        Index(None, "store_id", "state", "starts_at", "id"),
        Index(None, "series_id", postgresql_where=text("series_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    store_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stores.id"))
    game_id: Mapped[str] = mapped_column(ForeignKey("games.id"))
    # Shared by the occurrences of a repeated event.
    series_id: Mapped[uuid.UUID | None]
    title: Mapped[str]
    format: Mapped[str]
    description: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    capacity: Mapped[int]
    fee_cents: Mapped[int]
    state: Mapped[EventState] = mapped_column(default=EventState.DRAFT)
    # Number of `registered` and `checked_in` registrations.
    registered_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # Number of `waitlisted` registrations.
    waitlist_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # Incremented by each edit and by cancellation; the iCalendar SEQUENCE.
    details_revision: Mapped[int] = mapped_column(default=0, server_default="0")
    # Incremented by each save of the results; detects a save from another device.
    results_revision: Mapped[int] = mapped_column(default=0, server_default="0")
    created_at: Mapped[datetime]
    finalized_at: Mapped[datetime | None]
    search_text: Mapped[str] = create_search_text_column("title")


# Literals, not bind parameters: a generic plan cannot use a partial index otherwise.
IS_EVENT_ACTIVE = Event.state.in_([literal_column(f"'{state}'") for state in ACTIVE_EVENT_STATES])

LaterEvent = aliased(Event)
IS_LATER_OCCURRENCE = and_(
    LaterEvent.series_id == Event.series_id,
    LaterEvent.starts_at > Event.starts_at,
    LaterEvent.state.in_(UNSTARTED_EVENT_STATES),
)
