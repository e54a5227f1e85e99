from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.schemas import ItemList
from sorosoro.takeout import service, staff_queries
from sorosoro.takeout.schemas import STATUS_BY_ACTION, OrderAction, StaffOrderRead

router = APIRouter(prefix="/staff/orders", tags=["staff orders"])


@router.get("")
async def list_staff_orders(staff: CurrentStaff, session: Session, now: Now) -> ItemList[StaffOrderRead]:
    return ItemList(items=await staff_queries.list_staff_orders(session, staff.facility_id, now))


@router.post("/{order_id}/{action}")
async def apply_order_action(
    order_id: UUID, action: OrderAction, staff: CurrentStaff, session: Session, now: Now
) -> StaffOrderRead:
    order = await service.change_status_as_staff(session, staff.facility_id, order_id, STATUS_BY_ACTION[action], now)
    return (await staff_queries.load_staff_order_reads(session, [order]))[0]
