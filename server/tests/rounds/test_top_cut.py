import pytest

from tests.factories.results import get_error
from tests.factories.rounds import (
    create_tournament,
    get_overview,
    get_tables,
    pair_round,
    play_round,
    put_drop,
    put_match_result,
)


async def get_ranked_ids(client, attended):
    return [
        player["registrationId"] for player in (await get_overview(client, attended))["players"]
    ]


@pytest.fixture
def play_swiss_stage(client, session):
    """Return a function that plays one Swiss round and returns (attended event, ranked ids)."""

    async def play(player_count, top_cut_size):
        attended = await create_tournament(
            session, player_count, round_count=1, top_cut_size=top_cut_size
        )
        await play_round(client, attended)
        return attended, await get_ranked_ids(client, attended)

    return play


async def test_top_cut_is_seeded_from_the_standings(client, play_swiss_stage):
    attended, seeds = await play_swiss_stage(player_count=6, top_cut_size=4)

    matches = await pair_round(client, attended)

    assert get_tables(matches) == [[seeds[0], seeds[3]], [seeds[1], seeds[2]]]


async def test_drop_of_the_second_seed_keeps_the_order_of_the_others(client, play_swiss_stage):
    attended, seeds = await play_swiss_stage(player_count=10, top_cut_size=8)
    dropped_id = seeds.pop(1)
    await put_drop(client, attended.organizer, dropped_id)

    matches = await pair_round(client, attended)

    assert get_tables(matches) == [[seeds[index], seeds[7 - index]] for index in (0, 3, 1, 2)]
    assert [id_ for id_ in await get_ranked_ids(client, attended) if id_ != dropped_id] == seeds


async def test_winner_who_drops_gives_the_next_opponent_a_bye(client, play_swiss_stage):
    attended, seeds = await play_swiss_stage(player_count=8, top_cut_size=8)
    await play_round(client, attended)
    await put_drop(client, attended.organizer, seeds[0])

    assert get_tables(await pair_round(client, attended)) == [[seeds[3]], [seeds[1], seeds[2]]]


async def test_reversed_semifinal_changes_the_players_of_the_final(client, play_swiss_stage):
    attended, seeds = await play_swiss_stage(player_count=4, top_cut_size=4)
    semifinal, _ = await play_round(client, attended)
    await pair_round(client, attended)

    await put_match_result(client, attended.organizer, semifinal, (1, 2))

    final = (await get_overview(client, attended))["rounds"][-1]
    assert get_tables(final["matches"]) == [[seeds[3], seeds[1]]]


async def test_semifinal_cannot_be_reversed_after_the_final_is_played(client, play_swiss_stage):
    attended, _ = await play_swiss_stage(player_count=4, top_cut_size=4)
    semifinal, _ = await play_round(client, attended)
    await play_round(client, attended)

    response = await put_match_result(client, attended.organizer, semifinal, (1, 2))

    assert get_error(response) == (409, "bracket_advanced")


async def test_elimination_match_cannot_be_drawn(client, play_swiss_stage):
    attended, _ = await play_swiss_stage(player_count=4, top_cut_size=2)
    [final] = await pair_round(client, attended)

    response = await put_match_result(client, attended.organizer, final, (1, 1))

    assert get_error(response) == (422, "invalid_scores")


async def test_cut_larger_than_the_field_uses_the_smallest_bracket(client, play_swiss_stage):
    attended, _ = await play_swiss_stage(player_count=5, top_cut_size=16)

    for _ in range(3):
        await play_round(client, attended)

    overview = await get_overview(client, attended)
    titles = [round_["title"] for round_ in overview["rounds"]]
    assert titles == ["Round 1 of 1", "Quarter-finals", "Semi-finals", "Final"]
    assert overview["nextStage"] is None


async def test_final_table_of_pods_decides_the_top_placements(client, session):
    attended = await create_tournament(
        session,
        7,
        pairing_system="pods",
        scoring_preset="victory_points",
        round_count=1,
        top_cut_size=4,
    )
    await play_round(client, attended, scores=(10, 8, 6, 4))
    seeds = await get_ranked_ids(client, attended)

    await play_round(client, attended, scores=(4, 6, 8, 10))

    assert await get_ranked_ids(client, attended) == [*reversed(seeds[:4]), *seeds[4:]]
