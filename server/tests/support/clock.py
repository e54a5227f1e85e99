from datetime import datetime, timedelta

from sorosoro.core.clock import JAPAN_TIME_ZONE


def parse_japan_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=JAPAN_TIME_ZONE)


# A Thursday. The Monday after it, 11 January, is a public holiday.
START_TIME = parse_japan_time("2027-01-07 10:00")


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def set_japan_time(self, text):
        self.now = parse_japan_time(text)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
