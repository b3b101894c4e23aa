from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from tests.events.support import assert_notified_once, get_error, get_item_values
from tests.factories.accounts import create_players
from tests.factories.events import create_event
from tests.factories.registrations import create_registration, create_registrations
from tests.factories.rounds import ROUND_SETTINGS
from tests.factories.stores import create_store_owner
from turnout.models.event import Event, EventState
from turnout.schemas.common import MAX_INSTANT

# Two days before New York's clocks go forward.
FIRST_START = datetime.fromisoformat("2027-03-12T19:00:00-05:00")


@pytest.fixture
async def owner(session):
    return await create_store_owner(session, time_zone="America/New_York")


async def post_occurrences(client, owner, event, interval_weeks=1, occurrence_count=2):
    body = {"intervalWeeks": interval_weeks, "occurrenceCount": occurrence_count}
    return await client.post(f"/events/{event.id}/occurrences", json=body, headers=owner.headers)


async def list_events(session):
    return (await session.scalars(select(Event).order_by(Event.starts_at))).all()


async def create_series(client, session, owner, **columns):
    """Create four Fridays at 19:00; the clocks change between the second and the third."""
    source = await create_event(session, owner, FIRST_START - timedelta(weeks=1), **columns)
    await post_occurrences(client, owner, source, occurrence_count=3)
    return await list_events(session)


async def test_weekly_event_keeps_its_wall_clock_time(client, session, owner):
    source = await create_event(session, owner, FIRST_START)

    await post_occurrences(client, owner, source, occurrence_count=1)

    starts = [event.starts_at.isoformat() for event in await list_events(session)]
    assert starts == ["2027-03-13T00:00:00+00:00", "2027-03-19T23:00:00+00:00"]


async def test_occurrences_follow_the_interval(client, session, owner):
    source = await create_event(session, owner, FIRST_START)

    response = await post_occurrences(client, owner, source, interval_weeks=4)

    assert get_item_values(response, "startsAt") == ["2027-04-09T23:00:00Z", "2027-05-07T23:00:00Z"]


@pytest.mark.parametrize("state", [EventState.DRAFT, EventState.PUBLISHED])
async def test_occurrences_have_the_state_of_the_source(client, session, owner, state):
    source = await create_event(session, owner, state=state)

    response = await post_occurrences(client, owner, source)

    assert get_item_values(response, "state") == [state, state]


async def test_occurrences_start_without_registrations(client, session, owner, player, event):
    await create_registration(session, event, player)

    response = await post_occurrences(client, owner, event)

    assert get_item_values(response, "registeredCount") == [0, 0]


@pytest.mark.parametrize(("interval_weeks", "occurrence_count"), [(0, 1), (5, 1), (1, 0), (1, 27)])
async def test_recurrence_past_a_limit_is_rejected(
    client, owner, event, interval_weeks, occurrence_count
):
    response = await post_occurrences(client, owner, event, interval_weeks, occurrence_count)

    assert response.status_code == 422


async def test_series_that_ends_after_two_years_is_not_published(client, session, owner):
    source = await create_event(session, owner, FIRST_START)

    response = await post_occurrences(client, owner, source, interval_weeks=4, occurrence_count=26)

    assert get_error(response) == (422, "invalid_start")
    assert await list_events(session) == [source]


async def test_draft_series_past_the_last_supported_instant_is_rejected(client, session, owner):
    starts_at = MAX_INSTANT - timedelta(days=1)
    source = await create_event(session, owner, starts_at, state=EventState.DRAFT)

    response = await post_occurrences(client, owner, source)

    assert get_error(response) == (422, "invalid_end")


async def test_repeated_request_creates_no_duplicates(client, session, owner):
    events = await create_series(client, session, owner)

    response = await post_occurrences(client, owner, events[0])

    assert get_error(response) == (409, "occurrence_exists")


async def test_repeating_the_last_occurrence_extends_the_series(client, session, owner):
    events = await create_series(client, session, owner)

    await post_occurrences(client, owner, events[-1])

    response = await client.get(f"/events/{events[0].id}", headers=owner.headers)
    assert response.json()["laterOccurrenceCount"] == 5


@pytest.mark.parametrize(
    ("scope", "expected"), [("this", [32, 8, 32, 32]), ("following", [32, 8, 8, 8])]
)
async def test_edit_applies_to_its_scope(client, session, owner, scope, expected):
    events = await create_series(client, session, owner)

    await client.patch(
        f"/events/{events[1].id}?scope={scope}", json={"capacity": 8}, headers=owner.headers
    )

    assert [event.capacity for event in await list_events(session)] == expected


async def test_later_occurrences_move_to_the_new_weekday_and_time(client, session, owner):
    events = await create_series(client, session, owner)
    thursday = {"startsAt": "2027-03-11T18:00:00-05:00", "endsAt": "2027-03-11T21:00:00-05:00"}

    await client.patch(
        f"/events/{events[1].id}?scope=following", json=thursday, headers=owner.headers
    )

    await session.refresh(events[3])
    assert events[3].starts_at == datetime.fromisoformat("2027-03-25T18:00:00-04:00")
    assert events[3].ends_at == datetime.fromisoformat("2027-03-25T21:00:00-04:00")


async def test_new_end_keeps_the_start_of_a_moved_occurrence(client, session, owner):
    events = await create_series(client, session, owner)
    earlier_start = {"startsAt": "2027-03-26T21:00:00Z"}
    await client.patch(f"/events/{events[3].id}", json=earlier_start, headers=owner.headers)
    new_end = {"endsAt": (events[0].starts_at + timedelta(hours=2)).isoformat()}

    await client.patch(
        f"/events/{events[0].id}?scope=following", json=new_end, headers=owner.headers
    )

    moved = (await client.get(f"/events/{events[3].id}", headers=owner.headers)).json()
    assert (moved["startsAt"], moved["endsAt"]) == ("2027-03-26T21:00:00Z", "2027-03-26T23:00:00Z")


async def test_new_end_keeps_its_wall_clock_time_across_a_clock_change(client, session, owner):
    source = await create_event(session, owner, datetime.fromisoformat("2027-03-06T22:00-05:00"))
    await post_occurrences(client, owner, source, occurrence_count=1)
    new_end = {"endsAt": "2027-03-07T05:00:00-05:00"}

    await client.patch(f"/events/{source.id}?scope=following", json=new_end, headers=owner.headers)

    _, occurrence = await list_events(session)
    assert occurrence.ends_at == datetime.fromisoformat("2027-03-14T05:00-04:00")


async def test_edit_that_a_later_occurrence_rejects_changes_nothing(client, session, owner):
    events = await create_series(client, session, owner)
    await create_registrations(session, events[3], await create_players(session, 3))

    response = await client.patch(
        f"/events/{events[0].id}?scope=following", json={"capacity": 2}, headers=owner.headers
    )

    assert response.json()["message"] == "3 players already have a seat on Fri 26 Mar at 7:00 PM."
    assert {event.capacity for event in await list_events(session)} == {32}


async def test_edit_skips_a_cancelled_occurrence(client, session, owner):
    events = await create_series(client, session, owner)
    await client.post(f"/events/{events[2].id}/cancel", headers=owner.headers)

    await client.patch(
        f"/events/{events[0].id}?scope=following", json={"feeCents": 0}, headers=owner.headers
    )

    assert [event.fee_cents for event in await list_events(session)] == [0, 0, 1500, 0]


async def test_cancelling_later_occurrences_notifies_their_players(client, session, owner, player):
    events = await create_series(client, session, owner)
    await create_registration(session, events[3], player)

    await client.post(f"/events/{events[1].id}/cancel?scope=following", headers=owner.headers)

    assert [event.state for event in await list_events(session)] == ["published"] + [
        "cancelled"
    ] * 3
    await assert_notified_once(session, "event_cancelled", [player])


async def test_draft_series_is_published_in_one_request(client, session, owner):
    events = await create_series(client, session, owner, state=EventState.DRAFT)

    await client.post(f"/events/{events[1].id}/publish?scope=following", headers=owner.headers)

    assert [event.state for event in await list_events(session)] == ["draft"] + ["published"] * 3


async def test_occurrences_copy_the_round_settings(client, owner, event):
    await client.put(
        f"/events/{event.id}/round-settings", json=ROUND_SETTINGS, headers=owner.headers
    )

    occurrence_ids = get_item_values(await post_occurrences(client, owner, event), "id")

    response = await client.get(
        f"/events/{occurrence_ids[-1]}/round-settings", headers=owner.headers
    )
    assert {key: response.json()[key] for key in ROUND_SETTINGS} == ROUND_SETTINGS
