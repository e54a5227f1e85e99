from datetime import datetime, timedelta

from sorosoro.queue.models import QueueTicket, TicketStatus

APPROACHING_PEOPLE_AHEAD = 3
ARRIVAL_PERIOD = timedelta(minutes=15)

TICKET_TRANSITIONS: dict[TicketStatus, set[TicketStatus]] = {
    TicketStatus.WAITING: {TicketStatus.CALLED, TicketStatus.SEATED, TicketStatus.CANCELLED},
    TicketStatus.CALLED: {TicketStatus.SEATED, TicketStatus.CANCELLED, TicketStatus.NO_SHOW},
    TicketStatus.NO_SHOW: {TicketStatus.SEATED},
    TicketStatus.SEATED: set(),
    TicketStatus.CANCELLED: set(),
}


def estimate_wait_minutes(avg_service_minutes: int, people_ahead: int) -> int:
    return people_ahead * avg_service_minutes


def get_arrival_deadline(ticket: QueueTicket) -> datetime | None:
    """Return the time from which staff can mark a called ticket no_show."""
    return ticket.called_at + ARRIVAL_PERIOD if ticket.called_at else None


def estimate_approaching_time(ticket: QueueTicket, people_ahead: int, now: datetime) -> datetime | None:
    if ticket.status is not TicketStatus.WAITING or people_ahead <= APPROACHING_PEOPLE_AHEAD:
        return None
    wait_minutes = estimate_wait_minutes(ticket.facility.avg_service_minutes, people_ahead - APPROACHING_PEOPLE_AHEAD)
    return now + timedelta(minutes=wait_minutes)
