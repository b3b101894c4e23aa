from datetime import datetime
from zoneinfo import ZoneInfo

from babel.core import get_global
from babel.dates import format_datetime

# ISO 3166 codes of the larger regions that write a 12-hour clock. Reading this from each region's
# Babel locale would keep up to 90 MB of locale data in every process.
TWELVE_HOUR_TERRITORIES = frozenset(
    {"AU", "BD", "CA", "CO", "EG", "IN", "MX", "MY", "NZ", "PH", "PK", "PR", "SA", "SG", "US"}
)


def get_territory(time_zone: str) -> str | None:
    canonical_name = get_global("zone_aliases").get(time_zone, time_zone)
    return get_global("zone_territories").get(canonical_name)


def format_event_time(instant: datetime, time_zone: str) -> str:
    """Format `instant` in a store's zone and its region's clock: "Sat 16 Jan at 1:00 PM"."""
    time_pattern = "h:mm a" if get_territory(time_zone) in TWELVE_HOUR_TERRITORIES else "HH:mm"
    pattern = f"EEE d MMM 'at' {time_pattern}"
    return format_datetime(instant, pattern, ZoneInfo(time_zone), locale="en")
