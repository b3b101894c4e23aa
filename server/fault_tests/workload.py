"""Runs events from registration to finalize, and records every acknowledged write."""

import asyncio
import random
import uuid
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import timedelta

from dev.processes import wait_until
from tests.factories.events import create_event
from turnout.clock import get_system_time

CONCURRENT_EVENT_COUNT = 6
CAPACITY = 4
WAITLIST_LENGTH = 3
CANCELLATION_COUNT = 2
# Finalize rewrites an event's counters, so the other events are left published.
FINALIZED_SHARE = 0.7


@dataclass
class ExpectedState:
    statuses_by_registration_id: dict = field(default_factory=dict)
    placements_by_registration_id: dict = field(default_factory=dict)
    finalized_event_ids: set = field(default_factory=set)
    # Pairs of an account and an event id.
    promotions: list = field(default_factory=list)


class Workload:
    def __init__(self, cluster, database, organizer, players):
        self.send_request = cluster.send_until_acknowledged
        self.database = database
        self.organizer = organizer
        self.players = players
        self.random = random.Random(1)
        self.expected = ExpectedState()
        self.completed_event_count = 0
        self.is_running = True

    def expect_status(self, registration_id, status):
        self.expected.statuses_by_registration_id[registration_id] = status

    async def register_player(self, event, player):
        registration = await self.send_request(player, "POST", f"/events/{event.id}/registrations")
        self.expect_status(registration["id"], registration["status"])
        return {**registration, "player": player}

    async def cancel_registration(self, registration):
        path = f"/registrations/{registration['id']}"
        await self.send_request(registration["player"], "DELETE", path)
        self.expect_status(registration["id"], "cancelled")

    async def check_in_player(self, registration):
        scan = {
            "eventId": registration["eventId"],
            "registrationId": registration["id"],
            "scannedAt": get_system_time().isoformat(),
            "requestId": str(uuid.uuid4()),
        }
        await self.send_request(self.organizer, "POST", "/checkins", scan)
        self.expect_status(registration["id"], "checked_in")

    async def finalize_event(self, event, seated, waitlisted):
        placements = {registration["id"]: index + 1 for index, registration in enumerate(seated)}
        results = [
            {"registrationId": registration_id, "placement": placement}
            for registration_id, placement in placements.items()
        ]
        path = f"/events/{event.id}"
        await self.send_request(self.organizer, "POST", f"{path}/start")
        await self.send_request(self.organizer, "PUT", f"{path}/results", {"results": results})
        await self.send_request(self.organizer, "POST", f"{path}/finalize")
        self.expected.placements_by_registration_id.update(placements)
        self.expected.finalized_event_ids.add(event.id)
        for registration in waitlisted:
            self.expect_status(registration["id"], "cancelled")

    async def run_event(self):
        async with self.database.create_read_session() as session:
            starts_at = get_system_time() + timedelta(hours=1)
            event = await create_event(session, self.organizer, starts_at, capacity=CAPACITY)
        players = self.random.sample(self.players, CAPACITY + WAITLIST_LENGTH)
        queue = await asyncio.gather(*(self.register_player(event, player) for player in players))
        queue.sort(key=lambda registration: registration["waitlistPosition"] or 0)

        await asyncio.gather(*map(self.cancel_registration, queue[:CANCELLATION_COUNT]))
        promoted = queue[CAPACITY : CAPACITY + CANCELLATION_COUNT]
        self.expected.promotions += [(item["player"], event.id) for item in promoted]
        del queue[:CANCELLATION_COUNT]

        await asyncio.gather(*map(self.check_in_player, queue[:CAPACITY]))
        if self.random.random() < FINALIZED_SHARE:
            await self.finalize_event(event, queue[:CAPACITY], queue[CAPACITY:])

    async def run_events(self):
        while self.is_running:
            await self.run_event()
            self.completed_event_count += 1

    async def wait_for_progress(self):
        expected_count = self.completed_event_count + 2 * CONCURRENT_EVENT_COUNT

        async def has_progressed():
            return self.completed_event_count >= expected_count

        await wait_until(has_progressed)

    @asynccontextmanager
    async def apply_load(self):
        """Run events before, during and after the body of the `with` statement."""
        async with asyncio.TaskGroup() as tasks:
            for _ in range(CONCURRENT_EVENT_COUNT):
                tasks.create_task(self.run_events())
            await self.wait_for_progress()
            yield
            await self.wait_for_progress()
            self.is_running = False
