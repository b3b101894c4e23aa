import pytest

from tests.factories.accounts import create_player, create_players
from tests.factories.mail import deliver_mail
from tests.factories.notifications import list_notification_types, notify_users
from tests.support import NOW


@pytest.fixture
async def player(session):
    """A player with three unread notifications."""
    player = await create_player(session)
    for title in ("First", "Second", "Third"):
        await notify_users(session, [player], title=title)
    return player


async def get_page(client, user, **parameters):
    return (await client.get("/me/notifications", params=parameters, headers=user.headers)).json()


async def test_list_is_paged_newest_first(client, player):
    first_page = await get_page(client, player, limit=2)
    second_page = await get_page(client, player, limit=2, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"]] == ["Third", "Second"]
    assert [item["title"] for item in second_page["items"]] == ["First"]
    assert second_page["nextCursor"] is None


async def test_unread_count_covers_all_pages(client, player):
    page = await get_page(client, player, limit=1)

    assert page["unreadCount"] == 3


@pytest.mark.usefixtures("player")
async def test_list_excludes_other_users_notifications(client, session):
    page = await get_page(client, await create_player(session))

    assert page == {"items": [], "nextCursor": None, "unreadCount": 0}


@pytest.mark.parametrize("cursor", ["", "é", "not base64", "e30=", "W10="])
async def test_malformed_cursor_is_rejected(client, player, cursor):
    error = await get_page(client, player, cursor=cursor)

    assert error["code"] == "invalid_cursor"


async def test_marking_read_affects_only_caller(client, session, player):
    other_player = await create_player(session)
    await notify_users(session, [other_player])

    await client.post("/me/notifications/read", headers=player.headers)

    assert (await get_page(client, player))["unreadCount"] == 0
    assert (await get_page(client, other_player))["unreadCount"] == 1


async def test_marking_read_skips_notifications_after_latest_id(client, player):
    second_id = (await get_page(client, player))["items"][1]["id"]

    await client.post(
        "/me/notifications/read", json={"latestId": second_id}, headers=player.headers
    )

    items = (await get_page(client, player))["items"]
    assert [item["title"] for item in items if item["readAt"] is None] == ["Third"]


async def test_512_notifications_take_one_statement(session, record_statements):
    players = await create_players(session, 512)

    with record_statements() as statements:
        await notify_users(session, players, is_mailed=True)

    assert len(statements) == 1


async def test_only_confirmed_addresses_get_mail(session, clock):
    confirmed_player = await create_player(session)
    unconfirmed_player = await create_player(session, email_confirmed_at=None)

    await notify_users(session, [confirmed_player, unconfirmed_player], is_mailed=True)

    mails = await deliver_mail(session, clock)
    assert [mail.recipient for mail in mails] == [confirmed_player.email]
    assert await list_notification_types(session, unconfirmed_player) == ["waitlist_promoted"]


async def test_deleted_user_gets_no_notification(session):
    deleted_player = await create_player(session, deletion_requested_at=NOW)

    await notify_users(session, [deleted_player])

    assert await list_notification_types(session, deleted_player) == []
