from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Double, case, cast, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_japan_date
from sorosoro.core.errors import NotFoundError
from sorosoro.core.pagination import PageParameters, build_epoch_seconds, fetch_page, paginate_statement
from sorosoro.core.schemas import Page
from sorosoro.coupons.models import Coupon, UserCoupon
from sorosoro.coupons.schemas import CouponParameters, CouponRead, StaffCouponRead, get_genre_category
from sorosoro.facilities.geometry import DISTANCE_FROM_ORIGIN, project_point
from sorosoro.facilities.models import Facility

# An expired coupon stays listed, greyed out, for this long.
EXPIRED_LISTING_PERIOD = timedelta(days=14)
# Exceeds any distance or day count, so that a coupon's group decides its position first.
GROUP_SORT_WEIGHT = 100_000


def build_sort_key(parameters: CouponParameters, today: date) -> ColumnElement[float]:
    """Order the operator's coupons first, then the facilities', then those that the caller cannot use."""
    is_unclaimable = (col(Coupon.claim_count) >= Coupon.max_uses) & col(UserCoupon.claimed_at).is_(None)
    is_unusable = or_(col(Coupon.valid_until) < today, col(UserCoupon.used_at).is_not(None), is_unclaimable)
    group_index = case((is_unusable, 2), (col(Coupon.facility_id).is_(None), 0), else_=1)
    position_in_group = cast(col(Coupon.valid_until) - today, Double[float])
    if parameters.lat is not None and parameters.lng is not None:
        origin = project_point("origin", parameters.lat, parameters.lng)
        distance = select(DISTANCE_FROM_ORIGIN).where(Facility.id == Coupon.facility_id).params(origin)
        return func.coalesce(distance.scalar_subquery(), position_in_group) + group_index * GROUP_SORT_WEIGHT
    return position_in_group + group_index * GROUP_SORT_WEIGHT


async def list_coupons(
    session: AsyncSession, user_id: UUID | None, parameters: CouponParameters, now: datetime
) -> Page[CouponRead]:
    today = get_japan_date(now)
    is_callers_claim = (col(UserCoupon.coupon_id) == Coupon.id) & (UserCoupon.user_id == user_id)
    statement = select(Coupon, build_sort_key(parameters, today), Coupon.id).join(
        UserCoupon, is_callers_claim, isouter=not parameters.claimed_only
    )
    if not parameters.claimed_only:
        statement = statement.where(~col(Coupon.is_ended), Coupon.valid_until >= today - EXPIRED_LISTING_PERIOD)
    if parameters.genre:
        category = get_genre_category(parameters.genre)
        statement = statement.where(or_(col(Coupon.genre) == category, col(Coupon.genre).is_(None)))
    if parameters.facility_id:
        statement = statement.where(Coupon.facility_id == parameters.facility_id)
    rows, next_cursor = await fetch_page(session, paginate_statement(statement), parameters.cursor, parameters.limit)

    claims = await session.exec(
        select(UserCoupon).where(UserCoupon.user_id == user_id, col(UserCoupon.coupon_id).in_([row.id for row in rows]))
    )
    claim_by_coupon_id = {claim.coupon_id: claim for claim in claims}
    items = [CouponRead.from_coupon(row.Coupon, now, claim_by_coupon_id.get(row.id)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_claim(session: AsyncSession, user_id: UUID, coupon_id: UUID) -> UserCoupon:
    claim = await session.get(UserCoupon, (user_id, coupon_id))
    if claim is None:
        raise NotFoundError("coupon_id", coupon_id)
    return claim


async def get_claimed_coupon(session: AsyncSession, user_id: UUID, coupon_id: UUID, now: datetime) -> CouponRead:
    claim = await get_claim(session, user_id, coupon_id)
    return CouponRead.from_coupon(await session.get_one(Coupon, coupon_id), now, claim)


async def list_staff_coupons(
    session: AsyncSession, facility_id: UUID, page: PageParameters, now: datetime
) -> Page[StaffCouponRead]:
    newest_first = -build_epoch_seconds(col(Coupon.created_at))
    statement = select(Coupon, newest_first, Coupon.id).where(Coupon.facility_id == facility_id)
    rows, next_cursor = await fetch_page(session, paginate_statement(statement), page.cursor, page.limit)
    return Page(items=[StaffCouponRead.from_coupon(row.Coupon, now) for row in rows], next_cursor=next_cursor)
