"""Plain ASGI middleware, which costs far less per request than `@app.middleware("http")`."""

import re
import secrets
import time

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from turnout.clock import Clock
from turnout.error_handlers import build_error_response
from turnout.errors import ApiError, PayloadTooLargeError

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
MAX_JSON_BODY_BYTES = 256 * KILOBYTE
MAX_AVATAR_BYTES = 10 * MEGABYTE
MAX_STANDINGS_FILE_BYTES = MEGABYTE
MULTIPART_OVERHEAD_BYTES = 4 * KILOBYTE
MAX_FILE_BYTES_BY_PATH = {
    re.compile("/me/avatar"): MAX_AVATAR_BYTES,
    re.compile("/events/[^/]+/results/import"): MAX_STANDINGS_FILE_BYTES,
}

logger = structlog.get_logger()


def check_file_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise PayloadTooLargeError(
            f"byte_count={byte_count} exceeds max_bytes={max_bytes}",
            user_message=f"That file is too large. The limit is {max_bytes // MEGABYTE} MB.",
            max_bytes=max_bytes,
        )


def check_body_size(path: str, byte_count: int) -> None:
    if byte_count <= MAX_JSON_BODY_BYTES:
        return
    for pattern, max_bytes in MAX_FILE_BYTES_BY_PATH.items():
        if pattern.fullmatch(path):
            check_file_size(byte_count - MULTIPART_OVERHEAD_BYTES, max_bytes)
            return
    raise PayloadTooLargeError(
        f"byte_count={byte_count} exceeds max_bytes={MAX_JSON_BODY_BYTES}",
        max_bytes=MAX_JSON_BODY_BYTES,
    )


class BodyLimitMiddleware:
    """Rejects an oversized body by its Content-Length, or at the chunk that passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(scope["path"], int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(scope["path"], received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)


def get_default_cache_control(path: str) -> str:
    if path.startswith("/static/fonts/"):
        # Revalidation would show the fallback font for a moment on every page.
        return "max-age=86400"
    # A phone's HTTP cache would keep profiles, tokens and coordinates on disk after sign-out.
    return "no-cache" if path.startswith("/static/") else "no-store"


class RequestContextMiddleware:
    """Adds the common response headers, logs each request and answers unhandled errors."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [
                    *message.get("headers", []),
                    (b"x-request-id", request_id.encode()),
                    (b"x-server-time", self.clock().isoformat(timespec="milliseconds").encode()),
                    (b"x-content-type-options", b"nosniff"),
                ]
                cache_control = get_default_cache_control(scope["path"])
                MutableHeaders(scope=message).setdefault("cache-control", cache_control)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("unhandled_error")
            if status_code is None:
                error = ApiError("unhandled error", request_id=request_id)
                await build_error_response(Request(scope), error)(scope, receive, send_with_headers)
        # Only the route template is logged: a path can hold a token, a query string coordinates.
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
