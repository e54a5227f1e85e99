from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from sorosoro.core.fields import Note, PartySize, ShortText
from sorosoro.core.schemas import ItemList, ResponseModel
from sorosoro.core.visit_kind import VisitKind
from sorosoro.queue.models import QueueTicket, TicketStatus
from sorosoro.queue.rules import estimate_approaching_time, estimate_wait_minutes, get_arrival_deadline
from sorosoro.visits.contacts import Contact
from sorosoro.visits.schemas import MemberVisitRead, StaffVisitRead


class TicketAction(StrEnum):
    CALL = "call"
    SEATED = "seated"
    NO_SHOW = "no-show"
    CANCEL = "cancel"


class TicketCreate(BaseModel):
    party_size: PartySize
    note: Note | None = None


class QueueJoinRequest(TicketCreate):
    facility_id: UUID


class WalkInCreate(TicketCreate):
    contact_name: ShortText | None = None


class TicketFields(ResponseModel):
    ticket_date: date
    number: int
    party_size: int
    status: TicketStatus
    is_expired: bool
    called_at: datetime | None
    arrival_deadline: datetime | None
    finished_at: datetime | None


class TicketRead(TicketFields, MemberVisitRead):
    kind: Literal[VisitKind.TICKET] = VisitKind.TICKET
    people_ahead: int
    estimated_wait_minutes: int
    approaching_at: datetime | None
    estimated_approaching_at: datetime | None


class StaffTicketRead(TicketFields, StaffVisitRead):
    is_walk_in: bool


class QueueState(ResponseModel):
    queue_enabled: bool
    queue_paused: bool


class StaffQueue(QueueState, ItemList[StaffTicketRead]):
    pass


def build_ticket_read(ticket: QueueTicket, people_ahead: int, now: datetime) -> TicketRead:
    return TicketRead.from_row(
        ticket,
        people_ahead=people_ahead,
        estimated_wait_minutes=estimate_wait_minutes(ticket.facility.avg_service_minutes, people_ahead),
        estimated_approaching_at=estimate_approaching_time(ticket, people_ahead, now),
        arrival_deadline=get_arrival_deadline(ticket),
        is_upcoming=ticket.is_active,
        can_cancel=ticket.is_active,
        can_rate=ticket.can_rate,
    )


def build_staff_ticket_read(ticket: QueueTicket, contact: Contact) -> StaffTicketRead:
    return StaffTicketRead.from_row(ticket, **contact, arrival_deadline=get_arrival_deadline(ticket))


STATUS_BY_ACTION = {
    TicketAction.CALL: TicketStatus.CALLED,
    TicketAction.SEATED: TicketStatus.SEATED,
    TicketAction.NO_SHOW: TicketStatus.NO_SHOW,
    TicketAction.CANCEL: TicketStatus.CANCELLED,
}
