"""Converts every failure to the API's error body, or to an error page for a browser."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, JSONResponse
from pydantic.alias_generators import to_camel, to_snake
from starlette.exceptions import HTTPException

from turnout.errors import ApiError, InvalidInputError, NotFoundError
from turnout.schemas.common import ErrorResponse
from turnout.templating import render_page

# Keys are Pydantic error types; the placeholders come from the error's `ctx`.
VALIDATION_MESSAGES = {
    "missing": "{label} is required.",
    "null_value": "{label} is required.",
    "blank_text": "{label} can't be empty.",
    "invalid_character": "{label} contains a character that can't be used.",
    "json_invalid": "The request couldn't be read.",
    "too_short": "{label} is too short (at least {min_length}).",
    "too_long": "{label} is too long (at most {max_length}).",
    "string_too_short": "{label} is too short (at least {min_length}).",
    "string_too_long": "{label} is too long (at most {max_length}).",
    "greater_than": "{label} must be more than {gt}.",
    "greater_than_equal": "{label} must be at least {ge}.",
    "less_than_equal": "{label} must be at most {le}.",
    "user_message": "{user_message}",
}


def is_page_request(request: Request) -> bool:
    """An API route never counts, because some HTTP clients ask for HTML by default."""
    route = request.scope.get("route")
    is_api_route = getattr(route, "response_class", HTMLResponse) is not HTMLResponse
    return not is_api_route and request.headers.get("accept", "").startswith("text/html")


def build_error_response(request: Request, error: ApiError) -> Response:
    if is_page_request(request):
        response = render_page("error.html", error.status_code, error=error)
        response.headers.update(error.headers)
        return response
    body = ErrorResponse(
        code=error.code,
        message=error.user_message,
        details={to_camel(name): value for name, value in error.details.items()},
    )
    return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)


def format_validation_message(error: Mapping[str, Any]) -> str:
    field_name = next(part for part in reversed(error["loc"]) if isinstance(part, str))
    label = to_snake(field_name).replace("_", " ").capitalize()
    template = VALIDATION_MESSAGES.get(error["type"], "{label} isn't valid.")
    return template.format(label=label, **error.get("ctx", {}))


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return build_error_response(request, error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    # The rejected input is not echoed: it can be a password, or text that is not valid UTF-8.
    fields = [
        {
            "name": ".".join(map(str, field_error["loc"][1:] or field_error["loc"])),
            "type": field_error["type"],
            "message": format_validation_message(field_error),
        }
        for field_error in error.errors()
    ]
    return build_error_response(
        request,
        InvalidInputError("validation failed", user_message=fields[0]["message"], fields=fields),
    )


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    """Handle the framework's own errors: unknown routes and bodies that fail to parse."""
    # FastAPI wraps whatever is raised while it reads the body, including the body limit's error.
    if isinstance(error.__cause__, ApiError):
        return build_error_response(request, error.__cause__)
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return build_error_response(
            request,
            InvalidInputError(error.detail, user_message=VALIDATION_MESSAGES["json_invalid"]),
        )
    if error.status_code == HTTPStatus.NOT_FOUND:
        return build_error_response(request, NotFoundError(error.detail))
    status = HTTPStatus(error.status_code)
    body = ErrorResponse(code=status.name.lower(), message=f"{status.phrase}.", details={})
    return JSONResponse(body.model_dump(), status, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
