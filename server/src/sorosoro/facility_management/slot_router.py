from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.fields import CalendarDate
from sorosoro.core.schemas import ItemList
from sorosoro.facility_management import schedule_service, slot_service
from sorosoro.facility_management.dry_run import DryRunSession
from sorosoro.facility_management.schemas import (
    ChangeImpact,
    DayUpdate,
    ScheduleInput,
    ScheduleRead,
    SlotCreate,
    SlotUpdate,
)
from sorosoro.reservations import staff_queries
from sorosoro.reservations.staff_schemas import StaffDay
from sorosoro.slots.availability import build_slot_read
from sorosoro.slots.queries import list_facility_schedules
from sorosoro.slots.schemas import SlotRead

router = APIRouter(prefix="/staff", tags=["facility management"])


@router.post("/slots")
async def create_slot(request: SlotCreate, staff: CurrentStaff, session: Session, now: Now) -> SlotRead:
    return build_slot_read(await slot_service.create_slot(session, staff.facility_id, request, now), now)


@router.get("/slots")
async def get_staff_day(date: CalendarDate, staff: CurrentStaff, session: Session, now: Now) -> StaffDay:
    """List every slot of a Japan date with its reservations."""
    return await staff_queries.get_staff_day(session, staff.facility_id, date, now)


@router.patch("/slots/{slot_id}")
async def update_slot(slot_id: UUID, request: SlotUpdate, staff: CurrentStaff, session: Session, now: Now) -> SlotRead:
    return build_slot_read(await slot_service.update_slot(session, staff.facility_id, slot_id, request), now)


@router.put("/days/{date}", status_code=204)
async def update_day(date: CalendarDate, request: DayUpdate, staff: CurrentStaff, session: Session) -> None:
    if request.is_closed:
        await slot_service.close_day(session, staff.facility_id, date)
    else:
        await slot_service.reopen_day(session, staff.facility_id, date)


@router.get("/schedules")
async def list_schedules(staff: CurrentStaff, session: Session) -> ItemList[ScheduleRead]:
    schedules = await list_facility_schedules(session, staff.facility_id)
    return ItemList(items=[ScheduleRead.from_row(schedule) for schedule in schedules])


@router.put("/schedules/{schedule_id}")
async def save_schedule(
    schedule_id: UUID, request: ScheduleInput, staff: CurrentStaff, session: DryRunSession, now: Now
) -> ChangeImpact:
    """Create or replace a schedule. The client generates schedule_id, so a repeated request creates nothing."""
    return await schedule_service.save_schedule(session, staff.facility_id, schedule_id, request, now)


@router.delete("/schedules/{schedule_id}")
async def delete_schedule(schedule_id: UUID, staff: CurrentStaff, session: DryRunSession, now: Now) -> ChangeImpact:
    return await schedule_service.delete_schedule(session, staff.facility_id, schedule_id, now)
