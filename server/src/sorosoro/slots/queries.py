"""Reads slots and schedules."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import and_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.locking import lock_rows
from sorosoro.core.sql_dates import build_date_range_condition, build_japan_date
from sorosoro.core.statements import FACILITY_ID, NOW
from sorosoro.slots.models import Schedule, Slot

SLOT_DATE = build_japan_date(col(Slot.starts_at))
IS_OPEN_SLOT = and_(col(Slot.starts_at) > NOW, col(Slot.closed_by).is_(None))
IS_SLOT_IN_DATE_RANGE = and_(col(Slot.facility_id) == FACILITY_ID, build_date_range_condition(col(Slot.starts_at)))

SELECT_SLOTS = select(Slot).where(IS_SLOT_IN_DATE_RANGE).order_by(col(Slot.starts_at))
LOCK_DAY_SLOTS = lock_rows(select(Slot).where(IS_SLOT_IN_DATE_RANGE).order_by(col(Slot.id)), Slot)


def build_day_parameters(facility_id: UUID, japan_date: date) -> dict[str, object]:
    return {"facility_id": facility_id, "first_date": japan_date, "last_date": japan_date}


async def list_day_slots(session: AsyncSession, facility_id: UUID, japan_date: date) -> Sequence[Slot]:
    return (await session.exec(SELECT_SLOTS, params=build_day_parameters(facility_id, japan_date))).all()


async def lock_day_slots(session: AsyncSession, facility_id: UUID, japan_date: date) -> Sequence[Slot]:
    return (await session.exec(LOCK_DAY_SLOTS, params=build_day_parameters(facility_id, japan_date))).all()


async def load_schedules(session: AsyncSession, facility_ids: Collection[UUID]) -> defaultdict[UUID, list[Schedule]]:
    """Return each facility's schedules, oldest first."""
    statement = select(Schedule).where(col(Schedule.facility_id).in_(facility_ids))
    schedules_by_facility = defaultdict(list)
    for schedule in await session.exec(statement.order_by(col(Schedule.created_at), col(Schedule.id))):
        schedules_by_facility[schedule.facility_id].append(schedule)
    return schedules_by_facility


async def list_facility_schedules(session: AsyncSession, facility_id: UUID) -> list[Schedule]:
    return (await load_schedules(session, [facility_id]))[facility_id]
