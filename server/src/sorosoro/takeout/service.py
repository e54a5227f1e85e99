from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.idempotency import derive_idempotency_key
from sorosoro.facilities.service import get_facility, validate_feature_enabled
from sorosoro.menu.service import get_available_menu_items
from sorosoro.notifications.models import NotificationKind
from sorosoro.notifications.visit_events import publish_new_visit, publish_visit_change
from sorosoro.points.models import PointReason
from sorosoro.points.service import award_points
from sorosoro.takeout.models import OrderLine, OrderStatus, TakeoutOrder
from sorosoro.takeout.rules import ORDER_TRANSITIONS, can_member_cancel, is_valid_pickup_time
from sorosoro.takeout.schemas import OrderCreate
from sorosoro.visits.lookup import find_repeated_visit, lock_member_visit, lock_owner_and_visit
from sorosoro.visits.transitions import validate_transition

NOTIFICATION_KINDS_BY_STATUS = {
    OrderStatus.READY: [NotificationKind.ORDER_READY],
    OrderStatus.CANCELLED: [NotificationKind.ORDER_CANCELLED],
}


async def build_order_lines(session: AsyncSession, request: OrderCreate) -> list[OrderLine]:
    menu_items = await get_available_menu_items(
        session, request.facility_id, [line.menu_item_id for line in request.items]
    )
    return [
        OrderLine(
            menu_item_id=str(line.menu_item_id),
            qty=line.qty,
            name=menu_items[line.menu_item_id].name,
            price_yen=menu_items[line.menu_item_id].price_yen,
        )
        for line in request.items
    ]


async def create_order(
    session: AsyncSession, user_id: UUID, request: OrderCreate, idempotency_header: str | None, now: datetime
) -> TakeoutOrder:
    """The profile of user_id must be locked."""
    idempotency_key = derive_idempotency_key(user_id, idempotency_header)
    if repeated_order := await find_repeated_visit(session, TakeoutOrder, idempotency_key):
        return repeated_order

    facility = await get_facility(session, request.facility_id)
    validate_feature_enabled(facility, "takeout_enabled")
    if not is_valid_pickup_time(facility, request.pickup_at, now):
        raise DomainError(
            ErrorCode.INVALID_PICKUP_TIME,
            f"pickup_at={request.pickup_at.isoformat()} is under 15 minutes ahead, after tomorrow or outside the hours",
        )
    lines = await build_order_lines(session, request)
    total_yen = sum(line["price_yen"] * line["qty"] for line in lines)
    if total_yen != request.expected_total_yen:
        raise DomainError(
            ErrorCode.PRICE_CHANGED, f"expected_total_yen={request.expected_total_yen} but total_yen={total_yen}"
        )

    order = TakeoutOrder(
        facility=facility,
        facility_id=facility.id,
        user_id=user_id,
        items=lines,
        total_yen=total_yen,
        pickup_at=request.pickup_at,
        idempotency_key=idempotency_key,
        created_at=now,
    )
    session.add(order)
    await publish_new_visit(session, order, [NotificationKind.STAFF_ORDER_CREATED], now)
    return order


async def transition_order(
    session: AsyncSession, order: TakeoutOrder, status: OrderStatus, kinds: list[NotificationKind], now: datetime
) -> None:
    validate_transition(ORDER_TRANSITIONS, order.status, status)
    order.status = status
    if status is OrderStatus.PICKED_UP:
        await award_points(session, order, PointReason.VISIT, now)
    await publish_visit_change(session, order, kinds, now)


async def cancel_member_order(session: AsyncSession, user_id: UUID, order_id: UUID, now: datetime) -> TakeoutOrder:
    order = await lock_member_visit(session, TakeoutOrder, user_id, order_id)
    if order.status is OrderStatus.CANCELLED:
        return order
    if not can_member_cancel(order):
        raise DomainError(ErrorCode.INVALID_TRANSITION, f"A member cannot cancel an order with status={order.status}")
    await transition_order(session, order, OrderStatus.CANCELLED, [NotificationKind.STAFF_ORDER_CANCELLED], now)
    return order


async def change_status_as_staff(
    session: AsyncSession, facility_id: UUID, order_id: UUID, status: OrderStatus, now: datetime
) -> TakeoutOrder:
    order = await lock_owner_and_visit(session, TakeoutOrder, facility_id, order_id)
    if order.status is status:
        return order
    await transition_order(session, order, status, NOTIFICATION_KINDS_BY_STATUS.get(status, []), now)
    return order
