from tests.support.factory import SHIBUYA


async def search_names(client, **parameters):
    return [facility["name"] for facility in await client.get_items("/facilities", **SHIBUYA | parameters)]
