import pytest

from sorosoro.slots.models import SlotClosure
from tests.support.client import get_error_code
from tests.support.reservations import create_reservation, get_booked_count, post_cancellation, post_reservation


async def test_reservation_holds_party_size(member_client, factory, slot):
    await create_reservation(member_client, slot, party_size=3)

    assert await get_booked_count(factory, slot) == 3


@pytest.mark.parametrize(("auto_confirm", "expected"), [(False, "pending"), (True, "confirmed")])
async def test_initial_status_follows_auto_confirm(member_client, factory, facility, slot, auto_confirm, expected):
    await factory.save_row(facility, auto_confirm=auto_confirm)

    assert (await create_reservation(member_client, slot))["status"] == expected


async def test_party_over_remaining_capacity_is_refused(member_client, slot):
    response = await post_reservation(member_client, slot, party_size=5)

    assert (response.status_code, get_error_code(response)) == (409, "slot_full")


async def test_disabled_feature_flag_refuses_reservation(member_client, factory, facility, slot):
    await factory.save_row(facility, reserve_enabled=False)

    assert get_error_code(await post_reservation(member_client, slot)) == "feature_off"


async def test_started_slot_is_refused(member_client, slot, clock):
    clock.now = slot.starts_at

    assert get_error_code(await post_reservation(member_client, slot)) == "slot_unavailable"


async def test_closed_slot_is_refused(member_client, factory, slot):
    await factory.save_row(slot, closed_by=SlotClosure.STAFF)

    assert get_error_code(await post_reservation(member_client, slot)) == "slot_unavailable"


async def test_second_reservation_of_one_slot_is_refused(member_client, slot):
    await create_reservation(member_client, slot)

    assert get_error_code(await post_reservation(member_client, slot)) == "duplicate_reservation"


async def test_slot_can_be_reserved_again_after_cancellation(member_client, slot):
    await post_cancellation(member_client, await create_reservation(member_client, slot))

    assert (await post_reservation(member_client, slot)).is_success


async def test_21st_upcoming_reservation_is_refused(member_client, factory, facility, slot):
    for hour in range(20):
        await create_reservation(member_client, await factory.create_slot(facility, f"2027-01-09 {hour:02d}:00"))

    assert get_error_code(await post_reservation(member_client, slot)) == "reservation_limit_reached"


async def test_reservation_stores_menu_item_name(member_client, factory, facility, slot):
    menu_item = await factory.create_menu_item(facility, name="Seasonal course")

    reservation = await create_reservation(member_client, slot, menu_item_id=str(menu_item.id))

    assert reservation["menu_item_name"] == "Seasonal course"


async def test_menu_item_of_another_facility_is_refused(member_client, factory, slot):
    menu_item = await factory.create_menu_item(await factory.create_facility())

    response = await post_reservation(member_client, slot, menu_item_id=str(menu_item.id))

    assert get_error_code(response) == "item_unavailable"


@pytest.mark.parametrize("party_size", [0, 21, 1.5, True])
async def test_invalid_party_size_is_refused(member_client, slot, party_size):
    assert (await post_reservation(member_client, slot, party_size=party_size)).status_code == 422


async def test_repeated_idempotency_key_returns_first_reservation(member_client, slot):
    first = await create_reservation(member_client, slot, idempotency_key="key")

    second = await create_reservation(member_client, slot, idempotency_key="key")

    assert second["id"] == first["id"]


async def test_idempotency_key_is_scoped_to_caller(member_client, other_member_client, slot):
    first = await create_reservation(member_client, slot, idempotency_key="key")

    second = await create_reservation(other_member_client, slot, idempotency_key="key")

    assert second["id"] != first["id"]
