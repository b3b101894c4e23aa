from datetime import datetime
from typing import Any

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.schemas.search import SearchCursor, SearchFilters, SearchQuery
from turnout.search.area import build_area_parameters
from turnout.search.json_rendering import render_page
from turnout.search.statements import build_event_search, build_map_store_search

OPTIONAL_FILTER_NAMES = ("games", "categories", "range_end", "search_text", "store_id")


def build_filter_parameters(filters: SearchFilters, now: datetime) -> dict[str, Any]:
    """Return the bind parameters of `filters`, leaving out the optional filters that are empty."""
    return {
        **build_area_parameters(filters.lat, filters.lng, filters.radius_km),
        "range_start": max(filters.range_start or now, now),
        **{name: value for name in OPTIONAL_FILTER_NAMES if (value := getattr(filters, name))},
    }


def prepare_event_search(
    query: SearchQuery, now: datetime
) -> tuple[Select[*tuple[Any, ...]], dict[str, Any]]:
    parameters = build_filter_parameters(query, now)
    parameters |= {"per_store_limit": query.per_store_limit, "page_size": query.limit}
    if query.cursor is not None:
        parameters |= {f"cursor_{name}": value for name, value in SearchCursor.decode(query.cursor)}
    return build_event_search(frozenset(parameters)), parameters


async def search_events(session: AsyncSession, query: SearchQuery, now: datetime) -> str:
    """Return the JSON of an EventPage."""
    connection = await session.connection()
    result = await connection.execute(*prepare_event_search(query, now))
    page = result.one()
    next_cursor = SearchCursor(**page._mapping).encode() if page.has_next_page else None
    return render_page(page.items_json, next_cursor)


async def search_map_stores(session: AsyncSession, filters: SearchFilters, now: datetime) -> str:
    """Return the JSON of a MapStorePage."""
    parameters = build_filter_parameters(filters, now)
    connection = await session.connection()
    result = await connection.execute(build_map_store_search(frozenset(parameters)), parameters)
    return render_page(result.scalar_one())
