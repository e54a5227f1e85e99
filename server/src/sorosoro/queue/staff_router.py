from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentStaff, LockedStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader
from sorosoro.queue import issuing, queries, service
from sorosoro.queue.schemas import STATUS_BY_ACTION, QueueState, StaffQueue, StaffTicketRead, TicketAction, WalkInCreate

router = APIRouter(prefix="/staff/queue", tags=["staff queue"])


@router.get("")
async def get_staff_queue(staff: CurrentStaff, session: Session, now: Now) -> StaffQueue:
    return await queries.get_staff_queue(session, staff.facility_id, now)


@router.post("")
async def add_walk_in(
    request: WalkInCreate, staff: LockedStaff, session: Session, now: Now, idempotency_header: IdempotencyHeader = None
) -> StaffTicketRead:
    ticket = await issuing.add_walk_in(session, staff, request, idempotency_header, now)
    return await queries.load_staff_ticket_read(session, ticket)


@router.post("/pause")
async def pause_queue(staff: CurrentStaff, session: Session) -> QueueState:
    return QueueState.from_row(await service.set_queue_paused(session, staff.facility_id, is_paused=True))


@router.post("/resume")
async def resume_queue(staff: CurrentStaff, session: Session) -> QueueState:
    return QueueState.from_row(await service.set_queue_paused(session, staff.facility_id, is_paused=False))


@router.post("/{ticket_id}/{action}")
async def apply_ticket_action(
    ticket_id: UUID, action: TicketAction, staff: CurrentStaff, session: Session, now: Now
) -> StaffTicketRead:
    ticket = await service.change_status_as_staff(session, staff.facility_id, ticket_id, STATUS_BY_ACTION[action], now)
    return await queries.load_staff_ticket_read(session, ticket)
