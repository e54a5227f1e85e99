"""Each concurrent request runs in its own transaction on its own PostgreSQL connection."""

import asyncio

from tests.support.client import count_outcomes
from tests.support.points import get_points_balance
from tests.support.reservations import (
    create_reservation,
    get_booked_count,
    post_cancellation,
    post_reschedule,
    post_reservation,
    post_staff_action,
)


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


async def test_member_and_staff_cancelling_at_once_release_capacity_once(
    member_client, other_member_client, staff_client, factory, slot, reservation
):
    await create_reservation(other_member_client, slot, party_size=2)

    await asyncio.gather(
        post_cancellation(member_client, reservation), post_staff_action(staff_client, reservation, "cancel")
    )

    assert await get_booked_count(factory, slot) == 2


async def test_cancel_racing_complete_gives_points_only_if_complete_wins(member_client, staff_client, imminent_slot):
    reservation = await create_reservation(member_client, imminent_slot)

    cancellation, completion = await asyncio.gather(
        post_cancellation(member_client, reservation), post_staff_action(staff_client, reservation, "complete")
    )

    assert count_outcomes([cancellation, completion]) == {"success": 1, "invalid_transition": 1}
    assert await get_points_balance(member_client) == (10 if completion.is_success else 0)


async def test_members_swapping_slots_at_once_do_not_deadlock(factory, facility):
    early_slot = await factory.create_slot(facility, "2027-01-08 12:00", capacity=10)
    late_slot = await factory.create_slot(facility, "2027-01-08 13:00", capacity=10)
    requests = []
    for source_slot, target_slot in [(early_slot, late_slot), (late_slot, early_slot)] * 5:
        client = await factory.create_member_client()
        requests.append(post_reschedule(client, await create_reservation(client, source_slot), target_slot, 1))

    assert count_outcomes(await asyncio.gather(*requests)) == {"success": 10}


async def test_lowering_capacity_while_booking_lets_only_one_succeed(member_client, staff_client, slot):
    responses = await asyncio.gather(
        post_reservation(member_client, slot, party_size=4),
        staff_client.patch(f"/staff/slots/{slot.id}", json={"capacity": 2}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
