"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold across workers and machines."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import NAMESPACE_URL, UUID, uuid5

from fastapi import Depends, Request
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import RateLimitCounter
from sorosoro.core.dependencies import Now, get_app_context
from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.locking import lock_rows


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def derive_counter_id(self, subject: str) -> UUID:
        """A digest, so that the table holds no email or client address."""
        return uuid5(NAMESPACE_URL, f"{self.name}/{subject}")


AUTH_REQUEST_LIMIT = RateLimit("/auth requests", 120, timedelta(minutes=1))
FAILED_SIGN_IN_LIMIT = RateLimit("failed sign-ins", 10, timedelta(minutes=15))


async def count_attempt(session: AsyncSession, limit: RateLimit, subject: str, now: datetime) -> None:
    """Raise rate_limited beyond the limit. The counter stays locked until the transaction ends."""
    has_expired = col(RateLimitCounter.expires_at) <= now
    result = await session.exec(
        insert(RateLimitCounter)
        .values(id=limit.derive_counter_id(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["id"],
            set_={
                "attempt_count": case((has_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((has_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(col(RateLimitCounter.attempt_count))
    )
    if result.scalar_one() > limit.max_count:
        raise DomainError(ErrorCode.RATE_LIMITED, f"More than {limit.max_count} {limit.name} in {limit.window}")


async def reset_counter(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.exec(delete(RateLimitCounter).filter_by(id=limit.derive_counter_id(subject)))


async def purge_counter_batch(session: AsyncSession, now: datetime) -> int:
    expired_ids = lock_rows(
        select(RateLimitCounter.id).where(RateLimitCounter.expires_at <= now), RateLimitCounter, skip_locked=True
    )
    return (await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.id).in_(expired_ids)))).rowcount


async def get_client_address(request: Request) -> str:
    """uvicorn takes it from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def limit_auth_requests(request: Request, client_address: ClientAddress, now: Now) -> None:
    # A transaction of its own, so that a refused request stays counted.
    async with get_app_context(request).session_factory.begin() as session:
        await count_attempt(session, AUTH_REQUEST_LIMIT, client_address, now)


LIMIT_AUTH_REQUESTS = Depends(limit_auth_requests)
