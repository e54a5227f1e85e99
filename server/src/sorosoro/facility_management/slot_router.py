from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.facility_management import slot_service
from sorosoro.facility_management.schemas import SlotCreate
from sorosoro.slots.availability import build_slot_read
from sorosoro.slots.schemas import SlotRead

router = APIRouter(prefix="/staff", tags=["facility management"])


@router.post("/slots")
async def create_slot(request: SlotCreate, staff: CurrentStaff, session: Session, now: Now) -> SlotRead:
    return build_slot_read(await slot_service.create_slot(session, staff.facility_id, request, now), now)
