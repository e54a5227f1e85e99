from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field, Relationship, SQLModel

from sorosoro.core.clock import get_japan_date
from sorosoro.core.database import build_enum_type
from sorosoro.core.short_codes import generate_short_code
from sorosoro.facilities.models import Category, Facility


class Coupon(SQLModel, table=True):
    __tablename__ = "coupons"
    __table_args__ = (
        CheckConstraint("max_uses IS NULL OR claim_count <= max_uses", name="ck_coupons_claim_count"),
        CheckConstraint("points_cost = 0 OR (points_cost > 0 AND facility_id IS NULL)", name="ck_coupons_points_cost"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # None for the operator's coupons, which apply across facilities.
    facility_id: UUID | None = Field(default=None, foreign_key="facilities.id", index=True)
    # None stands for the genre "all".
    genre: Category | None = Field(sa_type=build_enum_type(Category))
    title: str
    discount_text: str
    valid_until: date = Field(index=True)
    max_uses: int | None = None
    points_cost: int = 0
    # An ended coupon cannot be claimed. Its existing claims stay valid.
    is_ended: bool = False
    # Counters, not derived from the claims, because those are deleted with their accounts.
    claim_count: int = 0
    used_count: int = 0
    created_at: datetime

    facility: Facility | None = Relationship(sa_relationship_kwargs={"lazy": "joined"})

    def is_expired_at(self, now: datetime) -> bool:
        return self.valid_until < get_japan_date(now)

    @property
    def is_fully_claimed(self) -> bool:
        return self.max_uses is not None and self.claim_count >= self.max_uses


class UserCoupon(SQLModel, table=True):
    """A member's claim of a coupon."""

    __tablename__ = "user_coupons"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", primary_key=True)
    coupon_id: UUID = Field(foreign_key="coupons.id", primary_key=True)
    code: str = Field(default_factory=generate_short_code)
    claimed_at: datetime
    used_at: datetime | None = None
