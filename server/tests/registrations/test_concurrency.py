import asyncio
import random
from collections import Counter

from sqlalchemy import select, text

from dev.processes import wait_until
from tests.events.support import get_counters, list_statuses
from tests.factories.accounts import create_players
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from tests.registrations.support import delete_registration, post_registration
from tests.support import NOW, wait_for_blocked_statement
from turnout.accounts.deletion import delete_account
from turnout.auth.users import lock_user
from turnout.locking import lock_event
from turnout.models.registration import IS_REGISTRATION_ACTIVE, Registration
from turnout.registrations import service

EVENT_COUNT = 200
PLAYER_COUNT = 6
CAPACITY = 2
SELECT_IS_BLOCKING = text(
    "SELECT count(*) > 0 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def test_ten_requests_for_one_seat_register_one_player(client, session, owner, player):
    event = await create_event(session, owner, capacity=2)
    await create_registration(session, event, player)
    players = await create_players(session, 10)

    responses = await asyncio.gather(
        *(post_registration(client, other, event) for other in players)
    )

    assert {response.json()["waitlistPosition"] for response in responses} == {None, *range(1, 10)}
    assert await list_statuses(session, event) == ["registered"] * 2 + ["waitlisted"] * 9


async def test_simultaneous_requests_of_one_player_register_once(client, session, player, event):
    responses = await asyncio.gather(*(post_registration(client, player, event) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await list_statuses(session, event) == ["registered"]
    assert await get_counters(session, event) == (1, 0)


async def test_registration_during_account_deletion_is_refused(
    client, database, session, player, event
):
    async with database.create_write_session.begin() as deletion_session:
        await delete_account(deletion_session, player.id, NOW)
        request = asyncio.create_task(post_registration(client, player, event))
        await wait_for_blocked_statement(session)

    assert (await request).status_code == 401
    assert await list_statuses(session, event) == []
    assert await get_counters(session, event) == (0, 0)


async def test_account_deletion_cancels_registration_that_commits_during_it(
    client, database, session, player, event
):
    async with database.create_write_session.begin() as registration_session:
        await service.create_registration(registration_session, player.id, event.id, NOW)
        request = asyncio.create_task(client.post("/me/deletion", headers=player.headers))
        await wait_for_blocked_statement(session)

    assert (await request).status_code == 204
    assert await list_statuses(session, event) == ["cancelled"]
    assert await get_counters(session, event) == (0, 0)


async def test_account_deletion_does_not_hold_the_user_lock_while_it_waits_for_an_event(
    client, database, session, owner, player, event
):
    await create_registration(session, event, player)
    late_event = await create_event(session, owner)

    async with database.create_write_session() as late_session:
        async with database.create_write_session() as blocking_session:
            await lock_event(blocking_session, event.id)
            request = asyncio.create_task(client.post("/me/deletion", headers=player.headers))
            await wait_for_blocked_statement(session)
            await create_registration(session, late_event, player)
            await lock_event(late_session, late_event.id)
        await wait_until(lambda: late_session.scalar(SELECT_IS_BLOCKING))
        await lock_user(late_session, player.id)

    assert (await request).status_code == 204
    assert await list_statuses(session, late_event) == ["cancelled"]


async def run_player_requests(client, player, event, is_cancelling):
    response = (await post_registration(client, player, event)).raise_for_status()
    if is_cancelling:
        (await delete_registration(client, player, response.json()["id"])).raise_for_status()


async def is_consistent(session, event, expected_players):
    """Return whether exactly `expected_players` remain, with every free seat given to one."""
    rows = await session.execute(
        select(Registration.user_id, Registration.status)
        .where(Registration.event_id == event.id, IS_REGISTRATION_ACTIVE)
        .order_by(Registration.sequence_number)
    )
    user_ids, statuses = zip(*rows, strict=True)
    seated_count = min(CAPACITY, len(expected_players))
    waitlist_count = len(expected_players) - seated_count
    return (
        Counter(user_ids) == Counter(player.id for player in expected_players)
        and statuses == ("registered",) * seated_count + ("waitlisted",) * waitlist_count
        and await get_counters(session, event) == (seated_count, waitlist_count)
    )


async def test_concurrent_cancellations_keep_two_seat_events_consistent(client, session, owner):
    # Many small events, because a race on the last seats is rare within one large event.
    generator = random.Random(1)
    players = await create_players(session, PLAYER_COUNT)
    failed_request_count = 0
    inconsistent_event_count = 0

    for _ in range(EVENT_COUNT):
        event = await create_event(session, owner, capacity=CAPACITY)
        remaining_players = generator.sample(players, generator.choice([1, 2, 2, 3]))
        requests = (
            run_player_requests(client, player, event, player not in remaining_players)
            for player in players
        )
        errors = await asyncio.gather(*requests, return_exceptions=True)
        failed_request_count += sum(error is not None for error in errors)
        inconsistent_event_count += not await is_consistent(session, event, remaining_players)

    assert (inconsistent_event_count, failed_request_count) == (0, 0)
