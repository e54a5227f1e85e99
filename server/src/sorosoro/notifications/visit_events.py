"""Publishes what happened to a visit: a live event, and notifications."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.events.publishing import publish_message
from sorosoro.events.schemas import ChangeMessage
from sorosoro.notifications.models import NotificationKind
from sorosoro.notifications.outbox import discard_unsent_notifications, enqueue_notifications
from sorosoro.visits.models import Visit


async def publish_new_visit(
    session: AsyncSession, visit: Visit, kinds: Sequence[NotificationKind], now: datetime
) -> None:
    """Send a live event to the visit's member and staff, and a notification of each of kinds."""
    publish_message(session, ChangeMessage(visit_kind=visit.kind), [visit.user_id, visit.facility_id])
    if kinds:
        await enqueue_notifications(session, visit, kinds, now)


async def publish_visit_change(
    session: AsyncSession, visit: Visit, kinds: Sequence[NotificationKind], now: datetime
) -> None:
    """Like publish_new_visit, after discarding the unsent notifications that the change makes obsolete."""
    await discard_unsent_notifications(session, visit)
    await publish_new_visit(session, visit, kinds, now)
