"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///turnout_dev"
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database on the server of `database_url`."""
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )


def has_database(database_url: str) -> bool:
    with connect_to_server(database_url) as connection:
        cursor = connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [get_database_name(database_url)]
        )
        return cursor.fetchone() is not None


def execute_database_statement(database_url: str, statement: sql.SQL) -> None:
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def create_database(database_url: str) -> None:
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    execute_database_statement(database_url, statement)


def drop_database(database_url: str) -> None:
    execute_database_statement(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    """Upgrade to the latest revision. This runs its own event loop, so call it outside of one."""
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(name_prefix: str = "turnout_test") -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    database_name = f"{name_prefix}_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), database_name)
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
