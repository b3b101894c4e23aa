"""Who may call each route. A route that is missing here fails the access test."""

from typing import NamedTuple

ALLOWED = "allowed"


class AccessRule(NamedTuple):
    """`ALLOWED` or the rejection's status, for each caller of a request about one store's event."""

    anonymous: int | str
    other_player: int | str
    participant: int | str
    other_organizer: int | str
    store_organizer: int | str


PUBLIC = AccessRule(ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
ANY_USER = AccessRule(401, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
ANY_PLAYER = AccessRule(401, ALLOWED, ALLOWED, 403, 403)
ANY_ORGANIZER = AccessRule(401, 403, 403, ALLOWED, ALLOWED)
PARTICIPANT = AccessRule(401, 404, ALLOWED, 403, 403)
PARTICIPANT_OR_STORE = AccessRule(401, 404, ALLOWED, 404, ALLOWED)
STORE_ORGANIZER = AccessRule(401, 403, 403, 404, ALLOWED)

ROUTES_BY_RULE = {
    PUBLIC: [
        "GET /health",
        "GET /health/ready",
        "POST /auth/accounts",
        "POST /auth/session",
        "POST /auth/password-reset/code",
        "POST /auth/password-reset",
        # These addresses are unguessable.
        "GET /avatars/{avatar_id}",
        "GET /calendars/{token}.ics",
        "GET /tv/{token}",
    ],
    ANY_USER: [
        "DELETE /auth/session",
        "POST /auth/session/renewal",
        "POST /auth/email-confirmation/code",
        "POST /auth/email-confirmation",
        "PUT /auth/password",
        "GET /me",
        "PATCH /me",
        "PUT /me/avatar",
        "DELETE /me/avatar",
        "GET /me/deletion",
        "POST /me/deletion",
        "POST /me/export",
        "GET /me/notifications",
        "POST /me/notifications/read",
        "GET /me/reminder-preferences",
        "PATCH /me/reminder-preferences",
        "GET /games",
        "GET /location",
        "GET /map/stores",
        "GET /events",
        "GET /events/{event_id}",
        "GET /events/{event_id}/standings",
        "GET /events/{event_id}/round-settings",
        "GET /events/{event_id}/rounds",
        "GET /events/{event_id}/rounds/standings",
        "GET /stores/{store_id}",
        "GET /stores/{store_id}/events",
        "POST /reports",
    ],
    ANY_PLAYER: [
        "POST /events/{event_id}/registrations",
        "GET /me/registrations",
        "GET /me/history",
        "GET /me/progress",
        "GET /me/badges",
        "GET /me/ranks",
        "GET /games/{game_id}/leaderboard",
        "GET /me/personal-code",
        "POST /me/personal-code/reset",
        "GET /me/calendar",
        "POST /me/calendar/reset",
        "GET /me/followed-stores",
        "PUT /stores/{store_id}/follow",
        "DELETE /stores/{store_id}/follow",
    ],
    ANY_ORGANIZER: [
        "POST /stores",
        "POST /me/store-membership",
        "GET /me/store/events",
        "POST /games",
        "POST /events",
        "GET /round-count-suggestion",
    ],
    PARTICIPANT: ["DELETE /registrations/{registration_id}", "POST /me/badges/{badge_id}/seen"],
    PARTICIPANT_OR_STORE: [
        "PUT /matches/{match_id}/result",
        "PUT /registrations/{registration_id}/drop",
    ],
    STORE_ORGANIZER: [
        "PATCH /stores/{store_id}",
        "GET /stores/{store_id}/staff",
        "DELETE /stores/{store_id}/staff/{user_id}",
        "POST /stores/{store_id}/invitations",
        "PATCH /events/{event_id}",
        "POST /events/{event_id}/publish",
        "POST /events/{event_id}/start",
        "POST /events/{event_id}/cancel",
        "POST /events/{event_id}/finalize",
        "POST /events/{event_id}/reopen",
        "POST /events/{event_id}/occurrences",
        "POST /events/{event_id}/announcements",
        "GET /events/{event_id}/registrations",
        "POST /events/{event_id}/guests",
        "POST /events/{event_id}/walk-ins",
        "PATCH /registrations/{registration_id}",
        "POST /registrations/{registration_id}/admission",
        "POST /registrations/{registration_id}/removal",
        "POST /checkins",
        "DELETE /registrations/{registration_id}/checkin",
        "GET /events/{event_id}/results",
        "PUT /events/{event_id}/results",
        "POST /events/{event_id}/results/import",
        "PUT /events/{event_id}/results/name-matches",
        "POST /events/{event_id}/exports",
        "PUT /events/{event_id}/round-settings",
        "DELETE /events/{event_id}/round-settings",
        "POST /events/{event_id}/rounds",
        "DELETE /events/{event_id}/rounds/{round_number}",
        "POST /events/{event_id}/rounds/timer/pause",
        "POST /events/{event_id}/rounds/timer/resume",
        "POST /events/{event_id}/rounds/timer/extension",
        "POST /events/{event_id}/rounds/placements",
        "DELETE /matches/{match_id}/result",
        "DELETE /registrations/{registration_id}/drop",
    ],
}
RULES_BY_ROUTE = {route: rule for rule, routes in ROUTES_BY_RULE.items() for route in routes}
