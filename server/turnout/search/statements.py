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
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from turnout.models.event import Event
from turnout.models.game import Game
from turnout.models.search_text import normalize_search_text
from turnout.models.store import IS_STORE_APPROVED, Store
from turnout.search.area import IS_STORE_IN_AREA, STORE_DISTANCE_KM
from turnout.search.event_queries import build_summary_columns, build_upcoming_condition

INSTANT_TYPE = DateTime(timezone=True)


def build_nearby_stores(parameter_names: frozenset[str]) -> Subquery:
    distance_km = STORE_DISTANCE_KM.label("distance_km")
    statement = select(Store.__table__, distance_km).where(IS_STORE_APPROVED, IS_STORE_IN_AREA)
    if "store_id" in parameter_names:
        statement = statement.where(Store.id == bindparam("store_id"))
    return statement.order_by(distance_km).subquery("nearby_stores")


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


@cache
def build_event_search(parameter_names: frozenset[str]) -> Select[*tuple[Any, ...]]:
    stores = build_nearby_stores(parameter_names)
    store_events = (
        select(Event)
        .where(*build_event_conditions(stores, parameter_names))
        .order_by(Event.starts_at, Event.id)
        # LIMIT NULL means no limit.
        .limit(bindparam("per_store_limit", type_=Integer))
        .lateral("store_events")
    )
    store = aliased(Store, stores)
    event = aliased(Event, store_events)
    sort_key = (stores.c.distance_km, event.starts_at, event.id)
    statement = (
        select(*build_summary_columns(event, store), stores.c.distance_km)
        .join_from(store, event, true())
        .join(Game, Game.id == event.game_id)
        .order_by(*sort_key)
        .limit(bindparam("row_limit", type_=Integer))
    )
    if "cursor_id" in parameter_names:
        cursor_key = tuple_(
            bindparam("cursor_distance_km", type_=Double),
            bindparam("cursor_starts_at", type_=INSTANT_TYPE),
            bindparam("cursor_id", type_=Uuid),
        )
        statement = statement.where(
            # Skips the stores of earlier pages without reading their events.
            stores.c.distance_km >= bindparam("cursor_distance_km"),
            tuple_(*sort_key) > cursor_key,
        )
    return statement


@cache
def build_map_store_search(parameter_names: frozenset[str]) -> Select[*tuple[Any, ...]]:
    stores = build_nearby_stores(parameter_names)
    conditions = build_event_conditions(stores, parameter_names)
    event_count = select(func.count()).select_from(Event).where(*conditions).label("event_count")
    next_event = (
        select(Event.game_id)
        .where(*conditions)
        .order_by(Event.starts_at, Event.id)
        .limit(literal_column("1"))
        .lateral("next_event")
    )
    return (
        select(
            stores.c.id.label("store_id"),
            stores.c.name,
            stores.c.lat,
            stores.c.lng,
            event_count,
            Game.category,
        )
        .join_from(stores, next_event, true())
        .join(Game, Game.id == next_event.c.game_id)
        .order_by(stores.c.distance_km, stores.c.id)
    )
