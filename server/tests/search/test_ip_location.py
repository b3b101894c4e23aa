import pytest
from mmdb_writer import MMDBWriter
from netaddr import IPSet

from turnout.schemas.common import Position
from turnout.search.ip_location import create_ip_locator

CHICAGO = Position(lat=41.88, lng=-87.63)


@pytest.fixture
def geoip_database_path(tmp_path):
    writer = MMDBWriter()
    location = {"latitude": CHICAGO.lat, "longitude": CHICAGO.lng}
    writer.insert_network(IPSet(["192.0.2.0/24"]), {"location": location})
    writer.insert_network(IPSet(["198.51.100.0/24"]), {"country": {"iso_code": "US"}})
    path = tmp_path / "city.mmdb"
    writer.to_db_file(str(path))
    return path


def test_locator_reads_the_position_of_a_known_address(geoip_database_path):
    assert create_ip_locator(geoip_database_path).locate_address("192.0.2.7") == CHICAGO


@pytest.mark.parametrize("address", ["203.0.113.7", "198.51.100.7", "2001:db8::1", ""])
def test_locator_returns_none_for_an_address_without_a_position(geoip_database_path, address):
    assert create_ip_locator(geoip_database_path).locate_address(address) is None


def test_locator_without_a_database_returns_none():
    assert create_ip_locator(None).locate_address("192.0.2.7") is None


async def test_location_is_looked_up_from_the_client_address(client, ip_locator, player):
    ip_locator.positions_by_address["127.0.0.1"] = CHICAGO

    response = await client.get("/location", headers=player.headers)

    assert response.json() == {"position": {"lat": 41.88, "lng": -87.63}}


async def test_unknown_location_is_null(client, player):
    response = await client.get("/location", headers=player.headers)

    assert response.json() == {"position": None}
