from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import example, given
from hypothesis import strategies as st

from turnout.events.schedule import Schedule, shift_schedule
from turnout.models.event import MAX_EVENT_DURATION

# Its clocks go forward at 02:00 on 14 March 2027 and back at 02:00 on 7 November 2027.
NEW_YORK = ZoneInfo("America/New_York")


def build_schedule(local_start, duration):
    starts_at = local_start.replace(tzinfo=NEW_YORK).astimezone(UTC)
    return Schedule(starts_at, starts_at + duration)


def test_shift_keeps_the_wall_clock_end_across_a_clock_change():
    weekend = build_schedule(datetime.fromisoformat("2027-03-06T10:00"), timedelta(hours=32))

    shifted = shift_schedule(weekend, 7, NEW_YORK)

    assert shifted.ends_at == datetime(2027, 3, 14, 18, tzinfo=NEW_YORK)


def test_shift_into_a_skipped_hour_starts_an_hour_later():
    schedule = build_schedule(datetime.fromisoformat("2027-03-07T02:30"), timedelta(hours=4))

    shifted = shift_schedule(schedule, 7, NEW_YORK)

    assert shifted.starts_at == datetime(2027, 3, 14, 3, 30, tzinfo=NEW_YORK)


@given(
    st.datetimes(datetime.fromisoformat("2027-01-01"), datetime.fromisoformat("2028-01-01")),
    st.timedeltas(timedelta(minutes=1), MAX_EVENT_DURATION),
    st.integers(1, 104),
)
@example(datetime.fromisoformat("2027-03-07T02:30"), timedelta(minutes=45), 1)
@example(datetime.fromisoformat("2027-10-28T10:00"), MAX_EVENT_DURATION, 1)
def test_shifted_schedule_has_a_valid_duration(local_start, duration, week_count):
    shifted = shift_schedule(build_schedule(local_start, duration), week_count * 7, NEW_YORK)

    assert timedelta(0) < shifted.ends_at - shifted.starts_at <= MAX_EVENT_DURATION
