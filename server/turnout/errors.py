"""Errors that map to the API's error body, `{code, message, details}`."""

from typing import ClassVar


class ApiError(Exception):
    """Base class of every expected failure.

    A subclass sets `code` and `user_message`. `message` is the technical exception text and is
    never sent. The keyword arguments become `details`, with camelCase keys.
    """

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    user_message = "Something went wrong on our side. Please try again."

    def __init__(self, message: str, *, user_message: str | None = None, **details: object) -> None:
        super().__init__(message)
        self.user_message = user_message or self.user_message
        self.details = details

    @property
    def headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    user_message = "Please sign in again."

    @property
    def headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    user_message = "Your account can't do this."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    user_message = "We couldn't find that."


class EventNotFoundError(NotFoundError):
    code = "event_not_found"
    user_message = "This event is no longer available."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    user_message = "This isn't possible right now."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    user_message = "That's too large to send."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    user_message = "Check what you entered and try again."


class RetryableError(ApiError):
    def __init__(
        self, message: str, *, retry_after_seconds: int, user_message: str | None = None
    ) -> None:
        super().__init__(
            message, user_message=user_message, retry_after_seconds=retry_after_seconds
        )

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.details["retry_after_seconds"])}


class RateLimitedError(RetryableError):
    status_code = 429
    code = "rate_limited"
    user_message = "Too many attempts. Try again later."


class ServiceUnavailableError(RetryableError):
    status_code = 503
    code = "service_unavailable"
    user_message = "Turnout is busy right now. Try again in a moment."
