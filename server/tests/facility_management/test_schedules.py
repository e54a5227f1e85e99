import asyncio

from sorosoro.jobs import drain_job
from sorosoro.slots.generation import generate_slot_batch
from sorosoro.slots.models import Slot
from tests.support.hours import build_hours
from tests.support.schedules import list_open_times, save_schedule


async def test_schedule_creates_slots_for_60_days(staff_client, factory):
    await save_schedule(staff_client)

    assert len(await factory.list_rows(Slot)) == 3 * 60


async def test_schedule_skips_other_weekdays(staff_client):
    await save_schedule(staff_client, weekdays=["sat"])

    assert await list_open_times(staff_client, "2027-01-08") == []


async def test_schedule_stays_inside_opening_hours(staff_client, factory, facility):
    await factory.save_row(facility, hours=build_hours("09:00-19:00"))

    await save_schedule(staff_client)

    assert await list_open_times(staff_client) == ["18:00", "18:30"]


async def test_unknown_hours_do_not_restrict_schedule(staff_client, factory, facility):
    await factory.save_row(facility, hours=None)

    await save_schedule(staff_client)

    assert await list_open_times(staff_client) == ["18:00", "18:30", "19:00"]


async def test_schedule_skips_public_holiday_on_which_facility_is_closed(staff_client, factory, facility):
    await factory.save_row(facility, hours=build_hours("09:00-21:00", holiday=""))

    await save_schedule(staff_client)

    assert await list_open_times(staff_client, "2027-01-11") == []


async def test_overnight_schedule_continues_on_next_date(staff_client):
    await save_schedule(staff_client, weekdays=["fri"], first_start_time="23:30", last_start_time="00:30")

    assert await list_open_times(staff_client, "2027-01-09") == ["00:00", "00:30"]


async def test_saving_twice_creates_no_duplicate_slot(staff_client, factory):
    await save_schedule(staff_client)

    await save_schedule(staff_client)

    assert len(await factory.list_rows(Slot)) == 3 * 60


async def test_job_on_two_workers_adds_each_new_day_once(staff_client, factory, context, clock):
    await save_schedule(staff_client)
    clock.advance_time(days=2)

    await asyncio.gather(drain_job(context, generate_slot_batch), drain_job(context, generate_slot_batch))

    assert len(await factory.list_rows(Slot)) == 3 * 62
