"""Stores each queue facility's current or next closed period, so that a search can skip closed ones in SQL."""

from datetime import datetime, timedelta

from sqlalchemy import or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.locking import lock_rows
from sorosoro.core.statements import NOW
from sorosoro.facilities.hours import get_opening_status
from sorosoro.facilities.models import Facility

BATCH_SIZE = 200
# Stands in for a closing or an opening that is beyond the lookahead of get_opening_status.
REFRESH_INTERVAL = timedelta(days=7)

# Never excludes an open facility. It includes a closed one only while its stored period is outdated.
IS_OUTSIDE_CLOSED_PERIOD = or_(col(Facility.closed_from) > NOW, col(Facility.closed_until) <= NOW)


def refresh_closed_period(facility: Facility, now: datetime) -> None:
    status = get_opening_status(facility.hours, now)
    facility.closed_until = status.next_opens_at or now + REFRESH_INTERVAL
    if status.is_open is False:
        facility.closed_from = now
    else:
        facility.closed_from = status.closes_at or facility.closed_until


async def refresh_closed_period_batch(session: AsyncSession, now: datetime) -> int:
    statement = select(Facility).where(Facility.queue_enabled, Facility.closed_until <= now).limit(BATCH_SIZE)
    facilities = (await session.exec(lock_rows(statement, Facility, skip_locked=True))).all()
    for facility in facilities:
        refresh_closed_period(facility, now)
    return len(facilities)
