"""A member's visits of every kind as one list: upcoming ones soonest first, then past ones latest first."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Subquery, case, literal, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.pagination import build_epoch_seconds, fetch_page
from sorosoro.history.schemas import HistoryItem, HistoryPage, HistoryParameters
from sorosoro.queue.models import QueueTicket
from sorosoro.queue.positions import IS_ACTIVE_TICKET, PEOPLE_AHEAD
from sorosoro.queue.schemas import build_ticket_read
from sorosoro.reservations.models import Reservation
from sorosoro.reservations.rules import build_upcoming_reservation_condition
from sorosoro.reservations.schemas import build_reservation_read
from sorosoro.takeout.models import TakeoutOrder
from sorosoro.takeout.rules import build_upcoming_order_condition
from sorosoro.takeout.schemas import build_order_read
from sorosoro.visits.models import Visit, VisitKind

# Exceeds twice any epoch time in use, so that every upcoming sort key is below every past one.
UPCOMING_SORT_OFFSET = 2**33


def select_timeline_rows(
    model: type[Visit],
    occurs_at: SQLColumnExpression[datetime],
    is_upcoming: ColumnElement[bool],
    user_id: UUID,
) -> Select[UUID, str, bool, float]:
    epoch_seconds = build_epoch_seconds(occurs_at)
    sort_key = case((is_upcoming, epoch_seconds - UPCOMING_SORT_OFFSET), else_=-epoch_seconds)
    return select(
        col(model.id),
        literal(model.kind.value).label("kind"),
        is_upcoming.label("is_upcoming"),
        sort_key.label("sort_key"),
    ).where(model.user_id == user_id)


def build_timeline(user_id: UUID, now: datetime) -> Subquery:
    is_reservation_upcoming = build_upcoming_reservation_condition(now)
    return union_all(
        select_timeline_rows(QueueTicket, col(QueueTicket.created_at), IS_ACTIVE_TICKET, user_id),
        select_timeline_rows(TakeoutOrder, col(TakeoutOrder.pickup_at), build_upcoming_order_condition(now), user_id),
        select_timeline_rows(Reservation, col(Reservation.starts_at), is_reservation_upcoming, user_id),
    ).subquery()


async def load_items(
    session: AsyncSession, kind: VisitKind, visit_ids: list[UUID], now: datetime
) -> Sequence[HistoryItem]:
    if kind is VisitKind.TICKET:
        rows = await session.exec(select(QueueTicket, PEOPLE_AHEAD).where(col(QueueTicket.id).in_(visit_ids)))
        return [build_ticket_read(ticket, people_ahead, now) for ticket, people_ahead in rows]
    if kind is VisitKind.ORDER:
        orders = await session.exec(select(TakeoutOrder).where(col(TakeoutOrder.id).in_(visit_ids)))
        return [build_order_read(order, now) for order in orders]
    reservations = await session.exec(select(Reservation).where(col(Reservation.id).in_(visit_ids)))
    return [build_reservation_read(reservation, now) for reservation in reservations]


async def list_history(
    session: AsyncSession, user_id: UUID, parameters: HistoryParameters, now: datetime
) -> HistoryPage:
    timeline = build_timeline(user_id, now).c
    statement = select(timeline.kind, timeline.sort_key, timeline.id)
    if parameters.kind:
        statement = statement.where(timeline.kind == parameters.kind.value)
    if parameters.upcoming_only:
        statement = statement.where(timeline.is_upcoming)
    kind_by_id, next_cursor = await fetch_page(session, statement, parameters.cursor, parameters.limit)

    item_by_id: dict[UUID, HistoryItem] = {}
    for kind in VisitKind:
        if visit_ids := [visit_id for visit_id, visit_kind in kind_by_id.items() if visit_kind == kind]:
            item_by_id |= {item.id: item for item in await load_items(session, kind, visit_ids, now)}
    return HistoryPage(items=[item_by_id[visit_id] for visit_id in kind_by_id], next_cursor=next_cursor)
