from tests.support.client import read_json
from tests.support.clock import parse_japan_time


async def post_order(client, menu_item, qty=2, pickup_at="2027-01-07 12:00", headers=None, **fields):
    body = {
        "facility_id": str(menu_item.facility_id),
        "items": [{"menu_item_id": str(menu_item.id), "qty": qty}],
        "pickup_at": parse_japan_time(pickup_at).isoformat(),
        "expected_total_yen": abs(int(menu_item.price_yen * qty)),
    }
    return await client.post("/orders", json=body | fields, headers=headers)


async def create_order(client, menu_item, **options):
    return read_json(await post_order(client, menu_item, **options))


async def post_order_action(staff_client, order, action):
    return await staff_client.post(f"/staff/orders/{order['id']}/{action}")
