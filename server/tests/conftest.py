"""Each pytest process has one migrated database, which is reset before every test that uses it."""

from contextlib import contextmanager

import hypothesis
import psycopg
import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import event

from dev.databases import create_temporary_database, get_database_name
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
def column_lists_by_table(database_url):
    """Map each table's name to the comma-separated names of its writable columns."""
    with psycopg.connect(database_url) as connection:
        cursor = connection.execute("""
            SELECT table_name, string_agg(quote_ident(column_name), ', ')
            FROM information_schema.columns
            WHERE table_schema = 'public' AND is_generated = 'NEVER'
            GROUP BY table_name
        """)
        return dict(cursor.fetchall())


@pytest.fixture(scope="session")
def reset_database(database_url, column_lists_by_table):
    """Return a function that restores every table to its content after the migrations."""

    def combine_statements(template):
        # Foreign keys are checked at the end of a statement, so one statement needs no table order.
        clauses = (
            f"reset_{table} AS ({template.format(table=table, columns=columns)})"
            for table, columns in column_lists_by_table.items()
        )
        return f"WITH {', '.join(clauses)} SELECT;"

    script = combine_statements("DELETE FROM {table}") + combine_statements(
        "INSERT INTO {table} ({columns}) OVERRIDING SYSTEM VALUE TABLE snapshot.{table}"
    )
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("CREATE SCHEMA snapshot")
        for table, columns in column_lists_by_table.items():
            connection.execute(f"CREATE TABLE snapshot.{table} AS SELECT {columns} FROM {table}")
        yield lambda: connection.execute(script, prepare=False)


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key=SECRET_KEY,
        bcrypt_rounds=BCRYPT_ROUNDS,
        support_email="support@example.com",
    )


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
def record_statements(database):
    """Return a context manager that yields the list of SQL statements executed inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(database.engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(database.engine.sync_engine, "before_cursor_execute", append_statement)

    return record
