import pytest

from tests.support.client import get_error_code
from tests.support.hours import build_hours
from tests.support.takeout import create_order, post_order


async def test_total_is_sum_of_price_times_quantity(member_client, factory, facility, menu_item):
    gyoza = await factory.create_menu_item(facility, price_yen=420)
    items = [{"menu_item_id": str(menu_item.id), "qty": 1}, {"menu_item_id": str(gyoza.id), "qty": 3}]

    order = await create_order(member_client, menu_item, items=items, expected_total_yen=2860)

    assert order["total_yen"] == 1600 + 3 * 420


async def test_pickup_after_midnight_in_overnight_hours_is_accepted(member_client, factory, facility, menu_item, clock):
    await factory.save_row(facility, hours=build_hours(fri="18:00-02:00"))
    clock.set_japan_time("2027-01-08 20:00")

    assert (await post_order(member_client, menu_item, pickup_at="2027-01-09 01:00")).is_success


@pytest.mark.parametrize(
    ("pickup_at", "expected"),
    [
        pytest.param("2027-01-07 10:14", "invalid_pickup_time", id="14 minutes ahead"),
        pytest.param("2027-01-07 10:15", None, id="15 minutes ahead"),
        pytest.param("2027-01-07 13:00", "invalid_pickup_time", id="lunch break"),
        pytest.param("2027-01-09 10:00", "invalid_pickup_time", id="after tomorrow"),
    ],
)
async def test_pickup_time_is_checked(member_client, factory, facility, menu_item, pickup_at, expected):
    await factory.save_row(facility, hours=build_hours("09:00-12:30 15:00-19:00"))

    assert get_error_code(await post_order(member_client, menu_item, pickup_at=pickup_at)) == expected


async def test_pickup_times_are_15_minute_steps_today_and_tomorrow(guest_client, factory):
    facility = await factory.create_facility(hours=build_hours("10:00-10:45"))

    pickup_times = await guest_client.get_items("/pickup-times", facility_id=facility.id)

    assert [time[8:16] for time in pickup_times] == ["07T10:15", "07T10:30", "08T10:00", "08T10:15", "08T10:30"]


async def test_unknown_hours_give_no_pickup_times(guest_client, factory):
    facility = await factory.create_facility(hours=None)

    assert await guest_client.get_items("/pickup-times", facility_id=facility.id) == []


@pytest.mark.parametrize(
    ("changes", "expected"), [({"price_yen": 1700}, "price_changed"), ({"available": False}, "item_unavailable")]
)
async def test_menu_change_after_filling_cart_refuses_order(member_client, staff_client, menu_item, changes, expected):
    await staff_client.patch_json(f"/staff/menu-items/{menu_item.id}", **changes)

    assert get_error_code(await post_order(member_client, menu_item)) == expected


@pytest.mark.parametrize("fields", [{"qty": 0}, {"qty": -1}, {"qty": 1.5}, {"qty": 21}, {"items": []}])
async def test_invalid_lines_are_refused(member_client, menu_item, fields):
    assert (await post_order(member_client, menu_item, **fields)).status_code == 422


async def test_disabled_feature_flag_refuses_order(member_client, factory, facility, menu_item):
    await factory.save_row(facility, takeout_enabled=False)

    assert get_error_code(await post_order(member_client, menu_item)) == "feature_off"


async def test_repeated_idempotency_key_returns_first_order(member_client, menu_item):
    first = await create_order(member_client, menu_item, headers={"Idempotency-Key": "key"})

    second = await create_order(member_client, menu_item, headers={"Idempotency-Key": "key"})

    assert second["id"] == first["id"]


async def test_later_menu_edits_leave_order_unchanged(member_client, staff_client, menu_item, order):
    await staff_client.patch_json(f"/staff/menu-items/{menu_item.id}", name="Renamed", price_yen=1)
    await staff_client.delete(f"/staff/menu-items/{menu_item.id}")

    reloaded = await member_client.get_json(f"/orders/{order['id']}")

    assert (reloaded["items"], reloaded["total_yen"]) == (order["items"], order["total_yen"])
