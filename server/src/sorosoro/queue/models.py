from datetime import date, datetime
from enum import StrEnum, auto
from typing import ClassVar

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field, Relationship

from sorosoro.core.database import build_enum_type
from sorosoro.core.visit_kind import VisitKind
from sorosoro.facilities.models import Facility
from sorosoro.visits.models import Visit, build_idempotency_index

ACTIVE_TICKET_SQL = text("finished_at IS NULL")


class TicketStatus(StrEnum):
    WAITING = auto()
    CALLED = auto()
    SEATED = auto()
    CANCELLED = auto()
    NO_SHOW = auto()


class QueueTicket(Visit, table=True):
    __tablename__ = "queue_tickets"
    __table_args__ = (
        build_idempotency_index("queue_tickets"),
        UniqueConstraint("facility_id", "ticket_date", "number", name="uq_queue_tickets_number"),
        Index(
            "uq_queue_tickets_active_member", "user_id", "facility_id", unique=True, postgresql_where=ACTIVE_TICKET_SQL
        ),
        Index("ix_queue_tickets_active", "facility_id", "ticket_date", "number", postgresql_where=ACTIVE_TICKET_SQL),
        CheckConstraint(
            "(finished_at IS NULL) = (status IN ('waiting', 'called'))", name="ck_queue_tickets_finished_at"
        ),
        CheckConstraint("party_size BETWEEN 1 AND 20", name="ck_queue_tickets_party_size"),
    )
    kind: ClassVar[VisitKind] = VisitKind.TICKET

    ticket_date: date
    number: int
    party_size: int
    status: TicketStatus = Field(default=TicketStatus.WAITING, sa_type=build_enum_type(TicketStatus))
    is_walk_in: bool = False
    contact_name: str | None = None
    # The ticket was cancelled by the expiry job.
    is_expired: bool = False
    approaching_at: datetime | None = None
    called_at: datetime | None = None
    finished_at: datetime | None = None

    facility: Facility = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})

    @property
    def is_active(self) -> bool:
        return self.finished_at is None

    @property
    def is_fulfilled(self) -> bool:
        return self.status is TicketStatus.SEATED
