"""The period in which a member can cancel or reschedule a reservation of a slot."""

from datetime import datetime, timedelta

CANCEL_WINDOW = timedelta(hours=1)


def get_cancel_deadline(starts_at: datetime) -> datetime:
    return starts_at - CANCEL_WINDOW


def is_cancel_window_open(starts_at: datetime, now: datetime) -> bool:
    return now <= get_cancel_deadline(starts_at)
