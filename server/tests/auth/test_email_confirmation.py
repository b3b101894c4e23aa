import asyncio

import pytest
from sqlalchemy import select

from tests.auth.requests import sign_up
from tests.factories.accounts import build_auth_headers
from tests.factories.mail import build_wrong_code, receive_code
from turnout.models.auth import VerificationCode
from turnout.models.mail import OutboxMail


@pytest.fixture
async def code(client, session, clock):
    """Sign `client` up and return the code that was mailed."""
    response = await sign_up(client)
    client.headers.update(build_auth_headers(response.json()["token"]))
    return await receive_code(session, clock)


async def confirm_email(client, code):
    return await client.post("/auth/email-confirmation", json={"code": code})


async def fail_attempts(client, code, attempt_count):
    wrong_code = build_wrong_code(code)
    await asyncio.gather(*(confirm_email(client, wrong_code) for _ in range(attempt_count)))


async def test_code_mailed_at_sign_up_confirms_address(client, code):
    response = await confirm_email(client, code)

    assert response.json()["emailConfirmed"] is True
    assert (await client.get("/me")).json()["emailConfirmed"] is True


async def test_fifth_attempt_succeeds_with_right_code(client, code):
    await fail_attempts(client, code, 4)

    response = await confirm_email(client, code)

    assert response.status_code == 200


async def test_sixth_attempt_fails_even_with_right_code(client, code):
    await fail_attempts(client, code, 5)

    response = await confirm_email(client, code)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_code")


async def test_code_expires_after_15_minutes(client, clock, code):
    clock.advance(minutes=15)

    response = await confirm_email(client, code)

    assert response.status_code == 422


async def test_code_is_single_use(client, code):
    responses = await asyncio.gather(confirm_email(client, code), confirm_email(client, code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_new_code_works_after_attempts_are_exhausted(client, session, clock, code):
    await fail_attempts(client, code, 5)
    await client.post("/auth/email-confirmation/code")

    response = await confirm_email(client, await receive_code(session, clock))

    assert response.status_code == 200


async def test_only_hash_of_sent_code_is_stored(session, code):
    assert len(await session.scalar(select(VerificationCode.code_hash))) == 64
    assert await session.scalar(select(OutboxMail).where(OutboxMail.code == code)) is None


@pytest.mark.usefixtures("code")
async def test_code_requests_are_rate_limited(client):
    responses = [await client.post("/auth/email-confirmation/code") for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
