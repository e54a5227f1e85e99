from datetime import datetime, timedelta

from sqlmodel import col

from sorosoro.core.clock import ONE_DAY, get_day_start, get_japan_date
from sorosoro.core.statements import NOW, build_literals
from sorosoro.facilities.hours import is_open_at
from sorosoro.facilities.models import Facility
from sorosoro.takeout.models import ACTIVE_ORDER_STATUSES, OrderStatus, TakeoutOrder

PREPARATION_PERIOD = timedelta(minutes=15)
PICKUP_STEP = timedelta(minutes=15)
# Today and tomorrow.
ORDERING_PERIOD = 2 * ONE_DAY
# An order that nobody finishes leaves the member's upcoming list this long after its pickup time.
LATE_PICKUP_PERIOD = timedelta(hours=12)

ORDER_TRANSITIONS: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.PLACED: {OrderStatus.READY, OrderStatus.PICKED_UP, OrderStatus.CANCELLED},
    OrderStatus.READY: {OrderStatus.PICKED_UP, OrderStatus.CANCELLED},
    OrderStatus.PICKED_UP: set(),
    OrderStatus.CANCELLED: set(),
}

IS_ACTIVE_ORDER = col(TakeoutOrder.status).in_(build_literals(ACTIVE_ORDER_STATUSES))
IS_UPCOMING_ORDER = IS_ACTIVE_ORDER & (col(TakeoutOrder.pickup_at) > NOW - LATE_PICKUP_PERIOD)


def is_valid_pickup_time(facility: Facility, pickup_at: datetime, now: datetime) -> bool:
    is_in_period = now + PREPARATION_PERIOD <= pickup_at < get_day_start(get_japan_date(now)) + ORDERING_PERIOD
    return is_in_period and facility.hours is not None and is_open_at(facility.hours, pickup_at)


def list_pickup_times(facility: Facility, now: datetime) -> list[datetime]:
    day_start = get_day_start(get_japan_date(now))
    step_times = (day_start + PICKUP_STEP * index for index in range(ORDERING_PERIOD // PICKUP_STEP))
    return [pickup_at for pickup_at in step_times if is_valid_pickup_time(facility, pickup_at, now)]


def is_order_upcoming(order: TakeoutOrder, now: datetime) -> bool:
    return order.status in ACTIVE_ORDER_STATUSES and order.pickup_at > now - LATE_PICKUP_PERIOD


def can_member_cancel(order: TakeoutOrder) -> bool:
    return order.status is OrderStatus.PLACED
