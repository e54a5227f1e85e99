from datetime import datetime

from sqlalchemy import ColumnExpressionArgument
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.pagination import fetch_page
from sorosoro.core.schemas import Page
from sorosoro.facilities.closed_periods import build_outside_closed_period_condition
from sorosoro.facilities.models import Facility
from sorosoro.search.keywords import build_keyword_conditions
from sorosoro.search.listing import list_facility_listings
from sorosoro.search.schemas import FacilityListing, SearchParameters, SearchSort
from sorosoro.search.scope import resolve_scope

# Small enough that distance only orders facilities with equal ratings.
DISTANCE_TIE_BREAK_WEIGHT = 1e-5


def build_filter_conditions(parameters: SearchParameters, now: datetime) -> list[ColumnExpressionArgument[bool]]:
    conditions: list[ColumnExpressionArgument[bool]] = [*build_keyword_conditions(parameters.q)]
    if parameters.category:
        conditions.append(col(Facility.category) == parameters.category)
    if parameters.reservable:
        conditions.append(col(Facility.reserve_enabled))
    if parameters.queue_open:
        conditions += [
            col(Facility.queue_enabled),
            ~col(Facility.queue_paused),
            build_outside_closed_period_condition(now),
        ]
    return conditions


async def search_facilities(
    session: AsyncSession, parameters: SearchParameters, now: datetime
) -> Page[FacilityListing]:
    scope = resolve_scope(parameters)
    sort_key = scope.distance
    if parameters.sort is SearchSort.RATING:
        sort_key = scope.distance * DISTANCE_TIE_BREAK_WEIGHT - Facility.rating_avg
    statement = select(Facility.name, sort_key, Facility.id).where(
        scope.condition, *build_filter_conditions(parameters, now)
    )
    name_by_id, next_cursor = await fetch_page(session, statement, parameters.cursor, scope.limit)

    listings = await list_facility_listings(session, list(name_by_id), now)
    if parameters.queue_open:
        listings = [listing for listing in listings if listing.is_open is not False]
    return Page(items=listings, next_cursor=next_cursor)
