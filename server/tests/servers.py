"""Starts the production entry points as child processes on loopback ports."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from pathlib import Path

from httpx2 import AsyncClient, TransportError

from tests.support import BCRYPT_ROUNDS, SECRET_KEY

SERVER_DIRECTORY = Path(__file__).parent.parent
API_ARGUMENTS = ["uvicorn", "turnout.main:create_app", "--factory"]
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(is_satisfied):
    """Poll an async predicate, for a state that another process or task reaches."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await is_satisfied():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_module(arguments, environment, log_path):
    """Run `python -m` in the log's directory, where there is no developer's `.env` file."""
    with (
        log_path.open("w") as log_file,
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


@dataclass
class ApiProcess:
    process: subprocess.Popen
    port: int
    client: AsyncClient
    log_path: Path

    async def is_ready(self):
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return (await self.client.get("/health/ready")).is_success
        except TransportError:
            return False


@asynccontextmanager
async def run_api_process(database_url, log_directory, **environment):
    port = find_free_port()
    log_path = log_directory / f"api-{port}.log"
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY.get_secret_value(),
        "BCRYPT_ROUNDS": str(BCRYPT_ROUNDS),
        **environment,
    }
    with run_module([*API_ARGUMENTS, "--port", str(port)], environment, log_path) as process:
        async with AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
            api = ApiProcess(process, port, client, log_path)
            await wait_until(api.is_ready)
            yield api
