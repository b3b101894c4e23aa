"""Reads the subscription with vobject, which shares no code with the library that writes it."""

from datetime import timedelta

import pytest
import vobject

from tests.events.support import get_error
from tests.factories.accounts import create_player
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from turnout.models.registration import RegistrationStatus


async def get_calendar_path(client, player):
    return (await client.get("/me/calendar", headers=player.headers)).json()["path"]


async def fetch_entries(client, player):
    response = await client.get(await get_calendar_path(client, player))
    assert response.headers["content-type"] == "text/calendar; charset=utf-8"
    return vobject.readOne(response.text, validate=True).contents.get("vevent", [])


async def test_calendar_lists_a_registration_with_its_instants(client, session, player, event):
    await create_registration(session, event, player)

    [entry] = await fetch_entries(client, player)

    assert (entry.dtstart.value, entry.dtend.value) == (event.starts_at, event.ends_at)
    assert (entry.summary.value, entry.status.value) == ("Modern Showdown", "CONFIRMED")
    assert entry.location.value == "Sleeve & Shuffle, 14 Cooper Lane, Chicago"


@pytest.mark.parametrize("line_end", ["\n", "\r\n", "\r"])
async def test_calendar_keeps_user_text_as_text(client, session, owner, player, line_end):
    description = "遊戯王; a, b\nEND:VEVENT\nBEGIN:VEVENT " + "é" * 100
    event = await create_event(session, owner, description=description.replace("\n", line_end))
    await create_registration(session, event, player)

    [entry] = await fetch_entries(client, player)

    assert entry.description.value.endswith(description)


async def test_time_change_updates_the_same_entry(client, session, owner, player, event):
    await create_registration(session, event, player)
    [original] = await fetch_entries(client, player)
    starts_at = event.starts_at + timedelta(hours=1)

    await client.patch(
        f"/events/{event.id}", json={"startsAt": starts_at.isoformat()}, headers=owner.headers
    )

    [entry] = await fetch_entries(client, player)
    assert (entry.uid.value, entry.dtstart.value) == (original.uid.value, starts_at)
    assert int(entry.sequence.value) > int(original.sequence.value)


async def test_event_cancellation_marks_the_entry(client, session, owner, player, event):
    await create_registration(session, event, player)

    await client.post(f"/events/{event.id}/cancel", headers=owner.headers)

    [entry] = await fetch_entries(client, player)
    assert entry.status.value == "CANCELLED"


async def test_waitlisted_entry_is_tentative(client, session, player, event):
    await create_registration(session, event, player, RegistrationStatus.WAITLISTED)

    [entry] = await fetch_entries(client, player)

    assert entry.status.value == "TENTATIVE"


async def test_calendar_has_only_own_active_registrations(client, session, player, event):
    await create_registration(session, event, player, RegistrationStatus.CANCELLED)
    await create_registration(session, event, await create_player(session))

    assert await fetch_entries(client, player) == []


async def test_reset_replaces_the_calendar_address(client, player):
    old_path = await get_calendar_path(client, player)

    response = await client.post("/me/calendar/reset", headers=player.headers)

    assert (await client.get(response.json()["path"])).status_code == 200
    assert get_error(await client.get(old_path)) == (404, "calendar_not_found")


async def test_personal_code_does_not_open_the_calendar(client, player):
    token = (await client.get("/me/personal-code", headers=player.headers)).json()["token"]

    response = await client.get(f"/calendars/{token}.ics")

    assert response.status_code == 404
