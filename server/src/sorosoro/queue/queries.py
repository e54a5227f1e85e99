from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_
from sqlalchemy.orm import raiseload
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import ONE_DAY, get_day_start, get_japan_date
from sorosoro.core.errors import NotFoundError
from sorosoro.core.statements import FACILITY_ID, FIRST_DATE, USER_ID
from sorosoro.facilities.models import Facility
from sorosoro.queue.models import QueueTicket
from sorosoro.queue.positions import IS_ACTIVE_TICKET, PEOPLE_AHEAD, QUEUE_ORDER
from sorosoro.queue.schemas import StaffQueue, StaffTicketRead, TicketRead, build_staff_ticket_read, build_ticket_read
from sorosoro.visits.contacts import load_member_contacts
from sorosoro.visits.lookup import load_visit_facility

SELECT_TICKETS_WITH_POSITION = select(QueueTicket, PEOPLE_AHEAD).options(load_visit_facility(QueueTicket.facility))
SELECT_MEMBER_TICKET = SELECT_TICKETS_WITH_POSITION.where(
    col(QueueTicket.id) == bindparam("ticket_id"), col(QueueTicket.user_id) == USER_ID
)
SELECT_STAFF_TICKETS = (
    select(QueueTicket)
    .where(col(QueueTicket.facility_id) == FACILITY_ID, col(QueueTicket.ticket_date) >= FIRST_DATE)
    .where(or_(IS_ACTIVE_TICKET, col(QueueTicket.finished_at) >= bindparam("day_start")))
    .order_by(*QUEUE_ORDER)
    .options(raiseload("*"))
)
SELECT_QUEUE_STATE = select(Facility.queue_enabled, Facility.queue_paused).where(col(Facility.id) == FACILITY_ID)


async def get_member_ticket(session: AsyncSession, user_id: UUID, ticket_id: UUID, now: datetime) -> TicketRead:
    row = (await session.exec(SELECT_MEMBER_TICKET, params={"ticket_id": ticket_id, "user_id": user_id})).first()
    if row is None:
        raise NotFoundError("ticket_id", ticket_id)
    return build_ticket_read(*row, now)


async def load_staff_ticket_reads(session: AsyncSession, tickets: Sequence[QueueTicket]) -> list[StaffTicketRead]:
    contacts = await load_member_contacts(session, tickets)
    return [build_staff_ticket_read(ticket, contacts.get(ticket.user_id, {})) for ticket in tickets]


async def load_staff_ticket_read(session: AsyncSession, ticket: QueueTicket) -> StaffTicketRead:
    return (await load_staff_ticket_reads(session, [ticket]))[0]


async def get_staff_queue(session: AsyncSession, facility_id: UUID, now: datetime) -> StaffQueue:
    """List, in queue order, the tickets that are active or that finished today. Some may be from yesterday."""
    today = get_japan_date(now)
    parameters = {"facility_id": facility_id, "first_date": today - ONE_DAY, "day_start": get_day_start(today)}
    tickets = (await session.exec(SELECT_STAFF_TICKETS, params=parameters)).all()
    queue_enabled, queue_paused = (await session.exec(SELECT_QUEUE_STATE, params=parameters)).one()
    return StaffQueue(
        items=await load_staff_ticket_reads(session, tickets), queue_enabled=queue_enabled, queue_paused=queue_paused
    )
