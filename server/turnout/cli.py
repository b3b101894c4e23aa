"""Operator commands: `python -m turnout.cli --help`."""

import asyncio
import json
import uuid
from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.admin import accounts, stores
from turnout.admin.audit import AuditContext
from turnout.clock import get_system_time
from turnout.database import convert_transient_errors, open_session
from turnout.errors import ApiError
from turnout.main import create_api
from turnout.models.store import Store
from turnout.schemas.admin import AdminCreate
from turnout.settings import DatabaseSettings

T = TypeVar("T")

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def run_transaction(operation: Callable[[AsyncSession, DatabaseSettings], Awaitable[T]]) -> T:
    """Run `operation` and commit. An expected failure prints its message and exits with 1."""

    async def run_operation() -> T:
        settings = DatabaseSettings()
        async with open_session(settings.database_url) as session:
            return await operation(session, settings)

    try:
        with convert_transient_errors():
            return asyncio.run(run_operation())
    except (ApiError, ValidationError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error


@app.command()
def approve_stores(store_ids: list[uuid.UUID]) -> None:
    """Approve stores and notify their organizers. If one id fails, none is approved."""

    async def approve_all(session: AsyncSession, _settings: DatabaseSettings) -> list[Store]:
        context = AuditContext(admin_id=None, now=get_system_time())
        return [
            await stores.approve_store(session, store_id, context)
            for store_id in sorted(set(store_ids))
        ]

    for store in run_transaction(approve_all):
        typer.echo(f"Approved {store.name} ({store.id})")


@app.command()
def create_admin(
    email: str,
    password: Annotated[str, typer.Option(prompt=True, confirmation_prompt=True, hide_input=True)],
) -> None:
    """Create a back-office account, or give an existing one a new password."""

    async def save_account(session: AsyncSession, settings: DatabaseSettings) -> None:
        fields = AdminCreate(email=email, password=password)
        await accounts.create_admin(session, fields.email, fields.password, settings.bcrypt_rounds)

    run_transaction(save_account)
    typer.echo(f"{email} can sign in at /admin")


@app.command()
def disable_admin(email: str) -> None:
    """End a back-office account's access at once. Its audit entries stay."""
    run_transaction(lambda session, _settings: accounts.disable_admin(session, email.lower()))
    typer.echo(f"Disabled {email}")


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no settings."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


if __name__ == "__main__":
    app()
