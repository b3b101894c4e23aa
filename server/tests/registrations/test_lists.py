from datetime import timedelta

import pytest

from tests.events.support import create_full_event, get_item_values
from tests.factories.events import create_event
from tests.factories.registrations import create_guest, create_registration
from turnout.models.event import EventState
from turnout.models.registration import RegistrationStatus


async def test_my_registrations_carry_their_events_soonest_first(
    client, session, owner, player, event
):
    earlier = await create_event(
        session, owner, event.starts_at - timedelta(days=1), title="Earlier"
    )
    await create_registration(session, event, player)
    await create_registration(session, earlier, player)

    response = await client.get("/me/registrations", headers=player.headers)

    events = get_item_values(response, "event")
    assert [item["title"] for item in events] == ["Earlier", "Modern Showdown"]
    assert events[0]["store"]["timeZone"] == "America/Chicago"


async def test_my_registrations_show_the_waitlist_position(client, session, owner):
    full = await create_full_event(session, owner, waitlist_count=3)

    response = await client.get("/me/registrations", headers=full.players[3].headers)

    assert get_item_values(response, "waitlistPosition") == [2]


@pytest.mark.parametrize(
    ("state", "status"),
    [
        (EventState.PUBLISHED, RegistrationStatus.CANCELLED),
        (EventState.CANCELLED, RegistrationStatus.REGISTERED),
        (EventState.FINALIZED, RegistrationStatus.CHECKED_IN),
    ],
)
async def test_my_registrations_omit_inactive_ones(client, session, owner, player, state, status):
    await create_registration(
        session, await create_event(session, owner, state=state), player, status
    )

    response = await client.get("/me/registrations", headers=player.headers)

    assert response.json()["items"] == []


@pytest.mark.parametrize(
    ("status", "hours_after_end", "expected_count"),
    [
        (RegistrationStatus.REGISTERED, 0, 0),
        (RegistrationStatus.CHECKED_IN, 23, 1),
        (RegistrationStatus.CHECKED_IN, 24, 0),
    ],
)
async def test_only_a_checked_in_player_keeps_an_overrunning_event(
    client, session, clock, player, event, status, hours_after_end, expected_count
):
    await create_registration(session, event, player, status)
    clock.now = event.ends_at + timedelta(hours=hours_after_end)

    response = await client.get("/me/registrations", headers=player.headers)

    assert len(response.json()["items"]) == expected_count


async def test_organizer_list_has_players_and_guests_in_order(client, session, owner, player):
    full = await create_full_event(session, owner, waitlist_count=2)
    await create_registration(session, full.event, player, RegistrationStatus.CANCELLED)
    await create_guest(session, full.event, "Sam", RegistrationStatus.NO_SHOW)

    response = await client.get(f"/events/{full.event.id}/registrations", headers=owner.headers)

    assert get_item_values(response, "displayName") == [
        *(seated.display_name for seated in full.players),
        "Sam",
    ]
    assert get_item_values(response, "waitlistPosition") == [None, None, 1, 2, None]
    assert get_item_values(response, "checkInToken")[0] == full.registrations[0].check_in_token


@pytest.mark.parametrize("player_count", [2, 512])
async def test_organizer_list_takes_three_statements(
    client, session, owner, record_statements, player_count
):
    full = await create_full_event(session, owner, waitlist_count=0, capacity=player_count)

    with record_statements() as statements:
        response = await client.get(f"/events/{full.event.id}/registrations", headers=owner.headers)

    assert len(response.json()["items"]) == player_count
    assert len(statements) == 3
