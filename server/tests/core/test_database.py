import asyncio

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import select, text

from dev.databases import replace_database_name
from dev.processes import find_free_port
from tests.auth.requests import sign_in
from tests.factories.accounts import create_player, create_players
from turnout import database as database_module
from turnout.auth.users import lock_user
from turnout.database import Database
from turnout.models.user import User


@pytest.fixture
async def replace_pool(app, database, database_url):
    """Return a function that gives the app a new pool of one connection."""

    def replace(url=database_url):
        app.state.database = Database(url, pool_size=1)
        return app.state.database

    yield replace
    await app.state.database.engine.dispose()
    app.state.database = database


async def rename_player(client, player):
    return await client.patch("/me", json={"displayName": "New name"}, headers=player.headers)


def assert_unavailable(response):
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "2"


async def test_write_is_committed_before_response_starts(app, session):
    player = await create_player(session)
    names_at_response_start = []

    async def observe_app(scope, receive, send):
        async def observe_message(message):
            if message["type"] == "http.response.start":
                names_at_response_start.append(await session.scalar(select(User.display_name)))
            await send(message)

        await app(scope, receive, observe_message)

    async with AsyncClient(transport=ASGITransport(observe_app), base_url="https://test") as client:
        await rename_player(client, player)

    assert names_at_response_start == ["New name"]


async def test_request_never_needs_two_connections(client, session, replace_pool):
    players = await create_players(session, 5)
    replace_pool()

    responses = await asyncio.gather(
        *(sign_in(client, player.email) for player in players),
        *(rename_player(client, player) for player in players),
    )

    assert {response.status_code for response in responses} == {200}


async def test_unreachable_database_gives_503(client, replace_pool):
    replace_pool(f"postgresql://127.0.0.1:{find_free_port()}/turnout")

    assert_unavailable(await client.get("/health/ready"))


async def test_missing_database_fails_readiness_check(client, database_url, replace_pool):
    replace_pool(replace_database_name(database_url, "turnout_test_missing"))

    assert_unavailable(await client.get("/health/ready"))


async def test_unmigrated_database_fails_readiness_check(client, database_url, replace_pool):
    replace_pool(replace_database_name(database_url, "postgres"))

    assert_unavailable(await client.get("/health/ready"))


async def test_lock_timeout_gives_503(client, session, database, replace_pool, monkeypatch):
    player = await create_player(session)
    monkeypatch.setattr(database_module, "LOCK_TIMEOUT_SECONDS", 0.01)
    replace_pool()

    async with database.create_write_session() as locking_session:
        await lock_user(locking_session, player.id)
        response = await rename_player(client, player)

    assert_unavailable(response)


async def test_exhausted_pool_gives_503(client, replace_pool, monkeypatch):
    monkeypatch.setattr(database_module, "POOL_TIMEOUT_SECONDS", 0.01)

    async with replace_pool().engine.connect():
        response = await client.get("/health/ready")

    assert_unavailable(response)


async def test_pool_replaces_terminated_connection(client, session, replace_pool):
    async with replace_pool().engine.connect() as connection:
        process_id = await connection.scalar(text("SELECT pg_backend_pid()"))
    await session.execute(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": process_id})

    first_response = await client.get("/health/ready")
    second_response = await client.get("/health/ready")

    assert_unavailable(first_response)
    assert second_response.status_code == 200
