import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Query, status

from turnout.auth.dependencies import (
    CurrentOrganizer,
    CurrentPlayer,
    CurrentStoreOrganizer,
    CurrentUser,
    StoreOrganizer,
)
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.events.listing import list_upcoming_events
from turnout.schemas.common import PageQuery
from turnout.schemas.events import EventPage
from turnout.schemas.stores import (
    StaffInvitationResponse,
    StaffPage,
    StoreCreate,
    StoreMembershipCreate,
    StorePage,
    StoreResponse,
    StoreUpdate,
)
from turnout.stores import follows, invitations, queries, service, staff
from turnout.stores.errors import StoreNotFoundError

router = APIRouter(tags=["stores"])


async def require_store_staff(
    store_id: uuid.UUID, organizer: CurrentStoreOrganizer
) -> StoreOrganizer:
    if organizer.store_id != store_id:
        raise StoreNotFoundError(f"user_id={organizer.id} is not staff of store_id={store_id}")
    return organizer


# An organizer of the store in the route's path.
StoreStaff = Annotated[StoreOrganizer, Depends(require_store_staff)]


@router.post("/stores", status_code=status.HTTP_201_CREATED)
async def create_store(
    body: StoreCreate, organizer: CurrentOrganizer, session: DatabaseSession, now: Now
) -> StoreResponse:
    return await service.create_store(session, organizer.id, body, now)


@router.get("/stores/{store_id}")
async def get_store(
    store_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> StoreResponse:
    return await queries.get_visible_store(session, user.id, store_id, now)


@router.patch("/stores/{store_id}")
async def update_store(
    body: StoreUpdate, organizer: StoreStaff, session: DatabaseSession, now: Now
) -> StoreResponse:
    return await service.update_store(session, organizer, body, now)


@router.get("/stores/{store_id}/events")
async def list_store_events(
    store_id: uuid.UUID,
    query: Annotated[PageQuery, Query()],
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
) -> EventPage:
    """List the store's published and running events that have not ended, soonest first."""
    store = await queries.get_visible_store(session, user.id, store_id, now)
    return await list_upcoming_events(session, store.id, query, now)


@router.put("/stores/{store_id}/follow", status_code=status.HTTP_204_NO_CONTENT)
async def follow_store(
    store_id: uuid.UUID, player: CurrentPlayer, session: DatabaseSession, now: Now
) -> None:
    await follows.follow_store(session, player.id, store_id, now)


@router.delete("/stores/{store_id}/follow", status_code=status.HTTP_204_NO_CONTENT)
async def unfollow_store(
    store_id: uuid.UUID, player: CurrentPlayer, session: DatabaseSession
) -> None:
    await follows.unfollow_store(session, player.id, store_id)


@router.get("/me/followed-stores")
async def list_followed_stores(
    query: Annotated[PageQuery, Query()], player: CurrentPlayer, session: DatabaseSession, now: Now
) -> StorePage:
    return await follows.list_followed_stores(session, player.id, query, now)


@router.get("/stores/{store_id}/staff")
async def list_staff(organizer: StoreStaff, session: DatabaseSession) -> StaffPage:
    return StaffPage(items=await staff.list_staff(session, organizer.store_id))


@router.delete("/stores/{store_id}/staff/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_staff_member(
    user_id: uuid.UUID, organizer: StoreStaff, session: DatabaseSession
) -> None:
    await staff.remove_staff_member(session, organizer, user_id)


@router.post("/stores/{store_id}/invitations", status_code=status.HTTP_201_CREATED)
async def create_invitation(
    organizer: StoreStaff, session: DatabaseSession, now: Now
) -> StaffInvitationResponse:
    return await invitations.create_invitation(session, organizer, now)


@router.post("/me/store-membership")
async def accept_invitation(
    body: StoreMembershipCreate, organizer: CurrentOrganizer, session: DatabaseSession, now: Now
) -> StoreResponse:
    return await invitations.accept_invitation(session, organizer.id, body.code, now)
