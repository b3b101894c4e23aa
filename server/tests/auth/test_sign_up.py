import asyncio

import pytest
from sqlalchemy import select

from tests.auth.requests import sign_in, sign_up
from tests.factories.accounts import PASSWORD, build_auth_headers
from turnout.models.user import User


@pytest.mark.parametrize("role", ["player", "organizer"])
async def test_new_account_works_at_once(client, role):
    created = (await sign_up(client, role=role)).json()

    response = await client.get("/me", headers=build_auth_headers(created["token"]))

    assert response.json() == created["user"]
    assert response.json() == {
        "id": created["user"]["id"],
        "email": "mira@example.com",
        "emailConfirmed": False,
        "role": role,
        "displayName": None,
        "avatarUrl": None,
        "favouriteGames": [],
        "storeId": None,
        "xp": 0,
        "level": 1,
        "createdAt": "2027-03-01T12:00:00Z",
    }


async def test_email_is_trimmed_and_case_insensitive(client):
    await sign_up(client, email="mira@example.com")

    response = await sign_up(client, email="  MIRA@Example.com ")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_password_is_stored_as_bcrypt_hash(client, session):
    await sign_up(client)

    password_hash = await session.scalar(select(User.password_hash))

    assert password_hash.startswith("$2b$04$")
    assert PASSWORD not in password_hash


@pytest.mark.parametrize("password", ["8 chars!", "x" * 72, "é" * 36, " padded password "])
async def test_password_within_limits_signs_in(client, password):
    await sign_up(client, password=password)

    response = await sign_in(client, "mira@example.com", password)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("password", "7 chars", "Password is too short (at least 8)."),
        ("password", "x" * 73, "That password is too long."),
        ("password", "é" * 37, "That password is too long."),
        ("password", "null\x00character", "Password contains a character that can't be used."),
        ("email", "mira", "Enter a valid email address."),
        ("email", "Mira <mira@example.com>", "Enter a valid email address."),
        ("role", "admin", "Role isn't valid."),
    ],
)
async def test_invalid_field_is_rejected_with_message(client, field_name, value, expected_message):
    response = await sign_up(client, **{field_name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(expected_message)
    assert response.json()["details"]["fields"][0]["name"] == field_name
