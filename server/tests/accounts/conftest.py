import pytest

from tests.factories.accounts import create_player


@pytest.fixture
async def player(session):
    return await create_player(session, display_name="Mira Quillfeather")
