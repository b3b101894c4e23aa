import asyncio
import threading
from contextlib import asynccontextmanager

import pytest

from dev.processes import wait_until
from tests.auth.requests import sign_in
from tests.factories.accounts import PASSWORD
from tests.support import BCRYPT_ROUNDS
from turnout.auth import passwords
from turnout.auth.limits import SIGN_IN_ACCOUNT_LIMIT
from turnout.auth.passwords import MAX_PENDING_ITERATION_COUNT, hash_password, hashing_queue
from turnout.errors import ServiceUnavailableError


@asynccontextmanager
async def fill_hashing_queue():
    async def is_job_pending():
        return hashing_queue.pending_iteration_count > 0

    is_released = threading.Event()
    rounds = MAX_PENDING_ITERATION_COUNT.bit_length()
    task = asyncio.create_task(hashing_queue.run_job(is_released.wait, rounds))
    try:
        await wait_until(is_job_pending)
        yield
    finally:
        is_released.set()
        await task


async def test_full_queue_refuses_a_job():
    async with fill_hashing_queue():
        with pytest.raises(ServiceUnavailableError):
            await hash_password(PASSWORD, BCRYPT_ROUNDS)


async def test_slow_job_is_refused_after_the_timeout(monkeypatch):
    monkeypatch.setattr(passwords, "JOB_TIMEOUT_SECONDS", 0)
    is_released = threading.Event()

    try:
        with pytest.raises(ServiceUnavailableError, match="timeout"):
            await hashing_queue.run_job(is_released.wait, BCRYPT_ROUNDS)
    finally:
        is_released.set()


async def test_sign_in_gets_503_while_the_queue_is_full(client, player):
    async with fill_hashing_queue():
        response = await sign_in(client, player.email)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "4")


async def test_refused_sign_ins_do_not_count_against_the_account(client, player):
    async with fill_hashing_queue():
        for _ in range(SIGN_IN_ACCOUNT_LIMIT.max_attempt_count):
            await sign_in(client, player.email)

    assert (await sign_in(client, player.email)).status_code == 200
