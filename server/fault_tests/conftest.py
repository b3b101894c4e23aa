import asyncio
from contextlib import AsyncExitStack
from functools import partial

import psycopg
import pytest
from sqlalchemy import make_url

from fault_tests.cluster import Cluster
from fault_tests.proxy import run_proxy
from fault_tests.workload import Workload
from tests.factories.accounts import create_players
from tests.factories.stores import create_store_owner

pytest_plugins = ["tests.conftest"]
pytest.register_assert_rewrite("fault_tests.invariants")

# Few enough that concurrent events share players, and so compete for the same user rows.
PLAYER_COUNT = 20


def route_through_proxy(url, proxy):
    proxied_url = make_url(url).difference_update_query(["host", "port"])
    return proxied_url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)


@pytest.fixture
async def postgres_proxy(database_url):
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        open_upstream = partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
    else:
        open_upstream = partial(asyncio.open_connection, host, port)
    async with run_proxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture
async def redis_proxy(worker_environment):
    url = make_url(worker_environment["REDIS_URL"])
    async with run_proxy(partial(asyncio.open_connection, url.host, url.port or 6379)) as proxy:
        yield proxy


@pytest.fixture
async def organizer(session):
    return await create_store_owner(session)


@pytest.fixture
async def cluster(
    database, api_environment, worker_environment, postgres_proxy, redis_proxy, tmp_path
):
    """Two API processes, a worker and beat, which reach PostgreSQL and Redis through the proxies.

    Depending on `database` resets the tables before the worker can read them.
    """
    environment = {
        **api_environment,
        **worker_environment,
        "DATABASE_URL": route_through_proxy(api_environment["DATABASE_URL"], postgres_proxy),
        "REDIS_URL": route_through_proxy(worker_environment["REDIS_URL"], redis_proxy),
    }
    async with AsyncExitStack() as exit_stack:
        cluster = Cluster(exit_stack, environment, tmp_path)
        cluster.start_worker()
        cluster.start_celery("beat")
        await asyncio.gather(cluster.start_api(), cluster.start_api())
        yield cluster
        # A graceful stop would wait for the proxies, which run on this event loop.
        for process in (cluster.worker, *(api.process for api in cluster.apis)):
            process.kill()


@pytest.fixture
async def workload(cluster, database, session, organizer):
    return Workload(cluster, database, organizer, await create_players(session, PLAYER_COUNT))
