from turnout.errors import ConflictError, InvalidInputError, NotFoundError
from turnout.models.event import Event, EventState
from turnout.models.registration import Registration

EVENT_STATE_MESSAGES = {
    EventState.DRAFT: "Publish this event first.",
    EventState.PUBLISHED: "This event hasn't started yet.",
    EventState.IN_PROGRESS: "This event has already started.",
    EventState.FINALIZED: "This event has finished.",
    EventState.CANCELLED: "This event was cancelled.",
}


class EventStateError(ConflictError):
    code = "invalid_event_state"

    def __init__(self, event: Event) -> None:
        super().__init__(
            f"event_id={event.id} has state={event.state}",
            user_message=EVENT_STATE_MESSAGES[event.state],
            state=event.state,
        )


def check_event_state(event: Event, *allowed_states: EventState) -> None:
    if event.state not in allowed_states:
        raise EventStateError(event)


class RegistrationNotFoundError(NotFoundError):
    code = "registration_not_found"
    user_message = "We couldn't find that registration."


class RegistrationClosedError(ConflictError):
    code = "registration_closed"
    user_message = "Registration for this event is closed."


class RegistrationCancelledError(ConflictError):
    code = "registration_cancelled"
    user_message = "This player is no longer on the list."


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"
    user_message = "Already checked in"

    def __init__(self, registration: Registration, *, user_message: str | None = None) -> None:
        super().__init__(
            f"registration_id={registration.id} has checked_in_at={registration.checked_in_at}",
            user_message=user_message,
            registration_id=registration.id,
            checked_in_at=registration.checked_in_at,
        )


class EventFullError(ConflictError):
    code = "event_full"
    user_message = "This event is full."


class InvalidPersonalTokenError(InvalidInputError):
    code = "invalid_token"
    user_message = "This player code isn't valid. Ask the player to open it again."


class CalendarNotFoundError(NotFoundError):
    code = "calendar_not_found"
    user_message = "This calendar link is no longer valid."
