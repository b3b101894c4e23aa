"""The production processes under test, and a client that fails over between them."""

import asyncio
import itertools
import time
from collections import Counter

from httpx2 import TransportError

from dev.processes import TIMEOUT_SECONDS, run_api_process, run_module

RETRY_DELAY_SECONDS = 0.25


class Cluster:
    def __init__(self, exit_stack, environment, log_directory):
        self.exit_stack = exit_stack
        self.environment = environment
        self.log_directory = log_directory
        self.apis = []
        self.worker = None
        self.request_indexes = itertools.count()
        self.status_counts = Counter()
        self.max_latency_seconds = 0

    async def start_api(self):
        api = run_api_process(self.environment, self.log_directory)
        self.apis.append(await self.exit_stack.enter_async_context(api))

    def start_celery(self, command, *options):
        log_path = self.log_directory / f"{command}.log"
        process = run_module(["turnout.worker", command, *options], self.environment, log_path)
        return self.exit_stack.enter_context(process)

    def start_worker(self):
        # A single process, so that killing it leaves no child behind.
        self.worker = self.start_celery("worker", "--pool", "solo")

    async def send_request(self, user, method, path, body=None):
        """Send to the next API process, and return None if the connection fails."""
        api = self.apis[next(self.request_indexes) % len(self.apis)]
        start_time = time.monotonic()
        try:
            response = await api.client.request(method, path, json=body, headers=user.headers)
        except TransportError:
            return None
        finally:
            self.max_latency_seconds = max(self.max_latency_seconds, time.monotonic() - start_time)
        self.status_counts[response.status_code] += 1
        return response

    async def send_until_acknowledged(self, user, method, path, body=None):
        """Retry after a lost connection or a 503. Any other failure fails the test."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                response = await self.send_request(user, method, path, body)
                if response is not None and response.status_code != 503:
                    assert response.is_success, f"{method} {path}: {response.text}"
                    return response.json() if response.content else None
                await asyncio.sleep(RETRY_DELAY_SECONDS)
