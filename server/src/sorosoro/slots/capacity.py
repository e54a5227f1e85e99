"""The only code that changes Slot.booked."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.locking import lock_rows
from sorosoro.slots.models import Slot


def validate_slot_open(slot: Slot, now: datetime) -> None:
    if slot.closed_by or slot.starts_at <= now:
        raise DomainError(ErrorCode.SLOT_UNAVAILABLE, f"slot_id={slot.id} is closed or has started")


async def hold_slot_capacity(session: AsyncSession, slot_id: UUID, party_size: int) -> None:
    """Add party_size to booked with one conditional UPDATE, which decides every race for the slot."""
    result = await session.exec(
        update(Slot)
        .where(col(Slot.id) == slot_id, col(Slot.closed_by).is_(None))
        .where(col(Slot.booked) + party_size <= Slot.capacity)
        .values(booked=Slot.booked + party_size)
        .execution_options(synchronize_session=False)
    )
    if result.rowcount == 0:
        raise DomainError(
            ErrorCode.SLOT_FULL, f"party_size={party_size} exceeds the remaining capacity of slot_id={slot_id}"
        )


async def release_slot_capacity(session: AsyncSession, slot_id: UUID, party_size: int) -> None:
    await session.exec(
        update(Slot)
        .where(col(Slot.id) == slot_id)
        .values(booked=Slot.booked - party_size)
        .execution_options(synchronize_session=False)
    )


async def lock_slots(session: AsyncSession, slot_ids: Collection[UUID]) -> dict[UUID, Slot]:
    """Lock in ascending id order, which prevents a deadlock between transactions that change several slots."""
    statement = select(Slot).where(col(Slot.id).in_(slot_ids)).order_by(col(Slot.id))
    return {slot.id: slot for slot in await session.exec(lock_rows(statement, Slot))}
