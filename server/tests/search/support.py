from tests.events.support import get_item_values
from tests.factories.stores import STORE_LAT, STORE_LNG

POSITION = {"lat": STORE_LAT, "lng": STORE_LNG}


async def send_search(client, player, path="/events", **params):
    return await client.get(path, params=POSITION | params, headers=player.headers)


async def search_titles(client, player, **params):
    return get_item_values(await send_search(client, player, **params), "title")
