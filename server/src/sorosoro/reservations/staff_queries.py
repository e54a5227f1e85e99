"""What staff read: reservations by day, the pending requests and the daily counts."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func
from sqlalchemy.orm import raiseload
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_japan_date, is_public_holiday, list_dates
from sorosoro.core.pagination import PageParameters, build_epoch_seconds, fetch_page
from sorosoro.core.schemas import Page
from sorosoro.core.sql_dates import build_date_range_condition, build_japan_date
from sorosoro.reservations.models import Reservation, ReservationStatus
from sorosoro.reservations.rules import build_upcoming_reservation_condition
from sorosoro.reservations.staff_schemas import (
    DaySummary,
    ReservationCalendar,
    StaffDay,
    StaffReservationRead,
    StaffSlotRead,
    build_staff_reservation_read,
)
from sorosoro.slots.availability import build_slot_date_condition, build_slot_read, get_horizon_date
from sorosoro.slots.models import ClosedDate, Slot
from sorosoro.visits.contacts import load_member_contacts

# Staff can go back this far to record the outcome of earlier reservations.
CALENDAR_LOOKBACK = timedelta(days=14)


async def read_reservations(
    session: AsyncSession, reservations: Sequence[Reservation], now: datetime
) -> list[StaffReservationRead]:
    contacts = await load_member_contacts(session, reservations)
    return [build_staff_reservation_read(row, contacts.get(row.user_id, {}), now) for row in reservations]


async def read_reservation(session: AsyncSession, reservation: Reservation, now: datetime) -> StaffReservationRead:
    return (await read_reservations(session, [reservation], now))[0]


def build_pending_condition(facility_id: UUID, now: datetime) -> ColumnElement[bool]:
    return and_(
        col(Reservation.facility_id) == facility_id,
        col(Reservation.status) == ReservationStatus.PENDING,
        build_upcoming_reservation_condition(now),
    )


def build_reservation_date_condition(facility_id: UUID, first_date: date, last_date: date) -> ColumnElement[bool]:
    return and_(
        col(Reservation.facility_id) == facility_id,
        build_date_range_condition(col(Reservation.starts_at), first_date, last_date),
    )


async def list_pending_reservations(
    session: AsyncSession, facility_id: UUID, page: PageParameters, now: datetime
) -> Page[StaffReservationRead]:
    soonest_first = build_epoch_seconds(col(Reservation.starts_at))
    statement = select(Reservation, soonest_first, Reservation.id).where(build_pending_condition(facility_id, now))
    reservations, next_cursor = await fetch_page(session, statement.options(raiseload("*")), page.cursor, page.limit)
    return Page(items=await read_reservations(session, list(reservations.values()), now), next_cursor=next_cursor)


async def get_staff_day(session: AsyncSession, facility_id: UUID, japan_date: date, now: datetime) -> StaffDay:
    reservations = await session.exec(
        select(Reservation)
        .where(build_reservation_date_condition(facility_id, japan_date, japan_date))
        .order_by(col(Reservation.created_at), col(Reservation.id))
        .options(raiseload("*"))
    )
    reservations_by_slot = defaultdict(list)
    for reservation in await read_reservations(session, reservations.all(), now):
        reservations_by_slot[reservation.slot_id].append(reservation)
    slots = await session.exec(
        select(Slot).where(build_slot_date_condition(facility_id, japan_date, japan_date)).order_by(col(Slot.starts_at))
    )
    return StaffDay(
        items=[
            StaffSlotRead.from_row(build_slot_read(slot, now), reservations=reservations_by_slot[slot.id])
            for slot in slots
        ],
        is_closed=await session.get(ClosedDate, (facility_id, japan_date)) is not None,
    )


async def get_reservation_calendar(session: AsyncSession, facility_id: UUID, now: datetime) -> ReservationCalendar:
    first_date, last_date = get_japan_date(now) - CALENDAR_LOOKBACK, get_horizon_date(now)
    reservation_date = build_japan_date(col(Reservation.starts_at))
    count_rows = await session.exec(
        select(reservation_date, func.count())
        .where(build_reservation_date_condition(facility_id, first_date, last_date))
        .where(Reservation.status != ReservationStatus.CANCELLED)
        .group_by(reservation_date)
    )
    open_date_rows = await session.exec(
        select(build_japan_date(col(Slot.starts_at)))
        .where(build_slot_date_condition(facility_id, first_date, last_date), col(Slot.closed_by).is_(None))
        .distinct()
    )
    pending_count = (await session.exec(select(func.count()).where(build_pending_condition(facility_id, now)))).one()
    count_by_date, open_dates = dict(count_rows.all()), set(open_date_rows)
    days = [
        DaySummary(
            date=japan_date,
            is_holiday=is_public_holiday(japan_date),
            has_open_slots=japan_date in open_dates,
            reservation_count=count_by_date.get(japan_date, 0),
        )
        for japan_date in list_dates(first_date, last_date)
    ]
    return ReservationCalendar(items=days, pending_count=pending_count)
