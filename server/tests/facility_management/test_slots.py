from tests.support.client import get_error_code
from tests.support.schedules import list_open_times, save_schedule, update_slot_at


async def test_second_slot_at_same_start_is_refused(staff_client, slot):
    response = await staff_client.post("/staff/slots", json={"starts_at": slot.starts_at.isoformat(), "capacity": 1})

    assert get_error_code(response) == "duplicate_slot"


async def test_slot_in_past_is_refused(staff_client):
    response = await staff_client.post("/staff/slots", json={"starts_at": "2027-01-07T09:00+09:00", "capacity": 1})

    assert get_error_code(response) == "slot_unavailable"


async def test_start_without_offset_is_refused(staff_client):
    response = await staff_client.post("/staff/slots", json={"starts_at": "2027-01-08T09:00", "capacity": 1})

    assert list(response.json()["field_errors"]) == ["starts_at"]


async def test_capacity_below_booked_is_refused(staff_client, slot, reservation):
    response = await staff_client.patch(f"/staff/slots/{slot.id}", json={"capacity": 1})

    assert get_error_code(response) == "capacity_below_booked"


async def test_closing_day_closes_its_slots(staff_client, slot):
    await staff_client.put("/staff/days/2027-01-08", json={"is_closed": True})

    assert await list_open_times(staff_client) == []


async def test_later_schedule_adds_no_open_slot_to_closed_day(staff_client):
    await staff_client.put("/staff/days/2027-01-08", json={"is_closed": True})

    await save_schedule(staff_client)

    assert await list_open_times(staff_client) == []


async def test_reopening_day_keeps_individually_closed_slot_closed(staff_client):
    await save_schedule(staff_client)
    await update_slot_at(staff_client, "18:30", is_closed=True)
    await staff_client.put("/staff/days/2027-01-08", json={"is_closed": True})

    await staff_client.put("/staff/days/2027-01-08", json={"is_closed": False})

    assert await list_open_times(staff_client) == ["18:00", "19:00"]
