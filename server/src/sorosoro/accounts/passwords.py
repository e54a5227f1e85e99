"""Password hashing. bcrypt runs in a thread, so that it does not block the event loop."""

from collections.abc import AsyncIterator

from anyio import CapacityLimiter, to_thread
from fastapi import Depends
from passlib.context import CryptContext

from sorosoro.core.errors import DomainError, ErrorCode

MAX_PASSWORD_BYTES = 72
MAX_WAITING_REQUEST_COUNT = 64

password_context = CryptContext(schemes=["bcrypt"])
# Two at a time per worker leave processor time and database connections for other requests.
password_request_limiter = CapacityLimiter(2)


async def limit_password_concurrency() -> AsyncIterator[None]:
    """A request waits here before it takes a database connection."""
    if password_request_limiter.statistics().tasks_waiting >= MAX_WAITING_REQUEST_COUNT:
        raise DomainError(ErrorCode.SERVICE_UNAVAILABLE, f"{MAX_WAITING_REQUEST_COUNT} password requests are waiting")
    async with password_request_limiter:
        yield


LIMIT_PASSWORD_CONCURRENCY = Depends(limit_password_concurrency, scope="function")


def is_hashable_password(password: str) -> bool:
    return len(password.encode()) <= MAX_PASSWORD_BYTES and "\0" not in password


async def hash_password(password: str) -> str:
    password_hash: str = await to_thread.run_sync(password_context.hash, password)
    return password_hash


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None, take as long as a real check, so that timing does not reveal a missing account."""
    if not is_hashable_password(password):
        return False
    return bool(await to_thread.run_sync(password_context.verify, password, password_hash))
