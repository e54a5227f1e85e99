"""The only code that changes Slot.booked."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, Integer, bindparam, func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.locking import lock_rows
from sorosoro.core.statements import execute_statement
from sorosoro.slots.models import Slot

PARTY_SIZE: BindParameter[int] = bindparam("party_size", type_=Integer())
HAS_CAPACITY_FOR_PARTY = col(Slot.booked) + PARTY_SIZE <= Slot.capacity

UPDATE_SLOT = update(Slot).where(col(Slot.id) == bindparam("slot_id"))
HOLD_CAPACITY = UPDATE_SLOT.where(col(Slot.closed_by).is_(None), HAS_CAPACITY_FOR_PARTY).values(
    booked=Slot.booked + PARTY_SIZE
)
RELEASE_CAPACITY = UPDATE_SLOT.values(
    booked=Slot.booked - PARTY_SIZE,
    capacity=func.greatest(func.coalesce(Slot.target_capacity, Slot.capacity), Slot.booked - PARTY_SIZE),
)


class SlotFullError(DomainError):
    def __init__(self, slot_id: UUID, party_size: int) -> None:
        super().__init__(
            ErrorCode.SLOT_FULL, f"party_size={party_size} exceeds the remaining capacity of slot_id={slot_id}"
        )


def validate_slot_open(slot: Slot, now: datetime) -> None:
    if slot.closed_by or slot.starts_at <= now:
        raise DomainError(ErrorCode.SLOT_UNAVAILABLE, f"slot_id={slot.id} is closed or has started")


async def hold_slot_capacity(session: AsyncSession, slot_id: UUID, party_size: int) -> None:
    """Add party_size to booked with one conditional UPDATE, which decides every race for the slot."""
    result = await execute_statement(session, HOLD_CAPACITY, slot_id=slot_id, party_size=party_size)
    if result.rowcount == 0:
        raise SlotFullError(slot_id, party_size)


async def release_slot_capacity(session: AsyncSession, slot_id: UUID, party_size: int) -> None:
    await execute_statement(session, RELEASE_CAPACITY, slot_id=slot_id, party_size=party_size)


async def lock_slots(session: AsyncSession, slot_ids: Collection[UUID]) -> dict[UUID, Slot]:
    """Lock in ascending id order, which prevents a deadlock between transactions that change several slots."""
    statement = select(Slot).where(col(Slot.id).in_(slot_ids)).order_by(col(Slot.id))
    return {slot.id: slot for slot in await session.exec(lock_rows(statement, Slot))}
