"""Periodic work. Every worker runs it; a job claims its rows with SKIP LOCKED, so none is processed twice."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.dependencies import AppContext
from sorosoro.facilities.closed_periods import refresh_closed_period_batch
from sorosoro.slots.generation import generate_slot_batch

logger = logging.getLogger(__name__)

JOB_INTERVAL_SECONDS = 30

# A job processes one batch in one transaction and returns the batch size, which is 0 when nothing is left.
BatchJob = Callable[[AsyncSession, datetime], Awaitable[int]]

BATCH_JOBS: list[BatchJob] = [refresh_closed_period_batch, generate_slot_batch]


async def drain_job(context: AppContext, job: BatchJob) -> None:
    while True:
        async with context.session_factory.begin() as session:
            if await job(session, context.clock()) == 0:
                return


async def run_jobs_once(context: AppContext) -> None:
    for job in BATCH_JOBS:
        try:
            await drain_job(context, job)
        except Exception:
            logger.exception("Job %s failed and runs again in %d seconds", job.__name__, JOB_INTERVAL_SECONDS)


async def run_jobs_forever(context: AppContext) -> None:
    while True:
        await run_jobs_once(context)
        await asyncio.sleep(JOB_INTERVAL_SECONDS)
