"""Issues tickets. The facility's lock makes each number unique and leaves no gap."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.identity import StaffIdentity
from sorosoro.core.clock import get_japan_date
from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.idempotency import derive_idempotency_key
from sorosoro.core.statements import FACILITY_ID, USER_ID, execute_statement, insert_row
from sorosoro.events.publishing import flush_messages, publish_message
from sorosoro.facilities.hours import is_closed_at
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import lock_facility, validate_feature_enabled
from sorosoro.notifications.visit_events import publish_new_visit
from sorosoro.queue.models import QueueTicket
from sorosoro.queue.positions import ACTIVE_TICKET_COUNT, IS_ACTIVE_TICKET
from sorosoro.queue.queries import get_member_ticket
from sorosoro.queue.rules import APPROACHING_PEOPLE_AHEAD
from sorosoro.queue.schemas import QueueJoinRequest, TicketCreate, TicketRead, WalkInCreate, build_ticket_read
from sorosoro.queue.service import TICKET_CHANGE, mark_approaching
from sorosoro.visits.lookup import find_repeated_visit

MAX_ACTIVE_TICKETS = 3

LAST_NUMBER = (
    select(func.max(QueueTicket.number))
    .where(col(QueueTicket.facility_id) == FACILITY_ID, col(QueueTicket.ticket_date) == bindparam("ticket_date"))
    .scalar_subquery()
)
SELECT_QUEUE_COUNTS = select(func.coalesce(LAST_NUMBER, 0), ACTIVE_TICKET_COUNT).where(col(Facility.id) == FACILITY_ID)
SELECT_QUEUED_FACILITY_IDS = select(QueueTicket.facility_id).where(
    col(QueueTicket.user_id) == USER_ID, IS_ACTIVE_TICKET
)


def validate_queue_open(facility: Facility, now: datetime) -> None:
    validate_feature_enabled(facility, "queue_enabled")
    if facility.queue_paused:
        raise DomainError(ErrorCode.FEATURE_OFF, f"queue_paused=true for facility_id={facility.id}")
    if is_closed_at(facility.hours, now):
        raise DomainError(ErrorCode.FACILITY_CLOSED, f"facility_id={facility.id} is outside its opening hours")


def validate_ticket_limits(facility_id: UUID, queued_facility_ids: set[UUID]) -> None:
    if facility_id in queued_facility_ids:
        raise DomainError(ErrorCode.DUPLICATE_TICKET, f"The member has an active ticket at facility_id={facility_id}")
    if len(queued_facility_ids) >= MAX_ACTIVE_TICKETS:
        raise DomainError(ErrorCode.TICKET_LIMIT_REACHED, f"The member has {MAX_ACTIVE_TICKETS} active tickets")


async def build_next_ticket(
    session: AsyncSession, facility: Facility, request: TicketCreate, idempotency_key: UUID | None, now: datetime
) -> tuple[QueueTicket, int]:
    """Return the ticket and its people_ahead. facility must be locked."""
    ticket_date = get_japan_date(now)
    counts = await execute_statement(session, SELECT_QUEUE_COUNTS, facility_id=facility.id, ticket_date=ticket_date)
    issued_count, people_ahead = counts.one()
    ticket = QueueTicket(
        facility=facility,
        facility_id=facility.id,
        ticket_date=ticket_date,
        number=issued_count + 1,
        party_size=request.party_size,
        note=request.note or "",
        idempotency_key=idempotency_key,
        created_at=now,
    )
    return ticket, people_ahead


async def join_queue(
    session: AsyncSession, user_id: UUID, request: QueueJoinRequest, idempotency_header: str | None, now: datetime
) -> TicketRead:
    """The profile of user_id must be locked."""
    idempotency_key = derive_idempotency_key(user_id, idempotency_header)
    if repeated_ticket := await find_repeated_visit(session, QueueTicket, idempotency_key):
        return await get_member_ticket(session, user_id, repeated_ticket.id, now)

    queued_facility_ids = set((await execute_statement(session, SELECT_QUEUED_FACILITY_IDS, user_id=user_id)).scalars())
    # The facility stays locked until the commit, so the event goes first. A refusal rolls it back.
    publish_message(session, TICKET_CHANGE, [user_id, request.facility_id])
    await flush_messages(session)
    facility = await lock_facility(session, request.facility_id)
    validate_queue_open(facility, now)
    validate_ticket_limits(facility.id, queued_facility_ids)
    ticket, people_ahead = await build_next_ticket(session, facility, request, idempotency_key, now)
    ticket.user_id = user_id
    if people_ahead <= APPROACHING_PEOPLE_AHEAD:
        await mark_approaching(session, ticket, now)
    await insert_row(session, ticket)
    return build_ticket_read(ticket, people_ahead, now)


async def add_walk_in(
    session: AsyncSession, staff: StaffIdentity, request: WalkInCreate, idempotency_header: str | None, now: datetime
) -> QueueTicket:
    """The profile of staff must be locked."""
    idempotency_key = derive_idempotency_key(staff.user_id, idempotency_header)
    if repeated_ticket := await find_repeated_visit(session, QueueTicket, idempotency_key):
        return repeated_ticket

    facility = await lock_facility(session, staff.facility_id)
    validate_feature_enabled(facility, "queue_enabled")
    ticket, _ = await build_next_ticket(session, facility, request, idempotency_key, now)
    ticket.is_walk_in = True
    ticket.contact_name = request.contact_name or None
    await insert_row(session, ticket)
    await publish_new_visit(session, ticket, [], now)
    return ticket
