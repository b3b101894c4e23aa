import pytest

from tests.auth.requests import is_token_valid, sign_in
from tests.factories.accounts import PASSWORD, create_player
from tests.factories.mail import build_wrong_code, deliver_mail, receive_code

NEW_PASSWORD = "a brand new password"


@pytest.fixture
async def reset_code(client, session, clock, player):
    await client.post("/auth/password-reset/code", json={"email": player.email})
    return await receive_code(session, clock)


async def reset_password(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/password-reset", json=body)


async def change_password(client, player, current_password=PASSWORD):
    body = {"currentPassword": current_password, "password": NEW_PASSWORD}
    return await client.put("/auth/password", json=body, headers=player.headers)


async def test_reset_replaces_password(client, player, reset_code):
    await reset_password(client, player.email, reset_code)

    assert (await sign_in(client, player.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, player.email, PASSWORD)).status_code == 401


async def test_reset_replaces_every_session_with_new_one(client, player, reset_code):
    response = await reset_password(client, player.email, reset_code)

    assert not await is_token_valid(client, player.token)
    assert await is_token_valid(client, response.json()["token"])


async def test_reset_with_wrong_code_keeps_password(client, player, reset_code):
    response = await reset_password(client, player.email, build_wrong_code(reset_code))

    assert response.json()["code"] == "invalid_code"
    assert (await sign_in(client, player.email, PASSWORD)).status_code == 200


async def test_reset_code_does_not_work_for_another_account(client, session, reset_code):
    other_player = await create_player(session)

    response = await reset_password(client, other_player.email, reset_code)

    assert response.json()["code"] == "invalid_code"


async def test_confirmation_code_does_not_reset_password(client, session, clock, player):
    await client.post("/auth/email-confirmation/code", headers=player.headers)

    response = await reset_password(client, player.email, await receive_code(session, clock))

    assert response.json()["code"] == "invalid_code"


async def test_reset_request_for_unknown_email_succeeds_without_mail(client, session, clock):
    response = await client.post("/auth/password-reset/code", json={"email": "no@example.com"})

    assert response.status_code == 204
    assert await deliver_mail(session, clock) == []


async def test_change_replaces_password(client, player):
    response = await change_password(client, player)

    assert response.status_code == 204
    assert (await sign_in(client, player.email, NEW_PASSWORD)).status_code == 200


async def test_change_revokes_only_other_sessions(client, player):
    other_token = (await sign_in(client, player.email)).json()["token"]

    await change_password(client, player)

    assert await is_token_valid(client, player.token)
    assert not await is_token_valid(client, other_token)


async def test_change_requires_current_password(client, player):
    response = await change_password(client, player, "wrong password")

    assert (response.status_code, response.json()["code"]) == (422, "wrong_password")
    assert (await sign_in(client, player.email, PASSWORD)).status_code == 200
