from datetime import datetime
from enum import StrEnum, auto
from typing import ClassVar
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, Relationship

from sorosoro.core.database import build_enum_type
from sorosoro.core.short_codes import generate_short_code
from sorosoro.core.visit_kind import VisitKind
from sorosoro.facilities.models import Facility
from sorosoro.visits.models import Visit, build_idempotency_index


class ReservationStatus(StrEnum):
    PENDING = auto()
    CONFIRMED = auto()
    CANCELLED = auto()
    COMPLETED = auto()
    NO_SHOW = auto()


ACTIVE_RESERVATION_STATUSES = (ReservationStatus.PENDING, ReservationStatus.CONFIRMED)


class Reservation(Visit, table=True):
    __tablename__ = "reservations"
    __table_args__ = (
        build_idempotency_index("reservations"),
        Index(
            "uq_reservations_active_user_id_slot_id",
            "user_id",
            "slot_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'confirmed')"),
        ),
        Index("ix_reservations_facility_id_starts_at_status", "facility_id", "starts_at", "status"),
        Index(
            "ix_reservations_reminder_due_at", "reminder_due_at", postgresql_where=text("reminder_due_at IS NOT NULL")
        ),
        CheckConstraint("party_size BETWEEN 1 AND 20", name="ck_reservations_party_size"),
    )

    kind: ClassVar[VisitKind] = VisitKind.RESERVATION

    slot_id: UUID = Field(foreign_key="slots.id", index=True)
    # A copy of the slot's start, which never changes.
    starts_at: datetime
    party_size: int
    status: ReservationStatus = Field(sa_type=build_enum_type(ReservationStatus))
    code: str = Field(default_factory=generate_short_code)
    # The menu item as reserved. There is no foreign key, because staff may delete the item.
    menu_item_id: UUID | None = None
    menu_item_name: str | None = None
    # Set on phone reservations only.
    contact_name: str | None = None
    contact_phone: str | None = None
    reminder_due_at: datetime | None = None

    facility: Facility = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})

    @property
    def is_fulfilled(self) -> bool:
        return self.status is ReservationStatus.COMPLETED
