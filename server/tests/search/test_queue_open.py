import pytest

from sorosoro.facilities.closed_periods import refresh_closed_period_batch
from sorosoro.jobs import drain_job
from tests.support.factory import SHIBUYA
from tests.support.hours import build_hours
from tests.support.search import search_names


@pytest.mark.parametrize(
    "fields", [{"queue_enabled": False}, {"queue_paused": True}, {"hours": build_hours("18:00-22:00")}]
)
async def test_facility_that_refuses_tickets_is_omitted(guest_client, factory, fields):
    await factory.create_facility(**fields)

    assert await search_names(guest_client, queue_open=True) == []


async def test_facility_with_unknown_hours_is_listed(guest_client, factory, context):
    await factory.create_facility(name="Unknown", hours=None)
    await drain_job(context, refresh_closed_period_batch)

    assert await search_names(guest_client, queue_open=True) == ["Unknown"]


async def test_closed_facilities_do_not_count_toward_limit(guest_client, factory, context):
    await factory.create_facility(name="Closed", hours=build_hours("18:00-22:00"))
    await factory.create_facility(name="Open", lat=SHIBUYA["lat"] + 0.01)
    await drain_job(context, refresh_closed_period_batch)

    assert await search_names(guest_client, queue_open=True, limit=1) == ["Open"]


async def test_facility_is_listed_from_its_opening_time(guest_client, factory, context, clock):
    await factory.create_facility(name="Evening", hours=build_hours("18:00-22:00"))
    await drain_job(context, refresh_closed_period_batch)

    clock.set_japan_time("2027-01-07 18:00")

    assert await search_names(guest_client, queue_open=True) == ["Evening"]


async def test_facility_is_listed_as_soon_as_staff_extend_hours(guest_client, staff_client, facility):
    for intervals in ("18:00-22:00", "09:00-22:00"):
        await staff_client.patch_json("/staff/facility", hours=build_hours(intervals).model_dump(mode="json"))

    assert await search_names(guest_client, queue_open=True) == [facility.name]
