"""Edits of single slots and days. Each takes the facility's lock, which orders it with schedule changes."""

from datetime import date, datetime
from uuid import UUID

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_japan_date
from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.core.locking import lock_rows
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import lock_facility
from sorosoro.facility_management.schemas import SlotCreate, SlotUpdate
from sorosoro.slots.models import ClosedDate, Slot, SlotClosure
from sorosoro.slots.queries import list_facility_schedules, lock_day_slots
from sorosoro.slots.schedule_expansion import expand_day


async def create_slot(session: AsyncSession, facility_id: UUID, request: SlotCreate, now: datetime) -> Slot:
    if request.starts_at <= now:
        raise DomainError(ErrorCode.SLOT_UNAVAILABLE, f"starts_at={request.starts_at.isoformat()} is in the past")
    await lock_facility(session, facility_id)
    statement = select(Slot.id).where(Slot.facility_id == facility_id, Slot.starts_at == request.starts_at)
    if (await session.exec(statement)).first():
        raise DomainError(ErrorCode.DUPLICATE_SLOT, f"A slot with starts_at={request.starts_at.isoformat()} exists")
    slot = Slot(facility_id=facility_id, starts_at=request.starts_at, capacity=request.capacity, is_manual=True)
    session.add(slot)
    return slot


async def list_scheduled_starts(session: AsyncSession, facility: Facility, japan_date: date) -> set[datetime]:
    schedules = await list_facility_schedules(session, facility.id)
    return set(expand_day(schedules, facility.hours, japan_date))


async def update_slot(session: AsyncSession, facility_id: UUID, slot_id: UUID, request: SlotUpdate) -> Slot:
    facility = await lock_facility(session, facility_id)
    statement = select(Slot).where(Slot.id == slot_id, Slot.facility_id == facility_id)
    slot = (await session.exec(lock_rows(statement, Slot))).first()
    if slot is None:
        raise NotFoundError("slot_id", slot_id)

    if request.capacity is not None and request.capacity != slot.capacity:
        if request.capacity < slot.booked:
            raise DomainError(
                ErrorCode.CAPACITY_BELOW_BOOKED, f"capacity={request.capacity} is below booked={slot.booked}"
            )
        slot.capacity = request.capacity
        slot.has_custom_capacity = True
        slot.target_capacity = None
    if request.is_closed:
        slot.closed_by = SlotClosure.STAFF
    elif request.is_closed is False:
        slot.closed_by = None
        # Without is_manual, the next schedule change would close a slot outside the schedules again.
        if slot.starts_at not in await list_scheduled_starts(session, facility, get_japan_date(slot.starts_at)):
            slot.is_manual = True
    return slot


async def close_day(session: AsyncSession, facility_id: UUID, japan_date: date) -> None:
    await lock_facility(session, facility_id)
    await session.merge(ClosedDate(facility_id=facility_id, japan_date=japan_date))
    for slot in await lock_day_slots(session, facility_id, japan_date):
        slot.closed_by = slot.closed_by or SlotClosure.DAY


async def reopen_day(session: AsyncSession, facility_id: UUID, japan_date: date) -> None:
    """Slots that were closed for another reason stay closed."""
    await lock_facility(session, facility_id)
    await session.exec(delete(ClosedDate).filter_by(facility_id=facility_id, japan_date=japan_date))
    for slot in await lock_day_slots(session, facility_id, japan_date):
        if slot.closed_by is SlotClosure.DAY:
            slot.closed_by = None
