from sqlalchemy import select

from tests.factories.accounts import create_player
from tests.factories.registrations import create_registration
from tests.factories.results import create_running_event, get_error, get_saved_results
from turnout.middleware import MAX_STANDINGS_FILE_BYTES
from turnout.models.result import RememberedName


async def post_file(client, attended, content):
    files = {"file": ("standings.csv", content)}
    return await client.post(
        f"{attended.path}/results/import", files=files, headers=attended.headers
    )


async def match_pasted_name(client, attended, name):
    form = {"text": f"Rank\tName\n1\t{name}"}
    response = await client.post(
        f"{attended.path}/results/import", data=form, headers=attended.headers
    )
    return response.json()["items"][0]["registrationId"]


async def put_name_match(client, attended, name, registration_id):
    body = {"matches": [{"name": name, "registrationId": registration_id}]}
    return await client.put(
        f"{attended.path}/results/name-matches", json=body, headers=attended.headers
    )


async def test_import_previews_a_file_and_saves_nothing(client, session):
    attended = await create_running_event(session)

    response = await post_file(client, attended, b"Rank,Name,Record\n1,PLAYER 2,3-0-1")

    assert response.json()["items"] == [
        {
            "name": "PLAYER 2",
            "placement": 1,
            "wins": 3,
            "losses": 0,
            "draws": 1,
            "registrationId": attended.registration_ids[1],
            "candidates": [attended.registration_ids[1]],
        }
    ]
    assert await get_saved_results(client, attended) == {"results": [], "revision": 0}


async def test_name_with_an_unquoted_comma_matches_a_checked_in_player(client, session):
    player = await create_player(session, display_name="Zoë Quill")
    attended = await create_running_event(session, players=[player])

    response = await post_file(client, attended, b"Rank,Name,Notes\n1,Quill,Zoe")

    assert response.json()["items"][0]["registrationId"] == attended.registration_ids[0]


async def test_name_with_an_unquoted_comma_matches_a_remembered_choice(client, session):
    attended = await create_running_event(session)
    await put_name_match(client, attended, "Zoë Quill", attended.registration_ids[1])

    response = await post_file(client, attended, b"Rank,Name,Notes\n1,Quill,Zoe")

    assert response.json()["items"][0]["registrationId"] == attended.registration_ids[1]


async def test_player_who_is_not_checked_in_is_not_matched(client, session):
    attended = await create_running_event(session)
    absent_player = await create_player(session)
    await create_registration(session, attended.event, absent_player)

    assert await match_pasted_name(client, attended, absent_player.display_name) is None


async def test_import_needs_a_file_or_text(client, session):
    attended = await create_running_event(session)

    response = await client.post(f"{attended.path}/results/import", headers=attended.headers)

    assert get_error(response) == (422, "unreadable_standings")


async def test_file_above_the_size_limit_is_rejected(client, session):
    attended = await create_running_event(session)

    response = await post_file(client, attended, b"a" * (MAX_STANDINGS_FILE_BYTES + 1))

    assert response.status_code == 413


async def test_latest_choice_is_remembered_at_the_next_event_of_the_store(client, session):
    first = await create_running_event(session)
    await put_name_match(client, first, "Quill, Zoë", first.registration_ids[0])
    await put_name_match(client, first, "Quill, Zoë", first.registration_ids[1])
    second = await create_running_event(session, players=first.players, organizer=first.organizer)

    assert await match_pasted_name(client, second, "zoe quill") == second.registration_ids[1]


async def test_choice_is_not_shared_with_another_store(client, session):
    first = await create_running_event(session)
    (await put_name_match(client, first, "Zoë Quill", first.registration_ids[0])).raise_for_status()
    other = await create_running_event(session, players=first.players)

    assert await match_pasted_name(client, other, "Zoë Quill") is None


async def test_choice_of_a_registration_of_another_event_is_rejected(client, session):
    attended, other = await create_running_event(session), await create_running_event(session)

    response = await put_name_match(client, attended, "Zoë Quill", other.registration_ids[0])

    assert get_error(response) == (422, "invalid_results")


async def test_choice_is_erased_with_the_account(client, session):
    attended = await create_running_event(session)
    await put_name_match(client, attended, "Zoë Quill", attended.registration_ids[0])
    await put_name_match(client, attended, "Rook", attended.registration_ids[1])

    await client.post("/me/deletion", headers=attended.players[0].headers)

    assert list(await session.scalars(select(RememberedName.normalized_name))) == ["rook"]
