"""Searches with one statement. Searches that differ only in their values share it."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache

from sqlalchemy import ColumnExpressionArgument, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sorosoro.core.pagination import ROW_LIMIT, PagedStatement, build_cursor_condition, fetch_page, paginate_statement
from sorosoro.core.schemas import Page
from sorosoro.facilities.closed_periods import IS_OUTSIDE_CLOSED_PERIOD
from sorosoro.facilities.geometry import DISTANCE_FROM_ORIGIN, IS_INSIDE_BOX, IS_INSIDE_CIRCLE
from sorosoro.facilities.models import Facility
from sorosoro.search.keywords import build_keyword_condition, build_keyword_parameters, split_keywords
from sorosoro.search.listing import LISTING_COLUMNS, build_listing_fields
from sorosoro.search.schemas import FacilityListing, SearchParameters, SearchSort
from sorosoro.search.scope import resolve_scope

# Small enough that distance only orders facilities with equal ratings.
DISTANCE_TIE_BREAK_WEIGHT = 1e-5
SORT_KEYS = {
    SearchSort.DISTANCE: DISTANCE_FROM_ORIGIN,
    SearchSort.RATING: DISTANCE_FROM_ORIGIN * DISTANCE_TIE_BREAK_WEIGHT - Facility.rating_avg,
}


@dataclass(frozen=True)
class StatementOptions:
    sort: SearchSort
    is_region: bool
    keyword_count: int
    has_category: bool
    reservable: bool
    queue_open: bool


def build_filter_conditions(options: StatementOptions) -> list[ColumnExpressionArgument[bool]]:
    conditions: list[ColumnExpressionArgument[bool]] = [IS_INSIDE_CIRCLE]
    conditions += [build_keyword_condition(index) for index in range(options.keyword_count)]
    if options.is_region:
        conditions.append(IS_INSIDE_BOX)
    if options.has_category:
        conditions.append(col(Facility.category) == bindparam("category"))
    if options.reservable:
        conditions.append(col(Facility.reserve_enabled))
    if options.queue_open:
        conditions += [col(Facility.queue_enabled), ~col(Facility.queue_paused), IS_OUTSIDE_CLOSED_PERIOD]
    return conditions


@lru_cache
def build_search_statement(options: StatementOptions) -> PagedStatement:
    sort_key = SORT_KEYS[options.sort]
    # The GiST index can order by distance but not by (distance, id). WITH TIES leaves the ids to the outer statement.
    matches = (
        select(sort_key.label("sort_key"), col(Facility.id).label("match_id"))
        .where(*build_filter_conditions(options), build_cursor_condition(sort_key, col(Facility.id)))
        .order_by(sort_key)
        .fetch(ROW_LIMIT, with_ties=True)
        .subquery()
    )
    return paginate_statement(Select(*LISTING_COLUMNS, *matches.c).where(matches.c.match_id == Facility.id))


async def search_facilities(
    session: AsyncSession, parameters: SearchParameters, now: datetime
) -> Page[FacilityListing]:
    scope = resolve_scope(parameters)
    keywords = split_keywords(parameters.q)
    options = StatementOptions(
        sort=parameters.sort,
        is_region=scope.is_region,
        keyword_count=len(keywords),
        has_category=parameters.category is not None,
        reservable=parameters.reservable,
        queue_open=parameters.queue_open,
    )
    values = {"now": now, "category": parameters.category, **scope.geometry, **build_keyword_parameters(keywords)}
    rows, next_cursor = await fetch_page(
        session, build_search_statement(options), parameters.cursor, scope.limit, **values
    )

    listings = [FacilityListing.model_validate(build_listing_fields(row, now)) for row in rows]
    if parameters.queue_open:
        listings = [listing for listing in listings if listing.is_open is not False]
    return Page(items=listings, next_cursor=next_cursor)
