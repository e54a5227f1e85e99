"""Device tokens, and the delivery state of pushes. A push is sent only once a device acknowledges it."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.locking import lock_rows
from sorosoro.events.schemas import NotificationMessage, RegisterDeviceMessage
from sorosoro.notifications.models import UNSENT_PUSH_STATUSES, DeviceToken, Notification, NotificationKind, PushStatus

logger = logging.getLogger(__name__)

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=30)
FAILURE_BATCH_SIZE = 200
# A device that registers receives at most this many unsent notifications, the latest ones.
MAX_RESEND_COUNT = 20
# An older reminder is for a reservation that has started.
REMINDER_LIFETIME = timedelta(hours=24)


async def remove_device(session: AsyncSession, user_id: UUID, channel_id: str) -> None:
    await session.exec(delete(DeviceToken).filter_by(user_id=user_id, channel_id=channel_id))


async def register_device(session: AsyncSession, user_id: UUID, message: RegisterDeviceMessage) -> None:
    values = {"user_id": user_id, "channel_id": message.channel_id, "platform": message.platform}
    await session.exec(insert(DeviceToken).values(values).on_conflict_do_nothing())


async def list_unsent_pushes(session: AsyncSession, user_id: UUID, now: datetime) -> list[NotificationMessage]:
    """Return the oldest first."""
    latest_notifications = await session.exec(
        select(Notification)
        .where(Notification.user_id == user_id, col(Notification.push_status).in_(UNSENT_PUSH_STATUSES))
        .where(
            (col(Notification.kind) != NotificationKind.RESERVATION_REMINDER)
            | (Notification.created_at > now - REMINDER_LIFETIME)
        )
        .order_by(col(Notification.created_at).desc())
        .limit(MAX_RESEND_COUNT)
    )
    return [NotificationMessage.from_row(notification) for notification in reversed(latest_notifications.all())]


async def acknowledge_push(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    await session.exec(
        update(Notification).filter_by(id=notification_id, user_id=user_id).values(push_status=PushStatus.SENT)
    )


async def fail_unacknowledged_push_batch(session: AsyncSession, now: datetime) -> int:
    statement = select(Notification.id).where(
        Notification.push_status == PushStatus.PENDING, Notification.created_at <= now - ACKNOWLEDGEMENT_TIMEOUT
    )
    overdue_ids = lock_rows(statement.limit(FAILURE_BATCH_SIZE), Notification, skip_locked=True)
    result = await session.exec(
        update(Notification)
        .where(col(Notification.id).in_(overdue_ids))
        .values(push_status=PushStatus.FAILED)
        .returning(col(Notification.id))
    )
    failed_ids = result.scalars().all()
    for notification_id in failed_ids:
        logger.warning("Push failed: no device acknowledged notification_id=%s", notification_id)
    return len(failed_ids)
