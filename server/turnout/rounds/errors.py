from turnout.errors import ConflictError, InvalidInputError, NotFoundError


class RoundSettingsNotFoundError(NotFoundError):
    code = "round_settings_not_found"
    user_message = "This event doesn't use rounds."


class MatchNotFoundError(NotFoundError):
    code = "match_not_found"
    user_message = "This table has changed. Refresh and try again."


class RoundsNotEnabledError(ConflictError):
    code = "rounds_not_enabled"
    user_message = "This event doesn't use rounds."


class RoundSettingsLockedError(ConflictError):
    code = "round_settings_locked"


class NoRoundError(ConflictError):
    code = "no_round"
    user_message = "No round has been paired yet."


class RoundAlreadyPairedError(ConflictError):
    code = "round_already_paired"
    user_message = "The rounds were just changed on another device."


class RoundIncompleteError(ConflictError):
    code = "round_incomplete"
    user_message = "Every table needs an agreed result first."


class RoundsFinishedError(ConflictError):
    code = "rounds_finished"
    user_message = "Every round has been played."


class RoundNotCurrentError(ConflictError):
    code = "round_not_current"
    user_message = "This isn't the current round."


class RoundHasResultsError(ConflictError):
    code = "round_has_results"
    user_message = "This round has results. Clear them before you undo it."


class NotEnoughPlayersError(ConflictError):
    code = "not_enough_players"
    user_message = "A round needs at least two players."


class PlayerNotCheckedInError(ConflictError):
    code = "player_not_checked_in"
    user_message = "Only a checked-in player can drop."


class MatchConfirmedError(ConflictError):
    code = "match_confirmed"
    user_message = "The store has confirmed this result. Ask at the counter to change it."


class ByeResultError(ConflictError):
    code = "bye_result"
    user_message = "A bye is always a win."


class BracketAdvancedError(ConflictError):
    code = "bracket_advanced"
    user_message = "The top cut has moved on. Undo the later rounds to change this winner."


class InvalidTablesError(InvalidInputError):
    code = "invalid_tables"


class InvalidScoresError(InvalidInputError):
    code = "invalid_scores"
