"""Takeout orders for the staff console and the demo member's history."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from pydantic import ValidationError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.files import STAFFED_FACILITY_IDS, derive_demo_id
from sorosoro.accounts.models import Profile
from sorosoro.core.errors import DomainError
from sorosoro.facilities.models import Facility
from sorosoro.menu.service import list_menu_items
from sorosoro.takeout.models import ACTIVE_ORDER_STATUSES, OrderStatus, TakeoutOrder
from sorosoro.takeout.schemas import OrderCreate, OrderLineCreate
from sorosoro.takeout.service import change_status_as_staff, create_order
from sorosoro.takeout.staff_queries import list_staff_orders

# Minutes from now to the pickup, and the order's status.
STAFF_ORDERS = [
    (-50, OrderStatus.PICKED_UP),
    (-5, OrderStatus.PLACED),
    (15, OrderStatus.READY),
    (35, OrderStatus.PLACED),
    (80, OrderStatus.PLACED),
]


async def create_demo_order(
    session: AsyncSession, facility_id: UUID, user_id: UUID, pickup_at: datetime, status: OrderStatus
) -> None:
    random = Random(pickup_at.timestamp())
    pickup_at = pickup_at.replace(minute=pickup_at.minute // 15 * 15, second=0, microsecond=0)
    menu_items = [item for item in await list_menu_items(session, facility_id) if item.available]
    lines = [(item, random.randint(1, 2)) for item in random.sample(menu_items, min(2, len(menu_items)))]
    # A user may have emptied the menu, changed the hours or turned takeout off.
    with suppress(DomainError, ValidationError):
        request = OrderCreate(
            facility_id=facility_id,
            items=[OrderLineCreate(menu_item_id=item.id, qty=quantity) for item, quantity in lines],
            pickup_at=pickup_at,
            expected_total_yen=sum(item.price_yen * quantity for item, quantity in lines),
        )
        order = await create_order(session, user_id, request, None, pickup_at - timedelta(minutes=90))
        await change_status_as_staff(session, facility_id, order.id, status, pickup_at)


async def fill_orders(session: AsyncSession, facility: Facility, members: Sequence[Profile], now: datetime) -> None:
    statement = select(TakeoutOrder.id).where(TakeoutOrder.facility_id == facility.id, TakeoutOrder.pickup_at > now)
    if facility.id not in STAFFED_FACILITY_IDS or (await session.exec(statement)).first():
        return
    # The orders of an earlier load would otherwise stay at the top of the list as late.
    member_ids = {member.id for member in members}
    for order in await list_staff_orders(session, facility.id, now):
        if order.user_id in member_ids and order.status in ACTIVE_ORDER_STATUSES:
            await change_status_as_staff(session, facility.id, order.id, OrderStatus.PICKED_UP, order.pickup_at)
    for member, (minute_offset, status) in zip(members, STAFF_ORDERS, strict=False):
        await create_demo_order(session, facility.id, member.id, now + timedelta(minutes=minute_offset), status)


async def create_past_order(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await create_demo_order(
        session, derive_demo_id("Hinata Bento"), user_id, now - timedelta(days=4), OrderStatus.PICKED_UP
    )
