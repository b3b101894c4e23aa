"""The development data set, made through the service functions and relative to today."""

import random
import uuid
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import NullPool, delete
from sqlalchemy.ext.asyncio import AsyncSession

from dev import logins
from dev.seed import catalogue, events
from dev.seed.accounts import seed_player, seed_store
from turnout.admin.accounts import create_admin
from turnout.database import create_engine
from turnout.events.lifecycle import cancel_event
from turnout.models.event import Event
from turnout.models.mail import OutboxMail
from turnout.notifications.service import mark_notifications_read
from turnout.progression.service import list_badges, mark_badge_seen
from turnout.stores.follows import follow_store
from turnout.stores.moderation import approve_store

TIME_ZONE = ZoneInfo("America/Chicago")
START_TIMES = [time(11), time(13), time(17), time(18, 30), time(19)]
FINISHED_EVENT_COUNT = 24
UPCOMING_EVENT_COUNT = 113


@dataclass(frozen=True)
class SeedContext:
    session: AsyncSession
    now: datetime
    # The first store belongs to the organizer's test login.
    store_ids: list[uuid.UUID]
    test_player_id: uuid.UUID
    other_player_ids: list[uuid.UUID]
    generator: random.Random = field(default_factory=lambda: random.Random(1))

    def sample_players(self, player_count: int) -> list[uuid.UUID]:
        return self.generator.sample(self.other_player_ids, player_count)

    async def seed_random_draft(self, store_id: uuid.UUID, day_offset: int) -> Event:
        day = self.now.astimezone(TIME_ZONE).date() + timedelta(days=day_offset)
        starts_at = datetime.combine(day, self.generator.choice(START_TIMES), TIME_ZONE)
        template = self.generator.choice(catalogue.EVENT_TEMPLATES)
        capacity = self.generator.choice([8, 12, 16, 16, 24])
        return await events.seed_draft(self.session, store_id, template, starts_at, capacity)


async def seed_finished_events(context: SeedContext) -> None:
    session, player_id = context.session, context.test_player_id
    for index in range(FINISHED_EVENT_COUNT):
        store_id = context.store_ids[index % 5 if index % 3 == 0 else 0]
        event = await context.seed_random_draft(store_id, 3 * (index - FINISHED_EVENT_COUNT))
        player_ids = context.sample_players(event.capacity - 2)
        if index % 2:
            player_ids.insert(context.generator.randint(1, 5), player_id)
        registration_ids = await events.publish_and_register(session, event, player_ids)
        # The last player to register is a no-show.
        await events.seed_results(session, event, registration_ids[:-1])
    for badge in await list_badges(session, player_id):
        if badge.earned_at:
            await mark_badge_seen(session, player_id, badge.id)
    await mark_notifications_read(session, player_id, None, context.now)


async def seed_upcoming_events(context: SeedContext) -> None:
    session, generator = context.session, context.generator
    for index in range(UPCOMING_EVENT_COUNT):
        store_id = context.store_ids[index % len(context.store_ids)]
        event = await context.seed_random_draft(store_id, 1 + index // 4)
        is_draft, is_cancelled, has_waitlist = index % 14 == 3, index % 16 == 12, index % 7 == 1
        if is_draft:
            continue
        player_count = event.capacity + 1 if has_waitlist else generator.randrange(event.capacity)
        player_ids = context.sample_players(player_count)
        if index in (1, 12, 16):
            player_ids.append(context.test_player_id)
        await events.publish_and_register(session, event, player_ids)
        if is_cancelled:
            await cancel_event(session, store_id, event.id, context.now - timedelta(hours=5))


async def seed_current_events(context: SeedContext) -> None:
    """Give the organizer one event in mid-round and one that is open for check-in."""
    session, store_id = context.session, context.store_ids[0]
    last_half_hour = context.now.replace(
        minute=context.now.minute // 30 * 30, second=0, microsecond=0
    )
    player_ids = [context.test_player_id, *context.sample_players(19)]

    starts_at = last_half_hour - timedelta(hours=1)
    event = await events.seed_draft(session, store_id, catalogue.PAUPER_LEAGUE, starts_at)
    registration_ids = await events.publish_and_register(session, event, player_ids[:12])
    await events.seed_rounds(session, event, registration_ids, context.now)

    starts_at = last_half_hour + timedelta(minutes=90)
    event = await events.seed_draft(session, store_id, catalogue.MODERN_SHOWDOWN, starts_at)
    registration_ids = await events.publish_and_register(session, event, player_ids)
    await events.check_in_players(session, event, registration_ids[8:])


async def seed_all_data(session: AsyncSession, now: datetime) -> None:
    joined_at = now - timedelta(days=200)
    templates_by_email = {logins.ORGANIZER_EMAIL: catalogue.ORGANIZER_STORE} | {
        f"organizer{number}@example.com": template
        for number, template in enumerate(catalogue.OTHER_STORES, 2)
    }
    store_ids = [
        await seed_store(session, email, template, joined_at)
        for email, template in templates_by_email.items()
    ]
    for store_id in store_ids:
        await approve_store(session, store_id, joined_at)
    test_player_id = await seed_player(session, logins.PLAYER_EMAIL, "NovaFinch", joined_at)
    other_player_ids = [
        await seed_player(session, f"player{number}@example.com", name.strip(), joined_at)
        for number, name in enumerate(catalogue.PLAYER_NAMES.split(","), 2)
    ]

    context = SeedContext(session, now, store_ids, test_player_id, other_player_ids)
    await seed_finished_events(context)
    await seed_upcoming_events(context)
    await seed_current_events(context)
    await follow_store(session, test_player_id, store_ids[0], now)

    pending_store_id = await seed_store(
        session, logins.PENDING_ORGANIZER_EMAIL, catalogue.PENDING_STORE, joined_at
    )
    for day_offset in range(7, 22, 3):
        event = await context.seed_random_draft(pending_store_id, day_offset)
        await events.publish_and_register(session, event, [])

    await create_admin(session, logins.ADMIN_EMAIL, logins.PASSWORD, logins.BCRYPT_ROUNDS)
    # Without this the worker would start by printing months of mail.
    await session.execute(delete(OutboxMail))


async def seed_database(database_url: str, now: datetime) -> None:
    # The outer transaction absorbs the services' commits, so an interrupted seed leaves no rows.
    async with (
        create_engine(database_url, poolclass=NullPool).begin() as connection,
        AsyncSession(connection, expire_on_commit=False) as session,
    ):
        await seed_all_data(session, now)
        await session.commit()
