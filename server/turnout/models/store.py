import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base, UuidPrimaryKey
from turnout.models.search_text import create_search_text_column


class StoreStatus(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    SUSPENDED = "suspended"


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        Index("ix_stores_position", text("point(lng, lat)"), postgresql_using="gist"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    hours: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    status: Mapped[StoreStatus] = mapped_column(default=StoreStatus.PENDING)
    # NULL once the last organizer has deleted their account.
    owner_user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    search_text: Mapped[str] = create_search_text_column("name")


# A literal, not a bind parameter: the cached generic plan then has the right row estimate.
IS_STORE_APPROVED = Store.status == literal_column("'approved'")


class StaffTenure(Base):
    """When an organizer joined the store in `users.store_id`; decides who inherits the store."""

    __tablename__ = "staff_tenures"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    joined_at: Mapped[datetime]


class StaffInvitation(Base):
    """A single-use code; accepting it deletes the row."""

    __tablename__ = "staff_invitations"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    store_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    expires_at: Mapped[datetime]


class StoreFollow(Base):
    __tablename__ = "store_follows"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    store_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("stores.id"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
