"""SQL expressions for Japan dates."""

from datetime import date, datetime

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, and_, cast, func

from sorosoro.core.clock import JAPAN_TIME_ZONE, ONE_DAY, get_day_start


def build_japan_date(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[date]:
    return cast(func.timezone(JAPAN_TIME_ZONE.key, timestamp), Date).label("japan_date")


def build_date_range_condition(
    timestamp: SQLColumnExpression[datetime], first_date: date, last_date: date
) -> ColumnElement[bool]:
    """Compare the column itself, not its date, so that an index on it applies."""
    return and_(timestamp >= get_day_start(first_date), timestamp < get_day_start(last_date + ONE_DAY))
