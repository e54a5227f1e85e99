"""Moves a queue. Every change of a ticket holds its facility's lock, so positions are stable while it runs."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.visit_kind import VisitKind
from sorosoro.events.publishing import publish_message
from sorosoro.events.schemas import ChangeMessage
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import lock_facility
from sorosoro.notifications.models import NotificationKind
from sorosoro.notifications.outbox import enqueue_notifications
from sorosoro.notifications.visit_events import publish_visit_change
from sorosoro.points.models import PointReason
from sorosoro.points.service import award_points
from sorosoro.queue.models import QueueTicket, TicketStatus
from sorosoro.queue.positions import IS_ACTIVE_TICKET, QUEUE_ORDER
from sorosoro.queue.rules import APPROACHING_PEOPLE_AHEAD, TICKET_TRANSITIONS, get_arrival_deadline
from sorosoro.visits.lookup import get_member_visit, lock_facility_visit, lock_member_visit, lock_visit_owner
from sorosoro.visits.transitions import validate_transition

TICKET_CHANGE = ChangeMessage(visit_kind=VisitKind.TICKET)
NOTIFICATION_KIND_BY_STATUS = {
    TicketStatus.CALLED: NotificationKind.TICKET_CALLED,
    TicketStatus.CANCELLED: NotificationKind.TICKET_CANCELLED,
}


async def notify_member_once(session: AsyncSession, ticket: QueueTicket, kind: NotificationKind, now: datetime) -> None:
    if ticket.user_id:
        await enqueue_notifications(session, ticket, [kind], now, deduplication_key=kind.value)


async def mark_approaching(session: AsyncSession, ticket: QueueTicket, now: datetime) -> None:
    ticket.approaching_at = now
    await notify_member_once(session, ticket, NotificationKind.TICKET_APPROACHING, now)


async def notify_position_changes(session: AsyncSession, facility_id: UUID, now: datetime) -> None:
    """Send a change event to each active ticket's member, and notify those within APPROACHING_PEOPLE_AHEAD."""
    is_in_queue = IS_ACTIVE_TICKET & (QueueTicket.facility_id == facility_id)
    publish_message(session, TICKET_CHANGE, await session.exec(select(QueueTicket.user_id).where(is_in_queue)))
    statement = select(QueueTicket).where(is_in_queue).order_by(*QUEUE_ORDER).limit(APPROACHING_PEOPLE_AHEAD + 1)
    for ticket in await session.exec(statement):
        if ticket.status is TicketStatus.WAITING and ticket.approaching_at is None:
            await mark_approaching(session, ticket, now)


async def transition_ticket(session: AsyncSession, ticket: QueueTicket, status: TicketStatus, now: datetime) -> None:
    validate_transition(TICKET_TRANSITIONS, ticket.status, status)
    ticket.status = status
    if status is TicketStatus.CALLED:
        ticket.called_at = now
    else:
        ticket.finished_at = now
    if status is TicketStatus.SEATED:
        await award_points(session, ticket, PointReason.VISIT, now)
    await publish_visit_change(session, ticket, [], now)


async def cancel_member_ticket(session: AsyncSession, user_id: UUID, ticket_id: UUID, now: datetime) -> QueueTicket:
    await lock_facility(session, (await get_member_visit(session, QueueTicket, user_id, ticket_id)).facility_id)
    ticket = await lock_member_visit(session, QueueTicket, user_id, ticket_id)
    if ticket.status is not TicketStatus.CANCELLED:
        await transition_ticket(session, ticket, TicketStatus.CANCELLED, now)
        await notify_position_changes(session, ticket.facility_id, now)
    return ticket


async def change_status_as_staff(
    session: AsyncSession, facility_id: UUID, ticket_id: UUID, status: TicketStatus, now: datetime
) -> QueueTicket:
    await lock_visit_owner(session, QueueTicket, facility_id, ticket_id)
    await lock_facility(session, facility_id)
    ticket = await lock_facility_visit(session, QueueTicket, facility_id, ticket_id)
    if ticket.status is status:
        return ticket
    arrival_deadline = get_arrival_deadline(ticket)
    if status is TicketStatus.NO_SHOW and arrival_deadline and now < arrival_deadline:
        raise DomainError(
            ErrorCode.INVALID_TRANSITION, f"arrival_deadline={arrival_deadline.isoformat()} has not passed"
        )

    await transition_ticket(session, ticket, status, now)
    if notification_kind := NOTIFICATION_KIND_BY_STATUS.get(status):
        await notify_member_once(session, ticket, notification_kind, now)
    if not ticket.is_active:
        await notify_position_changes(session, facility_id, now)
    return ticket


async def set_queue_paused(session: AsyncSession, facility_id: UUID, *, is_paused: bool) -> Facility:
    facility = await lock_facility(session, facility_id)
    facility.queue_paused = is_paused
    publish_message(session, TICKET_CHANGE, [facility_id])
    return facility
