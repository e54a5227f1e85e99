from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentMember, LockedMember
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader
from sorosoro.queue import issuing
from sorosoro.queue.queries import get_member_ticket
from sorosoro.queue.schemas import QueueJoinRequest, TicketRead, build_ticket_read
from sorosoro.queue.service import cancel_member_ticket

router = APIRouter(prefix="/queue", tags=["queue"])


@router.post("/join")
async def join_queue(
    request: QueueJoinRequest,
    member: LockedMember,
    session: Session,
    now: Now,
    idempotency_header: IdempotencyHeader = None,
) -> TicketRead:
    return await issuing.join_queue(session, member.user_id, request, idempotency_header, now)


@router.get("/{ticket_id}")
async def get_ticket(ticket_id: UUID, member: CurrentMember, session: Session, now: Now) -> TicketRead:
    return await get_member_ticket(session, member.user_id, ticket_id, now)


@router.post("/{ticket_id}/cancel")
async def cancel_ticket(ticket_id: UUID, member: LockedMember, session: Session, now: Now) -> TicketRead:
    return build_ticket_read(
        await cancel_member_ticket(session, member.user_id, ticket_id, now), people_ahead=0, now=now
    )
