from sorosoro.points.models import PointEntry
from tests.support.client import read_json
from tests.support.points import get_points_balance, post_rating
from tests.support.reservations import create_completed_reservation, post_staff_action


async def test_completing_twice_awards_10_points_once(member_client, staff_client, imminent_slot):
    reservation = await create_completed_reservation(member_client, staff_client, imminent_slot)

    await post_staff_action(staff_client, reservation, "complete")

    assert await get_points_balance(member_client) == 10


async def test_rating_twice_awards_5_points_once(member_client, staff_client, imminent_slot):
    reservation = await create_completed_reservation(member_client, staff_client, imminent_slot)

    await post_rating(member_client, reservation)
    await post_rating(member_client, reservation)

    assert await get_points_balance(member_client) == 15


async def test_entries_name_facility_newest_first(member_client, staff_client, facility, imminent_slot, clock):
    reservation = await create_completed_reservation(member_client, staff_client, imminent_slot)
    clock.advance_time(minutes=1)
    await post_rating(member_client, reservation)

    entries = await member_client.get_all_pages("/points", limit=1)

    assert [(entry["reason"], entry["facility"]["name"]) for entry in entries] == [
        ("rating", facility.name),
        ("visit", facility.name),
    ]


async def test_phone_reservation_earns_no_points(staff_client, factory, imminent_slot):
    reservation = await staff_client.post_json(
        "/staff/reservations", slot_id=str(imminent_slot.id), party_size=1, contact_name="Sato"
    )

    read_json(await post_staff_action(staff_client, reservation, "complete"))

    assert await factory.list_rows(PointEntry) == []
