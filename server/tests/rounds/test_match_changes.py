from contextlib import asynccontextmanager

import psycopg

from tests.factories.rounds import (
    create_tournament,
    get_seated_players,
    pair_round,
    put_match_result,
)
from turnout.live_updates import Channel, build_user_event_payload
from turnout.rounds.match_changes import MAX_RESULT_BATCH_COUNT

NOTIFY_TIMEOUT_SECONDS = 5
SENTINEL_PAYLOAD = "sentinel"
# Two tables per batch.
LARGE_PLAYER_COUNT = 4 * MAX_RESULT_BATCH_COUNT


@asynccontextmanager
async def record_event_changes(database_url):
    """Yield a set that, at exit, holds the payloads published inside the context."""
    payloads = set()
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {Channel.EVENT_CHANGED}")
        yield payloads
        await listener.execute(f"NOTIFY {Channel.EVENT_CHANGED}, '{SENTINEL_PAYLOAD}'")
        while SENTINEL_PAYLOAD not in payloads:
            messages = listener.notifies(timeout=NOTIFY_TIMEOUT_SECONDS, stop_after=1)
            payloads.update([message.payload async for message in messages])
        payloads.remove(SENTINEL_PAYLOAD)


async def report_win(client, attended, match):
    await put_match_result(client, get_seated_players(attended, match)[0], match, (2, 0))


async def test_report_in_a_small_event_reaches_every_subscriber(client, session, database_url):
    attended = await create_tournament(session)
    match, _ = await pair_round(client, attended)

    async with record_event_changes(database_url) as payloads:
        await report_win(client, attended, match)

    assert payloads == {str(attended.event.id)}


async def test_report_in_a_large_event_reaches_only_its_table_and_the_staff(
    client, session, database_url
):
    attended = await create_tournament(session, LARGE_PLAYER_COUNT)
    match, *_ = await pair_round(client, attended)

    async with record_event_changes(database_url) as payloads:
        await report_win(client, attended, match)

    accounts = [attended.organizer, *get_seated_players(attended, match)]
    assert payloads == {build_user_event_payload(attended.event.id, item.id) for item in accounts}


async def test_report_that_completes_a_batch_reaches_every_subscriber(
    client, session, database_url
):
    attended = await create_tournament(session, LARGE_PLAYER_COUNT)
    first_match, second_match, *_ = await pair_round(client, attended)
    await report_win(client, attended, first_match)

    async with record_event_changes(database_url) as payloads:
        await report_win(client, attended, second_match)

    assert payloads == {str(attended.event.id)}


async def test_correction_in_a_large_event_reaches_every_subscriber(client, session, database_url):
    attended = await create_tournament(session, LARGE_PLAYER_COUNT)
    match, *_ = await pair_round(client, attended)
    await report_win(client, attended, match)

    async with record_event_changes(database_url) as payloads:
        await put_match_result(client, attended.organizer, match, (0, 2))

    assert payloads == {str(attended.event.id)}
