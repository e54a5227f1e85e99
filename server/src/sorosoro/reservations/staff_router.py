from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentStaff, LockedStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader
from sorosoro.core.pagination import PageQuery
from sorosoro.core.schemas import Page
from sorosoro.reservations import creation, staff_queries
from sorosoro.reservations.rescheduling import reschedule_as_staff
from sorosoro.reservations.schemas import SlotSelection
from sorosoro.reservations.service import change_status_as_staff
from sorosoro.reservations.staff_queries import load_staff_reservation_read
from sorosoro.reservations.staff_schemas import (
    STATUS_BY_ACTION,
    PhoneReservationCreate,
    ReservationAction,
    ReservationCalendar,
    StaffReservationRead,
)

router = APIRouter(prefix="/staff/reservations", tags=["staff reservations"])


@router.get("/calendar")
async def get_reservation_calendar(staff: CurrentStaff, session: Session, now: Now) -> ReservationCalendar:
    return await staff_queries.get_reservation_calendar(session, staff.facility_id, now)


@router.get("/pending")
async def list_pending_reservations(
    page: PageQuery, staff: CurrentStaff, session: Session, now: Now
) -> Page[StaffReservationRead]:
    return await staff_queries.list_pending_reservations(session, staff.facility_id, page, now)


@router.post("")
async def create_phone_reservation(
    request: PhoneReservationCreate,
    staff: LockedStaff,
    session: Session,
    now: Now,
    idempotency_header: IdempotencyHeader = None,
) -> StaffReservationRead:
    reservation = await creation.create_phone_reservation(session, staff, request, idempotency_header, now)
    return await load_staff_reservation_read(session, reservation, now)


@router.post("/{reservation_id}/reschedule")
async def reschedule_reservation_as_staff(
    reservation_id: UUID, request: SlotSelection, staff: CurrentStaff, session: Session, now: Now
) -> StaffReservationRead:
    reservation = await reschedule_as_staff(session, staff.facility_id, reservation_id, request, now)
    return await load_staff_reservation_read(session, reservation, now)


@router.post("/{reservation_id}/{action}")
async def apply_reservation_action(
    reservation_id: UUID, action: ReservationAction, staff: CurrentStaff, session: Session, now: Now
) -> StaffReservationRead:
    reservation = await change_status_as_staff(
        session, staff.facility_id, reservation_id, STATUS_BY_ACTION[action], now
    )
    return await load_staff_reservation_read(session, reservation, now)
