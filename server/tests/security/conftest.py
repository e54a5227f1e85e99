import pytest

from tests.support.coupons import post_claim
from tests.support.photos import upload_photo
from tests.support.schedules import save_schedule


@pytest.fixture
async def resource_ids(member_client, staff_client, factory, facility, slot, menu_item, reservation, ticket, order):
    """An id for each parameter name. All belong to member_client or to the facility of staff_client."""
    coupon = await factory.create_coupon(facility_id=facility.id)
    await post_claim(member_client, coupon)
    await save_schedule(staff_client)
    [schedule] = await staff_client.get_items("/staff/schedules")
    return {
        "coupon_id": str(coupon.id),
        "facility_id": str(facility.id),
        "menu_item_id": str(menu_item.id),
        "order_id": order["id"],
        "photo_id": await upload_photo(staff_client),
        "reservation_id": reservation["id"],
        "schedule_id": schedule["id"],
        "slot_id": str(slot.id),
        "ticket_id": ticket["id"],
    }
