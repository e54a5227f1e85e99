"""The Idempotency-Key header, with which a repeated create request returns the result of the first."""

from typing import Annotated
from uuid import UUID, uuid5

from fastapi import Header

IdempotencyHeader = Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)]


def derive_idempotency_key(caller_id: UUID, header_value: str | None) -> UUID | None:
    """Scope header_value to caller_id, so that two callers can send the same value."""
    return uuid5(caller_id, header_value) if header_value else None
