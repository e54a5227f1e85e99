"""Each concurrent request runs in its own transaction on its own PostgreSQL connection."""

import asyncio

from tests.support.client import count_outcomes
from tests.support.reservations import create_reservation, get_booked_count, post_reservation


async def test_50_members_racing_for_capacity_1_get_one_reservation(factory, facility):
    slot = await factory.create_slot(facility, capacity=4, booked=3)
    clients = await factory.create_member_clients(50)

    responses = await asyncio.gather(*(post_reservation(client, slot) for client in clients))

    assert count_outcomes(responses) == {"success": 1, "slot_full": 49}
    assert await get_booked_count(factory, slot) == slot.capacity


async def test_two_parties_of_2_racing_for_capacity_3_get_one_reservation(factory, facility):
    slot = await factory.create_slot(facility, capacity=3)
    clients = await factory.create_member_clients(2)

    responses = await asyncio.gather(*(post_reservation(client, slot, party_size=2) for client in clients))

    assert count_outcomes(responses) == {"success": 1, "slot_full": 1}
    assert await get_booked_count(factory, slot) == 2


async def test_concurrent_requests_with_one_idempotency_key_return_one_reservation(member_client, factory, facility):
    slot = await factory.create_slot(facility, capacity=1)

    first, second = await asyncio.gather(
        *(create_reservation(member_client, slot, idempotency_key="key") for _ in range(2))
    )

    assert first["id"] == second["id"]
