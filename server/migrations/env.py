"""Runs the migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

import asyncio
import importlib
import pkgutil

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from turnout import models
from turnout.models.base import Base
from turnout.settings import DatabaseSettings


def import_models() -> None:
    for module in pkgutil.iter_modules(models.__path__, f"{models.__name__}."):
        importlib.import_module(module.name)


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    import_models()
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    # Not turnout.database.create_engine: a migration may outlast its statement timeout.
    engine = create_async_engine(
        "postgresql+asyncpg://", connect_args={"dsn": database_url}, poolclass=NullPool
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(main())
