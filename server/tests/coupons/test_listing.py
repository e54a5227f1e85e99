from datetime import date

from sorosoro.facilities.models import Category
from tests.support.coupons import list_coupon_titles, post_claim
from tests.support.factory import SHIBUYA


async def test_expired_coupon_is_listed_last(guest_client, factory):
    await factory.create_coupon(valid_until=date(2027, 1, 6))
    await factory.create_coupon()

    assert [coupon["is_expired"] for coupon in await guest_client.get_items("/coupons")] == [False, True]


async def test_operators_coupons_come_before_facilities_by_distance(guest_client, factory):
    for title, lat in [("Far", 36), ("Near", 35.66)]:
        await factory.create_coupon(title=title, facility_id=(await factory.create_facility(lat=lat)).id)
    await factory.create_coupon(title="Operator")

    assert await list_coupon_titles(guest_client, **SHIBUYA, limit=1) == ["Operator", "Near", "Far"]


async def test_genre_filter_includes_coupons_for_all_genres(guest_client, factory):
    for genre in (Category.DENTIST, Category.TAKEOUT, None):
        await factory.create_coupon(genre=genre, title=genre or "all")

    assert sorted(await list_coupon_titles(guest_client, genre="dentist")) == ["all", "dentist"]


async def test_claimed_only_omits_other_members_claims(member_client, other_member_client, factory):
    await post_claim(member_client, await factory.create_coupon(title="Mine"))
    await post_claim(other_member_client, await factory.create_coupon(title="Theirs"))

    assert await list_coupon_titles(member_client, claimed_only=True) == ["Mine"]


async def test_list_hides_another_members_claim(member_client, other_member_client, factory):
    await post_claim(other_member_client, await factory.create_coupon())

    assert [coupon["claim"] for coupon in await member_client.get_items("/coupons")] == [None]
