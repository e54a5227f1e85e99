"""Claims and uses coupons. Every function needs the member's profile to be locked."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile
from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.core.locking import lock_rows
from sorosoro.coupons.models import Coupon, UserCoupon
from sorosoro.coupons.queries import get_claim
from sorosoro.points.models import PointEntry, PointReason
from sorosoro.points.service import record_point_entry


async def lock_coupon(session: AsyncSession, coupon_id: UUID, facility_id: UUID | None = None) -> Coupon:
    """With facility_id, only that facility's coupons are found."""
    statement = select(Coupon).where(Coupon.id == coupon_id)
    if facility_id:
        statement = statement.where(Coupon.facility_id == facility_id)
    coupon = (await session.exec(lock_rows(statement, Coupon))).first()
    if coupon is None:
        raise NotFoundError("coupon_id", coupon_id)
    return coupon


def validate_not_expired(coupon: Coupon, now: datetime) -> None:
    if coupon.is_expired_at(now):
        raise DomainError(ErrorCode.COUPON_EXPIRED, f"valid_until={coupon.valid_until} has passed")


async def spend_points(session: AsyncSession, user_id: UUID, coupon: Coupon, now: datetime) -> None:
    points_balance = (await session.get_one(Profile, user_id)).points_balance
    if points_balance < coupon.points_cost:
        raise DomainError(
            ErrorCode.INSUFFICIENT_POINTS,
            f"points_cost={coupon.points_cost} exceeds points_balance={points_balance}",
        )
    entry = PointEntry(
        user_id=user_id,
        delta=-coupon.points_cost,
        reason=PointReason.SPEND,
        ref_id=coupon.id,
        coupon_text=coupon.discount_text,
        created_at=now,
    )
    await record_point_entry(session, entry)


async def claim_coupon(session: AsyncSession, user_id: UUID, coupon_id: UUID, now: datetime) -> UserCoupon:
    """The profile of user_id must be locked."""
    coupon = await lock_coupon(session, coupon_id)
    validate_not_expired(coupon, now)
    if await session.get(UserCoupon, (user_id, coupon_id)):
        raise DomainError(ErrorCode.DUPLICATE_COUPON_CLAIM, f"The member has claimed coupon_id={coupon_id}")
    if coupon.is_ended:
        raise DomainError(ErrorCode.COUPON_EXPIRED, f"Staff ended coupon_id={coupon_id}")
    if coupon.is_fully_claimed:
        raise DomainError(ErrorCode.COUPON_CLAIM_LIMIT_REACHED, f"All max_uses={coupon.max_uses} are claimed")
    if coupon.points_cost:
        await spend_points(session, user_id, coupon, now)
    coupon.claim_count += 1
    claim = UserCoupon(user_id=user_id, coupon_id=coupon_id, claimed_at=now)
    session.add(claim)
    return claim


async def redeem_coupon(session: AsyncSession, user_id: UUID, coupon_id: UUID, now: datetime) -> UserCoupon:
    claim = await get_claim(session, user_id, coupon_id)
    if claim.used_at is None:
        coupon = await lock_coupon(session, coupon_id)
        validate_not_expired(coupon, now)
        coupon.used_count += 1
        claim.used_at = now
    return claim
