import asyncio
from datetime import date, datetime

import pytest

from tests.support.client import count_outcomes, get_error_code, read_json
from tests.support.coupons import post_claim, post_use
from tests.support.points import get_points_balance


@pytest.mark.parametrize(
    ("japan_time", "expected"), [("2027-01-07 23:59", None), ("2027-01-08 00:00", "coupon_expired")]
)
async def test_coupon_is_valid_through_its_last_japan_day(member_client, factory, clock, japan_time, expected):
    coupon = await factory.create_coupon(valid_until=date(2027, 1, 7))
    clock.set_japan_time(japan_time)

    assert get_error_code(await post_claim(member_client, coupon)) == expected


async def test_second_claim_is_refused(member_client, factory):
    coupon = await factory.create_coupon()
    await post_claim(member_client, coupon)

    assert get_error_code(await post_claim(member_client, coupon)) == "duplicate_coupon_claim"


async def test_20_concurrent_claims_of_max_uses_5_give_5_claims(factory):
    coupon = await factory.create_coupon(max_uses=5)
    clients = await factory.create_member_clients(20)

    responses = await asyncio.gather(*(post_claim(client, coupon) for client in clients))

    assert count_outcomes(responses) == {"success": 5, "coupon_claim_limit_reached": 15}


async def test_100_points_buy_one_of_two_concurrent_100_point_coupons(factory):
    client = await factory.create_member_client(points_balance=100)
    coupons = [await factory.create_coupon(points_cost=100) for _ in range(2)]

    responses = await asyncio.gather(*(post_claim(client, coupon) for coupon in coupons))

    assert count_outcomes(responses) == {"success": 1, "insufficient_points": 1}
    assert await get_points_balance(client) == 0


async def test_spent_points_appear_in_ledger(factory):
    client = await factory.create_member_client(points_balance=100)
    await post_claim(client, await factory.create_coupon(points_cost=60))

    [entry] = await client.get_items("/points")

    assert (entry["reason"], entry["delta"], entry["coupon_text"]) == ("spend", -60, "¥300 off")


async def test_used_at_is_set_once(member_client, factory, clock):
    coupon = await factory.create_coupon()
    await post_claim(member_client, coupon)
    first_use = read_json(await post_use(member_client, coupon))
    clock.advance_time(hours=1)

    second_use = read_json(await post_use(member_client, coupon))

    assert datetime.fromisoformat(second_use["used_at"]) == datetime.fromisoformat(first_use["used_at"])


async def test_expired_claim_cannot_be_used(member_client, factory, clock):
    coupon = await factory.create_coupon(valid_until=date(2027, 1, 7))
    await post_claim(member_client, coupon)
    clock.advance_time(days=1)

    assert get_error_code(await post_use(member_client, coupon)) == "coupon_expired"
