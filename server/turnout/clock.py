"""The injected clock. Routes read it once through `Now` and pass the value to services."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


Now = Annotated[datetime, Depends(get_request_time)]
