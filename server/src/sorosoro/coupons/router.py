from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sorosoro.accounts.dependencies import CurrentMember, LockedMember, OptionalUserId
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.schemas import Page
from sorosoro.coupons import queries, service
from sorosoro.coupons.schemas import ClaimRead, CouponParameters, CouponRead

router = APIRouter(prefix="/coupons", tags=["coupons"])


@router.get("")
async def list_coupons(
    parameters: Annotated[CouponParameters, Query()], user_id: OptionalUserId, session: Session, now: Now
) -> Page[CouponRead]:
    """A guest can list coupons too. With a token, each coupon has the caller's claim."""
    return await queries.list_coupons(session, user_id, parameters, now)


@router.get("/{coupon_id}")
async def get_claimed_coupon(coupon_id: UUID, member: CurrentMember, session: Session, now: Now) -> CouponRead:
    return await queries.get_claimed_coupon(session, member.user_id, coupon_id, now)


@router.post("/{coupon_id}/claim")
async def claim_coupon(coupon_id: UUID, member: LockedMember, session: Session, now: Now) -> ClaimRead:
    return ClaimRead.from_row(await service.claim_coupon(session, member.user_id, coupon_id, now))


@router.post("/{coupon_id}/use")
async def redeem_coupon(coupon_id: UUID, member: LockedMember, session: Session, now: Now) -> ClaimRead:
    return ClaimRead.from_row(await service.redeem_coupon(session, member.user_id, coupon_id, now))
