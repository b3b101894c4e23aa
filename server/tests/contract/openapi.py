"""The routes of the OpenAPI document, each named like "GET /events/{event_id}"."""

from turnout.main import create_api

DOCUMENT = create_api().openapi()
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
ROUTES = list(OPERATIONS_BY_ROUTE)


def resolve_schema(schema):
    """Follow a reference, and replace a union with null by its other member and `nullable`."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        is_nullable = {"type": "null"} in schema["anyOf"]
        return {**resolve_schema(schema["anyOf"][0]), "nullable": is_nullable}
    return schema


def get_body_schema(route, media_type="application/json"):
    content = OPERATIONS_BY_ROUTE[route].get("requestBody", {}).get("content", {})
    return resolve_schema(content[media_type]["schema"]) if media_type in content else None
