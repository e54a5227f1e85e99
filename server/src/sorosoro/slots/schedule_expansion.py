"""Computes the slots that schedules produce."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta

from sorosoro.core.clock import ONE_DAY, combine_japan_time, get_day_start, list_dates
from sorosoro.facilities.hours import OpeningHours, get_weekday, list_day_periods
from sorosoro.slots.models import Schedule


def iterate_start_times(schedule: Schedule, japan_date: date) -> Iterator[datetime]:
    """Yield the start times of the run that begins on japan_date, which may pass midnight."""
    if get_weekday(japan_date) not in schedule.weekdays:
        return
    is_overnight = schedule.last_start_time < schedule.first_start_time
    starts_at = combine_japan_time(japan_date, schedule.first_start_time)
    last_starts_at = combine_japan_time(japan_date + ONE_DAY if is_overnight else japan_date, schedule.last_start_time)
    interval = timedelta(minutes=schedule.interval_minutes)
    while starts_at <= last_starts_at:
        yield starts_at
        starts_at += interval


def expand_day(schedules: Sequence[Schedule], hours: OpeningHours | None, japan_date: date) -> dict[datetime, int]:
    day_start, day_end = get_day_start(japan_date), get_day_start(japan_date + ONE_DAY)
    # Overnight runs and overnight hours of the previous date reach into this one.
    source_dates = (japan_date - ONE_DAY, japan_date)
    capacity_by_start = {
        starts_at: schedule.capacity
        for schedule in schedules
        for source_date in source_dates
        for starts_at in iterate_start_times(schedule, source_date)
        if day_start <= starts_at < day_end
    }
    if hours is None:
        return capacity_by_start
    periods = [period for source_date in source_dates for period in list_day_periods(hours, source_date)]
    return {
        starts_at: capacity
        for starts_at, capacity in capacity_by_start.items()
        if any(period.starts_at <= starts_at < period.ends_at for period in periods)
    }


def expand_schedules(
    schedules: Sequence[Schedule], hours: OpeningHours | None, first_date: date, last_date: date
) -> dict[datetime, int]:
    """Map each start time inside hours to its capacity. Where schedules overlap, the later one in the list wins."""
    capacity_by_start: dict[datetime, int] = {}
    for japan_date in list_dates(first_date, last_date):
        capacity_by_start |= expand_day(schedules, hours, japan_date)
    return capacity_by_start
