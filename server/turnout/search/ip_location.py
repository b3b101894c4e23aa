"""A coarse position from the caller's IP address."""

from pathlib import Path
from typing import Any, Protocol

import maxminddb

from turnout.schemas.common import Position


class IpLocator(Protocol):
    def locate_address(self, address: str) -> Position | None: ...


class NullIpLocator:
    """The locator of a deployment that has no IP database."""

    def locate_address(self, address: str) -> Position | None:
        return None


class MaxMindIpLocator:
    """Reads a city-level MaxMind DB file, such as DB-IP City Lite or GeoLite2 City."""

    def __init__(self, database_path: Path) -> None:
        self.reader = maxminddb.open_database(database_path)

    def locate_address(self, address: str) -> Position | None:
        try:
            record: Any = self.reader.get(address)
        except ValueError:
            # `address` is not an IP address, or is IPv6 and the database has only IPv4.
            return None
        match record:
            case {"location": {"latitude": lat, "longitude": lng}}:
                return Position(lat=lat, lng=lng)
        return None


def create_ip_locator(database_path: Path | None) -> IpLocator:
    return MaxMindIpLocator(database_path) if database_path else NullIpLocator()
