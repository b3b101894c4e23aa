import pytest
from pydantic import SecretStr

from tests.auth.requests import is_token_valid, sign_in, sign_up
from tests.factories.accounts import create_player
from tests.support import SECRET_KEY
from turnout.auth.tokens import decode_session_token, encode_session_token


async def test_sign_in_returns_valid_token(client, session):
    player = await create_player(session)

    response = await sign_in(client, player.email.upper())

    assert response.json()["user"]["id"] == str(player.id)
    assert await is_token_valid(client, response.json()["token"])


async def test_wrong_password_and_unknown_email_get_same_response(client, session):
    player = await create_player(session)

    wrong_password_response = await sign_in(client, player.email, "wrong password")
    unknown_email_response = await sign_in(client, "nobody@example.com")

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()


async def test_password_is_not_truncated_to_72_bytes_at_sign_in(client):
    await sign_up(client, password="x" * 72)

    response = await sign_in(client, "mira@example.com", "x" * 73)

    assert response.status_code == 422


async def test_sign_out_revokes_only_its_own_session(client, session):
    player = await create_player(session)
    other_token = (await sign_in(client, player.email)).json()["token"]

    response = await client.delete("/auth/session", headers=player.headers)

    assert response.status_code == 204
    assert not await is_token_valid(client, player.token)
    assert await is_token_valid(client, other_token)


async def test_unused_session_expires_after_90_days(client, clock):
    token = (await sign_up(client)).json()["token"]

    clock.advance(days=90)

    assert not await is_token_valid(client, token)


async def test_renewal_extends_session_without_invalidating_its_token(client, clock):
    token = (await sign_up(client)).json()["token"]
    clock.advance(days=89)

    await client.post("/auth/session/renewal", headers={"Authorization": f"Bearer {token}"})

    clock.advance(days=89)
    assert await is_token_valid(client, token)


async def test_token_signed_with_another_key_is_rejected(client, session):
    player = await create_player(session)
    session_id = decode_session_token(player.token, SECRET_KEY)

    token = encode_session_token(session_id, SecretStr("another-key-" * 4))

    assert not await is_token_valid(client, token)


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Basic abc", b"Bearer \xe9"])
async def test_malformed_authorization_header_is_unauthorized(client, header):
    response = await client.get("/me", headers={b"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_authentication_costs_one_statement(client, session, record_statements):
    player = await create_player(session)

    with record_statements() as statements:
        await client.get("/me", headers=player.headers)

    assert sum("user_sessions" in statement for statement in statements) == 1
