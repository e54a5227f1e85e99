from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentMember, LockedMember
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader
from sorosoro.reservations import creation, service
from sorosoro.reservations.models import Reservation
from sorosoro.reservations.rescheduling import reschedule_as_member
from sorosoro.reservations.schemas import ReservationCreate, ReservationRead, SlotSelection, build_reservation_read
from sorosoro.visits.lookup import get_member_visit

router = APIRouter(prefix="/reservations", tags=["reservations"])


@router.post("")
async def create_reservation(
    request: ReservationCreate,
    member: LockedMember,
    session: Session,
    now: Now,
    idempotency_header: IdempotencyHeader = None,
) -> ReservationRead:
    reservation = await creation.create_member_reservation(session, member.user_id, request, idempotency_header, now)
    return build_reservation_read(reservation, now)


@router.get("/{reservation_id}")
async def get_reservation(reservation_id: UUID, member: CurrentMember, session: Session, now: Now) -> ReservationRead:
    return build_reservation_read(await get_member_visit(session, Reservation, member.user_id, reservation_id), now)


@router.post("/{reservation_id}/cancel")
async def cancel_reservation(reservation_id: UUID, member: LockedMember, session: Session, now: Now) -> ReservationRead:
    return build_reservation_read(
        await service.cancel_member_reservation(session, member.user_id, reservation_id, now), now
    )


@router.post("/{reservation_id}/reschedule")
async def reschedule_reservation(
    reservation_id: UUID, request: SlotSelection, member: LockedMember, session: Session, now: Now
) -> ReservationRead:
    return build_reservation_read(
        await reschedule_as_member(session, member.user_id, reservation_id, request, now), now
    )
