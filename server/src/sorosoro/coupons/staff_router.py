from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentStaff, LockedStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader
from sorosoro.core.pagination import PageQuery
from sorosoro.core.schemas import Page
from sorosoro.coupons import editing, queries
from sorosoro.coupons.schemas import CouponInput, StaffCouponRead

router = APIRouter(prefix="/staff/coupons", tags=["staff coupons"])


@router.get("")
async def list_staff_coupons(page: PageQuery, staff: CurrentStaff, session: Session, now: Now) -> Page[StaffCouponRead]:
    return await queries.list_staff_coupons(session, staff.facility_id, page, now)


@router.post("")
async def create_coupon(
    request: CouponInput, staff: LockedStaff, session: Session, now: Now, idempotency_header: IdempotencyHeader = None
) -> StaffCouponRead:
    coupon = await editing.create_facility_coupon(session, staff, request, idempotency_header, now)
    return StaffCouponRead.from_coupon(coupon, now)


@router.put("/{coupon_id}")
async def update_coupon(
    coupon_id: UUID, request: CouponInput, staff: CurrentStaff, session: Session, now: Now
) -> StaffCouponRead:
    return StaffCouponRead.from_coupon(await editing.update_coupon(session, staff.facility_id, coupon_id, request), now)


@router.post("/{coupon_id}/end")
async def end_coupon(coupon_id: UUID, staff: CurrentStaff, session: Session, now: Now) -> StaffCouponRead:
    return StaffCouponRead.from_coupon(await editing.end_coupon(session, staff.facility_id, coupon_id), now)
