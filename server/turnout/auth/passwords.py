"""bcrypt, off the event loop and behind a bounded queue."""

import asyncio
import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import TypeVar

from passlib.hash import bcrypt

from turnout.errors import ServiceUnavailableError

T = TypeVar("T")

# Half of the cores, so that a burst of sign-ins leaves CPU time for other requests.
THREAD_COUNT = max(1, (os.cpu_count() or 1) // 2)
# A hash is 2**rounds iterations, and 2**12 take about 0.25 seconds: 4 seconds of work per thread.
MAX_PENDING_ITERATION_COUNT = THREAD_COUNT * 16 * 2**12
# For a process that is short of CPU. The app gives up after 10 seconds.
JOB_TIMEOUT_SECONDS = 7
RETRY_AFTER_SECONDS = 4


class HashingQueue:
    def __init__(self) -> None:
        self.executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="bcrypt")
        self.pending_iteration_count = 0

    async def check_capacity(self) -> None:
        """Also a route's first dependency, so that a rejection counts against no rate limit."""
        if self.pending_iteration_count >= MAX_PENDING_ITERATION_COUNT:
            raise ServiceUnavailableError(
                f"bcrypt queue is full at pending_iteration_count={self.pending_iteration_count}",
                retry_after_seconds=RETRY_AFTER_SECONDS,
            )

    async def run_job(self, job: Callable[[], T], rounds: int) -> T:
        await self.check_capacity()
        self.pending_iteration_count += 2**rounds
        try:
            async with asyncio.timeout(JOB_TIMEOUT_SECONDS):
                return await asyncio.get_running_loop().run_in_executor(self.executor, job)
        except TimeoutError as error:
            raise ServiceUnavailableError(
                f"bcrypt job exceeded timeout={JOB_TIMEOUT_SECONDS}s",
                retry_after_seconds=RETRY_AFTER_SECONDS,
            ) from error
        finally:
            self.pending_iteration_count -= 2**rounds


hashing_queue = HashingQueue()


async def hash_password(password: str, rounds: int) -> str:
    return await hashing_queue.run_job(partial(bcrypt.using(rounds=rounds).hash, password), rounds)


async def verify_password(password: str, password_hash: str | None, rounds: int) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that timing does not reveal an unknown account.
        await hash_password(password, rounds)
        return False
    return await hashing_queue.run_job(partial(bcrypt.verify, password, password_hash), rounds)
