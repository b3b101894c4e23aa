"""The protocol of the `/live` WebSocket.

Client: `{type: "authenticate", token}` first, then `{type: "subscribe", eventIds}`, which replaces
the subscribed set. Server: `{type: "ready"}`, `{type: "event_changed", eventId}` and
`{type: "notification_created"}`. Messages carry no data; the client refetches over HTTP, where
access is checked. Close codes: 4401 invalid session, 1008 invalid message, 1013 try again.
"""

import asyncio
import contextlib
import uuid
from typing import TypeVar

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from starlette.status import WS_1008_POLICY_VIOLATION, WS_1013_TRY_AGAIN_LATER

from turnout.auth.dependencies import get_session_user
from turnout.auth.tokens import decode_session_token
from turnout.database import convert_transient_errors
from turnout.errors import ServiceUnavailableError, UnauthorizedError
from turnout.live_updates import Channel, build_user_event_payload, parse_event_id
from turnout.notifications.hub import (
    WS_4401_UNAUTHORIZED,
    LiveHub,
    Subscriber,
    Topic,
    calculate_coalescing_interval,
)
from turnout.schemas.common import ApiModel
from turnout.schemas.notifications import AuthenticateMessage, SubscribeMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10

MessageT = TypeVar("MessageT", bound=ApiModel)


def build_message(topic: Topic) -> dict[str, str]:
    channel, payload = topic
    if channel is Channel.EVENT_CHANGED:
        return {"type": channel, "eventId": parse_event_id(payload)}
    return {"type": channel}


async def receive_message(socket: WebSocket, message_class: type[MessageT]) -> MessageT:
    frame = await socket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    return message_class.model_validate_json(frame.get("text") or "")


async def authenticate_socket(socket: WebSocket, hub: LiveHub, subscriber: Subscriber) -> uuid.UUID:
    """Subscribe to the topics of the session and its user, and return the user's id."""
    state = socket.app.state
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await receive_message(socket, AuthenticateMessage)
        await hub.is_listening.wait()
    session_id = decode_session_token(message.token, state.settings.secret_key)
    # Subscribing before the query leaves no gap in which a revocation could be missed.
    hub.set_topics(subscriber, {(Channel.SESSION_REVOKED, str(session_id))})
    with convert_transient_errors():
        async with state.database.create_read_session() as session:
            user = await get_session_user(session, session_id, state.clock())
    hub.set_topics(subscriber, {*subscriber.topics, (Channel.NOTIFICATION_CREATED, str(user.id))})
    return user.id


async def receive_subscriptions(
    socket: WebSocket, hub: LiveHub, subscriber: Subscriber, user_id: uuid.UUID
) -> None:
    account_topics = subscriber.topics
    while True:
        message = await receive_message(socket, SubscribeMessage)
        event_topics = {
            (Channel.EVENT_CHANGED, payload)
            for event_id in message.event_ids
            for payload in (str(event_id), build_user_event_payload(event_id, user_id))
        }
        hub.set_topics(subscriber, account_topics | event_topics)


async def send_changes(socket: WebSocket, hub: LiveHub, subscriber: Subscriber) -> None:
    while True:
        topics = await subscriber.pop_pending_topics()
        if subscriber.close_code is not None:
            await socket.close(subscriber.close_code)
            raise WebSocketDisconnect(subscriber.close_code)
        for topic in topics:
            await socket.send_json(build_message(topic))
        await asyncio.sleep(calculate_coalescing_interval(hub.count_subscribers(topics)))


async def serve_socket(socket: WebSocket) -> None:
    hub: LiveHub = socket.app.state.live_hub
    await socket.accept()
    with hub.create_subscriber() as subscriber, contextlib.suppress(WebSocketDisconnect):
        try:
            user_id = await authenticate_socket(socket, hub, subscriber)
            await socket.send_json({"type": "ready"})
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(receive_subscriptions(socket, hub, subscriber, user_id))
                tasks.create_task(send_changes(socket, hub, subscriber))
        except* WebSocketDisconnect:
            pass
        except* UnauthorizedError:
            await socket.close(WS_4401_UNAUTHORIZED)
        except* ValidationError:
            await socket.close(WS_1008_POLICY_VIOLATION)
        except* (ServiceUnavailableError, TimeoutError):
            await socket.close(WS_1013_TRY_AGAIN_LATER)
