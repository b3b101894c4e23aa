"""Fixtures for the tests of games, stores, events, search and registrations."""

import pytest

from tests.factories.accounts import create_player
from tests.factories.events import create_event
from tests.factories.stores import create_store_owner


@pytest.fixture
async def player(session):
    return await create_player(session)


@pytest.fixture
async def owner(session):
    """The owner of an approved store."""
    return await create_store_owner(session)


@pytest.fixture
async def event(session, owner):
    """A published event of the owner's store that starts in three days."""
    return await create_event(session, owner)
