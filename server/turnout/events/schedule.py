"""The rules for an event's start and end, and wall-clock arithmetic in the store's time zone."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from turnout.errors import InvalidInputError
from turnout.models.event import MAX_EVENT_DURATION
from turnout.schemas.common import MAX_INSTANT

# Two years, including a leap day.
MAX_PUBLICATION_LEAD_TIME = timedelta(days=731)


class InvalidStartError(InvalidInputError):
    code = "invalid_start"


class InvalidEndError(InvalidInputError):
    code = "invalid_end"


class Schedule(NamedTuple):
    starts_at: datetime
    ends_at: datetime

    @property
    def duration(self) -> timedelta:
        return self.ends_at - self.starts_at


def check_duration(starts_at: datetime, ends_at: datetime) -> None:
    if ends_at <= starts_at:
        user_message = "The end must be after the start."
    elif ends_at - starts_at > MAX_EVENT_DURATION:
        user_message = f"An event can last at most {MAX_EVENT_DURATION.days} days."
    else:
        return
    raise InvalidEndError(
        f"ends_at={ends_at} is not within {MAX_EVENT_DURATION} after starts_at={starts_at}",
        user_message=user_message,
        starts_at=starts_at,
        ends_at=ends_at,
    )


def check_publishable_start(starts_at: datetime, now: datetime) -> None:
    if starts_at <= now:
        user_message = "A published event must start in the future."
    elif starts_at - now > MAX_PUBLICATION_LEAD_TIME:
        user_message = "Events can be published at most 2 years ahead."
    else:
        return
    raise InvalidStartError(
        f"starts_at={starts_at} is not within {MAX_PUBLICATION_LEAD_TIME} after now={now}",
        user_message=user_message,
        starts_at=starts_at,
    )


def count_days_between(earlier: datetime, later: datetime, time_zone: ZoneInfo) -> int:
    return (later.astimezone(time_zone).date() - earlier.astimezone(time_zone).date()).days


def move_schedule(schedule: Schedule, starts_at: datetime, time_zone: ZoneInfo) -> Schedule:
    """Return a schedule from `starts_at` (in UTC) with the wall-clock duration of `schedule`."""
    # Arithmetic on datetimes of one zone uses their wall-clock times.
    local_start, local_end = (instant.astimezone(time_zone) for instant in schedule)
    ends_at = (starts_at.astimezone(time_zone) + (local_end - local_start)).astimezone(UTC)
    if not starts_at < ends_at <= starts_at + MAX_EVENT_DURATION:
        # A clock change inside the event made it empty or too long; keep its duration instead.
        ends_at = starts_at + schedule.duration
    if ends_at >= MAX_INSTANT:
        raise InvalidEndError(
            f"ends_at={ends_at} is not before {MAX_INSTANT}",
            user_message="That date is too far ahead.",
            ends_at=ends_at,
        )
    return Schedule(starts_at, ends_at)


def shift_schedule(schedule: Schedule, day_count: int, time_zone: ZoneInfo) -> Schedule:
    """Return the same wall-clock start and duration, `day_count` calendar days later."""
    starts_at = schedule.starts_at.astimezone(time_zone) + timedelta(days=day_count)
    return move_schedule(schedule, starts_at.astimezone(UTC), time_zone)
