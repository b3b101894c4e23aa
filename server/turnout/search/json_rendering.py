"""Renders search results as JSON in PostgreSQL.

Decoding, validating and serializing a page in Python takes longer than the rest of the request.
The keys come from the response schemas, so each shape is still declared once.
"""

import json
from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
)

from turnout.schemas.common import ApiModel


def quote_constant(constant: str) -> ColumnElement[str]:
    """Return a SQL literal, so that `constant` is not bound again on every request."""
    return literal_column(f"'{constant}'", Text)


def format_instant(instant: SQLColumnExpression[datetime]) -> ColumnElement[str]:
    """Format as Pydantic does: in UTC, with microseconds unless they are zero."""
    utc_time = func.timezone(literal_column("INTERVAL '0'"), instant)
    text = func.to_char(utc_time, quote_constant('YYYY-MM-DD"T"HH24:MI:SS.US"Z"'))
    return func.replace(text, quote_constant(".000000"), quote_constant(""))


def build_json_object(
    schema: type[ApiModel], source: object, **overrides: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Take each field of `schema` from `overrides`, or else from that attribute of `source`."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, field in schema.model_fields.items():
        value = overrides[name] if name in overrides else getattr(source, name)
        arguments.append(quote_constant(field.alias or name))
        arguments.append(format_instant(value) if field.annotation is datetime else value)
    return func.json_build_object(*arguments)


def build_items_column(json_array: ColumnElement[Any]) -> Label[str]:
    # As text, because the driver would parse a json value. An aggregate of no rows is NULL.
    return func.coalesce(cast(json_array, Text), quote_constant("[]")).label("items_json")


def render_page(items_json: str, next_cursor: str | None = None) -> str:
    return f'{{"items":{items_json},"nextCursor":{json.dumps(next_cursor)}}}'
