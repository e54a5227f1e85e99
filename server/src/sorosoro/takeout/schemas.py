from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from sorosoro.core.fields import Timestamp
from sorosoro.core.schemas import ResponseModel
from sorosoro.core.visit_kind import VisitKind
from sorosoro.takeout.models import OrderLine, OrderStatus, TakeoutOrder
from sorosoro.takeout.rules import can_member_cancel, is_order_upcoming
from sorosoro.visits.schemas import MemberVisitRead, StaffVisitRead


class OrderAction(StrEnum):
    READY = "ready"
    PICKED_UP = "picked-up"
    CANCEL = "cancel"


class OrderLineCreate(BaseModel):
    menu_item_id: UUID
    qty: int = Field(ge=1, le=20, strict=True)


class OrderCreate(BaseModel):
    facility_id: UUID
    items: list[OrderLineCreate] = Field(min_length=1, max_length=30)
    pickup_at: Timestamp
    expected_total_yen: int = Field(ge=0, strict=True)


class OrderFields(ResponseModel):
    items: list[OrderLine]
    total_yen: int
    pickup_at: datetime
    status: OrderStatus
    code: str


class OrderRead(OrderFields, MemberVisitRead):
    kind: Literal[VisitKind.ORDER] = VisitKind.ORDER


class StaffOrderRead(OrderFields, StaffVisitRead):
    pass


def build_order_read(order: TakeoutOrder, now: datetime) -> OrderRead:
    return OrderRead.from_row(
        order, is_upcoming=is_order_upcoming(order, now), can_cancel=can_member_cancel(order), can_rate=order.can_rate
    )


STATUS_BY_ACTION = {
    OrderAction.READY: OrderStatus.READY,
    OrderAction.PICKED_UP: OrderStatus.PICKED_UP,
    OrderAction.CANCEL: OrderStatus.CANCELLED,
}
