"""Receives PostgreSQL notifications and routes them to this process's sockets."""

import asyncio
import contextlib
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator

import asyncpg
import structlog
from starlette.status import WS_1013_TRY_AGAIN_LATER

from turnout.database import CONNECT_TIMEOUT_SECONDS
from turnout.live_updates import Channel

HEARTBEAT_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 0.5
WS_4401_UNAUTHORIZED = 4401
MIN_COALESCING_INTERVAL_SECONDS = 0.15
# Per topic. Without a limit, a burst of changes to an event with many subscribers keeps the event
# loop sending, which delays the commits that release the event's lock.
MAX_MESSAGES_PER_SECOND = 1000

# A channel and a payload.
Topic = tuple[Channel, str]

logger = structlog.get_logger()


def calculate_coalescing_interval(subscriber_count: int) -> float:
    """Return the seconds after a message during which further changes are merged into one."""
    return max(MIN_COALESCING_INTERVAL_SECONDS, subscriber_count / MAX_MESSAGES_PER_SECOND)


class Subscriber:
    """The pending output of one socket. A set coalesces repeats and bounds a slow client's use."""

    def __init__(self) -> None:
        self.topics: set[Topic] = set()
        self.pending_topics: set[Topic] = set()
        self.close_code: int | None = None
        self.has_output = asyncio.Event()

    def add_pending_topic(self, topic: Topic) -> None:
        self.pending_topics.add(topic)
        self.has_output.set()

    def request_close(self, close_code: int) -> None:
        self.close_code = close_code
        self.has_output.set()

    async def pop_pending_topics(self) -> set[Topic]:
        await self.has_output.wait()
        self.has_output.clear()
        topics, self.pending_topics = self.pending_topics, set()
        return topics


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.is_listening = asyncio.Event()
        self.subscribers_by_topic: defaultdict[Topic, set[Subscriber]] = defaultdict(set)

    @contextlib.contextmanager
    def create_subscriber(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        try:
            yield subscriber
        finally:
            self.set_topics(subscriber, set())

    def set_topics(self, subscriber: Subscriber, topics: set[Topic]) -> None:
        for topic in subscriber.topics - topics:
            self.subscribers_by_topic[topic].remove(subscriber)
            if not self.subscribers_by_topic[topic]:
                del self.subscribers_by_topic[topic]
        for topic in topics:
            self.subscribers_by_topic[topic].add(subscriber)
        subscriber.topics = topics

    def count_subscribers(self, topics: set[Topic]) -> int:
        return sum(len(self.subscribers_by_topic.get(topic, ())) for topic in topics)

    def dispatch_notification(
        self, _connection: object, _process_id: int, channel: str, payload: str
    ) -> None:
        topic = (Channel(channel), payload)
        for subscriber in self.subscribers_by_topic.get(topic, ()):
            if channel == Channel.SESSION_REVOKED:
                subscriber.request_close(WS_4401_UNAUTHORIZED)
            else:
                subscriber.add_pending_topic(topic)

    async def listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self.database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": "turnout-listener"},
        )
        try:
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_terminated.set())
            for channel in Channel:
                await connection.add_listener(channel, self.dispatch_notification)
            self.is_listening.set()
            while not is_terminated.is_set():
                try:
                    await asyncio.wait_for(is_terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
                except TimeoutError:
                    # An idle connection would not notice a network that silently drops packets.
                    await connection.execute("SELECT 1")
        finally:
            self.is_listening.clear()
            connection.terminate()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            # Changes and revocations are lost until the next connection. A client that
            # reconnects authenticates and refetches, so it misses neither.
            for subscribers in self.subscribers_by_topic.values():
                for subscriber in subscribers:
                    subscriber.request_close(WS_1013_TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @contextlib.asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
