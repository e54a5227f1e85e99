from datetime import datetime
from enum import StrEnum, auto
from typing import ClassVar

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Relationship
from typing_extensions import TypedDict

from sorosoro.core.database import build_enum_type
from sorosoro.core.short_codes import generate_short_code
from sorosoro.core.visit_kind import VisitKind
from sorosoro.facilities.models import Facility
from sorosoro.visits.models import Visit, build_idempotency_index


class OrderStatus(StrEnum):
    PLACED = auto()
    READY = auto()
    PICKED_UP = auto()
    CANCELLED = auto()


ACTIVE_ORDER_STATUSES = (OrderStatus.PLACED, OrderStatus.READY)


class OrderLine(TypedDict):
    """A menu item as ordered."""

    menu_item_id: str
    qty: int
    name: str
    price_yen: int


class TakeoutOrder(Visit, table=True):
    __tablename__ = "takeout_orders"
    __table_args__ = (
        build_idempotency_index("takeout_orders"),
        Index("ix_takeout_orders_facility_id_pickup_at", "facility_id", "pickup_at"),
        Index("ix_takeout_orders_active", "facility_id", postgresql_where=text("status IN ('placed', 'ready')")),
        CheckConstraint("total_yen >= 0", name="ck_takeout_orders_total_yen"),
    )
    kind: ClassVar[VisitKind] = VisitKind.ORDER

    items: list[OrderLine] = Field(sa_type=JSONB)
    total_yen: int
    pickup_at: datetime
    status: OrderStatus = Field(default=OrderStatus.PLACED, sa_type=build_enum_type(OrderStatus))
    code: str = Field(default_factory=generate_short_code)

    facility: Facility = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})

    @property
    def is_fulfilled(self) -> bool:
        return self.status is OrderStatus.PICKED_UP
