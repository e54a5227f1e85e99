from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from sorosoro.core.fields import Note, PartySize
from sorosoro.core.schemas import ResponseModel
from sorosoro.core.visit_kind import VisitKind
from sorosoro.reservations.models import ACTIVE_RESERVATION_STATUSES, Reservation, ReservationStatus
from sorosoro.reservations.rules import is_reservation_upcoming
from sorosoro.slots.cancel_window import get_cancel_deadline, is_cancel_window_open
from sorosoro.visits.schemas import MemberVisitRead


class SlotSelection(BaseModel):
    slot_id: UUID
    party_size: PartySize


class ReservationCreate(SlotSelection):
    menu_item_id: UUID | None = None
    note: Note | None = None


class ReservationFields(ResponseModel):
    slot_id: UUID
    starts_at: datetime
    party_size: int
    status: ReservationStatus
    code: str
    menu_item_id: UUID | None
    menu_item_name: str | None


class ReservationRead(ReservationFields, MemberVisitRead):
    kind: Literal[VisitKind.RESERVATION] = VisitKind.RESERVATION
    cancel_deadline: datetime


def build_reservation_read(reservation: Reservation, now: datetime) -> ReservationRead:
    is_active = reservation.status in ACTIVE_RESERVATION_STATUSES
    return ReservationRead.from_row(
        reservation,
        is_upcoming=is_reservation_upcoming(reservation, now),
        cancel_deadline=get_cancel_deadline(reservation.starts_at),
        can_cancel=is_active and is_cancel_window_open(reservation.starts_at, now),
        can_rate=reservation.can_rate,
    )
