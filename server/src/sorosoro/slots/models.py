from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, UniqueConstraint
from sqlmodel import Field, SQLModel

from sorosoro.core.database import build_enum_type
from sorosoro.facilities.hours import Weekday


class SlotClosure(StrEnum):
    # Staff closed this one slot.
    STAFF = auto()
    # Staff closed the whole date.
    DAY = auto()
    # The slot left the schedules or the opening hours, and reopens if it returns to them.
    SCHEDULE = auto()


class Slot(SQLModel, table=True):
    __tablename__ = "slots"
    __table_args__ = (
        UniqueConstraint("facility_id", "starts_at", name="uq_slots_facility_id_starts_at"),
        CheckConstraint("booked BETWEEN 0 AND capacity", name="ck_slots_booked"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    facility_id: UUID = Field(foreign_key="facilities.id")
    starts_at: datetime
    capacity: int
    booked: int = 0
    closed_by: SlotClosure | None = Field(default=None, sa_type=build_enum_type(SlotClosure))
    # Staff added this slot; schedules and opening hours do not affect it.
    is_manual: bool = False
    # Staff set this slot's capacity; schedules do not overwrite it.
    has_custom_capacity: bool = False
    # Set when a schedule's capacity drops below booked. capacity falls to it as reservations are cancelled.
    target_capacity: int | None = None

    @property
    def remaining_capacity(self) -> int:
        return self.capacity - self.booked


class Schedule(SQLModel, table=True):
    """A weekly rule that produces slots. A last_start_time before first_start_time is on the next day."""

    __tablename__ = "schedules"
    __table_args__ = (CheckConstraint("interval_minutes > 0 AND capacity > 0", name="ck_schedules_positive"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    facility_id: UUID = Field(foreign_key="facilities.id", index=True)
    weekdays: list[Weekday] = Field(sa_type=ARRAY(build_enum_type(Weekday)))
    first_start_time: str
    last_start_time: str
    interval_minutes: int
    capacity: int
    # The last date whose slots exist.
    generated_through: date = Field(index=True)
    created_at: datetime


class ClosedDate(SQLModel, table=True):
    """A date that staff closed to reservations. Slots that a schedule adds to it later start closed."""

    __tablename__ = "closed_dates"

    facility_id: UUID = Field(foreign_key="facilities.id", primary_key=True)
    japan_date: date = Field(primary_key=True)
