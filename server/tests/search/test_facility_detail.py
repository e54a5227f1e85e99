from uuid import uuid4

from tests.support.client import get_error_code
from tests.support.hours import build_hours


async def test_week_hours_apply_public_holiday(guest_client, factory):
    facility = await factory.create_facility(hours=build_hours("09:00-17:00", holiday=""))

    detail = await guest_client.get_json(f"/facilities/{facility.id}")

    assert [day["date"] for day in detail["week_hours"] if not day["intervals"]] == ["2027-01-11"]


async def test_unknown_hours_give_null_is_open(guest_client, factory):
    facility = await factory.create_facility(hours=None)

    assert (await guest_client.get_json(f"/facilities/{facility.id}"))["is_open"] is None


async def test_next_slot_is_null_with_feature_flag_off(guest_client, factory, facility, slot):
    await factory.save_row(facility, reserve_enabled=False)

    assert (await guest_client.get_json(f"/facilities/{facility.id}"))["next_slot_at"] is None


async def test_unknown_facility_is_not_found(guest_client):
    assert get_error_code(await guest_client.get(f"/facilities/{uuid4()}")) == "not_found"
