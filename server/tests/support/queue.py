from tests.support.client import read_json


async def post_join(client, facility, party_size=1, headers=None):
    return await client.post(
        "/queue/join", json={"facility_id": str(facility.id), "party_size": party_size}, headers=headers
    )


async def join_queue(client, facility, **options):
    return read_json(await post_join(client, facility, **options))


async def add_walk_ins(staff_client, count):
    return [await staff_client.post_json("/staff/queue", party_size=1) for _ in range(count)]


async def post_ticket_action(staff_client, ticket, action):
    return await staff_client.post(f"/staff/queue/{ticket['id']}/{action}")


async def reload_ticket(client, ticket):
    return await client.get_json(f"/queue/{ticket['id']}")
