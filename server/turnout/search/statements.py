"""The SQL of nearby search, built once for each combination of optional filters.

The position index selects the stores, which are sorted by distance. A lateral join then reads the
events of one store after another, so a page stops at the store that fills it.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    or_,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from turnout.models.event import Event
from turnout.models.game import Game
from turnout.models.search_text import normalize_search_text
from turnout.models.store import IS_STORE_APPROVED, Store
from turnout.schemas.events import EventSummary
from turnout.schemas.games import GameSummary
from turnout.schemas.search import MapStore
from turnout.schemas.stores import StoreSummary
from turnout.search.area import IS_STORE_IN_AREA, STORE_DISTANCE_KM
from turnout.search.event_queries import build_upcoming_condition
from turnout.search.json_rendering import build_items_column, build_json_object

INSTANT_TYPE = DateTime(timezone=True)
PAGE_SIZE = bindparam("page_size", type_=Integer)


def build_nearby_stores(parameter_names: frozenset[str]) -> Subquery:
    distance_km = STORE_DISTANCE_KM.label("distance_km")
    statement = select(Store.__table__, distance_km).where(IS_STORE_APPROVED, IS_STORE_IN_AREA)
    if "store_id" in parameter_names:
        statement = statement.where(Store.id == bindparam("store_id"))
    return statement.order_by(distance_km).subquery("nearby_stores")


def select_game_value(
    value: SQLColumnExpression[Any], game_id: ColumnElement[str]
) -> ColumnElement[Any]:
    # A subquery, because a hash join would lose the distance order and read every store's events.
    # The table is too small for an index scan; the limit stops the scan at the match.
    statement = select(value).where(Game.id == game_id).limit(literal_column("1"))
    return statement.correlate_except(Game).scalar_subquery()


def build_game_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match events whose game meets `condition`, which is evaluated once and not per event."""
    game_ids = select(Game.id).where(condition).correlate(None).scalar_subquery()
    return Event.game_id == any_(func.array(game_ids))


def build_text_condition(stores: Subquery) -> ColumnElement[bool]:
    text = select(normalize_search_text(bindparam("search_text", type_=Text))).scalar_subquery()
    return or_(
        func.strpos(stores.c.search_text, text) > 0,
        func.strpos(Event.search_text, text) > 0,
        build_game_condition(func.strpos(Game.search_text, text) > 0),
    )


def build_event_conditions(
    stores: Subquery, parameter_names: frozenset[str]
) -> list[ColumnElement[bool]]:
    optional_conditions = {
        "range_end": Event.starts_at < bindparam("range_end"),
        "games": Event.game_id == any_(bindparam("games", type_=ARRAY(Text))),
        "categories": build_game_condition(
            Game.category == any_(bindparam("categories", type_=ARRAY(Text)))
        ),
        "search_text": build_text_condition(stores),
    }
    return [
        Event.store_id == stores.c.id,
        build_upcoming_condition(bindparam("range_start", type_=INSTANT_TYPE)),
        *(condition for name, condition in optional_conditions.items() if name in parameter_names),
    ]


def build_page_rows(parameter_names: frozenset[str]) -> Subquery:
    """Select the item and sort key of the page's events, and of one more if there is one."""
    stores = build_nearby_stores(parameter_names)
    store_events = (
        select(Event)
        .where(*build_event_conditions(stores, parameter_names))
        .order_by(Event.starts_at, Event.id)
        # LIMIT NULL means no limit.
        .limit(bindparam("per_store_limit", type_=Integer))
        .lateral("store_events")
    )
    store, event = stores.c, store_events.c
    item = build_json_object(
        EventSummary,
        event,
        currency=store.currency,
        lat=store.lat,
        lng=store.lng,
        store=build_json_object(StoreSummary, store),
        game=select_game_value(build_json_object(GameSummary, Game), event.game_id),
    )
    sort_key = (store.distance_km, event.starts_at, event.id)
    statement = (
        select(item.label("item"), *sort_key)
        .join_from(stores, store_events, true())
        .order_by(*sort_key)
        .limit(PAGE_SIZE + 1)
    )
    if "cursor_id" in parameter_names:
        cursor_key = tuple_(
            bindparam("cursor_distance_km", type_=Double),
            bindparam("cursor_starts_at", type_=INSTANT_TYPE),
            bindparam("cursor_id", type_=Uuid),
        )
        statement = statement.where(
            # Skips the stores of earlier pages without reading their events.
            store.distance_km >= bindparam("cursor_distance_km"),
            tuple_(*sort_key) > cursor_key,
        )
    return statement.subquery("page_rows")


@cache
def build_event_search(parameter_names: frozenset[str]) -> Select[*tuple[Any, ...]]:
    """Select one row: the page's items, and the sort key of its last item for the next cursor."""
    item, *sort_key = build_page_rows(parameter_names).columns

    def aggregate_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
        return func.array_agg(aggregate_order_by(column, *sort_key))

    return select(
        build_items_column(func.array_to_json(aggregate_column(item)[1:PAGE_SIZE])),
        (func.count() > PAGE_SIZE).label("has_next_page"),
        *(aggregate_column(column)[PAGE_SIZE].label(column.name) for column in sort_key),
    )


@cache
def build_map_store_search(parameter_names: frozenset[str]) -> Select[*tuple[Any, ...]]:
    stores = build_nearby_stores(parameter_names)
    conditions = build_event_conditions(stores, parameter_names)
    event_count = select(func.count()).select_from(Event).where(*conditions).scalar_subquery()
    next_event = (
        select(Event.game_id)
        .where(*conditions)
        .order_by(Event.starts_at, Event.id)
        .limit(literal_column("1"))
        .lateral("next_event")
    )
    item = build_json_object(
        MapStore,
        stores.c,
        store_id=stores.c.id,
        event_count=event_count,
        category=select_game_value(Game.category, next_event.c.game_id),
    )
    items = func.json_agg(item).aggregate_order_by(stores.c.distance_km, stores.c.id)
    return select(build_items_column(items)).join_from(stores, next_event, true())
