"""Running events that use rounds, and the requests that play them."""

from tests.factories.results import create_running_event
from turnout.models.round import RoundSettings
from turnout.schemas.rounds import RoundSettingsBody

ROUND_SETTINGS = {
    "pairingSystem": "swiss",
    "scoringPreset": "best_of_three",
    "roundCount": 3,
    "roundDurationMinutes": 50,
    "topCutSize": 0,
}


async def create_tournament(session, player_count=4, **columns):
    """Create a running Swiss event. `columns` override those of `RoundSettings`."""
    attended = await create_running_event(session, player_count)
    defaults = dict(RoundSettingsBody.model_validate(ROUND_SETTINGS))
    session.add(RoundSettings(event_id=attended.event.id, **{**defaults, **columns}))
    await session.flush()
    return attended


async def post_round(client, attended, **body):
    return await client.post(f"{attended.path}/rounds", json=body or None, headers=attended.headers)


async def pair_round(client, attended, **body):
    """Return the new round's matches."""
    return (await post_round(client, attended, **body)).raise_for_status().json()["matches"]


async def put_match_result(client, account, match, scores):
    """`scores` are in the order of the match's `registrationIds`."""
    items = [
        {"registrationId": registration_id, "score": score}
        for registration_id, score in zip(match["registrationIds"], scores, strict=False)
    ]
    path = f"/matches/{match['id']}/result"
    return await client.put(path, json={"scores": items}, headers=account.headers)


async def play_round(client, attended, scores=(2, 0), **body):
    """Pair a round, confirm `scores` at every table, and return its matches."""
    matches = await pair_round(client, attended, **body)
    for match in matches:
        if match["status"] == "pending":
            (await put_match_result(client, attended.organizer, match, scores)).raise_for_status()
    return matches


async def put_drop(client, account, registration_id):
    return await client.put(f"/registrations/{registration_id}/drop", headers=account.headers)


async def get_overview(client, attended, account=None):
    headers = (account or attended.organizer).headers
    return (await client.get(f"{attended.path}/rounds", headers=headers)).raise_for_status().json()


def get_seated_players(attended, match):
    players_by_id = dict(zip(attended.registration_ids, attended.players, strict=True))
    return [players_by_id[registration_id] for registration_id in match["registrationIds"]]


def get_tables(matches):
    return [match["registrationIds"] for match in matches]
