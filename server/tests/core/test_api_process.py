"""Runs the production entry point under uvicorn."""

import asyncio
import json

import pytest
from sqlalchemy import func, select, text
from websockets.asyncio.client import connect

from dev.processes import API_ARGUMENTS, TIMEOUT_SECONDS, run_api_process, run_module, wait_until
from tests.auth.requests import sign_in
from tests.factories.accounts import PASSWORD
from tests.support import wait_for_blocked_statement
from turnout.auth.limits import SIGN_IN_ADDRESS_LIMIT
from turnout.auth.users import lock_user
from turnout.models.auth import RateLimitCounter


@pytest.fixture
async def api(api_environment, tmp_path):
    async with run_api_process(api_environment, tmp_path) as api:
        yield api


@pytest.fixture
async def failing_constraint(session):
    """Make a rename to "Crash" fail with a database error that quotes the user's row."""
    await session.execute(
        text("ALTER TABLE users ADD CONSTRAINT crash CHECK (display_name <> 'Crash')")
    )
    yield
    await session.execute(text("ALTER TABLE users DROP CONSTRAINT crash"))


def stop_and_read_log(api):
    api.process.terminate()
    api.process.wait(TIMEOUT_SECONDS)
    return api.log_path.read_text()


@pytest.mark.parametrize("secret_key", ["", "too-short-key"])
def test_process_refuses_to_start_without_secret(database_url, tmp_path, secret_key):
    environment = {"DATABASE_URL": database_url, "SECRET_KEY": secret_key}
    log_path = tmp_path / "api.log"

    with run_module([*API_ARGUMENTS, "--port", "0"], environment, log_path) as process:
        exit_code = process.wait(TIMEOUT_SECONDS)

    assert exit_code != 0
    assert "secret_key" in log_path.read_text()


def test_parent_process_does_not_respawn_workers_without_secret(database_url, tmp_path):
    arguments = [*API_ARGUMENTS, "--port", "0", "--workers", "2"]
    environment = {"DATABASE_URL": database_url, "SECRET_KEY": ""}
    log_path = tmp_path / "api.log"

    with run_module(arguments, environment, log_path) as process:
        process.wait(TIMEOUT_SECONDS)

    assert "secret_key" in log_path.read_text()


async def test_request_is_logged_as_json_with_its_id_and_route_template(api):
    response = await api.client.get("/avatars/not-a-uuid?lat=1")

    request_id = response.headers["X-Request-Id"]
    [line] = (line for line in stop_and_read_log(api).splitlines() if request_id in line)
    expected_fields = {"method": "GET", "route": "/avatars/{avatar_id}", "status": 422}
    assert json.loads(line).items() >= expected_fields.items()


@pytest.mark.usefixtures("failing_constraint")
async def test_log_has_no_coordinates_email_token_or_name(api, player):
    api.client.headers.update(player.headers)
    await sign_in(api.client, player.email)
    await api.client.get("/events", params={"lat": "41.9876543", "lng": "-87.1234567"})
    await api.client.get("/calendars/private-calendar-token.ics")
    async with connect(f"ws://127.0.0.1:{api.port}/live?token={player.token}", proxy=None):
        crash_response = await api.client.patch("/me", json={"displayName": "Crash"})

    log = stop_and_read_log(api)

    assert (crash_response.status_code, crash_response.json()["code"]) == (500, "internal_error")
    assert "IntegrityError" in log
    personal_values = [player.email, player.token, player.display_name, PASSWORD]
    personal_values += ["41.9876543", "87.1234567", "private-calendar-token", "Crash"]
    assert [value for value in personal_values if value in log] == []


async def test_shutdown_completes_request_in_progress(api, database, session, player):
    async def is_refusing_connections():
        return not await api.is_ready()

    async with database.create_write_session() as locking_session:
        await lock_user(locking_session, player.id)
        request = asyncio.create_task(
            api.client.patch("/me", json={"displayName": "New name"}, headers=player.headers)
        )
        await wait_for_blocked_statement(session)
        api.process.terminate()
        await wait_until(is_refusing_connections)

    assert (await request).status_code == 200


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_address_count"), [("127.0.0.1", 2), ("192.0.2.1", 1)]
)
async def test_forwarded_address_counts_only_from_trusted_proxy(
    api_environment, tmp_path, session, trusted_proxies, expected_address_count
):
    environment = {**api_environment, "FORWARDED_ALLOW_IPS": trusted_proxies}
    async with run_api_process(environment, tmp_path) as api:
        for address in ("203.0.113.1", "203.0.113.2"):
            api.client.headers["X-Forwarded-For"] = address
            await sign_in(api.client, "mira@example.com")

    address_count = await session.scalar(
        select(func.count()).where(RateLimitCounter.action == SIGN_IN_ADDRESS_LIMIT.action)
    )
    assert address_count == expected_address_count
