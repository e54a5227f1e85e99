from sorosoro.facilities.hours import WEEKDAYS
from sorosoro.facilities.hours_validation import OpeningHoursInput


def build_intervals(text):
    """Convert "09:00-12:30 15:00-19:00" to the API's interval objects."""
    return [dict(zip(("start_time", "end_time"), span.split("-"), strict=True)) for span in text.split()]


def build_hours(daily="", *, holiday=None, overrides=None, **weekdays):
    return OpeningHoursInput(
        weekly={weekday: build_intervals(weekdays.get(weekday, daily)) for weekday in WEEKDAYS},
        holiday=None if holiday is None else build_intervals(holiday),
        overrides={japan_date: build_intervals(text) for japan_date, text in (overrides or {}).items()},
    )
