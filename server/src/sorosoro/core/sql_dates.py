"""SQL expressions for Japan dates."""

from datetime import date, datetime

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, and_, cast, func

from sorosoro.core.clock import JAPAN_TIME_ZONE
from sorosoro.core.statements import FIRST_DATE, LAST_DATE


def build_japan_date(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[date]:
    return cast(func.timezone(JAPAN_TIME_ZONE.key, timestamp), Date).label("japan_date")


def build_day_start(japan_date: ColumnElement[date]) -> ColumnElement[datetime]:
    return func.timezone(JAPAN_TIME_ZONE.key, cast(japan_date, DateTime))


def build_date_range_condition(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    """Match FIRST_DATE through LAST_DATE. It compares timestamp itself, not its date, so that an index applies."""
    return and_(timestamp >= build_day_start(FIRST_DATE), timestamp < build_day_start(LAST_DATE + 1))
