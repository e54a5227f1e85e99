"""A member's visits of every kind as one list: upcoming ones soonest first, then past ones latest first."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    case,
    literal,
    or_,
    union_all,
)
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.pagination import build_epoch_seconds, fetch_page, paginate_statement
from sorosoro.core.statements import IDS, USER_ID
from sorosoro.core.visit_kind import VisitKind
from sorosoro.history.schemas import HistoryItem, HistoryPage, HistoryParameters
from sorosoro.queue.models import QueueTicket
from sorosoro.queue.positions import IS_ACTIVE_TICKET
from sorosoro.queue.queries import SELECT_TICKETS_WITH_POSITION
from sorosoro.queue.schemas import build_ticket_read
from sorosoro.reservations.models import Reservation
from sorosoro.reservations.rules import IS_UPCOMING_RESERVATION
from sorosoro.reservations.schemas import build_reservation_read
from sorosoro.takeout.models import TakeoutOrder
from sorosoro.takeout.rules import IS_UPCOMING_ORDER
from sorosoro.takeout.schemas import build_order_read
from sorosoro.visits.lookup import load_visit_facility
from sorosoro.visits.models import Visit

# Exceeds twice any epoch time in use, so that every upcoming sort key is below every past one.
UPCOMING_SORT_OFFSET = 2**33


def select_timeline_rows(
    model: type[Visit],
    occurs_at: SQLColumnExpression[datetime],
    is_upcoming: ColumnElement[bool],
) -> Select[UUID, str, bool, float]:
    epoch_seconds = build_epoch_seconds(occurs_at)
    sort_key = case((is_upcoming, epoch_seconds - UPCOMING_SORT_OFFSET), else_=-epoch_seconds)
    return select(
        col(model.id),
        literal(model.kind.value).label("kind"),
        is_upcoming.label("is_upcoming"),
        sort_key.label("sort_key"),
    ).where(col(model.user_id) == USER_ID)


TIMELINE = union_all(
    select_timeline_rows(QueueTicket, col(QueueTicket.created_at), IS_ACTIVE_TICKET),
    select_timeline_rows(TakeoutOrder, col(TakeoutOrder.pickup_at), IS_UPCOMING_ORDER),
    select_timeline_rows(Reservation, col(Reservation.starts_at), IS_UPCOMING_RESERVATION),
).subquery()
SELECT_TIMELINE_PAGE = paginate_statement(
    select(TIMELINE.c.kind, TIMELINE.c.sort_key, TIMELINE.c.id)
    .where(TIMELINE.c.kind == any_(bindparam("kinds", type_=ARRAY(Text))))
    .where(or_(TIMELINE.c.is_upcoming, ~bindparam("upcoming_only", type_=Boolean)))
)
SELECT_TICKETS = SELECT_TICKETS_WITH_POSITION.where(col(QueueTicket.id) == any_(IDS))
SELECT_ORDERS = (
    select(TakeoutOrder).where(col(TakeoutOrder.id) == any_(IDS)).options(load_visit_facility(TakeoutOrder.facility))
)
SELECT_RESERVATIONS = (
    select(Reservation).where(col(Reservation.id) == any_(IDS)).options(load_visit_facility(Reservation.facility))
)


async def load_items(
    session: AsyncSession, kind: VisitKind, visit_ids: list[UUID], now: datetime
) -> Sequence[HistoryItem]:
    if kind is VisitKind.TICKET:
        rows = await session.exec(SELECT_TICKETS, params={"ids": visit_ids})
        return [build_ticket_read(ticket, people_ahead, now) for ticket, people_ahead in rows]
    if kind is VisitKind.ORDER:
        orders = await session.exec(SELECT_ORDERS, params={"ids": visit_ids})
        return [build_order_read(order, now) for order in orders]
    reservations = await session.exec(SELECT_RESERVATIONS, params={"ids": visit_ids})
    return [build_reservation_read(reservation, now) for reservation in reservations]


async def list_history(
    session: AsyncSession, user_id: UUID, parameters: HistoryParameters, now: datetime
) -> HistoryPage:
    kinds = [parameters.kind] if parameters.kind else list(VisitKind)
    filters = {"user_id": user_id, "kinds": [kind.value for kind in kinds], "upcoming_only": parameters.upcoming_only}
    rows, next_cursor = await fetch_page(
        session, SELECT_TIMELINE_PAGE, parameters.cursor, parameters.limit, now=now, **filters
    )

    item_by_id: dict[UUID, HistoryItem] = {}
    for kind in kinds:
        if visit_ids := [row.id for row in rows if row.kind == kind]:
            item_by_id |= {item.id: item for item in await load_items(session, kind, visit_ids, now)}
    return HistoryPage(items=[item_by_id[row.id] for row in rows], next_cursor=next_cursor)
