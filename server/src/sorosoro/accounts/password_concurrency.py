"""Limits how many requests hash a password at once."""

from collections.abc import AsyncIterator

from anyio import CapacityLimiter
from fastapi import Depends

from sorosoro.core.errors import DomainError, ErrorCode

MAX_WAITING_REQUEST_COUNT = 64


# Two at a time per worker leave processor time and database connections for other requests.
password_request_limiter = CapacityLimiter(2)


async def limit_password_concurrency() -> AsyncIterator[None]:
    """A request waits here before it takes a database connection."""
    if password_request_limiter.statistics().tasks_waiting >= MAX_WAITING_REQUEST_COUNT:
        raise DomainError(ErrorCode.SERVICE_UNAVAILABLE, f"{MAX_WAITING_REQUEST_COUNT} password requests are waiting")
    async with password_request_limiter:
        yield


LIMIT_PASSWORD_CONCURRENCY = Depends(limit_password_concurrency, scope="function")
