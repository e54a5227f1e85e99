from uuid import UUID, uuid4

from fastapi import APIRouter, UploadFile

from sorosoro.accounts.dependencies import CurrentStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader, derive_idempotency_key
from sorosoro.facilities.hours_validation import OpeningHoursInput
from sorosoro.facility_management import facility_service, photo_service
from sorosoro.facility_management.dry_run import DryRunSession
from sorosoro.facility_management.schemas import ChangeImpact, FacilityUpdate
from sorosoro.photos.dependencies import LIMIT_UPLOAD_CONCURRENCY, RequestPhotoStore
from sorosoro.photos.encoding import encode_photo_in_thread
from sorosoro.search.listing import get_facility_detail
from sorosoro.search.schemas import FacilityDetail

router = APIRouter(prefix="/staff/facility", tags=["facility management"])


@router.patch("")
async def update_facility(request: FacilityUpdate, staff: CurrentStaff, session: Session, now: Now) -> FacilityDetail:
    await facility_service.update_facility(session, staff.facility_id, request, now)
    return await get_facility_detail(session, staff.facility_id, now)


@router.put("/hours")
async def save_hours(request: OpeningHoursInput, staff: CurrentStaff, session: DryRunSession, now: Now) -> ChangeImpact:
    return await facility_service.update_facility(session, staff.facility_id, {"hours": request}, now)


@router.post("/photos", dependencies=[LIMIT_UPLOAD_CONCURRENCY])
async def add_facility_photo(
    file: UploadFile,
    staff: CurrentStaff,
    session: Session,
    store: RequestPhotoStore,
    now: Now,
    idempotency_header: IdempotencyHeader = None,
) -> FacilityDetail:
    photo_id = derive_idempotency_key(staff.user_id, idempotency_header) or uuid4()
    await photo_service.add_photo(session, staff.facility_id, photo_id, await encode_photo_in_thread(file.file), store)
    return await get_facility_detail(session, staff.facility_id, now)


@router.post("/photos/{photo_id}/cover")
async def set_cover_photo(photo_id: UUID, staff: CurrentStaff, session: Session, now: Now) -> FacilityDetail:
    await photo_service.set_cover_photo(session, staff.facility_id, str(photo_id))
    return await get_facility_detail(session, staff.facility_id, now)


@router.delete("/photos/{photo_id}")
async def remove_facility_photo(
    photo_id: UUID, staff: CurrentStaff, session: Session, store: RequestPhotoStore, now: Now
) -> FacilityDetail:
    await photo_service.remove_photo(session, staff.facility_id, str(photo_id), store)
    return await get_facility_detail(session, staff.facility_id, now)
