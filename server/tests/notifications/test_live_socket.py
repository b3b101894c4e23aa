import asyncio
import json
import uuid
from contextlib import asynccontextmanager

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect

from dev.processes import TIMEOUT_SECONDS, find_free_port, run_api_process, wait_until
from tests.factories.accounts import create_player, create_players
from tests.factories.events import create_event
from tests.factories.notifications import list_notification_types, notify_users
from tests.factories.registrations import create_registration, create_registrations
from tests.factories.stores import create_store_owner
from turnout.live_updates import Channel, publish_event_change_to_users, publish_event_changes
from turnout.models.registration import RegistrationStatus
from turnout.notifications import live_socket
from turnout.notifications.hub import LiveHub, Subscriber, calculate_coalescing_interval

EVENT_ID = uuid.uuid4()
OTHER_EVENT_ID = uuid.uuid4()
EVENT_CHANGED = {"type": "event_changed", "eventId": str(EVENT_ID)}
NOTIFICATION_CREATED = {"type": "notification_created"}


@pytest.fixture
async def port(app):
    """Serve the test's app on a loopback port."""
    config = uvicorn.Config(app, port=find_free_port(), lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve())

    async def is_started():
        return server.started

    await wait_until(is_started)
    yield config.port
    server.should_exit = True
    await task


@pytest.fixture
def hub(app):
    return app.state.live_hub


@pytest.fixture
async def socket(port, player):
    async with open_authenticated_socket(port, player) as socket:
        yield socket


def open_socket(port):
    return connect(f"ws://127.0.0.1:{port}/live", proxy=None)


@asynccontextmanager
async def open_authenticated_socket(port, user):
    async with open_socket(port) as socket:
        await socket.send(json.dumps({"type": "authenticate", "token": user.token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def subscribe_to_event(socket, hub, event_id):
    async def is_subscribed():
        return (Channel.EVENT_CHANGED, str(event_id)) in hub.subscribers_by_topic

    await socket.send(json.dumps({"type": "subscribe", "eventIds": [str(event_id)]}))
    await wait_until(is_subscribed)


async def test_subscriber_receives_event_change(socket, hub, session):
    await subscribe_to_event(socket, hub, EVENT_ID)

    await publish_event_changes(session, [EVENT_ID])

    assert await receive_message(socket) == EVENT_CHANGED


async def test_subscriber_receives_change_addressed_to_them(socket, hub, session, player):
    await subscribe_to_event(socket, hub, EVENT_ID)

    await publish_event_change_to_users(session, EVENT_ID, [uuid.uuid4(), player.id])

    assert await receive_message(socket) == EVENT_CHANGED


async def test_change_addressed_to_other_user_is_not_sent(socket, hub, session, player):
    await subscribe_to_event(socket, hub, EVENT_ID)

    await publish_event_change_to_users(session, EVENT_ID, [uuid.uuid4()])
    await notify_users(session, [player])

    assert await receive_message(socket) == NOTIFICATION_CREATED


async def test_subscription_replaces_previous_one(socket, hub, session):
    await subscribe_to_event(socket, hub, OTHER_EVENT_ID)
    await subscribe_to_event(socket, hub, EVENT_ID)

    await publish_event_changes(session, [OTHER_EVENT_ID])
    await publish_event_changes(session, [EVENT_ID])

    assert await receive_message(socket) == EVENT_CHANGED


async def test_burst_of_changes_is_one_message(socket, hub, session, player):
    await subscribe_to_event(socket, hub, EVENT_ID)

    for _ in range(100):
        hub.dispatch_notification(None, 0, Channel.EVENT_CHANGED, str(EVENT_ID))

    assert await receive_message(socket) == EVENT_CHANGED
    await notify_users(session, [player])
    assert await receive_message(socket) == NOTIFICATION_CREATED


@pytest.mark.parametrize(
    ("subscriber_count", "expected_seconds"), [(1, 0.15), (150, 0.15), (1000, 1)]
)
def test_coalescing_interval_grows_with_subscriber_count(subscriber_count, expected_seconds):
    hub = LiveHub(database_url="")
    topics = {(Channel.EVENT_CHANGED, str(EVENT_ID))}
    for _ in range(subscriber_count):
        hub.set_topics(Subscriber(), topics)
        hub.set_topics(Subscriber(), {(Channel.EVENT_CHANGED, str(OTHER_EVENT_ID))})

    assert calculate_coalescing_interval(hub.count_subscribers(topics)) == expected_seconds


async def test_other_users_notification_is_not_sent(socket, hub, session):
    await subscribe_to_event(socket, hub, EVENT_ID)

    await notify_users(session, [await create_player(session)])
    await publish_event_changes(session, [EVENT_ID])

    assert await receive_message(socket) == EVENT_CHANGED


async def test_rolled_back_change_is_not_sent(socket, hub, database, session, player):
    await subscribe_to_event(socket, hub, EVENT_ID)

    async with database.create_write_session() as uncommitted_session:
        await publish_event_changes(uncommitted_session, [EVENT_ID])
    await notify_users(session, [player])

    assert await receive_message(socket) == NOTIFICATION_CREATED


async def test_sign_out_closes_socket(socket, client, player):
    await client.delete("/auth/session", headers=player.headers)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("first_message", "expected_close_code"),
    [
        ('{"type": "authenticate", "token": "wrong"}', 4401),
        ('{"type": "subscribe", "eventIds": []}', 1008),
        ("not JSON", 1008),
        (b"\x00", 1008),
    ],
)
async def test_first_message_must_authenticate(port, first_message, expected_close_code):
    async with open_socket(port) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == expected_close_code


async def test_unauthenticated_socket_is_closed_after_timeout(port, monkeypatch):
    monkeypatch.setattr(live_socket, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with open_socket(port) as socket:
        assert await receive_close_code(socket) == 1013


async def test_closed_socket_leaves_no_subscription(socket, hub):
    async def is_unsubscribed():
        return (Channel.EVENT_CHANGED, str(EVENT_ID)) not in hub.subscribers_by_topic

    await subscribe_to_event(socket, hub, EVENT_ID)

    await socket.close()

    await wait_until(is_unsubscribed)
    assert hub.subscribers_by_topic == {}


async def test_clients_reconnect_after_listener_loses_its_connection(socket, port, session, player):
    await session.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE application_name = 'turnout-listener' AND datname = current_database()
        """)
    )

    assert await receive_close_code(socket) == 1013
    async with open_authenticated_socket(port, player) as new_socket:
        await notify_users(session, [player])
        assert await receive_message(new_socket) == NOTIFICATION_CREATED


async def test_cancellation_reaches_promoted_player_on_another_api_process(
    client, session, api_environment, tmp_path, player
):
    event = await create_event(session, await create_store_owner(session), capacity=2)
    seated_players = await create_players(session, 2)
    registration, _ = await create_registrations(session, event, seated_players)
    await create_registration(session, event, player, RegistrationStatus.WAITLISTED)

    async with (
        run_api_process(api_environment, tmp_path) as other_api,
        open_authenticated_socket(other_api.port, player) as socket,
    ):
        await client.delete(f"/registrations/{registration.id}", headers=seated_players[0].headers)

        assert await receive_message(socket) == NOTIFICATION_CREATED
        assert await list_notification_types(session, player) == ["waitlist_promoted"]
