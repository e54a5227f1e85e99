"""Checks opening hours that arrive in a request. Stored hours are read without these checks."""

from itertools import pairwise
from typing import Annotated

from pydantic import AfterValidator

from sorosoro.facilities.hours import HoursInterval, OpeningHours


def sort_disjoint_intervals(day_name: object, intervals: list[HoursInterval]) -> list[HoursInterval]:
    for interval in intervals:
        if interval.start_time == interval.end_time:
            raise ValueError(
                f"{day_name}: start_time and end_time are both {interval.start_time}; all day is 00:00 to 24:00"
            )
    sorted_intervals = sorted(intervals, key=lambda interval: interval.start_time)
    for earlier, later in pairwise(sorted_intervals):
        if earlier.is_overnight or later.start_time < earlier.end_time:
            raise ValueError(
                f"{day_name}: the intervals that start at {earlier.start_time} and {later.start_time} overlap"
            )
    return sorted_intervals


def validate_opening_hours(hours: OpeningHours) -> OpeningHours:
    """Return hours with each day's intervals in ascending order."""
    return OpeningHours(
        weekly={weekday: sort_disjoint_intervals(weekday, intervals) for weekday, intervals in hours.weekly.items()},
        holiday=None if hours.holiday is None else sort_disjoint_intervals("holiday", hours.holiday),
        overrides={day: sort_disjoint_intervals(day, intervals) for day, intervals in hours.overrides.items()},
    )


OpeningHoursInput = Annotated[OpeningHours, AfterValidator(validate_opening_hours)]
