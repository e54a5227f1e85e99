from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sorosoro.core.dependencies import Now, Session
from sorosoro.core.fields import MAX_PARTY_SIZE, CalendarDate
from sorosoro.core.schemas import ItemList
from sorosoro.slots import availability
from sorosoro.slots.schemas import DayAvailability, SlotRead

router = APIRouter(tags=["slots"])


@router.get("/slots")
async def list_slots(
    facility_id: UUID, date: CalendarDate, session: Session, now: Now, include_slot_id: UUID | None = None
) -> ItemList[SlotRead]:
    """List the slots of a Japan date that are open and have not started, full ones included.

    include_slot_id adds the slot of a reservation that is being rescheduled, even if it is closed or has started.
    """
    slots = await availability.list_open_slots(session, facility_id, date, now, include_slot_id)
    return ItemList(items=[availability.build_slot_read(slot, now) for slot in slots])


@router.get("/slots/availability")
async def list_day_availability(
    facility_id: UUID, party_size: Annotated[int, Query(ge=1, le=MAX_PARTY_SIZE)], session: Session, now: Now
) -> ItemList[DayAvailability]:
    """List 60 days, starting with today in Japan."""
    return ItemList(items=await availability.list_day_availability(session, facility_id, party_size, now))
