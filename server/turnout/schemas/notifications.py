import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from turnout.models.notification import NotificationType
from turnout.schemas.common import ApiModel, Page

MAX_SUBSCRIBED_EVENT_COUNT = 200


class NotificationResponse(ApiModel):
    id: uuid.UUID
    type: NotificationType
    title: str
    body: str
    event_id: uuid.UUID | None
    store_id: uuid.UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class NotificationReadRequest(ApiModel):
    # The newest notification that the user saw; later ones stay unread. Omit it to mark all.
    latest_id: uuid.UUID | None = None


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    token: str


class SubscribeMessage(ApiModel):
    type: Literal["subscribe"]
    event_ids: list[uuid.UUID] = Field(max_length=MAX_SUBSCRIBED_EVENT_COUNT)
