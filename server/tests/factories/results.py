"""Running events with checked-in players, and the organizer's requests about their results."""

import asyncio
from dataclasses import dataclass

from tests.factories.accounts import Account, create_players
from tests.factories.events import create_event
from tests.factories.registrations import create_registrations
from tests.factories.stores import create_store_owner
from tests.support import NOW
from turnout.models.event import MAX_CAPACITY, Event, EventState
from turnout.models.registration import Registration, RegistrationStatus
from turnout.models.user import User
from turnout.results.finalization import finalize_event
from turnout.results.service import replace_results
from turnout.schemas.results import ResultEntry


@dataclass(frozen=True)
class AttendedEvent:
    """`registrations[index]` is the checked-in registration of `players[index]`."""

    organizer: Account
    event: Event
    players: list[Account]
    registrations: list[Registration]

    @property
    def path(self):
        return f"/events/{self.event.id}"

    @property
    def headers(self):
        return self.organizer.headers

    @property
    def registration_ids(self):
        return [str(registration.id) for registration in self.registrations]


async def create_running_event(session, player_count=4, *, players=None, organizer=None, **columns):
    """Create an in-progress event that started at NOW. `columns` override those of `Event`."""
    organizer = organizer or await create_store_owner(session)
    players = players or await create_players(session, player_count)
    defaults = {"starts_at": NOW, "state": EventState.IN_PROGRESS, "capacity": MAX_CAPACITY}
    event = await create_event(session, organizer, **{**defaults, **columns})
    registrations = await create_registrations(
        session, event, players, RegistrationStatus.CHECKED_IN
    )
    return AttendedEvent(organizer, event, players, registrations)


async def create_results(session, event, registrations):
    """Save placements in the order of `registrations`."""
    entries = [
        ResultEntry(registration_id=registration.id, placement=placement)
        for placement, registration in enumerate(registrations, start=1)
    ]
    await replace_results(session, event, entries)


async def create_placed_event(session, player_count=4, **options):
    """Create a running event that is ready to finalize, with placements in `players` order."""
    attended = await create_running_event(session, player_count, **options)
    await create_results(session, attended.event, attended.registrations)
    return attended


async def create_finalized_event(session, player_count=4, **options):
    attended = await create_placed_event(session, player_count, **options)
    await finalize_event(session, attended.event, NOW)
    return attended


async def put_results(client, attended, registration_ids, **fields):
    results = [
        {"registrationId": registration_id, "placement": placement}
        for placement, registration_id in enumerate(registration_ids, start=1)
    ]
    return await client.put(
        f"{attended.path}/results", json={"results": results, **fields}, headers=attended.headers
    )


async def get_saved_results(client, attended):
    return (await client.get(f"{attended.path}/results", headers=attended.headers)).json()


async def post_finalize(client, attended):
    return await client.post(f"{attended.path}/finalize", headers=attended.headers)


async def post_reopen(client, attended):
    return await client.post(f"{attended.path}/reopen", headers=attended.headers)


async def get_items(client, account, path, **params):
    response = await client.get(path, params=params, headers=account.headers)
    return response.raise_for_status().json()["items"]


async def get_xp_totals(session, players):
    return [(await session.get(User, player.id, populate_existing=True)).xp for player in players]


def get_error(response):
    return response.status_code, response.json()["code"]


async def send_concurrently(client, requests):
    """Open a pooled connection per request first, or one request would finish before the next."""
    await asyncio.gather(*(client.get("/health/ready") for _ in requests))
    return await asyncio.gather(*requests)
