import asyncio
from uuid import UUID

import pytest

from turnout.rounds.coalescing import LoadCoalescer

KEY = UUID(int=1)
OTHER_KEY = UUID(int=2)


class CountingLoader:
    """Each load yields to the event loop once and returns its own number."""

    def __init__(self):
        self.load_count = 0

    async def __call__(self):
        self.load_count += 1
        load_number = self.load_count
        await asyncio.sleep(0)
        return load_number


@pytest.fixture
def coalescer():
    return LoadCoalescer()


@pytest.fixture
def loader():
    return CountingLoader()


async def test_callers_that_arrive_during_a_load_share_the_next_one(coalescer, loader):
    values = await asyncio.gather(*(coalescer.get_value(KEY, loader) for _ in range(4)))

    assert values == [1, 2, 2, 2]


async def test_keys_do_not_share_a_load(coalescer, loader):
    keys = [KEY, KEY, OTHER_KEY, OTHER_KEY]

    values = await asyncio.gather(*(coalescer.get_value(key, loader) for key in keys))

    assert sorted(values) == [1, 2, 3, 4]


async def test_failed_load_affects_only_its_caller(coalescer, loader):
    error = OSError("connection lost")

    async def raise_error():
        raise error

    calls = (coalescer.get_value(KEY, load) for load in (loader, raise_error, loader))

    assert await asyncio.gather(*calls, return_exceptions=True) == [1, error, 2]


async def test_value_is_released_when_the_last_caller_returns(coalescer, loader):
    await coalescer.get_value(KEY, loader)

    assert len(coalescer.queues) == 0
