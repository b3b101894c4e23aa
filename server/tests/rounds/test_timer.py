from datetime import datetime, timedelta

import pytest

from tests.factories.rounds import create_tournament, pair_round
from tests.support import NOW


@pytest.fixture
async def post_timer_action(client, session):
    """Return a function that acts on a 50-minute round that was paired at NOW."""
    attended = await create_tournament(session)
    await pair_round(client, attended)

    async def post(action, **body):
        path = f"{attended.path}/rounds/timer/{action}"
        return (await client.post(path, json=body, headers=attended.headers)).json()

    return post


async def test_pause_keeps_the_remaining_time(post_timer_action, clock):
    clock.advance(minutes=20)

    round_ = await post_timer_action("pause")

    assert (round_["endsAt"], round_["pausedRemainingSeconds"]) == (None, 30 * 60)


async def test_resume_moves_the_end_by_the_length_of_the_pause(post_timer_action, clock):
    await post_timer_action("pause")
    clock.advance(minutes=7)

    round_ = await post_timer_action("resume")

    assert datetime.fromisoformat(round_["endsAt"]) == NOW + timedelta(minutes=57)


@pytest.mark.parametrize(("elapsed_minutes", "expected_minutes"), [(20, 55), (60, 65)])
async def test_extension_adds_to_the_remaining_time(
    post_timer_action, clock, elapsed_minutes, expected_minutes
):
    clock.advance(minutes=elapsed_minutes)

    round_ = await post_timer_action("extension", minutes=5)

    assert datetime.fromisoformat(round_["endsAt"]) == NOW + timedelta(minutes=expected_minutes)


async def test_extension_keeps_a_paused_timer_paused(post_timer_action):
    await post_timer_action("pause")

    round_ = await post_timer_action("extension", minutes=5)

    assert (round_["endsAt"], round_["pausedRemainingSeconds"]) == (None, 55 * 60)
