import pytest

from tests.support.client import get_error_code
from tests.support.coupons import post_claim, post_use

COUPON_INPUT = {"title": "With ramen", "discount_text": "Free gyoza", "valid_until": "2027-01-31", "max_uses": 1}


@pytest.fixture
async def claimed_coupon(member_client, factory, facility):
    coupon = await factory.create_coupon(facility_id=facility.id)
    await post_claim(member_client, coupon)
    return coupon


async def test_coupon_takes_genre_of_facility(staff_client, facility):
    assert (await staff_client.post_json("/staff/coupons", **COUPON_INPUT))["genre"] == facility.category


async def test_staff_cannot_set_points_cost(staff_client):
    assert (await staff_client.post_json("/staff/coupons", **COUPON_INPUT, points_cost=50))["points_cost"] == 0


async def test_staff_see_claimed_and_used_counts(member_client, other_member_client, staff_client, claimed_coupon):
    await post_claim(other_member_client, claimed_coupon)
    await post_use(member_client, claimed_coupon)

    [coupon] = await staff_client.get_items("/staff/coupons")

    assert (coupon["claim_count"], coupon["used_count"]) == (2, 1)


async def test_max_uses_below_claim_count_is_refused(other_member_client, staff_client, claimed_coupon):
    await post_claim(other_member_client, claimed_coupon)

    response = await staff_client.put(f"/staff/coupons/{claimed_coupon.id}", json=COUPON_INPUT)

    assert get_error_code(response) == "max_uses_below_claimed"


async def test_ended_coupon_cannot_be_claimed(other_member_client, staff_client, claimed_coupon):
    await staff_client.post_json(f"/staff/coupons/{claimed_coupon.id}/end")

    assert get_error_code(await post_claim(other_member_client, claimed_coupon)) == "coupon_expired"


async def test_claim_of_ended_coupon_can_still_be_used(member_client, staff_client, claimed_coupon):
    await staff_client.post_json(f"/staff/coupons/{claimed_coupon.id}/end")

    assert (await post_use(member_client, claimed_coupon)).is_success
