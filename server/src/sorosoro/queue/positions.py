"""The order of a queue: by (ticket_date, number), counting waiting and called tickets."""

from sqlalchemy import func, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from sorosoro.facilities.models import Facility
from sorosoro.queue.models import QueueTicket

EarlierTicket = aliased(QueueTicket)

IS_ACTIVE_TICKET = col(QueueTicket.finished_at).is_(None)
QUEUE_ORDER = (col(QueueTicket.ticket_date), col(QueueTicket.number))

# A column for statements that select from QueueTicket. It is 0 for a finished ticket.
PEOPLE_AHEAD = (
    select(func.count())
    .where(
        IS_ACTIVE_TICKET, EarlierTicket.facility_id == QueueTicket.facility_id, col(EarlierTicket.finished_at).is_(None)
    )
    .where(tuple_(col(EarlierTicket.ticket_date), col(EarlierTicket.number)) < tuple_(*QUEUE_ORDER))
    .scalar_subquery()
)

# A column for statements that select from Facility.
ACTIVE_TICKET_COUNT = (
    select(func.count()).where(QueueTicket.facility_id == Facility.id, IS_ACTIVE_TICKET).scalar_subquery()
)
