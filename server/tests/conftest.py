"""Each pytest process has one migrated database, which is reset before every test that uses it."""

import os
import uuid
from contextlib import contextmanager

import hypothesis
import psycopg
import pytest
from httpx2 import ASGITransport, AsyncClient
from redis import Redis
from sqlalchemy.event import listen, remove

from dev.database_snapshot import create_database_snapshot
from dev.databases import create_temporary_database, get_database_name
from tests.factories.accounts import create_player
from tests.factories.events import create_event
from tests.factories.stores import create_store_owner
from tests.smtp_server import RecordingSmtpServer
from tests.support import BCRYPT_ROUNDS, NOW, SECRET_KEY, FakeClock, FakeIpLocator
from turnout.main import create_app
from turnout.settings import Settings

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        with psycopg.connect(url) as connection:
            name = get_database_name(url)
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield url


@pytest.fixture(scope="session")
def reset_database(database_url):
    with create_database_snapshot(database_url) as restore_snapshot:
        yield restore_snapshot


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key=SECRET_KEY,
        bcrypt_rounds=BCRYPT_ROUNDS,
        log_level="debug",
        support_email="support@example.com",
    )


@pytest.fixture(scope="session")
def api_environment(database_url):
    """The environment of a child API process on the test database."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY.get_secret_value(),
        "BCRYPT_ROUNDS": str(BCRYPT_ROUNDS),
        "LOG_LEVEL": "info",
    }


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings, FakeClock(), FakeIpLocator())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def app(running_app, reset_database):
    reset_database()
    running_app.state.clock.now = NOW
    running_app.state.ip_locator.positions_by_address.clear()
    return running_app


@pytest.fixture
def clock(app):
    return app.state.clock


@pytest.fixture
def ip_locator(app):
    return app.state.ip_locator


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
async def client(app):
    """An in-process HTTP client whose address is 127.0.0.1."""
    async with AsyncClient(transport=ASGITransport(app), base_url="https://turnout.test") as client:
        yield client


@pytest.fixture
async def session(database):
    """An autocommit session for factories and assertions. Each query reloads its entities."""
    options = {"populate_existing": True}
    async with database.create_read_session(execution_options=options) as session:
        yield session


@pytest.fixture
async def player(session):
    return await create_player(session, display_name="Mira Quillfeather")


@pytest.fixture
async def owner(session):
    """The owner of an approved store."""
    return await create_store_owner(session)


@pytest.fixture
async def event(session, owner):
    """A published event of the owner's store that starts in three days."""
    return await create_event(session, owner)


@pytest.fixture
def record_statements(database):
    """Return a context manager that yields the list of SQL statements executed inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        listen(database.engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            remove(database.engine.sync_engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
def smtp_server():
    with RecordingSmtpServer() as server:
        yield server


@pytest.fixture
def worker_environment(database_url, smtp_server):
    """The environment of a child worker, with a Redis queue of its own."""
    redis_url = os.environ.get("REDIS_URL") or "redis://localhost:6379/0"
    queue_name = f"turnout-test-{uuid.uuid4().hex}"
    with Redis.from_url(redis_url) as redis:
        redis.ping()
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "WORKER_QUEUE_NAME": queue_name,
            "SMTP_URL": smtp_server.url,
            "MAIL_FROM": "Turnout <hello@example.com>",
        }
        redis.delete(queue_name, f"_kombu.binding.{queue_name}")
