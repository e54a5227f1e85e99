import pytest
from pydantic import ValidationError

from sorosoro.facilities.hours import OpeningStatus, get_opening_status, is_open_at
from tests.support.clock import START_TIME, parse_japan_time
from tests.support.hours import build_hours

CLINIC_HOURS = build_hours("09:00-12:30 15:00-19:00", sun="", holiday="")


@pytest.mark.parametrize(
    ("time_of_day", "expected"), [("08:59", False), ("09:00", True), ("12:29", True), ("12:30", False), ("15:00", True)]
)
def test_interval_includes_start_and_excludes_end(time_of_day, expected):
    assert is_open_at(CLINIC_HOURS, parse_japan_time(f"2027-01-07 {time_of_day}")) is expected


def test_overnight_interval_reaches_next_day():
    assert is_open_at(build_hours(fri="18:00-02:00"), parse_japan_time("2027-01-09 01:00"))


def test_holiday_hours_win_over_weekday():
    assert not is_open_at(CLINIC_HOURS, parse_japan_time("2027-01-11 10:00"))


def test_null_holiday_hours_follow_weekday():
    assert is_open_at(build_hours("09:00-17:00"), parse_japan_time("2027-01-11 10:00"))


def test_override_wins_over_holiday():
    hours = build_hours(holiday="", overrides={"2027-01-11": "09:00-12:00"})

    assert is_open_at(hours, parse_japan_time("2027-01-11 10:00"))


def test_open_status_has_closing_and_reopening():
    assert get_opening_status(CLINIC_HOURS, START_TIME) == OpeningStatus(
        True, parse_japan_time("2027-01-07 12:30"), parse_japan_time("2027-01-07 15:00")
    )


def test_next_opening_skips_closed_days():
    status = get_opening_status(CLINIC_HOURS, parse_japan_time("2027-01-09 20:00"))

    assert status == OpeningStatus(False, None, parse_japan_time("2027-01-12 09:00"))


def test_always_open_facility_has_no_closing():
    assert get_opening_status(build_hours("00:00-24:00"), START_TIME) == OpeningStatus(True)


def test_unknown_hours_are_neither_open_nor_closed():
    assert get_opening_status(None, START_TIME).is_open is None


@pytest.mark.parametrize(
    "intervals", ["09:00-13:00 12:00-17:00", "18:00-02:00 20:00-22:00", "09:00-09:00", "9:00-25:00"]
)
def test_invalid_intervals_are_refused(intervals):
    with pytest.raises(ValidationError):
        build_hours(intervals)
