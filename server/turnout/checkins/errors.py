from turnout.errors import ConflictError, InvalidInputError


class InvalidTokenError(InvalidInputError):
    code = "invalid_token"
    user_message = "Not valid for this event"


class CheckInNotOpenError(ConflictError):
    code = "check_in_not_open"
    user_message = "Check-in opens 2 hours before the event starts."


class CheckInClosedError(ConflictError):
    code = "check_in_closed"
    user_message = "Check-in closed when the event ended."


class EventFinalizedError(ConflictError):
    code = "event_finalized"
    user_message = "This event is finalized. Reopen it to check this player in."


class PlayerHasMatchesError(ConflictError):
    code = "player_has_matches"
    user_message = "This player has already been paired. Drop them from the rounds instead."
