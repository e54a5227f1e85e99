"""The current time, and calendar arithmetic in Asia/Tokyo."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

import holidays

JAPAN_TIME_ZONE = ZoneInfo("Asia/Tokyo")
ONE_DAY = timedelta(days=1)
PUBLIC_HOLIDAYS = holidays.country_holidays("JP")

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_japan_date(timestamp: datetime) -> date:
    return timestamp.astimezone(JAPAN_TIME_ZONE).date()


def get_day_start(japan_date: date) -> datetime:
    return datetime.combine(japan_date, time.min, JAPAN_TIME_ZONE)


@lru_cache(maxsize=4096)
def combine_japan_time(japan_date: date, time_of_day: str) -> datetime:
    """Return the timestamp of time_of_day ("HH:MM", up to "24:00") on japan_date."""
    hours, minutes = time_of_day.split(":")
    return get_day_start(japan_date) + timedelta(hours=int(hours), minutes=int(minutes))


@lru_cache
def list_dates(first_date: date, last_date: date) -> tuple[date, ...]:
    return tuple(first_date + timedelta(days=offset) for offset in range((last_date - first_date).days + 1))


@lru_cache(maxsize=512)
def is_public_holiday(japan_date: date) -> bool:
    return japan_date in PUBLIC_HOLIDAYS
