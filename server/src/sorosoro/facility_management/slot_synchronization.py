"""Brings a facility's future slots in line with its schedules and hours. Staff edits and reservations are kept."""

from collections.abc import Collection, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_japan_date
from sorosoro.core.locking import lock_rows
from sorosoro.facilities.models import Facility
from sorosoro.facility_management.schemas import ChangeImpact
from sorosoro.reservations.models import Reservation
from sorosoro.reservations.rules import IS_ACTIVE_RESERVATION
from sorosoro.reservations.staff_queries import load_staff_reservation_reads
from sorosoro.slots.availability import get_horizon_date
from sorosoro.slots.generation import insert_scheduled_slots
from sorosoro.slots.models import ClosedDate, Slot, SlotClosure
from sorosoro.slots.queries import list_facility_schedules
from sorosoro.slots.schedule_expansion import expand_schedules


async def lock_generated_slots(session: AsyncSession, facility_id: UUID, now: datetime) -> Sequence[Slot]:
    statement = select(Slot).where(Slot.facility_id == facility_id, Slot.starts_at > now, ~col(Slot.is_manual))
    return (await session.exec(lock_rows(statement.order_by(col(Slot.id)), Slot))).all()


def apply_schedule(slot: Slot, scheduled_capacity: int, closed_dates: Collection[date]) -> None:
    if slot.closed_by is SlotClosure.SCHEDULE:
        slot.closed_by = SlotClosure.DAY if get_japan_date(slot.starts_at) in closed_dates else None
    if not slot.has_custom_capacity:
        slot.capacity = max(scheduled_capacity, slot.booked)
        slot.target_capacity = scheduled_capacity if slot.booked > scheduled_capacity else None


async def delete_or_close_slots(session: AsyncSession, slots: Sequence[Slot]) -> None:
    """Delete slots that left the schedules, but close those that have a reservation row or a staff edit."""
    statement = select(Reservation.slot_id).where(col(Reservation.slot_id).in_([slot.id for slot in slots]))
    reserved_slot_ids = set(await session.exec(statement))
    deleted_slot_ids = []
    for slot in slots:
        if slot.id in reserved_slot_ids or slot.has_custom_capacity:
            slot.closed_by = SlotClosure.SCHEDULE
        else:
            deleted_slot_ids.append(slot.id)
    await session.exec(
        delete(Slot).where(col(Slot.id).in_(deleted_slot_ids)).execution_options(synchronize_session=False)
    )


async def build_impact(session: AsyncSession, slots: Sequence[Slot], now: datetime) -> ChangeImpact:
    reservations = await session.exec(
        select(Reservation)
        .where(col(Reservation.slot_id).in_([slot.id for slot in slots if slot.booked > 0]))
        .where(IS_ACTIVE_RESERVATION)
        .order_by(col(Reservation.starts_at), col(Reservation.created_at))
    )
    return ChangeImpact(affected_reservations=await load_staff_reservation_reads(session, reservations.all(), now))


async def synchronize_slots(session: AsyncSession, facility: Facility, now: datetime) -> ChangeImpact:
    """facility must be locked."""
    schedules = await list_facility_schedules(session, facility.id)
    horizon_date = get_horizon_date(now)
    capacity_by_start = expand_schedules(schedules, facility.hours, get_japan_date(now), horizon_date)
    closed_dates = set(
        await session.exec(select(col(ClosedDate.japan_date)).where(ClosedDate.facility_id == facility.id))
    )

    unscheduled_slots, overbooked_slots = [], []
    for slot in await lock_generated_slots(session, facility.id, now):
        scheduled_capacity = capacity_by_start.pop(slot.starts_at, None)
        if scheduled_capacity is not None:
            previous_target_capacity = slot.target_capacity
            apply_schedule(slot, scheduled_capacity, closed_dates)
            if slot.target_capacity not in (None, previous_target_capacity):
                overbooked_slots.append(slot)
        elif slot.closed_by not in (SlotClosure.SCHEDULE, SlotClosure.STAFF):
            unscheduled_slots.append(slot)

    await delete_or_close_slots(session, unscheduled_slots)
    await insert_scheduled_slots(session, {facility.id: capacity_by_start}, now)
    for schedule in schedules:
        schedule.generated_through = horizon_date
    return await build_impact(session, overbooked_slots + unscheduled_slots, now)
