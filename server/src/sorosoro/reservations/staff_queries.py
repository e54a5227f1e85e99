"""What staff read: reservations by day, the pending requests and the daily counts."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, exists, func
from sqlalchemy.orm import raiseload
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_japan_date, is_public_holiday, list_dates
from sorosoro.core.pagination import PageParameters, build_epoch_seconds, fetch_page, paginate_statement
from sorosoro.core.schemas import Page
from sorosoro.core.sql_dates import build_date_range_condition, build_japan_date
from sorosoro.core.statements import FACILITY_ID, FIRST_DATE
from sorosoro.reservations.models import Reservation, ReservationStatus
from sorosoro.reservations.rules import IS_UPCOMING_RESERVATION
from sorosoro.reservations.staff_schemas import (
    DaySummary,
    ReservationCalendar,
    StaffDay,
    StaffReservationRead,
    StaffSlotRead,
    build_staff_reservation_read,
)
from sorosoro.slots.availability import build_slot_read, get_horizon_date
from sorosoro.slots.models import ClosedDate, Slot
from sorosoro.slots.queries import IS_SLOT_IN_DATE_RANGE, SLOT_DATE, build_day_parameters, list_day_slots
from sorosoro.visits.contacts import load_member_contacts

# Staff can go back this far to record the outcome of earlier reservations.
CALENDAR_LOOKBACK = timedelta(days=14)

RESERVATION_DATE = build_japan_date(col(Reservation.starts_at))
IS_AT_FACILITY = col(Reservation.facility_id) == FACILITY_ID
IS_IN_DATE_RANGE = and_(IS_AT_FACILITY, build_date_range_condition(col(Reservation.starts_at)))
IS_PENDING = and_(IS_AT_FACILITY, col(Reservation.status) == ReservationStatus.PENDING, IS_UPCOMING_RESERVATION)

SELECT_RESERVATIONS = (
    select(Reservation)
    .where(IS_IN_DATE_RANGE)
    .order_by(col(Reservation.created_at), col(Reservation.id))
    .options(raiseload("*"))
)
SELECT_PENDING_PAGE = paginate_statement(
    select(Reservation, build_epoch_seconds(col(Reservation.starts_at)), Reservation.id)
    .where(IS_PENDING)
    .options(raiseload("*"))
)
COUNT_PENDING = select(func.count()).where(IS_PENDING)
COUNT_RESERVATIONS_BY_DATE = (
    select(RESERVATION_DATE, func.count())
    .where(IS_IN_DATE_RANGE, Reservation.status != ReservationStatus.CANCELLED)
    .group_by(RESERVATION_DATE)
)
SELECT_OPEN_DATES = select(SLOT_DATE).where(IS_SLOT_IN_DATE_RANGE, col(Slot.closed_by).is_(None)).distinct()
SELECT_IS_DAY_CLOSED = select(
    exists().where(col(ClosedDate.facility_id) == FACILITY_ID, col(ClosedDate.japan_date) == FIRST_DATE)
)


async def load_staff_reservation_reads(
    session: AsyncSession, reservations: Sequence[Reservation], now: datetime
) -> list[StaffReservationRead]:
    contacts = await load_member_contacts(session, reservations)
    return [build_staff_reservation_read(row, contacts.get(row.user_id, {}), now) for row in reservations]


async def load_staff_reservation_read(
    session: AsyncSession, reservation: Reservation, now: datetime
) -> StaffReservationRead:
    return (await load_staff_reservation_reads(session, [reservation], now))[0]


async def list_pending_reservations(
    session: AsyncSession, facility_id: UUID, page: PageParameters, now: datetime
) -> Page[StaffReservationRead]:
    rows, next_cursor = await fetch_page(
        session, SELECT_PENDING_PAGE, page.cursor, page.limit, facility_id=facility_id, now=now
    )
    items = await load_staff_reservation_reads(session, [row.Reservation for row in rows], now)
    return Page(items=items, next_cursor=next_cursor)


async def get_staff_day(session: AsyncSession, facility_id: UUID, japan_date: date, now: datetime) -> StaffDay:
    parameters = build_day_parameters(facility_id, japan_date)
    reservations = await session.exec(SELECT_RESERVATIONS, params=parameters)
    reservations_by_slot = defaultdict(list)
    for reservation in await load_staff_reservation_reads(session, reservations.all(), now):
        reservations_by_slot[reservation.slot_id].append(reservation)
    return StaffDay(
        items=[
            StaffSlotRead.from_row(build_slot_read(slot, now), reservations=reservations_by_slot[slot.id])
            for slot in await list_day_slots(session, facility_id, japan_date)
        ],
        is_closed=(await session.exec(SELECT_IS_DAY_CLOSED, params=parameters)).one(),
    )


async def get_reservation_calendar(session: AsyncSession, facility_id: UUID, now: datetime) -> ReservationCalendar:
    first_date, last_date = get_japan_date(now) - CALENDAR_LOOKBACK, get_horizon_date(now)
    parameters = {"facility_id": facility_id, "first_date": first_date, "last_date": last_date, "now": now}
    count_by_date = dict((await session.exec(COUNT_RESERVATIONS_BY_DATE, params=parameters)).all())
    open_dates = set(await session.exec(SELECT_OPEN_DATES, params=parameters))
    pending_count = (await session.exec(COUNT_PENDING, params=parameters)).one()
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
