from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sorosoro.core.dependencies import Now, Session
from sorosoro.core.schemas import Page
from sorosoro.search import listing, service
from sorosoro.search.schemas import FacilityDetail, FacilityListing, SearchParameters

router = APIRouter(prefix="/facilities", tags=["search"])


@router.get("")
async def search_facilities(
    parameters: Annotated[SearchParameters, Query()], session: Session, now: Now
) -> Page[FacilityListing]:
    return await service.search_facilities(session, parameters, now)


@router.get("/{facility_id}")
async def get_facility(facility_id: UUID, session: Session, now: Now) -> FacilityDetail:
    return await listing.get_facility_detail(session, facility_id, now)
