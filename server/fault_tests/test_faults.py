"""Injects one fault per test under mixed load. Nothing is restarted except a killed worker."""

import asyncio

import pytest

from dev.processes import wait_until
from fault_tests import invariants
from fault_tests.proxy import Proxy
from tests.factories.events import create_event
from turnout.locking import lock_event

# The app's request timeout. Every response must arrive before it.
MAX_LATENCY_SECONDS = 10

parametrize_outages = pytest.mark.parametrize(
    ("start_outage", "outage_seconds"),
    [(Proxy.reset_connections, 4), (Proxy.stall_connections, MAX_LATENCY_SECONDS + 5)],
)


@pytest.fixture
def assert_nothing_is_lost(session, workload, smtp_server):
    async def assert_invariants():
        await invariants.assert_acknowledged_writes_are_present(session, workload.expected)
        await invariants.assert_counters_equal_their_rows(session)
        await invariants.assert_each_promotion_has_one_notification(session, workload.expected)
        await invariants.assert_each_promotion_is_mailed(session, workload.expected, smtp_server)

    return assert_invariants


async def test_killing_api_process_loses_nothing(cluster, workload, assert_nothing_is_lost):
    async with workload.apply_load():
        cluster.apis.pop().process.kill()

    await assert_nothing_is_lost()


async def test_killing_worker_loses_nothing(cluster, workload, smtp_server, assert_nothing_is_lost):
    async with workload.apply_load():
        await wait_until(smtp_server.has_messages)
        cluster.worker.kill()
        cluster.start_worker()

    await assert_nothing_is_lost()


@parametrize_outages
async def test_database_outage_gives_prompt_503_and_loses_nothing(
    cluster, workload, postgres_proxy, assert_nothing_is_lost, start_outage, outage_seconds
):
    async with workload.apply_load():
        with start_outage(postgres_proxy):
            await asyncio.sleep(outage_seconds)

    assert cluster.status_counts[503] > 0
    assert cluster.max_latency_seconds < MAX_LATENCY_SECONDS
    await assert_nothing_is_lost()


@parametrize_outages
async def test_redis_outage_only_delays_mail(
    cluster,
    workload,
    redis_proxy,
    smtp_server,
    assert_nothing_is_lost,
    start_outage,
    outage_seconds,
):
    async with workload.apply_load():
        await wait_until(smtp_server.has_messages)
        with start_outage(redis_proxy):
            await asyncio.sleep(outage_seconds)

    assert cluster.status_counts[503] == 0
    await assert_nothing_is_lost()


async def test_lock_wait_gives_prompt_503(cluster, database, session, organizer):
    event = await create_event(session, organizer)
    request = (organizer, "POST", f"/events/{event.id}/cancel")

    async with database.create_write_session() as locking_session:
        await lock_event(locking_session, event.id)
        # More requests than the pools have connections.
        await asyncio.gather(*(cluster.send_request(*request) for _ in range(60)))

    assert cluster.status_counts == {503: 60}
    assert cluster.max_latency_seconds < MAX_LATENCY_SECONDS
    assert (await cluster.send_request(*request)).status_code == 200
