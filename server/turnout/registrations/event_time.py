from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime


def format_event_time(instant: datetime, time_zone: str) -> str:
    """Format `instant` for a notification, in the store's zone: "Sat 16 Jan at 13:00"."""
    return format_datetime(instant, "EEE d MMM 'at' HH:mm", ZoneInfo(time_zone), locale="en")
