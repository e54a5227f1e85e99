"""The demo coupons. Each load moves their expiry, so that it stays the same distance from today."""

import csv
from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.files import derive_demo_id, read_demo_file
from sorosoro.accounts.models import Profile
from sorosoro.core.clock import ONE_DAY, get_japan_date
from sorosoro.coupons.models import Coupon
from sorosoro.coupons.service import claim_coupon, redeem_coupon
from sorosoro.facilities.models import Category, Facility


async def load_coupons(session: AsyncSession, now: datetime) -> None:
    for row in csv.DictReader(read_demo_file("coupons.csv").splitlines()):
        valid_until = get_japan_date(now) + ONE_DAY * int(row["valid_day_count"])
        coupon_id = derive_demo_id("coupon", row["discount_text"])
        if coupon := await session.get(Coupon, coupon_id):
            coupon.valid_until = max(coupon.valid_until, valid_until)
            continue
        facility = await session.get(Facility, derive_demo_id(row["facility"]))
        operator_genre = Category(row["genre"]) if row["genre"] else None
        session.add(
            Coupon(
                id=coupon_id,
                facility=facility,
                genre=facility.category if facility else operator_genre,
                title=row["title"],
                discount_text=row["discount_text"],
                valid_until=valid_until,
                max_uses=int(row["max_uses"]) if row["max_uses"] else None,
                points_cost=int(row["points_cost"]),
                created_at=now,
            )
        )


async def create_claims(
    session: AsyncSession, member: Profile, other_members: Sequence[Profile], now: datetime
) -> None:
    claimants_by_coupon = {
        "Free dessert": [member, *other_members[:6]],
        "Free gyoza": other_members,
        "Half price": other_members[:1],
    }
    for discount_text, claimants in claimants_by_coupon.items():
        coupon_id = derive_demo_id("coupon", discount_text)
        for index, claimant in enumerate(claimants):
            await claim_coupon(session, claimant.id, coupon_id, now)
            if index % 3 == 1:
                await redeem_coupon(session, claimant.id, coupon_id, now)
