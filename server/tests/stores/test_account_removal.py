import asyncio
from datetime import timedelta

from tests.events.support import assert_notified_once, create_full_event, get_error, list_statuses
from tests.factories.accounts import create_organizer
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from tests.factories.stores import create_staff_member
from tests.support import NOW
from turnout.models.registration import RegistrationStatus
from turnout.models.store import Store, StoreFollow, StoreStatus
from turnout.stores.account_removal import remove_user
from turnout.stores.staff import is_last_organizer


async def commit_removal(database, account):
    async with database.create_write_session.begin() as session:
        await remove_user(session, account.id, NOW)


async def get_store(session, owner):
    return await session.get_one(Store, owner.store_id, populate_existing=True)


async def test_seats_of_a_removed_player_go_to_the_waitlists(database, session, owner, event):
    full = await create_full_event(session, owner, waitlist_count=1)
    await create_registration(session, event, full.players[0])

    await commit_removal(database, full.players[0])

    assert await list_statuses(session, full.event) == ["cancelled", "registered", "registered"]
    assert await list_statuses(session, event) == ["cancelled"]


async def test_removal_frees_a_seat_in_an_ended_event_that_can_be_rescheduled(
    database, session, owner, player
):
    event = await create_event(session, owner, NOW - timedelta(days=1))
    await create_registration(session, event, player)

    await commit_removal(database, player)

    assert await list_statuses(session, event) == ["cancelled"]


async def test_removal_keeps_a_check_in(database, session, player, event):
    await create_registration(session, event, player, RegistrationStatus.CHECKED_IN)

    await commit_removal(database, player)

    assert await list_statuses(session, event) == ["checked_in"]


async def test_removal_erases_follows_and_tokens(client, database, session, owner, player):
    await client.put(f"/stores/{owner.store_id}/follow", headers=player.headers)
    calendar_path = (await client.get("/me/calendar", headers=player.headers)).json()["path"]

    await commit_removal(database, player)

    assert await session.get(StoreFollow, (player.id, owner.store_id)) is None
    assert (await client.get(calendar_path)).status_code == 404


async def test_longest_serving_organizer_becomes_the_owner(database, session, owner):
    await create_staff_member(session, owner, NOW + timedelta(days=2))
    senior_member = await create_staff_member(session, owner, NOW + timedelta(days=1))

    await commit_removal(database, owner)

    store = await get_store(session, owner)
    assert (store.owner_user_id, store.status) == (senior_member.id, StoreStatus.APPROVED)


async def test_removal_of_the_last_organizer_closes_the_store(
    database, session, owner, player, event
):
    await create_registration(session, event, player)

    await commit_removal(database, owner)

    assert (await get_store(session, owner)).status is StoreStatus.SUSPENDED
    await assert_notified_once(session, "event_cancelled", [player])


async def test_simultaneous_removal_of_all_organizers_closes_the_store(database, session, owner):
    member = await create_staff_member(session, owner)

    await asyncio.gather(commit_removal(database, owner), commit_removal(database, member))

    store = await get_store(session, owner)
    assert (store.owner_user_id, store.status) == (None, StoreStatus.SUSPENDED)


async def test_nobody_can_join_a_closed_store(client, database, session, owner):
    invitation = await client.post(f"/stores/{owner.store_id}/invitations", headers=owner.headers)
    organizer = await create_organizer(session)
    await commit_removal(database, owner)

    response = await client.post(
        "/me/store-membership", json=invitation.json(), headers=organizer.headers
    )

    assert get_error(response) == (422, "invalid_invitation")


async def test_removal_of_the_owner_revokes_their_invitations(client, database, session, owner):
    await create_staff_member(session, owner)
    invitation = await client.post(f"/stores/{owner.store_id}/invitations", headers=owner.headers)
    organizer = await create_organizer(session)
    await commit_removal(database, owner)

    response = await client.post(
        "/me/store-membership", json=invitation.json(), headers=organizer.headers
    )

    assert get_error(response) == (422, "invalid_invitation")


async def test_only_a_sole_organizer_is_the_last(session, owner, player):
    assert await is_last_organizer(session, owner.id)
    assert not await is_last_organizer(session, player.id)


async def test_owner_with_staff_is_not_the_last_organizer(session, owner):
    await create_staff_member(session, owner)

    assert not await is_last_organizer(session, owner.id)
