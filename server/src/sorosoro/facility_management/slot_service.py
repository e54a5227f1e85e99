"""Edits of single slots and days. Each takes the facility's lock, which orders it with schedule changes."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.facilities.service import lock_facility
from sorosoro.facility_management.schemas import SlotCreate
from sorosoro.slots.models import Slot


async def create_slot(session: AsyncSession, facility_id: UUID, request: SlotCreate, now: datetime) -> Slot:
    if request.starts_at <= now:
        raise DomainError(ErrorCode.SLOT_UNAVAILABLE, f"starts_at={request.starts_at.isoformat()} is in the past")
    await lock_facility(session, facility_id)
    statement = select(Slot.id).where(Slot.facility_id == facility_id, Slot.starts_at == request.starts_at)
    if (await session.exec(statement)).first():
        raise DomainError(ErrorCode.DUPLICATE_SLOT, f"A slot with starts_at={request.starts_at.isoformat()} exists")
    slot = Slot(facility_id=facility_id, starts_at=request.starts_at, capacity=request.capacity, is_manual=True)
    session.add(slot)
    return slot
