from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.facility_management import facility_service
from sorosoro.facility_management.schemas import FacilityUpdate
from sorosoro.search.listing import get_facility_detail
from sorosoro.search.schemas import FacilityDetail

router = APIRouter(prefix="/staff/facility", tags=["facility management"])


@router.patch("")
async def update_facility(request: FacilityUpdate, staff: CurrentStaff, session: Session, now: Now) -> FacilityDetail:
    await facility_service.update_facility(session, staff.facility_id, request, now)
    return await get_facility_detail(session, staff.facility_id, now)
