"""Cancels tickets older than TICKET_LIFETIME, and those of a queue that is closed and idle."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import ONE_DAY, get_japan_date
from sorosoro.core.locking import lock_rows
from sorosoro.facilities.hours import is_closed_at
from sorosoro.facilities.models import Facility
from sorosoro.notifications.models import NotificationKind
from sorosoro.queue.models import QueueTicket, TicketStatus
from sorosoro.queue.positions import IS_ACTIVE_TICKET
from sorosoro.queue.service import notify_member_once, notify_position_changes, transition_ticket

TICKET_LIFETIME = timedelta(hours=12)
MAX_IDLE_PERIOD = timedelta(hours=2)


async def is_queue_closed_and_idle(session: AsyncSession, facility: Facility, now: datetime) -> bool:
    """Return whether the facility is closed, and has issued, called or finished no ticket for MAX_IDLE_PERIOD."""
    if not is_closed_at(facility.hours, now):
        return False
    statement = select(QueueTicket.id).where(
        QueueTicket.facility_id == facility.id,
        QueueTicket.ticket_date >= get_japan_date(now) - ONE_DAY,
        func.greatest(QueueTicket.created_at, QueueTicket.called_at, QueueTicket.finished_at) > now - MAX_IDLE_PERIOD,
    )
    return (await session.exec(statement.limit(1))).first() is None


async def list_expired_tickets(session: AsyncSession, facility: Facility, now: datetime) -> Sequence[QueueTicket]:
    statement = select(QueueTicket).where(QueueTicket.facility_id == facility.id, IS_ACTIVE_TICKET)
    if not await is_queue_closed_and_idle(session, facility, now):
        statement = statement.where(QueueTicket.created_at <= now - TICKET_LIFETIME)
    return (await session.exec(statement)).all()


async def expire_facility_tickets(session: AsyncSession, facility: Facility, now: datetime) -> int:
    statement = select(Facility).where(Facility.id == facility.id)
    if (await session.exec(lock_rows(statement, Facility, skip_locked=True))).first() is None:
        return 0
    tickets = await list_expired_tickets(session, facility, now)
    for ticket in tickets:
        ticket.is_expired = True
        await transition_ticket(session, ticket, TicketStatus.CANCELLED, now)
        await notify_member_once(session, ticket, NotificationKind.TICKET_CANCELLED, now)
    await notify_position_changes(session, facility.id, now)
    return len(tickets)


async def expire_ticket_batch(session: AsyncSession, now: datetime) -> int:
    candidate_ids = select(QueueTicket.facility_id).where(
        IS_ACTIVE_TICKET, QueueTicket.created_at <= now - MAX_IDLE_PERIOD
    )
    expired_count = 0
    for facility in await session.exec(select(Facility).where(col(Facility.id).in_(candidate_ids))):
        # Checking first means that a facility with no expired ticket is never locked.
        if await list_expired_tickets(session, facility, now):
            expired_count += await expire_facility_tickets(session, facility, now)
    return expired_count
