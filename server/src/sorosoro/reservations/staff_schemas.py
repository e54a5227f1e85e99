from datetime import date, datetime
from enum import StrEnum

from sorosoro.core.fields import Name, Phone
from sorosoro.core.schemas import ItemList, ResponseModel
from sorosoro.reservations.models import Reservation, ReservationStatus
from sorosoro.reservations.rules import can_change_status
from sorosoro.reservations.schemas import ReservationCreate, ReservationFields
from sorosoro.slots.schemas import SlotRead
from sorosoro.visits.contacts import Contact
from sorosoro.visits.schemas import StaffVisitRead


class ReservationAction(StrEnum):
    CONFIRM = "confirm"
    CANCEL = "cancel"
    COMPLETE = "complete"
    NO_SHOW = "no-show"


class PhoneReservationCreate(ReservationCreate):
    contact_name: Name
    contact_phone: Phone | None = None


class StaffReservationRead(ReservationFields, StaffVisitRead):
    is_phone_reservation: bool
    can_confirm: bool
    can_cancel: bool
    can_complete: bool
    can_mark_no_show: bool


class StaffSlotRead(SlotRead):
    reservations: list[StaffReservationRead]


class StaffDay(ItemList[StaffSlotRead]):
    is_closed: bool


class DaySummary(ResponseModel):
    date: date
    is_holiday: bool
    has_open_slots: bool
    reservation_count: int


class ReservationCalendar(ItemList[DaySummary]):
    pending_count: int


def build_staff_reservation_read(reservation: Reservation, contact: Contact, now: datetime) -> StaffReservationRead:
    return StaffReservationRead.from_row(
        reservation,
        **contact,
        is_phone_reservation=reservation.contact_name is not None,
        can_confirm=can_change_status(reservation, ReservationStatus.CONFIRMED, now),
        can_cancel=can_change_status(reservation, ReservationStatus.CANCELLED, now),
        can_complete=can_change_status(reservation, ReservationStatus.COMPLETED, now),
        can_mark_no_show=can_change_status(reservation, ReservationStatus.NO_SHOW, now),
    )


STATUS_BY_ACTION = {
    ReservationAction.CONFIRM: ReservationStatus.CONFIRMED,
    ReservationAction.CANCEL: ReservationStatus.CANCELLED,
    ReservationAction.COMPLETE: ReservationStatus.COMPLETED,
    ReservationAction.NO_SHOW: ReservationStatus.NO_SHOW,
}
