from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field
from typing_extensions import TypedDict

from sorosoro.core.fields import Address, Description, Latitude, Longitude, Name, Phone, ShortText, TimeOfDay, Timestamp
from sorosoro.core.schemas import ResponseModel
from sorosoro.facilities.hours import Weekday
from sorosoro.facilities.hours_validation import OpeningHoursInput
from sorosoro.reservations.staff_schemas import StaffReservationRead

MAX_CAPACITY = 1_000_000

Capacity = Annotated[int, Field(ge=1, le=MAX_CAPACITY, strict=True)]


def truncate_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


class FacilityUpdate(TypedDict, total=False):
    name: Name
    name_kana: ShortText
    description: Description
    address: Address
    lat: Latitude
    lng: Longitude
    phone: Phone | None
    hours: OpeningHoursInput | None
    queue_paused: bool
    queue_enabled: bool
    reserve_enabled: bool
    takeout_enabled: bool
    auto_confirm: bool
    avg_service_minutes: Annotated[int, Field(ge=1, le=240, strict=True)]


class SlotCreate(BaseModel):
    starts_at: Annotated[Timestamp, AfterValidator(truncate_to_minute)]
    capacity: Capacity


class SlotUpdate(BaseModel):
    # 0 passes validation, so that it is refused as capacity_below_booked when the slot has reservations.
    capacity: Annotated[int, Field(ge=0, le=MAX_CAPACITY, strict=True)] | None = None
    is_closed: bool | None = None


class DayUpdate(BaseModel):
    is_closed: bool


class ScheduleInput(BaseModel):
    """A last_start_time before first_start_time is on the next day."""

    weekdays: list[Weekday] = Field(min_length=1, max_length=7)
    first_start_time: TimeOfDay
    last_start_time: TimeOfDay
    interval_minutes: int = Field(ge=5, le=480, strict=True)
    capacity: Capacity


class ScheduleRead(ScheduleInput, ResponseModel):
    id: UUID


class ChangeImpact(ResponseModel):
    """The active reservations of slots that a change closed or left over capacity. They are kept."""

    affected_reservations: list[StaffReservationRead]
