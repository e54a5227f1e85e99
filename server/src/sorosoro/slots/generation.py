"""Inserts scheduled slots, and keeps every facility's slots generated through the horizon."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import JAPAN_TIME_ZONE, ONE_DAY, get_japan_date
from sorosoro.core.locking import lock_rows
from sorosoro.core.statements import execute_statement
from sorosoro.facilities.models import Facility
from sorosoro.slots.availability import get_horizon_date
from sorosoro.slots.models import Schedule, SlotClosure
from sorosoro.slots.queries import load_schedules
from sorosoro.slots.schedule_expansion import expand_schedules

FACILITY_BATCH_SIZE = 50

# Array parameters insert any number of slots with one statement.
INSERT_SLOTS_STATEMENT = text("""
    INSERT INTO slots (id, facility_id, starts_at, capacity, booked, closed_by, is_manual, has_custom_capacity)
    SELECT gen_random_uuid(), new_slots.facility_id, starts_at, capacity, 0,
           CASE WHEN closed_dates.japan_date IS NOT NULL THEN :closed_by END, false, false
    FROM unnest(CAST(:facility_ids AS uuid[]), CAST(:start_times AS timestamptz[]), CAST(:capacities AS integer[]))
         AS new_slots (facility_id, starts_at, capacity)
    LEFT JOIN closed_dates ON closed_dates.facility_id = new_slots.facility_id
                          AND closed_dates.japan_date = date(timezone(:time_zone, starts_at))
    WHERE starts_at > :now
    ON CONFLICT (facility_id, starts_at) DO NOTHING
""")


async def insert_scheduled_slots(
    session: AsyncSession, slots_by_facility: Mapping[UUID, Mapping[datetime, int]], now: datetime
) -> None:
    """Insert the future slots that do not exist. slots_by_facility holds results of expand_schedules."""
    parameters = {
        "facility_ids": [facility_id for facility_id, slots in slots_by_facility.items() for _ in slots],
        "start_times": [starts_at for slots in slots_by_facility.values() for starts_at in slots],
        "capacities": [capacity for slots in slots_by_facility.values() for capacity in slots.values()],
        "closed_by": SlotClosure.DAY.value,
        "time_zone": JAPAN_TIME_ZONE.key,
        "now": now,
    }
    await execute_statement(session, INSERT_SLOTS_STATEMENT, **parameters)


async def generate_slot_batch(session: AsyncSession, now: datetime) -> int:
    """Extend one batch of facilities to the horizon, and return how many facilities it held."""
    horizon_date = get_horizon_date(now)
    outdated_facility_ids = select(Schedule.facility_id).where(Schedule.generated_through < horizon_date)
    statement = select(Facility).where(col(Facility.id).in_(outdated_facility_ids)).limit(FACILITY_BATCH_SIZE)
    facilities = (await session.exec(lock_rows(statement, Facility, skip_locked=True))).all()
    if not facilities:
        return 0

    facility_ids = [facility.id for facility in facilities]
    schedules_by_facility = await load_schedules(session, facility_ids)
    slots_by_facility = {}
    for facility in facilities:
        schedules = schedules_by_facility[facility.id]
        generated_through = min((schedule.generated_through for schedule in schedules), default=horizon_date)
        first_date = max(get_japan_date(now), generated_through + ONE_DAY)
        slots_by_facility[facility.id] = expand_schedules(schedules, facility.hours, first_date, horizon_date)
    await insert_scheduled_slots(session, slots_by_facility, now)
    await session.exec(
        update(Schedule).where(col(Schedule.facility_id).in_(facility_ids)).values(generated_through=horizon_date)
    )
    return len(facilities)
