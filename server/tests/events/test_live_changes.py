from datetime import timedelta

import psycopg
import pytest

from tests.events.support import create_full_event
from tests.support import NOW
from turnout.live_updates import Channel

NOTIFY_TIMEOUT_SECONDS = 5


@pytest.mark.parametrize(
    ("caller", "method", "path", "body"),
    [
        ("new_player", "POST", "/events/{event_id}/registrations", None),
        ("seated_player", "DELETE", "/registrations/{registration_id}", None),
        ("owner", "PATCH", "/events/{event_id}", {"title": "Renamed"}),
        ("owner", "POST", "/events/{event_id}/start", None),
        ("owner", "POST", "/events/{event_id}/cancel", None),
        (
            "owner",
            "POST",
            "/events/{event_id}/guests",
            {"displayName": "Sam", "raiseCapacity": True},
        ),
        ("owner", "PATCH", "/registrations/{registration_id}", {"feePaid": True}),
        ("owner", "POST", "/registrations/{registration_id}/admission", None),
        ("owner", "POST", "/registrations/{registration_id}/removal", None),
        ("owner", "PATCH", "/stores/{store_id}", {"address": "1 New Street"}),
    ],
)
async def test_write_publishes_an_event_change(
    client, session, database_url, owner, player, caller, method, path, body
):
    full = await create_full_event(session, owner, 0, starts_at=NOW + timedelta(hours=1))
    account = {"owner": owner, "new_player": player, "seated_player": full.players[0]}[caller]
    url = path.format(
        event_id=full.event.id, registration_id=full.registrations[0].id, store_id=owner.store_id
    )

    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {Channel.EVENT_CHANGED}")
        await client.request(method, url, json=body, headers=account.headers)
        messages = listener.notifies(timeout=NOTIFY_TIMEOUT_SECONDS, stop_after=1)
        payloads = [message.payload async for message in messages]

    assert payloads == [str(full.event.id)]
