"""A store in mid-round, and one valid request about it for every route."""

import io
import json
from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import quote, urlencode

from PIL import Image
from pydantic.alias_generators import to_camel

from tests.factories.accounts import PASSWORD, Account, create_avatar, create_player
from tests.factories.events import DEFAULT_START
from tests.factories.results import AttendedEvent, create_finalized_event
from tests.factories.rounds import ROUND_SETTINGS, create_tournament, get_overview, pair_round
from tests.factories.stores import STORE_FIELDS, STORE_LAT, STORE_LNG, create_staff_member
from tests.support import NOW

STORE_BODY = {to_camel(name): value for name, value in STORE_FIELDS.items()}
POSITION_ROUTES = [
    "GET /events",
    "GET /map/stores",
    "GET /me/ranks",
    "GET /games/{game_id}/leaderboard",
]


@dataclass(frozen=True)
class Scenario:
    attended: AttendedEvent
    # A player who has no registration in the event.
    other_player: Account
    path_values: dict
    inputs_by_route: dict

    def build_inputs(self, route):
        """Return the `path`, `query`, `body` and `files` of a valid request."""
        return {"path": self.path_values, "query": {}, **self.inputs_by_route.get(route, {})}


async def send_request(client, route, inputs, account, content_type="application/json"):
    """Send `inputs`, encoded here because the client refuses NaN and lone surrogates."""
    method, path_template = route.split()
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in inputs["path"].items()
    }
    query = urlencode(inputs["query"], doseq=True, errors="surrogatepass")
    content = json.dumps(inputs["body"]) if "body" in inputs else inputs.get("content")
    headers = account.headers if account else {}
    return await client.request(
        method,
        f"{path_template.format(**path_values)}?{query}",
        content=content,
        files=inputs.get("files"),
        headers={**headers, "Content-Type": content_type} if content else headers,
    )


def build_png():
    buffer = io.BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "PNG")
    return buffer.getvalue()


def build_bodies_by_route(event_id, registration_ids, personal_token):
    registration_id = registration_ids[0]
    credentials = {"email": "player@example.com", "password": PASSWORD}
    event_fields = {
        "gameId": "catan",
        "title": "Harbor Cup",
        "format": "Swiss",
        "description": "Boards are provided.",
        "startsAt": DEFAULT_START.isoformat(),
        "endsAt": (DEFAULT_START + timedelta(hours=4)).isoformat(),
        "capacity": 16,
        "feeCents": 500,
    }
    scores = [
        {"registrationId": value, "score": score}
        for value, score in zip(registration_ids, (2, 1), strict=True)
    ]
    return {
        "POST /auth/accounts": {**credentials, "email": "new@example.com", "role": "player"},
        "POST /auth/session": credentials,
        "POST /auth/email-confirmation": {"code": "123456"},
        "POST /auth/password-reset/code": {"email": credentials["email"]},
        "POST /auth/password-reset": {**credentials, "code": "123456"},
        "PUT /auth/password": {"currentPassword": PASSWORD, "password": PASSWORD},
        "PATCH /me": {"displayName": "NovaFinch", "favouriteGames": ["catan"]},
        "PATCH /me/reminder-preferences": {"remind2h": False},
        "POST /me/notifications/read": {},
        "POST /me/store-membership": {"code": "ABCD2345"},
        "POST /games": {"name": "Moon Garden", "category": "board"},
        "POST /reports": {"targetType": "event", "eventId": event_id, "reason": "Misleading"},
        "POST /stores": STORE_BODY,
        "PATCH /stores/{store_id}": STORE_BODY,
        "POST /events": event_fields,
        "PATCH /events/{event_id}": {"title": "Harbor Cup"},
        "POST /events/{event_id}/occurrences": {"intervalWeeks": 1, "occurrenceCount": 2},
        "POST /events/{event_id}/announcements": {"message": "Use the side door."},
        "POST /events/{event_id}/guests": {"displayName": "Visitor"},
        "POST /events/{event_id}/walk-ins": {"personalToken": personal_token},
        "PATCH /registrations/{registration_id}": {"feePaid": True},
        "POST /registrations/{registration_id}/admission": {},
        "POST /checkins": {
            "eventId": event_id,
            "registrationId": registration_id,
            "scannedAt": NOW.isoformat(),
        },
        "PUT /events/{event_id}/results": {
            "results": [{"registrationId": registration_id, "placement": 1}]
        },
        "PUT /events/{event_id}/results/name-matches": {
            "matches": [{"name": "Quill, Zoë", "registrationId": registration_id}]
        },
        "POST /events/{event_id}/exports": {"content": "registrations"},
        "PUT /events/{event_id}/round-settings": ROUND_SETTINGS,
        "POST /events/{event_id}/rounds": {"tables": [registration_ids]},
        "POST /events/{event_id}/rounds/timer/extension": {"minutes": 5},
        "PUT /matches/{match_id}/result": {"scores": scores},
    }


def parse_path_token(path):
    return path.split("/")[-1].removesuffix(".ics")


async def get_personal_token(client, player):
    return (await client.get("/me/personal-code", headers=player.headers)).json()["token"]


async def get_calendar_token(client, player):
    response = await client.get("/me/calendar", headers=player.headers)
    return parse_path_token(response.json()["path"])


async def create_scenario(client, session):
    attended = await create_tournament(session, player_count=2)
    await create_finalized_event(session, players=attended.players, game_id="catan")
    [match] = await pair_round(client, attended)
    staff_member = await create_staff_member(session, attended.organizer)
    other_player = await create_player(session, email="player@example.com")
    await create_avatar(session, other_player)

    profile = (await client.get("/me", headers=other_player.headers)).json()

    event_id = str(attended.event.id)
    path_values = {
        "avatar_id": parse_path_token(profile["avatarUrl"]),
        "badge_id": "first-tournament",
        "event_id": event_id,
        "game_id": "catan",
        "match_id": match["id"],
        "registration_id": attended.registration_ids[0],
        "round_number": 1,
        "store_id": attended.organizer.store_id,
        "user_id": staff_member.id,
    }
    calendar_token = await get_calendar_token(client, other_player)
    display_token = parse_path_token((await get_overview(client, attended))["displayPath"])
    personal_token = await get_personal_token(client, other_player)
    bodies_by_route = build_bodies_by_route(event_id, attended.registration_ids, personal_token)
    inputs_by_route = {
        **{route: {"body": body} for route, body in bodies_by_route.items()},
        **{route: {"query": {"lat": STORE_LAT, "lng": STORE_LNG}} for route in POSITION_ROUTES},
        "GET /round-count-suggestion": {"query": {"pairingSystem": "swiss", "playerCount": 8}},
        "GET /calendars/{token}.ics": {"path": {"token": calendar_token}},
        "GET /tv/{token}": {"path": {"token": display_token}},
        "PUT /me/avatar": {"files": {"file": ("photo.png", build_png())}},
        "POST /events/{event_id}/results/import": {
            "files": {"file": ("standings.csv", b"Rank,Name\n1,Player 1\n2,Player 2\n")}
        },
    }
    return Scenario(attended, other_player, path_values, inputs_by_route)
