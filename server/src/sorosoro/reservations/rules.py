"""What can happen to a reservation, and when."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_
from sqlmodel import col

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.statements import NOW, build_literals
from sorosoro.facilities.models import Facility
from sorosoro.reservations.models import ACTIVE_RESERVATION_STATUSES, Reservation, ReservationStatus
from sorosoro.slots.cancel_window import get_cancel_deadline, is_cancel_window_open

# An active reservation stays upcoming this long after its start, so that a late member still finds its code.
LATE_ARRIVAL_PERIOD = timedelta(hours=2)
EARLY_COMPLETION_PERIOD = timedelta(hours=2)

INACTIVE_STATUSES = {ReservationStatus.CANCELLED, ReservationStatus.COMPLETED, ReservationStatus.NO_SHOW}
RESERVATION_TRANSITIONS: dict[ReservationStatus, set[ReservationStatus]] = {
    ReservationStatus.PENDING: {ReservationStatus.CONFIRMED, *INACTIVE_STATUSES},
    ReservationStatus.CONFIRMED: INACTIVE_STATUSES,
    ReservationStatus.NO_SHOW: {ReservationStatus.COMPLETED},
    ReservationStatus.CANCELLED: set(),
    ReservationStatus.COMPLETED: set(),
}

IS_ACTIVE_RESERVATION = col(Reservation.status).in_(build_literals(ACTIVE_RESERVATION_STATUSES))
IS_UPCOMING_RESERVATION = and_(IS_ACTIVE_RESERVATION, col(Reservation.starts_at) > NOW - LATE_ARRIVAL_PERIOD)


def is_reservation_upcoming(reservation: Reservation, now: datetime) -> bool:
    return reservation.status in ACTIVE_RESERVATION_STATUSES and reservation.starts_at > now - LATE_ARRIVAL_PERIOD


def validate_slot_not_reserved(slot_id: UUID, reserved_slot_ids: Collection[UUID]) -> None:
    if slot_id in reserved_slot_ids:
        raise DomainError(ErrorCode.DUPLICATE_RESERVATION, f"The member has an active reservation of slot_id={slot_id}")


def get_initial_status(facility: Facility) -> ReservationStatus:
    return ReservationStatus.CONFIRMED if facility.auto_confirm else ReservationStatus.PENDING


def validate_cancel_window(starts_at: datetime, now: datetime) -> None:
    if not is_cancel_window_open(starts_at, now):
        raise DomainError(
            ErrorCode.CANCEL_WINDOW_CLOSED, f"cancel_deadline={get_cancel_deadline(starts_at).isoformat()} has passed"
        )


def is_status_due(reservation: Reservation, status: ReservationStatus, now: datetime) -> bool:
    if status is ReservationStatus.COMPLETED:
        return now >= reservation.starts_at - EARLY_COMPLETION_PERIOD
    if status is ReservationStatus.NO_SHOW:
        return now >= reservation.starts_at
    return True


def can_change_status(reservation: Reservation, status: ReservationStatus, now: datetime) -> bool:
    return status in RESERVATION_TRANSITIONS[reservation.status] and is_status_due(reservation, status, now)
