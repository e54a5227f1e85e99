from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import raiseload
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_day_start, get_japan_date
from sorosoro.takeout.models import TakeoutOrder
from sorosoro.takeout.rules import IS_ACTIVE_ORDER
from sorosoro.takeout.schemas import StaffOrderRead
from sorosoro.visits.contacts import load_member_contacts


async def load_staff_order_reads(session: AsyncSession, orders: Sequence[TakeoutOrder]) -> list[StaffOrderRead]:
    contacts = await load_member_contacts(session, orders)
    return [StaffOrderRead.from_row(order, **contacts.get(order.user_id, {})) for order in orders]


async def list_staff_orders(session: AsyncSession, facility_id: UUID, now: datetime) -> list[StaffOrderRead]:
    """List every active order, then the finished ones for today and tomorrow, each by pickup time."""
    orders = await session.exec(
        select(TakeoutOrder)
        .where(TakeoutOrder.facility_id == facility_id)
        .where(IS_ACTIVE_ORDER | (TakeoutOrder.pickup_at >= get_day_start(get_japan_date(now))))
        .order_by(IS_ACTIVE_ORDER.desc(), col(TakeoutOrder.pickup_at), col(TakeoutOrder.created_at))
        .options(raiseload("*"))
    )
    return await load_staff_order_reads(session, orders.all())
