from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field

from sorosoro.core.fields import CalendarDate, Latitude, Longitude, Name
from sorosoro.core.pagination import PageParameters
from sorosoro.core.schemas import ResponseModel
from sorosoro.coupons.models import Coupon, UserCoupon
from sorosoro.facilities.models import Category
from sorosoro.facilities.schemas import FacilitySummary

Genre = Category | Literal["all"]


def get_genre_category(genre: Genre) -> Category | None:
    return None if genre == "all" else genre


class CouponInput(BaseModel):
    title: Name
    discount_text: Name
    valid_until: CalendarDate
    max_uses: int | None = Field(default=None, ge=1, le=1_000_000, strict=True)


class OperatorCouponCreate(CouponInput):
    genre: Genre
    points_cost: int = Field(ge=0, le=1_000_000)


class CouponParameters(PageParameters):
    """With lat and lng, nearer facilities come first; without them, coupons that expire sooner."""

    genre: Genre | None = None
    facility_id: UUID | None = None
    claimed_only: bool = False
    lat: Latitude | None = None
    lng: Longitude | None = None


class ClaimRead(ResponseModel):
    user_id: UUID
    coupon_id: UUID
    code: str
    claimed_at: datetime
    used_at: datetime | None


class CouponRead(ResponseModel):
    id: UUID
    facility_id: UUID | None
    facility: FacilitySummary | None
    genre: Genre
    title: str
    discount_text: str
    valid_until: date
    max_uses: int | None
    points_cost: int
    is_ended: bool
    is_expired: bool
    is_fully_claimed: bool
    claim: ClaimRead | None

    @classmethod
    def from_coupon(cls, coupon: Coupon, now: datetime, claim: UserCoupon | None = None) -> Self:
        return cls.from_row(
            coupon,
            genre=coupon.genre or "all",
            is_expired=coupon.is_expired_at(now),
            is_fully_claimed=coupon.is_fully_claimed,
            claim=claim,
        )


class StaffCouponRead(CouponRead):
    claim_count: int
    used_count: int
