import asyncio
import json
import uuid

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tests.factories.stores import create_store_owner
from turnout import cli
from turnout.models.store import Store


@pytest.fixture
def run_command(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url, "BCRYPT_ROUNDS": "4"})

    async def run(*arguments, password=""):
        # A command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            runner.invoke, cli.app, list(map(str, arguments)), input=f"{password}\n" * 2
        )

    return run


@pytest.fixture
async def pending_store_ids(session):
    return [(await create_store_owner(session, status="pending")).store_id for _ in range(2)]


async def test_approve_stores_approves_each_store(run_command, session, pending_store_ids):
    result = await run_command("approve-stores", *pending_store_ids)

    assert result.exit_code == 0
    assert list(await session.scalars(select(Store.status))) == ["approved", "approved"]


async def test_approve_stores_with_unknown_id_changes_nothing(
    run_command, session, pending_store_ids
):
    unknown_id = uuid.UUID(int=2**128 - 1)

    result = await run_command("approve-stores", *pending_store_ids, unknown_id)

    assert (result.exit_code, result.stderr) == (
        1,
        f"Error: store_id={unknown_id} does not exist\n",
    )
    assert list(await session.scalars(select(Store.status))) == ["pending", "pending"]


async def test_approve_stores_is_recorded_in_activity(run_command, admin, pending_store_ids):
    await run_command("approve-stores", pending_store_ids[0])

    assert "Command line" in await admin.read_page("/admin/activity")


async def test_created_admin_can_sign_in(run_command, signed_out_admin):
    await run_command("create-admin", "New@Example.com", password="a long admin password")

    signed_out_admin.email = "new@example.com"
    await signed_out_admin.sign_in("a long admin password")
    assert await signed_out_admin.is_signed_in()


async def test_create_admin_rejects_short_password_without_printing_it(run_command):
    result = await run_command("create-admin", "new@example.com", password="hunter2")

    assert result.exit_code == 1
    assert "at least 12" in result.stderr
    assert "hunter2" not in result.output


async def test_disabled_admin_loses_access(run_command, admin):
    await run_command("disable-admin", admin.email)

    assert not await admin.is_signed_in()
    assert (await admin.sign_in()).status_code == 422


def test_print_openapi_needs_no_settings():
    result = CliRunner(env={"DATABASE_URL": None, "SECRET_KEY": None}).invoke(
        cli.app, "print-openapi"
    )

    assert "/auth/session" in json.loads(result.stdout)["paths"]
