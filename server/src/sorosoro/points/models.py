from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, Relationship, SQLModel

from sorosoro.core.database import build_enum_type
from sorosoro.facilities.models import Facility


class PointReason(StrEnum):
    VISIT = auto()
    RATING = auto()
    SPEND = auto()


class PointEntry(SQLModel, table=True):
    __tablename__ = "point_entries"
    __table_args__ = (UniqueConstraint("user_id", "reason", "ref_id", name="uq_point_entries_source"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE")
    delta: int
    reason: PointReason = Field(sa_type=build_enum_type(PointReason))
    # The id of the visit, or of the coupon when reason is spend.
    ref_id: UUID
    facility_id: UUID | None = Field(default=None, foreign_key="facilities.id")
    coupon_text: str | None = None
    created_at: datetime

    facility: Facility | None = Relationship(sa_relationship_kwargs={"lazy": "joined"})
