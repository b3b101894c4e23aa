from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from turnout.registrations.event_time import format_event_time


@pytest.mark.parametrize(
    ("time_zone", "expected_time"),
    [
        ("America/Chicago", "7:00 PM"),
        ("US/Central", "7:00 PM"),
        ("Asia/Kolkata", "7:00 PM"),
        ("Europe/Berlin", "19:00"),
        ("America/Sao_Paulo", "19:00"),
        ("UTC", "19:00"),
    ],
)
def test_time_uses_the_clock_of_the_stores_region(time_zone, expected_time):
    instant = datetime(2027, 1, 16, 19, tzinfo=ZoneInfo(time_zone))

    assert format_event_time(instant, time_zone) == f"Sat 16 Jan at {expected_time}"
