"""Password hashing. bcrypt runs in a thread, so that it does not block the event loop."""

from anyio import to_thread
from passlib.context import CryptContext

MAX_PASSWORD_BYTES = 72

password_context = CryptContext(schemes=["bcrypt"])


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
