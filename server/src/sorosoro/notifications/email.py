"""Sends the outbox's email, outside any request and without holding a database connection while it waits."""

import asyncio
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.emails import build_email
from sorosoro.accounts.models import Profile
from sorosoro.core.dependencies import AppContext
from sorosoro.core.locking import lock_rows
from sorosoro.core.mail import EmailMessage, try_send_message
from sorosoro.notifications.models import Notification

EMAIL_BATCH_SIZE = 10
# The delay doubles after each attempt, so the last one is about 8.5 hours after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 10


async def claim_due_emails(session: AsyncSession, now: datetime) -> dict[UUID, EmailMessage]:
    """Schedule each email's retry before it is sent, so that it also survives a worker that dies while sending."""
    statement = (
        select(Notification, Profile)
        .join(Profile)
        .where(col(Notification.email_due_at) <= now)
        .order_by(col(Notification.email_due_at))
        .limit(EMAIL_BATCH_SIZE)
    )
    message_by_id = {}
    for notification, profile in await session.exec(lock_rows(statement, Notification, skip_locked=True)):
        retry_delay = FIRST_RETRY_DELAY * 2**notification.email_attempt_count
        notification.email_attempt_count += 1
        notification.email_due_at = now + retry_delay if notification.email_attempt_count < MAX_ATTEMPT_COUNT else None
        message_by_id[notification.id] = build_email(profile, notification.title, notification.body)
    return message_by_id


async def deliver_email(context: AppContext, notification_id: UUID, message: EmailMessage) -> None:
    if await try_send_message(context.mailer, message, log_label=f"notification_id={notification_id}"):
        async with context.session_factory.begin() as session:
            await session.exec(update(Notification).filter_by(id=notification_id).values(email_due_at=None))


async def send_due_emails(context: AppContext) -> None:
    while True:
        async with context.session_factory.begin() as session:
            message_by_id = await claim_due_emails(session, context.clock())
        if not message_by_id:
            return
        await asyncio.gather(*(deliver_email(context, *item) for item in message_by_id.items()))
