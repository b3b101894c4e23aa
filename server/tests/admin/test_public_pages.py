import pytest

from tests.auth.requests import is_token_valid
from tests.factories.mail import build_wrong_code, receive_code


@pytest.fixture
async def deletion_code(client, session, clock, player):
    await client.post("/delete-account", data={"email": player.email})
    return await receive_code(session, clock)


async def confirm_deletion(client, player, code):
    return await client.post("/delete-account/confirm", data={"email": player.email, "code": code})


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/privacy", "90 days"),
        ("/support", "mailto:support@example.com"),
        ("/delete-account", "Email me a code"),
    ],
)
async def test_page_needs_no_session(client, path, expected_text):
    response = await client.get(path)

    assert expected_text in response.text
    assert "default-src 'self'" in response.headers["Content-Security-Policy"]


@pytest.mark.parametrize(
    ("operator_identity", "expected_text"),
    [
        ("Example Games Ltd, 1 High Street", "run by Example Games Ltd, 1 High Street"),
        (None, "run by the developer named on its page in your app store"),
    ],
)
async def test_privacy_page_names_operator(
    client, settings, monkeypatch, operator_identity, expected_text
):
    monkeypatch.setattr(settings, "operator_identity", operator_identity)

    response = await client.get("/privacy")

    assert expected_text in response.text


async def test_mailed_code_deletes_account(client, player, deletion_code):
    response = await confirm_deletion(client, player, deletion_code)

    assert "Your account is deleted" in response.text
    assert not await is_token_valid(client, player.token)


async def test_wrong_code_keeps_account(client, player, deletion_code):
    response = await confirm_deletion(client, player, build_wrong_code(deletion_code))

    assert "That code is wrong" in response.text
    assert await is_token_valid(client, player.token)


async def test_deletion_page_does_not_reveal_whether_account_exists(client, player):
    pages = [
        (await client.post("/delete-account", data={"email": email})).text.replace(email, "")
        for email in (player.email, "nobody@example.com")
    ]

    assert pages[0] == pages[1]


async def test_mistyped_email_stays_in_form_with_its_error(client):
    response = await client.post("/delete-account", data={"email": "mira@gmail"})

    assert 'value="mira@gmail"' in response.text
    assert "Enter a valid email address." in response.text


async def test_reopened_confirmation_page_leads_to_form(client):
    response = await client.get("/delete-account/confirm")

    assert (response.status_code, response.headers["Location"]) == (303, "/delete-account")
