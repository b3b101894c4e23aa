from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, exists, select

from tests.auth.requests import is_token_valid, sign_in, sign_up
from tests.factories.accounts import create_player
from tests.factories.events import create_event
from tests.factories.mail import deliver_mail
from tests.factories.notifications import list_notification_types
from tests.factories.registrations import create_registration, create_registrations
from tests.factories.stores import create_staff_member
from tests.support import NOW
from turnout.cleanup import delete_expired_data
from turnout.mail.outbox import MAIL_LIFETIME
from turnout.models.base import Base
from turnout.models.registration import RegistrationStatus
from turnout.models.store import Store
from turnout.models.user import User

USER_ID_COLUMNS = [
    foreign_key.parent
    for table in Base.metadata.tables.values()
    for foreign_key in table.foreign_keys
    if foreign_key.references(User.__table__)
]
ORGANIZER_TABLE_NAMES = {"stores", "staff_tenures"}


async def delete_account(client, user):
    response = await client.post("/me/deletion", headers=user.headers)
    assert response.status_code == 204


async def run_cleanup(database, now):
    async with database.create_write_session() as session:
        await delete_expired_data(session, now)


async def find_tables_referencing(session, user):
    return {
        column.table.name
        for column in USER_ID_COLUMNS
        if await session.scalar(select(exists().where(column == user.id)))
    }


async def find_tables_containing(session, text):
    """Search whole rows as text, in which binary columns are hexadecimal."""
    table_names = set()
    for table in Base.metadata.tables.values():
        row_text = cast(table.table_valued(), Text)
        is_match = row_text.icontains(text) | row_text.contains(text.encode().hex())
        if await session.scalar(select(exists().select_from(table).where(is_match))):
            table_names.add(table.name)
    return table_names


async def test_fixture_fills_every_table_that_references_players(session, active_player):
    """Fails for a new table until the fixture, and so the tests below, cover it."""
    table_names = {column.table.name for column in USER_ID_COLUMNS} - ORGANIZER_TABLE_NAMES

    assert await find_tables_referencing(session, active_player) == table_names


async def test_only_registrations_reference_deleted_player(
    client, database, session, active_player
):
    await delete_account(client, active_player)
    await run_cleanup(database, NOW)

    assert await find_tables_referencing(session, active_player) == {"registrations"}


@pytest.mark.parametrize("field_name", ["email", "display_name"])
async def test_no_table_contains_email_or_name(
    client, database, session, active_player, field_name
):
    text = getattr(active_player, field_name)
    await client.post("/me/export", headers=active_player.headers)
    assert await find_tables_containing(session, text) >= {"users", "reports", "outbox_mails"}

    await delete_account(client, active_player)
    await run_cleanup(database, NOW)

    assert await find_tables_containing(session, text) == set()


async def test_undelivered_standings_file_with_name_expires(
    client, database, session, owner, player, won_event
):
    body = {"content": "standings"}
    await client.post(f"/events/{won_event.id}/exports", json=body, headers=owner.headers)
    await delete_account(client, player)
    assert await find_tables_containing(session, player.display_name) == {"outbox_mails"}

    await run_cleanup(database, NOW + MAIL_LIFETIME)

    assert await find_tables_containing(session, player.display_name) == set()


async def test_standings_show_deleted_player(client, active_player, opponent, won_event):
    await delete_account(client, active_player)

    response = await client.get(f"/events/{won_event.id}/standings", headers=opponent.headers)

    rows = [(item["displayName"], item["avatarUrl"]) for item in response.json()["items"]]
    assert rows == [("Deleted player", None), (opponent.display_name, None)]


async def test_every_session_is_revoked(client, player):
    other_token = (await sign_in(client, player.email)).json()["token"]

    await delete_account(client, player)

    assert not await is_token_valid(client, player.token)
    assert not await is_token_valid(client, other_token)


async def test_address_can_sign_up_again(client, player):
    await delete_account(client, player)

    response = await sign_up(client, email=player.email)

    assert response.status_code == 201
    assert response.json()["user"]["id"] != str(player.id)


async def test_queued_mail_is_not_sent(client, session, clock, player):
    await client.post("/me/export", headers=player.headers)

    await delete_account(client, player)

    assert await deliver_mail(session, clock) == []


async def test_seat_goes_to_first_waitlisted_player(client, session, owner, player, opponent):
    event = await create_event(session, owner, capacity=2)
    await create_registrations(session, event, [player, opponent])
    waitlisted_player = await create_player(session)
    await create_registration(session, event, waitlisted_player, RegistrationStatus.WAITLISTED)

    await delete_account(client, player)

    assert await list_notification_types(session, waitlisted_player) == ["waitlist_promoted"]


async def test_cleanup_cancels_registration_that_raced_with_deletion(
    client, database, session, owner, player
):
    await delete_account(client, player)
    registration = await create_registration(session, await create_event(session, owner), player)

    await run_cleanup(database, NOW + timedelta(minutes=10))

    await session.refresh(registration)
    assert registration.status == "cancelled"
    assert (await session.get(User, player.id)).deletion_requested_at == NOW


async def test_only_organizer_closes_store_and_cancels_future_event(client, session, owner, player):
    event = await create_event(session, owner)
    await create_registration(session, event, player)

    await delete_account(client, owner)

    await session.refresh(event)
    assert event.state == "cancelled"
    assert await session.scalar(select(Store.status)) == "suspended"
    assert await list_notification_types(session, player) == ["event_cancelled"]


async def test_longest_serving_organizer_becomes_owner(client, session, owner):
    await create_staff_member(session, owner, NOW + timedelta(days=2))
    longest_serving = await create_staff_member(session, owner, NOW + timedelta(days=1))

    await delete_account(client, owner)

    store = await session.scalar(select(Store))
    assert (store.owner_user_id, store.status) == (longest_serving.id, "approved")


async def test_preview_says_that_store_closes_only_for_last_organizer(
    client, session, owner, player
):
    async def get_preview(user):
        return (await client.get("/me/deletion", headers=user.headers)).json()

    assert await get_preview(player) == {"closesStore": False}
    assert await get_preview(owner) == {"closesStore": True}
    await create_staff_member(session, owner)
    assert await get_preview(owner) == {"closesStore": False}
