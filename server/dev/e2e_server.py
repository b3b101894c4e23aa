"""The API on a temporary database, with routes that let the end-to-end tests act as its operator.

The first line of output is JSON with the addresses of the API and the database.
"""

import contextlib
import json
import socket
import uuid
from collections.abc import Callable
from typing import Annotated

import uvicorn
from fastapi import APIRouter, Body

from dev.database_snapshot import create_database_snapshot
from dev.databases import create_temporary_database
from dev.fake_mailer import FakeMailer
from dev.logins import ORGANIZER_EMAIL, PASSWORD, PLAYER_EMAIL
from dev.seed.schedule import seed_all_data
from dev.settings import DevSettings
from turnout.clock import Now, get_system_time
from turnout.database import DatabaseSession
from turnout.mail.delivery import deliver_due_mail
from turnout.mail.mailer import Mail
from turnout.main import create_app
from turnout.stores.moderation import approve_store


def create_control_router(restore_snapshot: Callable[[], object]) -> APIRouter:
    router = APIRouter(prefix="/e2e")
    mailer = FakeMailer()

    @router.post("/reset", status_code=204)
    def reset_database() -> None:
        restore_snapshot()
        mailer.sent_mails.clear()

    @router.post("/seed")
    async def create_seed_data(session: DatabaseSession, now: Now) -> dict[str, str]:
        await seed_all_data(session, now)
        return {"player": PLAYER_EMAIL, "organizer": ORGANIZER_EMAIL, "password": PASSWORD}

    @router.post("/stores/{store_id}/approval", status_code=204)
    async def create_approval(store_id: uuid.UUID, session: DatabaseSession, now: Now) -> None:
        await approve_store(session, store_id, now)

    @router.post("/mail")
    async def deliver_mail(
        email: Annotated[str, Body(embed=True)], session: DatabaseSession
    ) -> list[Mail]:
        await deliver_due_mail(session, mailer, get_system_time)
        return [mail for mail in mailer.sent_mails if mail.recipient == email]

    return router


def main() -> None:
    with (
        contextlib.suppress(KeyboardInterrupt),
        create_temporary_database("turnout_e2e") as database_url,
        create_database_snapshot(database_url) as restore_snapshot,
        socket.create_server(("127.0.0.1", 0)) as server_socket,
    ):
        app = create_app(DevSettings(database_url=database_url, bcrypt_rounds=4))
        app.include_router(create_control_router(restore_snapshot))
        url = f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        print(json.dumps({"url": url, "databaseUrl": database_url}), flush=True)
        config = uvicorn.Config(
            app, log_level="warning", timeout_keep_alive=300, timeout_graceful_shutdown=2
        )
        uvicorn.Server(config).run(sockets=[server_socket])


if __name__ == "__main__":
    main()
