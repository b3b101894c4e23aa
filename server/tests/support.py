"""Constants, test doubles and helpers that tests, fixtures and factories share."""

from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import text

from dev.processes import wait_until

# The fake clock's time at the start of every test: a Monday.
NOW = datetime(2027, 3, 1, 12, 0, tzinfo=UTC)
SECRET_KEY = SecretStr("test-secret-key-of-at-least-32-characters")
BCRYPT_ROUNDS = 4
SELECT_IS_LOCK_AWAITED = text("""
    SELECT count(*) > 0 FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


class FakeClock:
    def __init__(self):
        self.now = NOW

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeIpLocator:
    def __init__(self):
        self.positions_by_address = {}

    def locate_address(self, address):
        return self.positions_by_address.get(address)


async def wait_for_blocked_statement(session):
    await wait_until(lambda: session.scalar(SELECT_IS_LOCK_AWAITED))
