from datetime import timedelta

from sqlalchemy import select

from tests.events.support import (
    assert_notified_once,
    create_full_event,
    get_counters,
    list_notifications,
    list_statuses,
)
from tests.registrations.support import delete_registration, post_registration
from turnout.models.event import EventState
from turnout.models.mail import OutboxMail


async def cancel_player(client, full, index):
    return await delete_registration(client, full.players[index], full.registrations[index].id)


async def test_cancellation_promotes_the_first_waitlisted_player(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=2)

    await cancel_player(client, full, 0)

    assert await list_statuses(session, full.event) == [
        "cancelled",
        "registered",
        "registered",
        "waitlisted",
    ]
    assert await get_counters(session, full.event) == (2, 1)


async def test_promotion_is_notified_and_mailed_in_the_store_time_zone(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=2)

    await cancel_player(client, full, 0)

    [notification] = await list_notifications(session, "waitlist_promoted")
    assert (notification.user_id, notification.event_id) == (full.players[2].id, full.event.id)
    assert notification.body.endswith("You're registered for Thu 4 Mar at 6:00 AM.")
    assert (await session.scalars(select(OutboxMail.user_id))).all() == [full.players[2].id]


async def test_cancellation_by_a_promoted_player_promotes_the_next(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=2)
    await cancel_player(client, full, 0)

    await cancel_player(client, full, 2)

    assert (await list_statuses(session, full.event))[3] == "registered"
    await assert_notified_once(session, "waitlist_promoted", full.players[2:])


async def test_leaving_the_waitlist_promotes_nobody(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=2)

    await cancel_player(client, full, 2)

    assert (await list_statuses(session, full.event))[2:] == ["cancelled", "waitlisted"]
    assert await get_counters(session, full.event) == (2, 1)


async def test_promotion_continues_after_registration_closes(client, session, clock, owner):
    full = await create_full_event(session, owner, waitlist_count=1)
    clock.now = full.event.starts_at - timedelta(minutes=5)

    await cancel_player(client, full, 0)

    assert (await list_statuses(session, full.event))[2] == "registered"


async def test_cancellation_after_the_start_promotes_nobody(client, session, clock, owner):
    full = await create_full_event(session, owner, waitlist_count=1)
    clock.now = full.event.starts_at + timedelta(minutes=15)

    await cancel_player(client, full, 0)

    assert await list_statuses(session, full.event) == ["cancelled", "registered", "waitlisted"]


async def test_cancellation_in_a_running_event_promotes_nobody(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=1, state=EventState.IN_PROGRESS)

    await cancel_player(client, full, 0)

    assert await get_counters(session, full.event) == (1, 1)


async def test_raising_the_capacity_promotes_in_waitlist_order(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=6, capacity=24)

    response = await client.patch(
        f"/events/{full.event.id}", json={"capacity": 28}, headers=owner.headers
    )

    assert (response.json()["registeredCount"], response.json()["waitlistCount"]) == (28, 2)
    assert await list_statuses(session, full.event) == ["registered"] * 28 + ["waitlisted"] * 2
    await assert_notified_once(session, "waitlist_promoted", full.players[24:28])


async def test_postponing_the_start_fills_a_seat_freed_after_it(client, session, clock, owner):
    full = await create_full_event(session, owner, waitlist_count=1)
    clock.now = full.event.starts_at + timedelta(minutes=15)
    await cancel_player(client, full, 0)
    body = {"startsAt": (clock.now + timedelta(hours=1)).isoformat()}

    await client.patch(f"/events/{full.event.id}", json=body, headers=owner.headers)

    assert (await list_statuses(session, full.event))[2] == "registered"


async def test_rejoining_goes_to_the_end_with_a_new_token(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=2)
    await cancel_player(client, full, 0)

    response = await post_registration(client, full.players[0], full.event)

    assert response.json()["waitlistPosition"] == 2
    assert response.json()["checkInToken"] != full.registrations[0].check_in_token
