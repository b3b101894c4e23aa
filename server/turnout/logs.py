"""JSON logs on standard output, without personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and type of each chained exception.

    The exception's text is omitted, because database, SMTP and validation errors quote values.
    """
    sections = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        stack = "".join(traceback.format_tb(error.__traceback__))
        sections.append(f"{stack}{type(error).__module__}.{type(error).__qualname__}")
        error = error.__cause__
    return "\nCaused by:\n".join(sections)


def is_record_anonymous(record: logging.LogRecord) -> bool:
    """Reject uvicorn's line for each WebSocket, which has the client address and query string."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(log_level: str) -> None:
    """Only the "debug" level logs the text of exceptions, which can hold personal data."""
    exception_renderer = (
        structlog.processors.format_exc_info
        if log_level == "debug"
        else structlog.processors.ExceptionRenderer(format_exception)
    )
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        exception_renderer,
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        logger_factory=structlog.WriteLoggerFactory(),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("uvicorn").handlers = [handler]

    # uvicorn's access log prints query strings, which hold coordinates. RequestContextMiddleware
    # writes the access log instead.
    access_logger = logging.getLogger("uvicorn.access")
    access_logger.handlers = []
    access_logger.propagate = False
    logging.getLogger("uvicorn.error").addFilter(is_record_anonymous)
