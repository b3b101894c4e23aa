import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base


class OutboxMail(Base):
    """A mail that waits for the worker, which deletes the row once it is sent.

    The recipient's address is read from the user at delivery.
    """

    __tablename__ = "outbox_mails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    subject: Mapped[str]
    body: Mapped[str]
    code: Mapped[str | None]
    attachment_filename: Mapped[str | None]
    attachment_media_type: Mapped[str | None]
    attachment_content: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
