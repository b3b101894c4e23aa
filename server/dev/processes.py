"""Starts the production entry points as child processes, for tests and benchmarks."""

import asyncio
import os
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Mapping, Sequence
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from pathlib import Path

from httpx2 import AsyncClient, TransportError

SERVER_DIRECTORY = Path(__file__).parent.parent
API_ARGUMENTS = ("uvicorn", "turnout.main:create_app", "--factory")
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(is_satisfied: Callable[[], Awaitable[object]]) -> None:
    """Poll for a state that another process or task reaches."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await is_satisfied():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_module(
    arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` in the log's directory, where there is no developer's `.env` file."""
    with (
        log_path.open("a") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=log_path.parent,
            env={**os.environ, "PYTHONPATH": str(SERVER_DIRECTORY), **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(TIMEOUT_SECONDS)
            finally:
                process.kill()


@dataclass
class ApiProcess:
    process: subprocess.Popen[bytes]
    port: int
    client: AsyncClient
    log_path: Path

    async def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"API on port={self.port} exited:\n{self.log_path.read_text()}")
        try:
            return (await self.client.get("/health/ready")).is_success
        except TransportError:
            return False


@asynccontextmanager
async def run_api_process(
    environment: Mapping[str, str], log_directory: Path, arguments: Sequence[str] = API_ARGUMENTS
) -> AsyncIterator[ApiProcess]:
    """Start uvicorn on a free loopback port and wait until `/health/ready` succeeds."""
    port = find_free_port()
    log_path = log_directory / f"api-{port}.log"
    with run_module([*arguments, "--port", str(port)], environment, log_path) as process:
        async with AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client:
            api = ApiProcess(process, port, client, log_path)
            await wait_until(api.is_ready)
            yield api
