"""Checks opening hours that arrive in a request. Stored hours are read without these checks."""

from itertools import pairwise
from typing import Annotated

from pydantic import AfterValidator, Field

from sorosoro.core.fields import CalendarDate
from sorosoro.facilities.hours import MAX_OVERRIDE_COUNT, DayIntervals, HoursInterval, OpeningHours, Weekday


def sort_disjoint_intervals(intervals: list[HoursInterval]) -> list[HoursInterval]:
    for interval in intervals:
        if interval.start_time == interval.end_time:
            raise ValueError(f"start_time and end_time are both {interval.start_time}; all day is 00:00 to 24:00")
    sorted_intervals = sorted(intervals, key=lambda interval: interval.start_time)
    for earlier, later in pairwise(sorted_intervals):
        if earlier.is_overnight or later.start_time < earlier.end_time:
            raise ValueError(f"the intervals that start at {earlier.start_time} and {later.start_time} overlap")
    return sorted_intervals


DisjointIntervals = Annotated[DayIntervals, AfterValidator(sort_disjoint_intervals)]


class OpeningHoursInput(OpeningHours):
    weekly: dict[Weekday, DisjointIntervals]
    holiday: DisjointIntervals | None = None
    overrides: dict[CalendarDate, DisjointIntervals] = Field(default_factory=dict, max_length=MAX_OVERRIDE_COUNT)
