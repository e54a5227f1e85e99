from tests.support.client import get_error_code
from tests.support.notifications import list_notification_kinds
from tests.support.points import get_points_balance, post_rating
from tests.support.takeout import create_order, post_order_action


async def test_member_cancels_placed_order(member_client, order):
    assert (await member_client.post_json(f"/orders/{order['id']}/cancel"))["status"] == "cancelled"


async def test_member_cannot_cancel_ready_order(member_client, staff_client, order):
    await post_order_action(staff_client, order, "ready")

    assert get_error_code(await member_client.post(f"/orders/{order['id']}/cancel")) == "invalid_transition"


async def test_staff_cancel_ready_order(staff_client, order):
    await post_order_action(staff_client, order, "ready")

    assert (await post_order_action(staff_client, order, "cancel")).is_success


async def test_staff_cannot_cancel_picked_up_order(staff_client, order):
    await post_order_action(staff_client, order, "picked-up")

    assert get_error_code(await post_order_action(staff_client, order, "cancel")) == "invalid_transition"


async def test_repeated_pickup_awards_10_points_once(member_client, staff_client, order):
    await post_order_action(staff_client, order, "picked-up")
    await post_order_action(staff_client, order, "picked-up")

    assert await get_points_balance(member_client) == 10


async def test_picked_up_order_can_be_rated(member_client, staff_client, order):
    await post_order_action(staff_client, order, "picked-up")

    assert (await post_rating(member_client, order)).is_success


async def test_ready_notifies_member(member_client, staff_client, factory, order):
    await post_order_action(staff_client, order, "ready")

    assert await list_notification_kinds(factory, member_client) == ["order_ready"]


async def test_staff_list_active_orders_first_by_pickup_time(member_client, staff_client, menu_item):
    late, finished, early = [
        await create_order(member_client, menu_item, pickup_at=f"2027-01-07 {time}")
        for time in ("15:00", "11:00", "12:00")
    ]
    await post_order_action(staff_client, finished, "picked-up")

    orders = await staff_client.get_items("/staff/orders")

    assert [order["id"] for order in orders] == [early["id"], late["id"], finished["id"]]


async def test_active_order_is_upcoming_in_history(member_client, order):
    assert [item["id"] for item in await member_client.get_items("/history", upcoming_only=True)] == [order["id"]]
