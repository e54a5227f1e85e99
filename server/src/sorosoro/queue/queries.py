from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.orm import raiseload
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import ONE_DAY, get_day_start, get_japan_date
from sorosoro.core.errors import NotFoundError
from sorosoro.facilities.service import get_facility
from sorosoro.queue.models import QueueTicket
from sorosoro.queue.positions import IS_ACTIVE_TICKET, PEOPLE_AHEAD, QUEUE_ORDER
from sorosoro.queue.schemas import StaffQueue, StaffTicketRead, TicketRead, build_staff_ticket_read, build_ticket_read
from sorosoro.visits.contacts import load_member_contacts


async def get_member_ticket(session: AsyncSession, user_id: UUID, ticket_id: UUID, now: datetime) -> TicketRead:
    statement = select(QueueTicket, PEOPLE_AHEAD).where(QueueTicket.id == ticket_id, QueueTicket.user_id == user_id)
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError("ticket_id", ticket_id)
    return build_ticket_read(*row, now)


async def read_staff_tickets(session: AsyncSession, tickets: Sequence[QueueTicket]) -> list[StaffTicketRead]:
    contacts = await load_member_contacts(session, tickets)
    return [build_staff_ticket_read(ticket, contacts.get(ticket.user_id, {})) for ticket in tickets]


async def read_staff_ticket(session: AsyncSession, ticket: QueueTicket) -> StaffTicketRead:
    return (await read_staff_tickets(session, [ticket]))[0]


async def get_staff_queue(session: AsyncSession, facility_id: UUID, now: datetime) -> StaffQueue:
    """List, in queue order, the tickets that are active or that finished today. Some may be from yesterday."""
    today = get_japan_date(now)
    tickets = await session.exec(
        select(QueueTicket)
        .where(QueueTicket.facility_id == facility_id, QueueTicket.ticket_date >= today - ONE_DAY)
        .where(or_(IS_ACTIVE_TICKET, col(QueueTicket.finished_at) >= get_day_start(today)))
        .order_by(*QUEUE_ORDER)
        .options(raiseload("*"))
    )
    items = await read_staff_tickets(session, tickets.all())
    return StaffQueue.from_row(await get_facility(session, facility_id), items=items)
