"""Opening hours: their stored shape, and the open periods that they produce."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import Annotated, NamedTuple

from pydantic import BaseModel, Field, StringConstraints

from sorosoro.core.clock import ONE_DAY, combine_japan_time, get_japan_date, is_public_holiday, list_dates
from sorosoro.core.fields import CalendarDate, TimeOfDay

NEXT_OPENING_LOOKAHEAD = timedelta(days=14)
MAX_OVERRIDE_COUNT = 366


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


DayIntervals = Annotated[list[HoursInterval], Field(max_length=6)]


class OpeningHours(BaseModel):
    """overrides wins over holiday, which wins over weekly. holiday=null follows the weekday."""

    weekly: dict[Weekday, DayIntervals]
    holiday: DayIntervals | None = None
    overrides: dict[CalendarDate, DayIntervals] = Field(default_factory=dict, max_length=MAX_OVERRIDE_COUNT)


class OpenPeriod(NamedTuple):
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


def is_closed_at(hours: OpeningHours | None, timestamp: datetime) -> bool:
    """Unknown hours do not count as closed."""
    return hours is not None and not is_open_at(hours, timestamp)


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
