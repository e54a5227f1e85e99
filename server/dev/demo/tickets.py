"""Queues with people in them, and the demo member's tickets."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.files import STAFFED_FACILITY_IDS, derive_demo_id
from sorosoro.accounts.identity import StaffIdentity
from sorosoro.accounts.models import Profile
from sorosoro.core.errors import DomainError
from sorosoro.facilities.hours import is_closed_at
from sorosoro.facilities.models import Facility
from sorosoro.queue.issuing import add_walk_in, join_queue
from sorosoro.queue.models import TicketStatus
from sorosoro.queue.positions import ACTIVE_TICKET_COUNT
from sorosoro.queue.schemas import QueueJoinRequest, WalkInCreate
from sorosoro.queue.service import change_status_as_staff

NOTES = ["", "With a stroller", "", "", "Counter seats are fine"]
SEATED_TICKET_COUNT = 12
MEMBER_QUEUE_FACILITY_ID = derive_demo_id("Menya Kohaku")


async def issue_demo_ticket(
    session: AsyncSession, facility_id: UUID, member: Profile | None, index: int, now: datetime
) -> UUID:
    """Issue a walk-in ticket when there is no member, or when the member cannot join."""
    party_size, note = index % 3 + 1, NOTES[index % len(NOTES)]
    if member:
        with suppress(DomainError):
            request = QueueJoinRequest(facility_id=facility_id, party_size=party_size, note=note)
            return (await join_queue(session, member.id, request, None, now)).id
    staff = StaffIdentity(uuid4(), facility_id)
    return (await add_walk_in(session, staff, WalkInCreate(party_size=party_size), None, now)).id


async def fill_queue(
    session: AsyncSession, facility: Facility, waiting_count: int, members: Sequence[Profile], now: datetime
) -> None:
    is_closed = is_closed_at(facility.hours, now)
    statement = select(ACTIVE_TICKET_COUNT).where(Facility.id == facility.id)
    if not facility.queue_enabled or is_closed or (await session.exec(statement)).one() > 0:
        return
    is_staffed = facility.id in STAFFED_FACILITY_IDS
    seated_count = SEATED_TICKET_COUNT if is_staffed else 0
    ticket_count = seated_count + waiting_count
    for index in range(ticket_count):
        issued_at = now - timedelta(minutes=4 * (ticket_count - index))
        member = members[index % len(members)] if is_staffed and index % 4 != 2 else None
        ticket_id = await issue_demo_ticket(session, facility.id, member, index, issued_at)
        if index < seated_count:
            await change_status_as_staff(
                session, facility.id, ticket_id, TicketStatus.SEATED, issued_at + timedelta(minutes=15)
            )
        elif is_staffed and index == seated_count:
            await change_status_as_staff(
                session, facility.id, ticket_id, TicketStatus.CALLED, now - timedelta(minutes=4)
            )


async def create_past_ticket(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    facility_id, joined_at = derive_demo_id("Miyamasu Day and Night Clinic"), now - timedelta(days=3)
    ticket = await join_queue(
        session, user_id, QueueJoinRequest(facility_id=facility_id, party_size=1), None, joined_at
    )
    await change_status_as_staff(
        session, facility_id, ticket.id, TicketStatus.SEATED, joined_at + timedelta(minutes=25)
    )


async def create_active_ticket(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    # The member may still hold the ticket of an earlier load.
    with suppress(DomainError):
        await join_queue(
            session, user_id, QueueJoinRequest(facility_id=MEMBER_QUEUE_FACILITY_ID, party_size=2), None, now
        )
