import pytest

from tests.factories.accounts import create_avatar, create_player
from tests.factories.events import create_event
from tests.factories.registrations import create_registrations
from tests.factories.reports import create_report
from tests.support import NOW
from turnout.models.event import EventState
from turnout.models.progression import SeenBadge
from turnout.models.registration import RegistrationStatus
from turnout.models.result import RememberedName

ROUND_SETTINGS = {
    "pairingSystem": "swiss",
    "scoringPreset": "best_of_three",
    "roundCount": 1,
    "roundDurationMinutes": 50,
    "topCutSize": 0,
}


@pytest.fixture
async def opponent(session):
    return await create_player(session)


@pytest.fixture
async def won_event(client, session, owner, player, opponent):
    """A finalized event in which `player` beat `opponent` 2–1."""

    async def send_request(method, path, body=None):
        response = await client.request(method, path, json=body, headers=owner.headers)
        return response.raise_for_status().json()

    event = await create_event(session, owner, NOW, state=EventState.IN_PROGRESS)
    winner, loser = await create_registrations(
        session, event, [player, opponent], RegistrationStatus.CHECKED_IN
    )
    await send_request("PUT", f"/events/{event.id}/round-settings", ROUND_SETTINGS)
    [match] = (await send_request("POST", f"/events/{event.id}/rounds"))["matches"]
    scores = [
        {"registrationId": str(winner.id), "score": 2},
        {"registrationId": str(loser.id), "score": 1},
    ]
    await send_request("PUT", f"/matches/{match['id']}/result", {"scores": scores})
    await send_request("POST", f"/events/{event.id}/finalize")
    return event


@pytest.fixture
async def active_player(client, session, owner, player, opponent, won_event):
    """`player`, with a row in every table that can hold a player's data."""
    await create_avatar(session, player)
    await create_report(session, player, "event", won_event.id, f"Write to {player.email}")
    await create_report(session, opponent, "player_name", player.id, player.display_name)
    session.add(SeenBadge(user_id=player.id, badge_id="first-tournament"))
    session.add(
        RememberedName(
            store_id=owner.store_id, normalized_name="mira quillfeather", user_id=player.id
        )
    )
    await session.flush()
    for method, path in [
        ("PUT", f"/stores/{owner.store_id}/follow"),
        ("GET", "/me/personal-code"),
        ("POST", "/auth/email-confirmation/code"),
    ]:
        (await client.request(method, path, headers=player.headers)).raise_for_status()
    return player
