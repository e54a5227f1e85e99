"""Read-only views of the slots that can be reserved."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import (
    get_japan_date,
    is_public_holiday,
    list_dates,
)
from sorosoro.slots.cancel_window import get_cancel_deadline, is_cancel_window_open
from sorosoro.slots.capacity import HAS_CAPACITY_FOR_PARTY
from sorosoro.slots.models import Slot
from sorosoro.slots.queries import IS_OPEN_SLOT, IS_SLOT_IN_DATE_RANGE, SELECT_SLOTS, SLOT_DATE, build_day_parameters
from sorosoro.slots.schemas import Availability, DayAvailability, SlotRead

HORIZON_DAY_COUNT = 60
# A slot is limited when at most this share of its capacity remains; a day, when at most this share of its slots fit.
LIMITED_SHARE = 0.5

SELECT_OPEN_SLOTS = SELECT_SLOTS.where(or_(IS_OPEN_SLOT, col(Slot.id) == bindparam("include_slot_id")))
COUNT_SLOTS_BY_DATE = (
    select(SLOT_DATE, func.count(), func.count().filter(HAS_CAPACITY_FOR_PARTY))
    .where(IS_SLOT_IN_DATE_RANGE, IS_OPEN_SLOT)
    .group_by(SLOT_DATE)
)


def get_horizon_date(now: datetime) -> date:
    """Return the last date that has scheduled slots."""
    return get_japan_date(now) + timedelta(days=HORIZON_DAY_COUNT - 1)


def build_slot_read(slot: Slot, now: datetime) -> SlotRead:
    return SlotRead.from_row(
        slot,
        remaining_capacity=slot.remaining_capacity,
        is_limited=slot.remaining_capacity <= slot.capacity * LIMITED_SHARE,
        is_closed=slot.closed_by is not None,
        has_started=slot.starts_at <= now,
        cancel_deadline=get_cancel_deadline(slot.starts_at),
        is_cancel_window_open=is_cancel_window_open(slot.starts_at, now),
    )


async def list_open_slots(
    session: AsyncSession, facility_id: UUID, japan_date: date, now: datetime, include_slot_id: UUID | None
) -> Sequence[Slot]:
    parameters = build_day_parameters(facility_id, japan_date) | {"now": now, "include_slot_id": include_slot_id}
    return (await session.exec(SELECT_OPEN_SLOTS, params=parameters)).all()


def classify_day(slot_count: int, fitting_slot_count: int) -> Availability:
    if fitting_slot_count == 0:
        return Availability.FULL
    return Availability.LIMITED if fitting_slot_count <= slot_count * LIMITED_SHARE else Availability.AVAILABLE


async def list_day_availability(
    session: AsyncSession, facility_id: UUID, party_size: int, now: datetime
) -> list[DayAvailability]:
    today, horizon_date = get_japan_date(now), get_horizon_date(now)
    parameters = {"facility_id": facility_id, "first_date": today, "last_date": horizon_date}
    rows = await session.exec(COUNT_SLOTS_BY_DATE, params=parameters | {"party_size": party_size, "now": now})
    availability_by_date = {
        japan_date: classify_day(slot_count, fitting_slot_count) for japan_date, slot_count, fitting_slot_count in rows
    }
    return [
        DayAvailability(
            date=japan_date,
            is_holiday=is_public_holiday(japan_date),
            availability=availability_by_date.get(japan_date, Availability.CLOSED),
        )
        for japan_date in list_dates(today, horizon_date)
    ]
