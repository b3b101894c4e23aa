"""Runs the production worker against Redis, on a queue name of its own."""

import pytest

from dev.processes import find_free_port, run_module, wait_until
from tests.auth.requests import sign_up
from turnout.clock import get_system_time

WORKER_ARGUMENTS = ["turnout.worker", "worker", "--beat", "--concurrency", "1"]


@pytest.fixture(autouse=True)
def match_worker_clock(clock):
    clock.now = get_system_time()


async def test_mail_queued_while_worker_was_down_is_sent_afterwards(
    client, smtp_server, worker_environment, tmp_path
):
    await sign_up(client)

    with run_module(WORKER_ARGUMENTS, worker_environment, tmp_path / "worker.log"):
        await wait_until(smtp_server.has_messages)

    subjects = [message["Subject"] for message in smtp_server.messages]
    assert subjects == ["Confirm your email address"]


async def test_failed_delivery_is_logged_without_address(client, worker_environment, tmp_path):
    await sign_up(client, email="mira@example.com")
    environment = {**worker_environment, "SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}"}
    log_path = tmp_path / "worker.log"

    async def is_failure_logged():
        return "mail_failed" in log_path.read_text()

    with run_module(WORKER_ARGUMENTS, environment, log_path):
        await wait_until(is_failure_logged)

    assert "mira@example.com" not in log_path.read_text()
