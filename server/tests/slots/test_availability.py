import pytest

from sorosoro.slots.models import SlotClosure


async def list_slot_ids(client, facility, japan_date):
    return [slot["id"] for slot in await client.get_items("/slots", facility_id=facility.id, date=japan_date)]


async def get_days_by_date(client, facility, party_size=1):
    days = await client.get_items("/slots/availability", facility_id=facility.id, party_size=party_size)
    return {day["date"]: day for day in days}


async def test_slots_are_listed_by_japan_date(guest_client, factory, facility):
    await factory.create_slot(facility, "2027-01-11 23:30")
    await factory.create_slot(facility, "2027-01-13 00:00")
    expected = [await factory.create_slot(facility, f"2027-01-12 {time}") for time in ("00:00", "08:30", "23:30")]

    assert await list_slot_ids(guest_client, facility, "2027-01-12") == [str(slot.id) for slot in expected]


async def test_started_slot_is_not_listed(guest_client, factory, facility):
    await factory.create_slot(facility, "2027-01-07 10:00")

    assert await list_slot_ids(guest_client, facility, "2027-01-07") == []


async def test_closed_slot_is_not_listed(guest_client, factory, facility):
    await factory.create_slot(facility, "2027-01-08 10:00", closed_by=SlotClosure.STAFF)

    assert await list_slot_ids(guest_client, facility, "2027-01-08") == []


async def test_availability_covers_60_days_from_japan_today(guest_client, facility, clock):
    clock.set_japan_time("2027-01-08 00:10")

    dates = list(await get_days_by_date(guest_client, facility))

    assert (len(dates), dates[0]) == (60, "2027-01-08")


@pytest.mark.parametrize(("party_size", "expected"), [(1, "available"), (2, "limited"), (5, "full")])
async def test_availability_depends_on_party_size(guest_client, factory, facility, party_size, expected):
    await factory.create_slot(facility, "2027-01-08 12:00", capacity=4, booked=3)
    await factory.create_slot(facility, "2027-01-08 13:00", capacity=4)

    days = await get_days_by_date(guest_client, facility, party_size)

    assert days["2027-01-08"]["availability"] == expected


async def test_day_without_slots_is_closed(guest_client, facility):
    assert (await get_days_by_date(guest_client, facility))["2027-01-08"]["availability"] == "closed"


async def test_availability_marks_public_holidays(guest_client, facility):
    days = await get_days_by_date(guest_client, facility)

    assert [date for date, day in days.items() if day["is_holiday"]] == ["2027-01-11", "2027-02-11", "2027-02-23"]
