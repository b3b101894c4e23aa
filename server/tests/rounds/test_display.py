import re

import pytest

from tests.factories.registrations import create_guest
from tests.factories.results import post_finalize
from tests.factories.rounds import create_tournament, get_overview, pair_round, play_round


async def get_display_html(client, attended):
    path = (await get_overview(client, attended))["displayPath"]
    return (await client.get(path)).raise_for_status().text


async def test_display_has_a_notice_before_the_first_round(client, session):
    attended = await create_tournament(session)

    assert "Pairings will appear here" in await get_display_html(client, attended)


async def test_display_sorts_pairings_by_name_ignoring_case_and_accents(client, session):
    attended = await create_tournament(session, player_count=0)
    for name in ("Zed", "Émile", "bram", "Fay"):
        await create_guest(session, attended.event, name)
    await pair_round(client, attended)

    html = await get_display_html(client, attended)

    assert re.findall(r'class="name">(.*?)<', html)[:4] == ["bram", "Émile", "Fay", "Zed"]


async def test_display_numbers_duplicate_names_in_pairings_and_standings(client, session):
    attended = await create_tournament(session, player_count=0)
    for _ in range(2):
        await create_guest(session, attended.event, "Sam")
    await play_round(client, attended)

    html = await get_display_html(client, attended)

    names = re.findall(r'class="name">(.*?)</bdi>\s*<bdi class="name-suffix">(.*?)<', html)
    assert sorted(names) == [("Sam", " #1")] * 2 + [("Sam", " #2")] * 2


async def test_display_has_the_remaining_time_by_the_server_clock(client, session, clock):
    attended = await create_tournament(session)
    await pair_round(client, attended)
    clock.advance(minutes=49)

    assert 'data-seconds="60.0"' in await get_display_html(client, attended)


@pytest.mark.parametrize(("start_round", "is_shown"), [(pair_round, False), (play_round, True)])
async def test_display_shows_standings_only_after_a_played_match(
    client, session, start_round, is_shown
):
    attended = await create_tournament(session, player_count=3)
    await start_round(client, attended)

    assert ("Standings" in await get_display_html(client, attended)) is is_shown


async def test_display_escapes_names(client, session):
    attended = await create_tournament(session, player_count=1)
    await create_guest(session, attended.event, "<b>Bold</b>")
    await pair_round(client, attended)

    html = await get_display_html(client, attended)

    assert "&lt;b&gt;Bold&lt;/b&gt;" in html
    assert "<b>" not in html


async def test_display_shows_final_results_after_finalize(client, session):
    attended = await create_tournament(session, round_count=1)
    await play_round(client, attended)
    await post_finalize(client, attended)

    html = await get_display_html(client, attended)

    assert re.findall(r"\+(\d+) XP", html) == ["90", "80", "70", "60"]


async def test_event_id_is_not_a_display_token(client, session):
    attended = await create_tournament(session)

    assert (await client.get(f"/tv/{attended.event.id}")).status_code == 404
