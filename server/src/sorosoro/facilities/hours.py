"""Opening hours: their stored shape, and the open periods that they produce."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from itertools import pairwise
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, Field, StringConstraints, model_validator

from sorosoro.core.clock import ONE_DAY, combine_japan_time, get_japan_date, is_public_holiday, list_dates
from sorosoro.core.fields import CalendarDate, TimeOfDay

NEXT_OPENING_LOOKAHEAD = timedelta(days=14)


class Weekday(StrEnum):
    MON = auto()
    TUE = auto()
    WED = auto()
    THU = auto()
    FRI = auto()
    SAT = auto()
    SUN = auto()


WEEKDAYS = list(Weekday)


def get_weekday(japan_date: date) -> Weekday:
    return WEEKDAYS[japan_date.weekday()]


class HoursInterval(BaseModel):
    """Includes start_time and excludes end_time. An end_time before start_time is on the next day."""

    start_time: TimeOfDay
    end_time: Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]

    @property
    def is_overnight(self) -> bool:
        return self.end_time < self.start_time

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if self.start_time == self.end_time:
            raise ValueError(f"start_time and end_time are both {self.start_time}; all day is 00:00 to 24:00")
        return self


def sort_disjoint_intervals(intervals: list[HoursInterval]) -> list[HoursInterval]:
    sorted_intervals = sorted(intervals, key=lambda interval: interval.start_time)
    for earlier, later in pairwise(sorted_intervals):
        if earlier.is_overnight or later.start_time < earlier.end_time:
            raise ValueError(f"the intervals that start at {earlier.start_time} and {later.start_time} overlap")
    return sorted_intervals


DayIntervals = Annotated[list[HoursInterval], Field(max_length=6), AfterValidator(sort_disjoint_intervals)]


class OpeningHours(BaseModel):
    """overrides wins over holiday, which wins over weekly. holiday=null follows the weekday."""

    weekly: dict[Weekday, DayIntervals]
    holiday: DayIntervals | None = None
    overrides: dict[CalendarDate, DayIntervals] = Field(default_factory=dict, max_length=366)


@dataclass(frozen=True)
class OpenPeriod:
    starts_at: datetime
    ends_at: datetime


@dataclass(frozen=True)
class OpeningStatus:
    """is_open is None when the hours are unknown. A timestamp is None when it is beyond the lookahead."""

    is_open: bool | None
    closes_at: datetime | None = None
    next_opens_at: datetime | None = None


def get_day_intervals(hours: OpeningHours, japan_date: date) -> list[HoursInterval]:
    if japan_date in hours.overrides:
        return hours.overrides[japan_date]
    if hours.holiday is not None and is_public_holiday(japan_date):
        return hours.holiday
    return hours.weekly.get(get_weekday(japan_date), [])


def list_day_periods(hours: OpeningHours, japan_date: date) -> list[OpenPeriod]:
    """Return the periods that start on japan_date."""
    return [
        OpenPeriod(
            combine_japan_time(japan_date, interval.start_time),
            combine_japan_time(japan_date + ONE_DAY if interval.is_overnight else japan_date, interval.end_time),
        )
        for interval in get_day_intervals(hours, japan_date)
    ]


def is_open_at(hours: OpeningHours, timestamp: datetime) -> bool:
    japan_date = get_japan_date(timestamp)
    periods = list_day_periods(hours, japan_date - ONE_DAY) + list_day_periods(hours, japan_date)
    return any(period.starts_at <= timestamp < period.ends_at for period in periods)


def get_opening_status(hours: OpeningHours | None, now: datetime) -> OpeningStatus:
    if hours is None:
        return OpeningStatus(is_open=None)
    today = get_japan_date(now)
    closes_at: datetime | None = None
    for japan_date in list_dates(today - ONE_DAY, today + NEXT_OPENING_LOOKAHEAD):
        for period in list_day_periods(hours, japan_date):
            open_until = closes_at or now
            if period.starts_at > open_until:
                return OpeningStatus(closes_at is not None, closes_at, next_opens_at=period.starts_at)
            if period.ends_at > open_until:
                closes_at = period.ends_at
    if closes_at and closes_at > now + NEXT_OPENING_LOOKAHEAD:
        return OpeningStatus(is_open=True)
    return OpeningStatus(closes_at is not None, closes_at)
