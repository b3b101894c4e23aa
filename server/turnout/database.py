"""The connection pool and the one database session of each request."""

from collections.abc import AsyncIterator, Iterator
from contextlib import aclosing, asynccontextmanager, contextmanager
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import NullPool, exc
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from turnout.errors import ServiceUnavailableError

# The app gives up after 10 seconds, so each of these ends in a 503 before then.
CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_SECONDS = 3
STATEMENT_TIMEOUT_SECONDS = 5
# Enforced by the client, for a server that has stopped responding.
COMMAND_TIMEOUT_SECONDS = STATEMENT_TIMEOUT_SECONDS + 1
# Releases the locks of a client that disappeared in mid-transaction.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 30
RETRY_AFTER_SECONDS = 2

READ_METHODS = frozenset({"GET", "HEAD"})


def create_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so libpq parameters such as sslmode apply.
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": COMMAND_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": 500,
            "server_settings": {
                "lock_timeout": f"{LOCK_TIMEOUT_SECONDS}s",
                "statement_timeout": f"{STATEMENT_TIMEOUT_SECONDS}s",
                "idle_in_transaction_session_timeout": f"{IDLE_TRANSACTION_TIMEOUT_SECONDS}s",
                # JIT compilation takes longer than any of these statements.
                "jit": "off",
            },
        },
        # Bound values include emails, tokens and coordinates.
        hide_parameters=True,
        **engine_options,
    )


class Database:
    """One pool with two kinds of session. A session takes a connection at its first statement."""

    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = create_engine(
            database_url,
            isolation_level="AUTOCOMMIT",
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
        )
        self.create_read_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.create_write_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="READ COMMITTED"), expire_on_commit=False
        )


def is_transient_error(error: Exception) -> bool:
    """Return whether `error` is a lost connection, a timeout or a deadlock."""
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, OSError | exc.OperationalError | exc.TimeoutError)


@contextmanager
def convert_transient_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        if not is_transient_error(error):
            raise
        raise ServiceUnavailableError(
            f"database unavailable: {type(error).__name__}", retry_after_seconds=RETRY_AFTER_SECONDS
        ) from error


async def provide_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield an autocommit session for GET, and one transaction for any other method.

    Authentication and the route share this session, so a request never holds two connections.
    """
    database: Database = request.app.state.database
    # `aclosing` avoids the extra task per request that a session's own `async with` creates.
    with convert_transient_errors():
        if request.method in READ_METHODS:
            async with aclosing(database.create_read_session()) as session:
                yield session
        else:
            async with aclosing(database.create_write_session()) as session:
                yield session
                await session.commit()


# With scope="function" the commit runs before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]


async def release_connection(session: AsyncSession) -> None:
    """End a transaction that has only read, so that slow work does not occupy a connection."""
    await session.commit()


@asynccontextmanager
async def open_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yield a session on its own connection and commit at exit, for jobs and commands."""
    engine = create_engine(database_url, poolclass=NullPool)
    async with (
        engine.connect() as connection,
        AsyncSession(connection, expire_on_commit=False) as session,
    ):
        yield session
        await session.commit()
