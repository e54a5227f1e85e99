from datetime import datetime
from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentMember, LockedMember
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader
from sorosoro.core.schemas import ItemList
from sorosoro.facilities.service import get_facility
from sorosoro.takeout import rules, service
from sorosoro.takeout.models import TakeoutOrder
from sorosoro.takeout.schemas import OrderCreate, OrderRead, build_order_read
from sorosoro.visits.lookup import get_member_visit

router = APIRouter(tags=["takeout"])


@router.get("/pickup-times")
async def list_pickup_times(facility_id: UUID, session: Session, now: Now) -> ItemList[datetime]:
    return ItemList(items=rules.list_pickup_times(await get_facility(session, facility_id), now))


@router.post("/orders")
async def create_order(
    request: OrderCreate, member: LockedMember, session: Session, now: Now, idempotency_header: IdempotencyHeader = None
) -> OrderRead:
    return build_order_read(await service.create_order(session, member.user_id, request, idempotency_header, now), now)


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, member: CurrentMember, session: Session, now: Now) -> OrderRead:
    return build_order_read(await get_member_visit(session, TakeoutOrder, member.user_id, order_id), now)


@router.post("/orders/{order_id}/cancel")
async def cancel_order(order_id: UUID, member: LockedMember, session: Session, now: Now) -> OrderRead:
    return build_order_read(await service.cancel_member_order(session, member.user_id, order_id, now), now)
