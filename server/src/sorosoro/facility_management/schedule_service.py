from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.facilities.service import lock_facility
from sorosoro.facility_management.schemas import ChangeImpact, ScheduleInput
from sorosoro.facility_management.slot_synchronization import synchronize_slots
from sorosoro.slots.availability import get_horizon_date
from sorosoro.slots.models import Schedule
from sorosoro.slots.queries import list_facility_schedules

MAX_SCHEDULE_COUNT = 20


async def save_schedule(
    session: AsyncSession, facility_id: UUID, schedule_id: UUID, request: ScheduleInput, now: datetime
) -> ChangeImpact:
    facility = await lock_facility(session, facility_id)
    schedule = await session.get(Schedule, schedule_id)
    if schedule is None:
        if len(await list_facility_schedules(session, facility_id)) >= MAX_SCHEDULE_COUNT:
            raise DomainError(ErrorCode.SCHEDULE_LIMIT_REACHED, f"The facility has {MAX_SCHEDULE_COUNT} schedules")
        schedule = Schedule(
            **request.model_dump(),
            id=schedule_id,
            facility_id=facility_id,
            generated_through=get_horizon_date(now),
            created_at=now,
        )
        session.add(schedule)
    elif schedule.facility_id == facility_id:
        schedule.sqlmodel_update(request)
    else:
        raise NotFoundError("schedule_id", schedule_id)
    return await synchronize_slots(session, facility, now)


async def delete_schedule(session: AsyncSession, facility_id: UUID, schedule_id: UUID, now: datetime) -> ChangeImpact:
    facility = await lock_facility(session, facility_id)
    schedule = await session.get(Schedule, schedule_id)
    if schedule is None:
        return ChangeImpact(affected_reservations=[])
    if schedule.facility_id != facility_id:
        raise NotFoundError("schedule_id", schedule_id)
    await session.delete(schedule)
    return await synchronize_slots(session, facility, now)
