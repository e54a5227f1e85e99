from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.pagination import fetch_page
from sorosoro.core.schemas import Page
from sorosoro.facilities.models import Facility
from sorosoro.search.geometry import build_mercator_distance, build_radius_condition
from sorosoro.search.keywords import build_keyword_conditions
from sorosoro.search.listing import list_facility_listings
from sorosoro.search.schemas import FacilityListing, SearchParameters, SearchSort


async def search_facilities(
    session: AsyncSession, parameters: SearchParameters, now: datetime
) -> Page[FacilityListing]:
    distance = build_mercator_distance(parameters.lat, parameters.lng)
    sort_key = distance if parameters.sort is SearchSort.DISTANCE else -col(Facility.rating_avg)
    statement = select(Facility.name, sort_key, Facility.id).where(
        build_radius_condition(parameters.lat, parameters.lng, parameters.radius),
        *build_keyword_conditions(parameters.q),
    )
    if parameters.category:
        statement = statement.where(Facility.category == parameters.category)
    if parameters.reservable:
        statement = statement.where(Facility.reserve_enabled)
    name_by_id, next_cursor = await fetch_page(session, statement, parameters)
    return Page(items=await list_facility_listings(session, list(name_by_id), now), next_cursor=next_cursor)
