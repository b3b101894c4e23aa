"""Lets concurrent callers share the result of one expensive load."""

import asyncio
import uuid
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

Value = TypeVar("Value")


class LoadQueue(Generic[Value]):
    """The callers that are waiting for one key."""

    value: Value

    def __init__(self) -> None:
        self.lock = asyncio.Lock()
        self.caller_count = 0
        # The number of callers that had arrived when the load of `value` started.
        self.served_count = 0


class LoadCoalescer(Generic[Value]):
    """Runs one load at a time per key; the callers that arrive meanwhile share the next one.

    A caller never gets the value of a load that started before its call, so no value is stale, and
    nothing is kept after the last caller returns.
    """

    def __init__(self) -> None:
        self.queues: WeakValueDictionary[uuid.UUID, LoadQueue[Value]] = WeakValueDictionary()

    async def get_value(self, key: uuid.UUID, load_value: Callable[[], Awaitable[Value]]) -> Value:
        queue = self.queues.setdefault(key, LoadQueue())
        queue.caller_count += 1
        caller_number = queue.caller_count
        async with queue.lock:
            if caller_number > queue.served_count:
                caller_count = queue.caller_count
                queue.value = await load_value()
                queue.served_count = caller_count
            return queue.value
