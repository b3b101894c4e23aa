import base64
import json

import pytest

from tests.factories.accounts import PASSWORD_HASH, create_player
from tests.factories.mail import deliver_mail
from turnout.mail.outbox import ATTACHMENT_MAIL_LIMIT


@pytest.fixture
def receive_export(client, session, clock):
    async def receive(user):
        await client.post("/me/export", headers=user.headers)
        [mail] = (mail for mail in await deliver_mail(session, clock) if mail.attachment)
        assert (mail.recipient, mail.attachment.filename) == (user.email, "turnout-data.json")
        return json.loads(mail.attachment.content)

    return receive


async def test_player_export_has_every_kind_of_data(receive_export, active_player):
    document = await receive_export(active_player)

    assert [name for name, content in document.items() if not content] == ["storeMemberships"]
    assert document["account"]["displayName"] == active_player.display_name
    assert [item["placement"] for item in document["registrations"]] == [1]
    assert [item["score"] for item in document["matches"]] == [2]
    assert base64.b64decode(document["photoJpegBase64"]) == b"image"


async def test_export_has_no_password_hash_or_other_user(receive_export, active_player, opponent):
    text = json.dumps(await receive_export(active_player))

    excluded_values = [PASSWORD_HASH, opponent.email, opponent.display_name, str(opponent.id)]
    assert [value for value in excluded_values if value in text] == []


async def test_organizer_export_names_store(receive_export, owner):
    document = await receive_export(owner)

    assert [item["storeName"] for item in document["storeMemberships"]] == ["Sleeve & Shuffle"]


async def test_unconfirmed_address_gets_no_export(client, session, clock):
    player = await create_player(session, email_confirmed_at=None)

    response = await client.post("/me/export", headers=player.headers)

    assert (response.status_code, response.json()["code"]) == (409, "email_unconfirmed")
    assert await deliver_mail(session, clock) == []


async def test_exports_are_rate_limited(client, player):
    for _ in range(ATTACHMENT_MAIL_LIMIT.max_attempt_count):
        await client.post("/me/export", headers=player.headers)

    response = await client.post("/me/export", headers=player.headers)

    assert response.status_code == 429
