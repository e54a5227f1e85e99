import pytest

from tests.support.client import get_error_code, read_json
from tests.support.reservations import get_booked_count, post_cancellation, post_staff_action, reload_reservation


@pytest.mark.parametrize(
    ("action", "expected"),
    [("confirm", "confirmed"), ("cancel", "cancelled"), ("complete", "completed"), ("no-show", "no_show")],
)
async def test_action_sets_status(staff_client, slot, reservation, clock, action, expected):
    clock.now = slot.starts_at

    assert read_json(await post_staff_action(staff_client, reservation, action))["status"] == expected


async def test_confirm_after_member_cancelled_is_refused(member_client, staff_client, reservation):
    await post_cancellation(member_client, reservation)

    response = await post_staff_action(staff_client, reservation, "confirm")

    assert get_error_code(response) == "invalid_transition"
    assert (await reload_reservation(member_client, reservation))["status"] == "cancelled"


@pytest.mark.parametrize(("time_of_day", "expected"), [("15:59:59", "invalid_transition"), ("16:00:00", None)])
async def test_complete_is_allowed_from_2_hours_before_start(staff_client, reservation, clock, time_of_day, expected):
    clock.set_japan_time(f"2027-01-08 {time_of_day}")

    assert get_error_code(await post_staff_action(staff_client, reservation, "complete")) == expected


async def test_no_show_before_start_is_refused(staff_client, reservation, clock):
    clock.set_japan_time("2027-01-08 17:59:59")

    assert get_error_code(await post_staff_action(staff_client, reservation, "no-show")) == "invalid_transition"


async def test_no_show_can_be_completed_after_late_arrival(staff_client, slot, reservation, clock):
    clock.now = slot.starts_at
    await post_staff_action(staff_client, reservation, "no-show")

    assert (await post_staff_action(staff_client, reservation, "complete")).is_success


async def test_no_show_keeps_capacity(staff_client, factory, slot, reservation, clock):
    clock.now = slot.starts_at

    await post_staff_action(staff_client, reservation, "no-show")

    assert await get_booked_count(factory, slot) == 2


async def test_phone_reservation_uses_same_capacity(staff_client, slot, reservation):
    body = {"slot_id": str(slot.id), "party_size": 3, "contact_name": "Sato"}

    assert get_error_code(await staff_client.post("/staff/reservations", json=body)) == "slot_full"


async def test_phone_reservation_starts_confirmed(staff_client, slot):
    created = await staff_client.post_json(
        "/staff/reservations", slot_id=str(slot.id), party_size=1, contact_name="Sato"
    )

    assert created["status"] == "confirmed"


async def test_phone_reservation_of_another_facilitys_slot_is_not_found(staff_client, factory):
    foreign_slot = await factory.create_slot(await factory.create_facility())
    body = {"slot_id": str(foreign_slot.id), "party_size": 1, "contact_name": "Sato"}

    assert (await staff_client.post("/staff/reservations", json=body)).status_code == 404
