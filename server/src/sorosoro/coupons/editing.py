"""Creates and edits coupons, for staff and for the operator."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.identity import StaffIdentity
from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.idempotency import derive_idempotency_key
from sorosoro.coupons.models import Coupon
from sorosoro.coupons.schemas import CouponInput, OperatorCouponCreate, get_genre_category
from sorosoro.coupons.service import lock_coupon
from sorosoro.facilities.service import get_facility


async def create_facility_coupon(
    session: AsyncSession, staff: StaffIdentity, request: CouponInput, idempotency_header: str | None, now: datetime
) -> Coupon:
    """The profile of staff must be locked."""
    coupon_id = derive_idempotency_key(staff.user_id, idempotency_header) or uuid4()
    if repeated_coupon := await session.get(Coupon, coupon_id):
        return repeated_coupon
    facility = await get_facility(session, staff.facility_id)
    coupon = Coupon(
        **request.model_dump(),
        id=coupon_id,
        facility=facility,
        facility_id=facility.id,
        genre=facility.category,
        created_at=now,
    )
    session.add(coupon)
    return coupon


async def create_operator_coupon(session: AsyncSession, request: OperatorCouponCreate, now: datetime) -> Coupon:
    coupon = Coupon(**request.model_dump(exclude={"genre"}), genre=get_genre_category(request.genre), created_at=now)
    session.add(coupon)
    return coupon


async def update_coupon(session: AsyncSession, facility_id: UUID, coupon_id: UUID, request: CouponInput) -> Coupon:
    coupon = await lock_coupon(session, coupon_id, facility_id=facility_id)
    if request.max_uses is not None and request.max_uses < coupon.claim_count:
        raise DomainError(
            ErrorCode.MAX_USES_BELOW_CLAIMED, f"max_uses={request.max_uses} is below claim_count={coupon.claim_count}"
        )
    return coupon.sqlmodel_update(request)


async def end_coupon(session: AsyncSession, facility_id: UUID, coupon_id: UUID) -> Coupon:
    coupon = await lock_coupon(session, coupon_id, facility_id=facility_id)
    coupon.is_ended = True
    return coupon
