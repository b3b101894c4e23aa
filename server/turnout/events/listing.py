"""One store's events: the organizer's dashboard and the store page for players."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, asc, desc, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.event import IS_EVENT_ACTIVE, Event, EventState
from turnout.schemas.common import PageQuery
from turnout.schemas.events import (
    DashboardPage,
    DashboardQuery,
    EventCounts,
    EventCursor,
    EventPage,
)
from turnout.search.event_queries import (
    SELECT_EVENT_DETAILS,
    SELECT_EVENT_SUMMARIES,
    Statement,
    build_upcoming_condition,
)

# An event that is not finalized this long after its end is overdue.
OVERDUE_DELAY = timedelta(hours=12)
CLOSED_EVENT_STATES = {EventState.FINALIZED, EventState.CANCELLED}


def paginate_by_start(
    statement: Statement, query: PageQuery, *, is_descending: bool = False
) -> Statement:
    if query.cursor is not None:
        cursor = EventCursor.decode(query.cursor)
        sort_key = tuple_(Event.starts_at, Event.id)
        cursor_key = (cursor.starts_at, cursor.id)
        statement = statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )
    direction = desc if is_descending else asc
    return statement.order_by(direction(Event.starts_at), direction(Event.id)).limit(
        query.limit + 1
    )


def build_overdue_condition(now: datetime) -> ColumnElement[bool]:
    return and_(IS_EVENT_ACTIVE, Event.ends_at < now - OVERDUE_DELAY)


async def count_store_events(
    session: AsyncSession, store_id: uuid.UUID, now: datetime
) -> EventCounts:
    select_count = select(func.count()).where(Event.store_id == store_id)
    result = await session.execute(select_count.add_columns(Event.state).group_by(Event.state))
    overdue_count = await session.scalar(select_count.where(build_overdue_condition(now)))
    return EventCounts(**{state.value: count for count, state in result}, overdue=overdue_count)


async def list_dashboard_events(
    session: AsyncSession, store_id: uuid.UUID, query: DashboardQuery, now: datetime
) -> DashboardPage:
    statement = SELECT_EVENT_DETAILS.where(Event.store_id == store_id, Event.state.in_(query.state))
    if query.is_overdue is not None:
        is_overdue = build_overdue_condition(now)
        statement = statement.where(is_overdue if query.is_overdue else ~is_overdue)
    is_descending = CLOSED_EVENT_STATES.issuperset(query.state)
    result = await session.execute(paginate_by_start(statement, query, is_descending=is_descending))
    rows, next_cursor = EventCursor.split_page(result.all(), query.limit)
    counts = await count_store_events(session, store_id, now)
    return DashboardPage(items=rows, next_cursor=next_cursor, counts=counts)


async def list_upcoming_events(
    session: AsyncSession, store_id: uuid.UUID, query: PageQuery, now: datetime
) -> EventPage:
    statement = SELECT_EVENT_SUMMARIES.where(
        Event.store_id == store_id, build_upcoming_condition(now)
    )
    result = await session.execute(paginate_by_start(statement, query))
    rows, next_cursor = EventCursor.split_page(result.all(), query.limit)
    return EventPage(items=rows, next_cursor=next_cursor)
