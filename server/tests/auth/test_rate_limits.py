import asyncio

import pytest
from sqlalchemy import update

from tests.auth.requests import sign_in, sign_up
from tests.factories.accounts import create_player, create_players
from turnout.auth import limits
from turnout.models.auth import RateLimitCounter
from turnout.rate_limits import get_address_subject

FULL_STORE_SIZE = 512


async def fail_sign_ins(client, email, attempt_count):
    return await asyncio.gather(
        *(sign_in(client, email, "wrong password") for _ in range(attempt_count))
    )


async def test_sign_in_is_refused_after_ten_failures(client, session):
    player = await create_player(session)
    await fail_sign_ins(client, player.email, 10)

    response = await sign_in(client, player.email)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "900"
    assert response.json()["message"] == "Too many attempts. Try again in 15 minutes."


async def test_concurrent_failures_cannot_exceed_limit(client):
    responses = await fail_sign_ins(client, "nobody@example.com", 15)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


async def test_limit_ends_with_its_window(client, session, clock):
    player = await create_player(session)
    await fail_sign_ins(client, player.email, 11)
    clock.advance(minutes=15)

    response = await sign_in(client, player.email)

    assert response.status_code == 200


async def test_successful_sign_in_resets_account_counter(client, session):
    player = await create_player(session)
    await fail_sign_ins(client, player.email, 9)
    await sign_in(client, player.email)

    response = await sign_in(client, player.email)

    assert response.status_code == 200


async def test_address_limit_applies_across_accounts(client, session):
    await sign_up(client, email="first@example.com")
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.action == limits.SIGN_UP_ADDRESS_LIMIT.action)
        .values(attempt_count=limits.SIGN_UP_ADDRESS_LIMIT.max_attempt_count)
    )

    response = await sign_up(client, email="second@example.com")

    assert response.status_code == 429


async def test_full_store_signs_up_from_one_address(client):
    emails = [f"player{index}@example.com" for index in range(FULL_STORE_SIZE)]

    status_codes = {(await sign_up(client, email=email)).status_code for email in emails}

    assert status_codes == {201}


async def test_full_store_signs_in_from_one_address(client, session):
    players = await create_players(session, FULL_STORE_SIZE)

    status_codes = {(await sign_in(client, player.email)).status_code for player in players}

    assert status_codes == {200}


@pytest.mark.parametrize(
    ("address", "expected_subject"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_clients_are_counted_by_network(address, expected_subject):
    assert get_address_subject(address) == expected_subject
