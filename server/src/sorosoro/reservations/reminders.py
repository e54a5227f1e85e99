from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.locking import lock_rows
from sorosoro.notifications.models import NotificationKind
from sorosoro.notifications.outbox import enqueue_notifications
from sorosoro.reservations.models import Reservation, ReservationStatus

REMINDER_LEAD_TIMES = (timedelta(hours=24), timedelta(hours=2))
REMINDER_BATCH_SIZE = 50


def schedule_next_reminder(reservation: Reservation, now: datetime) -> None:
    """Call this after each change of status or start."""
    reminder_times = (reservation.starts_at - lead_time for lead_time in REMINDER_LEAD_TIMES)
    next_time = next((reminder_time for reminder_time in reminder_times if reminder_time > now), None)
    has_recipient = reservation.status is ReservationStatus.CONFIRMED and reservation.user_id is not None
    reservation.reminder_due_at = next_time if has_recipient else None


async def enqueue_reminder_batch(session: AsyncSession, now: datetime) -> int:
    statement = select(Reservation).where(col(Reservation.reminder_due_at) <= now).limit(REMINDER_BATCH_SIZE)
    reservations = (await session.exec(lock_rows(statement, Reservation, skip_locked=True))).all()
    for reservation in reservations:
        if reservation.starts_at > now:
            deduplication_key = f"reminder {reservation.starts_at} {reservation.reminder_due_at}"
            await enqueue_notifications(
                session, reservation, [NotificationKind.RESERVATION_REMINDER], now, deduplication_key
            )
        schedule_next_reminder(reservation, now)
    return len(reservations)
