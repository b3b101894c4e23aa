import uuid
from datetime import timedelta

from tests.events.support import create_full_event
from tests.factories.events import DEFAULT_START
from tests.factories.registrations import create_guest, create_registration


async def test_detail_counts_guests(client, session, owner, player, event):
    await create_registration(session, event, player)
    await create_guest(session, event)

    detail = (await client.get(f"/events/{event.id}", headers=owner.headers)).json()

    assert (detail["registeredCount"], detail["guestCount"]) == (2, 1)


async def test_detail_counts_registrations_of_later_occurrences(client, session, owner):
    series_id = uuid.uuid4()
    occurrences = [
        await create_full_event(
            session,
            owner,
            waitlist_count=index,
            series_id=series_id,
            starts_at=DEFAULT_START + timedelta(weeks=index),
        )
        for index in range(3)
    ]

    responses = [
        await client.get(f"/events/{occurrence.event.id}", headers=owner.headers)
        for occurrence in occurrences
    ]

    assert [response.json()["laterRegistrationCount"] for response in responses] == [7, 4, 0]
