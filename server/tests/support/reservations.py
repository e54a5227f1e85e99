from tests.support.client import read_json


async def post_reservation(client, slot, party_size=1, idempotency_key=None, **fields):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    body = {"slot_id": str(slot.id), "party_size": party_size, **fields}
    return await client.post("/reservations", json=body, headers=headers)


async def create_reservation(client, slot, **fields):
    return read_json(await post_reservation(client, slot, **fields))


async def post_cancellation(client, reservation):
    return await client.post(f"/reservations/{reservation['id']}/cancel")


async def reload_reservation(client, reservation):
    return await client.get_json(f"/reservations/{reservation['id']}")


async def get_booked_count(factory, slot):
    return (await factory.reload_row(slot)).booked


async def post_staff_action(staff_client, reservation, action):
    return await staff_client.post(f"/staff/reservations/{reservation['id']}/{action}")


async def post_reschedule(client, reservation, slot, party_size):
    prefix = "/staff" if client.profile.facility_id else ""
    body = {"slot_id": str(slot.id), "party_size": party_size}
    return await client.post(f"{prefix}/reservations/{reservation['id']}/reschedule", json=body)


async def create_completed_reservation(member_client, staff_client, slot):
    reservation = await create_reservation(member_client, slot)
    return read_json(await post_staff_action(staff_client, reservation, "complete"))
