from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sorosoro.core.schemas import ResponseModel


class Availability(StrEnum):
    AVAILABLE = auto()
    LIMITED = auto()
    FULL = auto()
    CLOSED = auto()


class SlotRead(ResponseModel):
    id: UUID
    facility_id: UUID
    starts_at: datetime
    capacity: int
    booked: int
    remaining_capacity: int
    is_limited: bool
    is_closed: bool
    has_started: bool
    cancel_deadline: datetime
    is_cancel_window_open: bool


class DayAvailability(ResponseModel):
    date: date
    is_holiday: bool
    availability: Availability
