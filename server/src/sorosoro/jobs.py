"""Periodic work. Every worker runs it; a job claims its rows with SKIP LOCKED, so none is processed twice."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import datetime
from functools import partial

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.rate_limits import purge_counter_batch
from sorosoro.core.dependencies import AppContext
from sorosoro.facilities.closed_periods import refresh_closed_period_batch
from sorosoro.notifications.email import send_due_emails
from sorosoro.notifications.outbox import purge_notification_batch
from sorosoro.notifications.push import fail_unacknowledged_push_batch
from sorosoro.queue.expiry import expire_ticket_batch
from sorosoro.reservations.reminders import enqueue_reminder_batch
from sorosoro.slots.generation import generate_slot_batch

logger = logging.getLogger(__name__)

BATCH_JOB_INTERVAL_SECONDS = 30
EMAIL_INTERVAL_SECONDS = 1

# A job processes one batch in one transaction and returns the batch size, which is 0 when nothing is left.
BatchJob = Callable[[AsyncSession, datetime], Awaitable[int]]

BATCH_JOBS: list[BatchJob] = [
    expire_ticket_batch,
    fail_unacknowledged_push_batch,
    generate_slot_batch,
    purge_counter_batch,
    purge_notification_batch,
    refresh_closed_period_batch,
    enqueue_reminder_batch,
]


async def drain_job(context: AppContext, job: BatchJob) -> None:
    while True:
        async with context.session_factory.begin() as session:
            if await job(session, context.clock()) == 0:
                return


async def repeat_forever(job_name: str, run_job: Callable[[], Awaitable[None]], interval_seconds: int) -> None:
    while True:
        try:
            await run_job()
        except Exception:
            logger.exception("Job %s failed and runs again in %d seconds", job_name, interval_seconds)
        await asyncio.sleep(interval_seconds)


async def run_jobs_forever(context: AppContext) -> None:
    await asyncio.gather(
        repeat_forever("send_due_emails", partial(send_due_emails, context), EMAIL_INTERVAL_SECONDS),
        *(
            repeat_forever(job.__name__, partial(drain_job, context, job), BATCH_JOB_INTERVAL_SECONDS)
            for job in BATCH_JOBS
        ),
    )
