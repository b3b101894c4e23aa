from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from turnout.auth.dependencies import require_user
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.dependencies import ClientAddress
from turnout.schemas.events import EventPage
from turnout.schemas.search import LocationResponse, MapStorePage, SearchFilters, SearchQuery
from turnout.search import service
from turnout.search.ip_location import IpLocator

router = APIRouter(tags=["search"], dependencies=[Depends(require_user)])


@router.get("/events", response_model=EventPage)
async def search_events(
    query: Annotated[SearchQuery, Query()], session: DatabaseSession, now: Now
) -> Response:
    """List the matching events of approved stores, by distance and then by start time."""
    content = await service.search_events(session, query, now)
    return Response(content, media_type="application/json")


@router.get("/map/stores", response_model=MapStorePage)
async def search_map_stores(
    filters: Annotated[SearchFilters, Query()], session: DatabaseSession, now: Now
) -> Response:
    content = await service.search_map_stores(session, filters, now)
    return Response(content, media_type="application/json")


@router.get("/location")
async def get_location(request: Request, client_address: ClientAddress) -> LocationResponse:
    """Look up a coarse position from the caller's IP address; `position` is null if unknown."""
    ip_locator: IpLocator = request.app.state.ip_locator
    return LocationResponse(position=ip_locator.locate_address(client_address))
