"""Writes and discards outbox rows."""

import json
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import case, text
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Language, Role
from sorosoro.core.locking import lock_rows
from sorosoro.core.statements import execute_statement
from sorosoro.events.publishing import publish_message
from sorosoro.events.schemas import NotificationMessage
from sorosoro.notifications.models import UNSENT_PUSH_STATUSES, Notification, NotificationKind, PushStatus
from sorosoro.notifications.texts import render_notification
from sorosoro.visits.models import Visit

RETENTION_PERIOD = timedelta(days=7)
PURGE_BATCH_SIZE = 1000

# Picks the recipients, their language and their notification settings in the statement that inserts the rows.
# FOR KEY SHARE skips a recipient whose account is being deleted, which would otherwise break the foreign key.
INSERT_NOTIFICATIONS_STATEMENT = text("""
    INSERT INTO notifications (id, user_id, kind, visit_kind, visit_id, deduplication_key, title, body,
                               push_status, email_due_at, email_attempt_count, created_at)
    SELECT gen_random_uuid(), profiles.id, kind, CAST(:visit_kind AS text), :visit_id, :deduplication_key, title, body,
           'pending', CASE WHEN is_email_verified THEN :now END, 0, :now
    FROM profiles
    JOIN json_to_recordset(CAST(:drafts AS json)) AS drafts (role text, language text, kind text, title text, body text)
         USING (role, language)
    WHERE (profiles.id = :user_id OR profiles.facility_id = :facility_id)
      AND CASE WHEN CAST(:visit_kind AS text) = 'ticket' THEN notify_queue ELSE notify_reservation END
    FOR KEY SHARE OF profiles
    ON CONFLICT DO NOTHING
    RETURNING id, user_id, kind, visit_kind, visit_id, title, body
""")


def get_recipient_role(kind: NotificationKind) -> Role:
    return Role.STAFF if kind.startswith("staff_") else Role.MEMBER


async def enqueue_notifications(
    session: AsyncSession,
    visit: Visit,
    kinds: Sequence[NotificationKind],
    now: datetime,
    deduplication_key: str | None = None,
) -> None:
    """A visit has at most one notification with each deduplication_key."""
    drafts = [
        {
            "role": get_recipient_role(kind),
            "language": language,
            "kind": kind,
            **render_notification(kind, visit, language),
        }
        for kind in kinds
        for language in Language
    ]
    parameters = {
        "drafts": json.dumps(drafts),
        "visit_kind": visit.kind.value,
        "visit_id": visit.id,
        "user_id": visit.user_id,
        "facility_id": visit.facility_id,
        "deduplication_key": deduplication_key,
        "now": now,
    }
    for row in await execute_statement(session, INSERT_NOTIFICATIONS_STATEMENT, **parameters):
        publish_message(session, NotificationMessage.model_validate(row), [row.user_id])


async def discard_unsent_notifications(session: AsyncSession, visit: Visit) -> None:
    is_unsent = col(Notification.push_status).in_(UNSENT_PUSH_STATUSES)
    await session.exec(
        update(Notification)
        .where(col(Notification.visit_id) == visit.id)
        .values(
            email_due_at=None, push_status=case((is_unsent, PushStatus.DISCARDED.value), else_=Notification.push_status)
        )
        .execution_options(synchronize_session=False)
    )


async def purge_notification_batch(session: AsyncSession, now: datetime) -> int:
    statement = select(Notification.id).where(Notification.created_at < now - RETENTION_PERIOD).limit(PURGE_BATCH_SIZE)
    expired_ids = lock_rows(statement, Notification, skip_locked=True)
    return (await session.exec(delete(Notification).where(col(Notification.id).in_(expired_ids)))).rowcount
