from turnout.errors import ConflictError, InvalidInputError


class ReopenExpiredError(ConflictError):
    code = "reopen_expired"
    user_message = "Results can be corrected for 14 days after an event is finalized."


class ResultsConflictError(ConflictError):
    code = "results_conflict"
    user_message = "These results were changed on another device."


class ResultsIncompleteError(ConflictError):
    code = "results_incomplete"
    user_message = "Every checked-in player needs a placement."


class NoResultsError(ConflictError):
    code = "no_results"
    user_message = "There are no results to send yet."


class InvalidResultsError(InvalidInputError):
    code = "invalid_results"


class UnreadableStandingsError(InvalidInputError):
    code = "unreadable_standings"

    def __init__(self, user_message: str, **details: object) -> None:
        super().__init__(f"standings rejected: {details}", user_message=user_message, **details)
