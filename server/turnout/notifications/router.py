from typing import Annotated

from fastapi import APIRouter, Query

from turnout.auth.dependencies import CurrentUser
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.notifications import service
from turnout.notifications.live_socket import serve_socket
from turnout.schemas.common import PageQuery
from turnout.schemas.notifications import NotificationPage, NotificationReadRequest

router = APIRouter(tags=["notifications"])
router.add_api_websocket_route("/live", serve_socket)


@router.get("/me/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> NotificationPage:
    """List the caller's notifications, newest first."""
    return await service.list_notifications(session, user.id, query)


@router.post("/me/notifications/read", status_code=204)
async def mark_notifications_read(
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
    body: NotificationReadRequest | None = None,
) -> None:
    await service.mark_notifications_read(session, user.id, body.latest_id if body else None, now)
