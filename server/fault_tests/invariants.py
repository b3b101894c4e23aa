"""What must hold after any fault. The SQL is independent of the server's own queries."""

from collections import Counter

from sqlalchemy import text

from dev.processes import wait_until

SELECT_EVENTS_WITH_WRONG_COUNTERS = """
    SELECT events.id FROM events LEFT JOIN registrations ON event_id = events.id
    GROUP BY events.id
    HAVING registered_count <> count(*) FILTER (WHERE status IN ('registered', 'checked_in'))
        OR waitlist_count <> count(*) FILTER (WHERE status = 'waitlisted')
"""
SELECT_USERS_WITH_WRONG_XP = """
    SELECT id FROM users
    WHERE xp <> (SELECT coalesce(sum(game_totals.xp), 0) FROM game_totals WHERE user_id = users.id)
        OR xp <> (
            SELECT coalesce(sum(xp_awarded), 0)
            FROM results JOIN registrations ON registrations.id = registration_id
            WHERE user_id = users.id
        )
"""


async def fetch_rows(session, sql):
    return [tuple(row) for row in await session.execute(text(sql))]


async def assert_acknowledged_writes_are_present(session, expected):
    statuses = await fetch_rows(session, "SELECT id::text, status FROM registrations")
    placements = await fetch_rows(session, "SELECT registration_id::text, placement FROM results")
    finalized = await fetch_rows(session, "SELECT id FROM events WHERE state = 'finalized'")
    assert dict(statuses) == expected.statuses_by_registration_id
    assert dict(placements) == expected.placements_by_registration_id
    assert {event_id for (event_id,) in finalized} == expected.finalized_event_ids


async def assert_counters_equal_their_rows(session):
    assert await fetch_rows(session, SELECT_EVENTS_WITH_WRONG_COUNTERS) == []
    assert await fetch_rows(session, SELECT_USERS_WITH_WRONG_XP) == []


async def assert_each_promotion_has_one_notification(session, expected):
    rows = await fetch_rows(
        session, "SELECT user_id, event_id FROM notifications WHERE type = 'waitlist_promoted'"
    )
    assert sorted(rows) == sorted((player.id, event_id) for player, event_id in expected.promotions)


async def assert_each_promotion_is_mailed(session, expected, smtp_server):
    async def is_outbox_empty():
        return not await fetch_rows(session, "SELECT id FROM outbox_mails LIMIT 1")

    await wait_until(is_outbox_empty)
    sent = Counter(message["To"].addresses[0].addr_spec for message in smtp_server.messages)
    assert sent >= Counter(player.email for player, _ in expected.promotions)
    # The mail that was being sent at the moment of the fault may be sent again.
    assert sent.total() <= len(expected.promotions) + 1
