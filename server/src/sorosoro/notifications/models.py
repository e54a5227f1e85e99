from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from sorosoro.core.database import build_enum_type
from sorosoro.core.visit_kind import VisitKind


class NotificationKind(StrEnum):
    """Kinds that start with staff_ go to the facility's staff, and the others to the visit's member."""

    TICKET_APPROACHING = auto()
    TICKET_CALLED = auto()
    TICKET_CANCELLED = auto()
    RESERVATION_RECEIVED = auto()
    RESERVATION_CONFIRMED = auto()
    RESERVATION_RESCHEDULED = auto()
    RESERVATION_CANCELLED = auto()
    RESERVATION_REMINDER = auto()
    ORDER_READY = auto()
    ORDER_CANCELLED = auto()
    STAFF_RESERVATION_CREATED = auto()
    STAFF_RESERVATION_RESCHEDULED = auto()
    STAFF_RESERVATION_CANCELLED = auto()
    STAFF_ORDER_CREATED = auto()
    STAFF_ORDER_CANCELLED = auto()


class PushStatus(StrEnum):
    PENDING = auto()
    # No device acknowledged it in time. It is sent again when one connects.
    FAILED = auto()
    SENT = auto()
    DISCARDED = auto()


UNSENT_PUSH_STATUSES = (PushStatus.PENDING, PushStatus.FAILED)


class Notification(SQLModel, table=True):
    """An outbox row, written in the transaction that causes it."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("visit_id", "deduplication_key", name="uq_notifications_deduplication"),
        Index("ix_notifications_user_id_created_at", "user_id", "created_at"),
        Index("ix_notifications_pending_push", "created_at", postgresql_where=text("push_status = 'pending'")),
        Index("ix_notifications_email_due_at", "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE")
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    visit_kind: VisitKind = Field(sa_type=build_enum_type(VisitKind))
    visit_id: UUID
    deduplication_key: str | None = None
    title: str
    body: str
    push_status: PushStatus = Field(sa_type=build_enum_type(PushStatus))
    # The time of the next attempt. None when there is no email to send.
    email_due_at: datetime | None = None
    email_attempt_count: int = 0
    created_at: datetime = Field(index=True)


class DeviceToken(SQLModel, table=True):
    """A record of the devices that allow push. Delivery does not read it: each socket registers itself."""

    __tablename__ = "device_tokens"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", primary_key=True)
    channel_id: str = Field(primary_key=True, index=True)
    platform: str
