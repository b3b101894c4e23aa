import pytest

from tests.contract.scenario import create_scenario


@pytest.fixture
async def scenario(client, session):
    return await create_scenario(client, session)
