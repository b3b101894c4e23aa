import asyncio

from tests.events.support import get_error, get_item_values
from tests.factories.accounts import create_organizer
from tests.factories.stores import create_staff_member, create_store_owner
from turnout.stores.invitations import ACCEPTANCE_LIMIT, INVITATION_LIFETIME


async def post_invitation(client, organizer):
    return await client.post(f"/stores/{organizer.store_id}/invitations", headers=organizer.headers)


async def create_code(client, owner):
    return (await post_invitation(client, owner)).json()["code"]


async def join_store(client, organizer, code):
    return await client.post("/me/store-membership", json={"code": code}, headers=organizer.headers)


async def remove_member(client, caller, member):
    return await client.delete(
        f"/stores/{caller.store_id}/staff/{member.id}", headers=caller.headers
    )


async def test_invited_organizer_joins_the_staff(client, session, clock, owner):
    code = await create_code(client, owner)
    organizer = await create_organizer(session)
    clock.advance(hours=1)

    await join_store(client, organizer, code)

    response = await client.get(f"/stores/{owner.store_id}/staff", headers=organizer.headers)
    assert get_item_values(response, "email") == [owner.email, organizer.email]
    assert get_item_values(response, "isOwner") == [True, False]


async def test_code_ignores_case_and_separators(client, session, owner):
    code = await create_code(client, owner)

    response = await join_store(
        client, await create_organizer(session), f"{code[:4]} - {code[4:]}".lower()
    )

    assert response.json()["id"] == str(owner.store_id)


async def test_code_admits_one_of_two_simultaneous_organizers(client, session, owner):
    code = await create_code(client, owner)
    organizers = [await create_organizer(session), await create_organizer(session)]

    responses = await asyncio.gather(
        *(join_store(client, organizer, code) for organizer in organizers)
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_expires(client, session, clock, owner):
    code = await create_code(client, owner)
    clock.now += INVITATION_LIFETIME

    response = await join_store(client, await create_organizer(session), code)

    assert get_error(response) == (422, "invalid_invitation")


async def test_member_of_another_store_does_not_use_up_the_code(client, session, owner):
    code = await create_code(client, owner)

    response = await join_store(client, await create_store_owner(session), code)

    assert get_error(response) == (409, "store_membership_exists")
    assert (await join_store(client, await create_organizer(session), code)).status_code == 200


async def test_wrong_codes_are_rate_limited(client, session, owner):
    organizer = await create_organizer(session)
    for _ in range(ACCEPTANCE_LIMIT.max_attempt_count):
        await join_store(client, organizer, "00000000")

    response = await join_store(client, organizer, await create_code(client, owner))

    assert get_error(response) == (429, "rate_limited")


async def test_only_the_owner_invites(client, session, owner):
    response = await post_invitation(client, await create_staff_member(session, owner))

    assert get_error(response) == (403, "owner_required")


async def test_removal_takes_effect_at_once(client, session, owner, event):
    member = await create_staff_member(session, owner)

    await remove_member(client, owner, member)

    response = await client.get(f"/events/{event.id}/registrations", headers=member.headers)
    assert get_error(response) == (403, "store_required")


async def test_member_can_leave(client, session, owner):
    member = await create_staff_member(session, owner)

    await remove_member(client, member, member)

    assert (await client.get("/me", headers=member.headers)).json()["storeId"] is None


async def test_member_cannot_remove_another(client, session, owner):
    members = [await create_staff_member(session, owner), await create_staff_member(session, owner)]

    assert get_error(await remove_member(client, *members)) == (403, "owner_required")


async def test_owner_cannot_leave(client, owner):
    assert get_error(await remove_member(client, owner, owner)) == (409, "owner_removal")


async def test_owner_cannot_remove_the_staff_of_another_store(client, session, owner):
    response = await remove_member(client, owner, await create_store_owner(session))

    assert get_error(response) == (404, "staff_member_not_found")
