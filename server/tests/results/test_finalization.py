import pytest
from sqlalchemy import select

from tests.factories.accounts import create_player, create_players
from tests.factories.registrations import create_guest, create_registration
from tests.factories.results import (
    create_finalized_event,
    create_placed_event,
    create_results,
    create_running_event,
    get_error,
    get_items,
    get_xp_totals,
    post_finalize,
    post_reopen,
    put_results,
    send_concurrently,
)
from tests.support import NOW
from turnout.models.notification import Notification
from turnout.models.progression import GameTotal, UserBadge
from turnout.models.registration import RegistrationStatus
from turnout.models.user import User
from turnout.results.finalization import format_ordinal


async def correct_results(client, attended, registration_ids):
    await post_reopen(client, attended)
    await put_results(client, attended, registration_ids)
    (await post_finalize(client, attended)).raise_for_status()


async def test_finalize_awards_xp_by_placement(client, session):
    attended = await create_placed_event(session)

    response = await post_finalize(client, attended)

    assert response.json()["state"] == "finalized"
    assert await get_xp_totals(session, attended.players) == [90, 80, 70, 60]


async def test_finalize_raises_the_level(client, session):
    attended = await create_placed_event(session, player_count=5)

    await post_finalize(client, attended)

    assert list(await session.scalars(select(User.id).where(User.level == 2))) == [
        attended.players[0].id
    ]


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(RegistrationStatus.REGISTERED, "no_show"), (RegistrationStatus.WAITLISTED, "cancelled")],
)
async def test_finalize_closes_other_registrations(client, session, status, expected_status):
    attended = await create_placed_event(session)
    other = await create_registration(session, attended.event, await create_player(session), status)

    event = (await post_finalize(client, attended)).json()

    await session.refresh(other)
    assert other.status == expected_status
    assert (event["registeredCount"], event["waitlistCount"]) == (4, 0)


async def test_missing_placement_blocks_finalize(client, session):
    attended = await create_running_event(session)
    await create_results(session, attended.event, attended.registrations[:3])

    response = await post_finalize(client, attended)

    assert get_error(response) == (409, "results_incomplete")
    assert response.json()["details"] == {"registrationIds": attended.registration_ids[3:]}


async def test_guest_counts_as_a_player_and_earns_nothing(client, session):
    attended = await create_running_event(session, player_count=1)
    guest = await create_guest(session, attended.event)
    await create_results(session, attended.event, [*attended.registrations, guest])

    await post_finalize(client, attended)

    standings = await get_items(client, attended.organizer, f"{attended.path}/standings")
    assert [(item["isGuest"], item["xpAwarded"]) for item in standings] == [(False, 70), (True, 0)]


async def test_finalize_skips_the_progression_of_a_deleted_user(client, session):
    deleted_player = await create_player(session, deletion_requested_at=NOW)
    attended = await create_placed_event(session, players=[deleted_player])

    (await post_finalize(client, attended)).raise_for_status()

    assert await get_xp_totals(session, [deleted_player]) == [0]
    assert list(await session.scalars(select(GameTotal))) == []


async def test_finalize_notifies_each_player_of_their_result(client, session):
    attended = await create_placed_event(session, player_count=2)

    await post_finalize(client, attended)

    rows = await session.execute(select(Notification.user_id, Notification.body))
    assert dict(rows.all()) == {
        attended.players[0].id: "You finished 1st of 2 in Modern Showdown and earned 70 XP.",
        attended.players[1].id: "You finished 2nd of 2 in Modern Showdown and earned 60 XP.",
    }


@pytest.mark.parametrize("expected", ["3rd", "4th", "11th", "13th", "21st", "112th", "502nd"])
def test_format_ordinal(expected):
    assert format_ordinal(int(expected[:-2])) == expected


async def test_concurrent_finalize_calls_award_xp_once(client, session):
    attended = await create_placed_event(session)

    responses = await send_concurrently(client, [post_finalize(client, attended) for _ in range(4)])

    assert {response.status_code for response in responses} == {200}
    assert await get_xp_totals(session, attended.players) == [90, 80, 70, 60]
    assert len(list(await session.scalars(select(Notification)))) == 4


async def test_events_with_the_same_players_finalize_concurrently_without_losing_xp(
    client, session
):
    players = await create_players(session, 4)
    events = [
        await create_placed_event(session, players=order) for order in [players, players[::-1]] * 3
    ]

    responses = await send_concurrently(
        client, [post_finalize(client, attended) for attended in events]
    )

    assert {response.status_code for response in responses} == {200}
    assert await get_xp_totals(session, players) == [450] * 4


async def test_reopen_returns_no_shows_to_registered(client, session):
    attended = await create_placed_event(session)
    absent = await create_registration(session, attended.event, await create_player(session))
    await post_finalize(client, attended)

    event = (await post_reopen(client, attended)).json()

    await session.refresh(absent)
    assert absent.status == "registered"
    assert (event["state"], event["registeredCount"]) == ("in_progress", 5)


async def test_reopen_withdraws_xp_and_badges(client, session):
    attended = await create_finalized_event(session)

    await post_reopen(client, attended)

    assert await get_xp_totals(session, attended.players) == [0] * 4
    assert list(await session.scalars(select(UserBadge))) == []


async def test_reopen_needs_a_finalized_event(client, session):
    attended = await create_running_event(session)

    assert get_error(await post_reopen(client, attended)) == (409, "invalid_event_state")


async def test_reopen_expires_14_days_after_the_first_finalize(client, session, clock):
    attended = await create_finalized_event(session)
    clock.advance(days=14)
    await correct_results(client, attended, attended.registration_ids)
    clock.advance(seconds=1)

    assert get_error(await post_reopen(client, attended)) == (409, "reopen_expired")


async def test_correction_moves_xp(client, session):
    attended = await create_finalized_event(session)

    await correct_results(client, attended, attended.registration_ids[::-1])

    assert await get_xp_totals(session, attended.players) == [60, 70, 80, 90]


async def test_correction_moves_the_first_place_badge_and_keeps_its_date(client, session, clock):
    attended = await create_finalized_event(session)
    clock.advance(days=14)

    await correct_results(client, attended, attended.registration_ids[::-1])

    badges = await session.scalars(select(UserBadge).filter_by(badge_id="first-place"))
    assert [(badge.user_id, badge.earned_at) for badge in badges] == [(attended.players[3].id, NOW)]
