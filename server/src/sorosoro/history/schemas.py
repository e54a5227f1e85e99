from sorosoro.core.pagination import PageParameters
from sorosoro.core.schemas import Page
from sorosoro.core.visit_kind import VisitKind
from sorosoro.queue.schemas import TicketRead
from sorosoro.reservations.schemas import ReservationRead
from sorosoro.takeout.schemas import OrderRead

HistoryItem = ReservationRead | TicketRead | OrderRead


class HistoryParameters(PageParameters):
    kind: VisitKind | None = None
    upcoming_only: bool = False


class HistoryPage(Page[HistoryItem]):
    pass
