"""Creates, migrates and seeds the development database: `python -m dev.prepare_database`."""

import asyncio
import getpass
import sys

import psycopg
import typer
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import (
    create_database,
    drop_database,
    get_database_name,
    has_database,
    migrate_database,
)
from dev.logins import format_test_logins
from dev.seed.schedule import seed_database
from dev.settings import DevSettings
from turnout.clock import get_system_time

# Stored as the database's comment. Only a database that has it can be reset.
SEED_MARKER = "Turnout development seed"
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


def is_seeded(database_url: str) -> bool:
    with psycopg.connect(database_url) as connection:
        cursor = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database"
            " WHERE datname = current_database()"
        )
        return cursor.fetchone() == (SEED_MARKER,)


def is_local_and_empty(database_url: str) -> bool:
    with psycopg.connect(database_url) as connection:
        host = connection.info.host
        has_users = connection.execute("SELECT 1 FROM users LIMIT 1").fetchone() is not None
    return (host.startswith("/") or host in LOOPBACK_HOSTS) and not has_users


def mark_as_seeded(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        name = sql.Identifier(connection.info.dbname)
        connection.execute(sql.SQL("COMMENT ON DATABASE {} IS {}").format(name, SEED_MARKER))


def prepare_database(database_url: str, should_reset: bool) -> None:
    name = get_database_name(database_url)
    if should_reset and has_database(database_url):
        if not is_seeded(database_url):
            sys.exit(f'Database "{name}" was not made by the development seed, so it is not reset.')
        drop_database(database_url)
    if not has_database(database_url):
        create_database(database_url)
    migrate_database(database_url)
    if is_local_and_empty(database_url):
        print(f'Seeding database "{name}"…')
        asyncio.run(seed_database(database_url, get_system_time()))
        mark_as_seeded(database_url)
    if is_seeded(database_url):
        print(format_test_logins())


def describe_setup_error(error: psycopg.Error, database_url: str) -> str:
    url = make_url(database_url)
    role = url.username or getpass.getuser()
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return (
            f'PostgreSQL role "{role}" lacks the CREATEDB right. '
            f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
        )
    if f'role "{role}" does not exist' in str(error):
        return (
            f'PostgreSQL has no role "{role}". Run: sudo -u postgres createuser --createdb {role}'
        )
    if "password" in str(error) or "authentication" in str(error):
        return f'PostgreSQL rejected role "{role}". Put a valid role and password in DATABASE_URL.'
    return f"PostgreSQL is unreachable at {url}. Start it, or set DATABASE_URL to its address."


def main(reset: bool = False) -> None:
    database_url = DevSettings().database_url
    try:
        prepare_database(database_url, should_reset=reset)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        sys.exit(describe_setup_error(error, database_url))


if __name__ == "__main__":
    typer.run(main)
