import pytest

from tests.support.client import read_json
from tests.support.hours import build_hours
from tests.support.reservations import post_cancellation, reload_reservation
from tests.support.schedules import SCHEDULE_PATH, get_slots_by_time, list_open_times, save_schedule, update_slot_at


@pytest.fixture(autouse=True)
async def evening_schedule(staff_client):
    await save_schedule(staff_client)


@pytest.fixture
async def reservation(member_client, staff_client):
    """For 3, tomorrow at 19:00."""
    slot = (await get_slots_by_time(staff_client))["19:00"]
    return await member_client.post_json("/reservations", slot_id=slot["id"], party_size=3)


async def test_slot_that_staff_closed_stays_closed(staff_client):
    await update_slot_at(staff_client, "18:30", is_closed=True)

    await save_schedule(staff_client)

    assert await list_open_times(staff_client) == ["18:00", "19:00"]


async def test_custom_capacity_survives_schedule_change(staff_client):
    await update_slot_at(staff_client, "18:30", capacity=2)

    await save_schedule(staff_client, capacity=6)

    assert [slot["capacity"] for slot in (await get_slots_by_time(staff_client)).values()] == [6, 2, 6]


async def test_manual_slot_survives_schedule_deletion(staff_client):
    await staff_client.post_json("/staff/slots", starts_at="2027-01-08T03:00+09:00", capacity=1)

    await staff_client.delete(SCHEDULE_PATH)

    assert await list_open_times(staff_client) == ["03:00"]


async def test_schedule_deletion_keeps_reservation(member_client, staff_client, reservation):
    await staff_client.delete(SCHEDULE_PATH)

    assert (await reload_reservation(member_client, reservation))["status"] == "pending"


async def test_schedule_deletion_lists_affected_reservation(staff_client, reservation):
    impact = read_json(await staff_client.delete(SCHEDULE_PATH))

    assert [affected["id"] for affected in impact["affected_reservations"]] == [reservation["id"]]


async def test_slot_with_cancelled_reservation_is_closed_not_deleted(member_client, staff_client, reservation):
    await post_cancellation(member_client, reservation)

    await staff_client.delete(SCHEDULE_PATH)

    assert {time: slot["is_closed"] for time, slot in (await get_slots_by_time(staff_client)).items()} == {
        "19:00": True
    }


async def test_slot_reopens_when_schedule_includes_it_again(staff_client, reservation):
    await save_schedule(staff_client, last_start_time="18:30")

    await save_schedule(staff_client)

    assert "19:00" in await list_open_times(staff_client)


async def test_lower_scheduled_capacity_stops_at_booked(staff_client, reservation):
    await save_schedule(staff_client, capacity=2)

    assert (await get_slots_by_time(staff_client))["19:00"]["capacity"] == 3


async def test_dry_run_lists_reservation_over_new_capacity(staff_client, reservation):
    impact = await save_schedule(staff_client, "?dry_run=true", capacity=2)

    assert [affected["id"] for affected in impact["affected_reservations"]] == [reservation["id"]]


async def test_dry_run_keeps_slots(staff_client):
    await save_schedule(staff_client, "?dry_run=true", last_start_time="18:00")

    assert await list_open_times(staff_client) == ["18:00", "18:30", "19:00"]


async def test_shorter_hours_remove_slots(staff_client):
    await staff_client.patch_json("/staff/facility", hours=build_hours("09:00-18:15").model_dump(mode="json"))

    assert await list_open_times(staff_client) == ["18:00"]


async def test_capacity_falls_to_scheduled_capacity_after_cancellation(member_client, staff_client, reservation):
    await save_schedule(staff_client, capacity=2)

    await post_cancellation(member_client, reservation)

    assert (await get_slots_by_time(staff_client))["19:00"]["capacity"] == 2


async def test_unchanged_schedule_affects_no_reservation(staff_client, reservation):
    await save_schedule(staff_client, capacity=2)

    assert await save_schedule(staff_client, capacity=2) == {"affected_reservations": []}


async def test_repeated_schedule_deletion_succeeds(staff_client):
    await staff_client.delete(SCHEDULE_PATH)

    assert (await staff_client.delete(SCHEDULE_PATH)).is_success
