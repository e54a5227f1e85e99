"""Makes a repeated create request return the visit that the first request created."""

from typing import Annotated, TypeVar
from uuid import UUID, uuid5

from fastapi import Header
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.visits.models import Visit

VisitT = TypeVar("VisitT", bound=Visit)

IdempotencyHeader = Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)]


def derive_idempotency_key(caller_id: UUID, header_value: str | None) -> UUID | None:
    """Scope header_value to caller_id, so that two callers can send the same value."""
    return uuid5(caller_id, header_value) if header_value else None


async def find_repeated_visit(
    session: AsyncSession, model: type[VisitT], idempotency_key: UUID | None
) -> VisitT | None:
    """The caller's profile must be locked, so that a concurrent first request has committed or rolled back."""
    if idempotency_key is None:
        return None
    return (await session.exec(select(model).where(model.idempotency_key == idempotency_key))).first()
