"""Read-only views of the slots that can be reserved."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import (
    get_japan_date,
    is_public_holiday,
    list_dates,
)
from sorosoro.core.sql_dates import build_date_range_condition, build_japan_date
from sorosoro.slots.cancel_window import get_cancel_deadline, is_cancel_window_open
from sorosoro.slots.models import Slot
from sorosoro.slots.schemas import Availability, DayAvailability, SlotRead

HORIZON_DAY_COUNT = 60
# A slot is limited when at most this share of its capacity remains; a day, when at most this share of its slots fit.
LIMITED_SHARE = 0.5


def get_horizon_date(now: datetime) -> date:
    """Return the last date that has scheduled slots."""
    return get_japan_date(now) + timedelta(days=HORIZON_DAY_COUNT - 1)


def build_open_slot_condition(now: datetime) -> ColumnElement[bool]:
    return and_(col(Slot.starts_at) > now, col(Slot.closed_by).is_(None))


def build_slot_date_condition(facility_id: UUID, first_date: date, last_date: date) -> ColumnElement[bool]:
    return and_(
        col(Slot.facility_id) == facility_id,
        build_date_range_condition(col(Slot.starts_at), first_date, last_date),
    )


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
    statement = (
        select(Slot)
        .where(build_slot_date_condition(facility_id, japan_date, japan_date))
        .where(or_(build_open_slot_condition(now), col(Slot.id) == include_slot_id))
        .order_by(col(Slot.starts_at))
    )
    return (await session.exec(statement)).all()


def classify_day(slot_count: int, fitting_slot_count: int) -> Availability:
    if fitting_slot_count == 0:
        return Availability.FULL
    return Availability.LIMITED if fitting_slot_count <= slot_count * LIMITED_SHARE else Availability.AVAILABLE


async def list_day_availability(
    session: AsyncSession, facility_id: UUID, party_size: int, now: datetime
) -> list[DayAvailability]:
    today, horizon_date = get_japan_date(now), get_horizon_date(now)
    slot_date = build_japan_date(col(Slot.starts_at))
    rows = await session.exec(
        select(slot_date, func.count(), func.count().filter(col(Slot.booked) + party_size <= Slot.capacity))
        .where(build_slot_date_condition(facility_id, today, horizon_date), build_open_slot_condition(now))
        .group_by(slot_date)
    )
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
