"""Derives invalid and extreme values for every input of a route from its OpenAPI schemas."""

import base64
import copy
import math
import uuid

from tests.contract.openapi import OPERATIONS_BY_ROUTE, get_body_schema, resolve_schema

# JSON can escape a lone surrogate. In a URL it is invalid UTF-8, which decodes to U+FFFD.
LONE_SURROGATE_TEXT = "lone\ud800surrogate"
FORGED_CURSORS = [
    "%%%",
    *(
        base64.urlsafe_b64encode(payload).decode()
        for payload in (b"\xff\xfe", b"null", b"{}", b"[]", b'[1e999, "\\u0000", {}]', b"[" * 120)
    ),
]
INVALID_VALUES_BY_TYPE = {
    "string": ["nul\x00character"],
    "integer": [math.nan, math.inf, 1.5, "abc"],
    "number": [math.nan, math.inf, -math.inf, "abc"],
    "boolean": ["maybe", 7],
}
EXTREME_VALUES_BY_TYPE = {
    "date-time": ["9999-12-31T23:59:59-12:00", "9999-01-01T00:00:00Z", "0001-01-01T00:00:00+14:00"],
    "uuid": [str(uuid.UUID(int=0))],
    "string": [
        " ",
        "%_\\",
        "'; --",
        "=1+1",
        "ǅ\u0301\u202e🎲",
        "a\r\nb",
        "x" * 5000,
        LONE_SURROGATE_TEXT,
    ],
    "integer": [0, -1, 2**31, 2**63, 10**400],
    "number": [0, 5e-324, 1e308, 10**400],
    "boolean": [True, False],
    "array": [[]],
    "object": [{}],
}


def list_nested_inputs(location, schema):
    schema = resolve_schema(schema)
    yield location, schema
    for name, property_schema in schema.get("properties", {}).items():
        yield from list_nested_inputs((*location, name), property_schema)
    if "items" in schema:
        yield from list_nested_inputs((*location, 0), schema["items"])


def list_inputs(route):
    """Return each input's location, such as ("body", "results", 0, "wins"), and its schema."""
    inputs = []
    for parameter in OPERATIONS_BY_ROUTE[route].get("parameters", []):
        inputs += list_nested_inputs((parameter["in"], parameter["name"]), parameter["schema"])
    if body_schema := get_body_schema(route):
        inputs += list_nested_inputs(("body",), body_schema)
    return inputs


def list_invalid_values(location, schema):
    values = list(INVALID_VALUES_BY_TYPE.get(schema["type"], []))
    if location[0] == "body":
        values.append(LONE_SURROGATE_TEXT)
        values += [7] if schema["type"] in ("string", "array", "object") else [[]]
        values += [] if schema.get("nullable") else [None]
    if location[-1] == "cursor":
        values += FORGED_CURSORS
    if schema.get("format") == "date-time":
        values += ["2027-03-04T12:00:00", "2027-02-30T12:00:00Z"]
    if "maxLength" in schema:
        values.append("x" * (schema["maxLength"] + 1))
    if "maximum" in schema:
        values += [int(schema["maximum"]) + 1, 10**30]
    if "minimum" in schema:
        values.append(int(schema["minimum"]) - 1)
    if "enum" in schema:
        values.append("unlisted")
    return values


def list_extreme_values(schema):
    """Return values that a route may accept or reject, but must survive."""
    values = EXTREME_VALUES_BY_TYPE.get(
        schema.get("format"), EXTREME_VALUES_BY_TYPE[schema["type"]]
    )
    bounds = [int(schema[keyword]) for keyword in ("minimum", "maximum") if keyword in schema]
    return schema.get("enum", values + bounds)


def replace_value(container, location, value):
    """Return a copy of `container` with `value` at `location`."""
    key, *remaining_keys = location
    result = copy.copy(container or ([None] if key == 0 else {}))
    child = result[0] if key == 0 else result.get(key)
    result[key] = replace_value(child, remaining_keys, value) if remaining_keys else value
    return result
