"""Reads facilities together with their live state, in one statement for any number of them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_japan_date, is_public_holiday, list_dates
from sorosoro.core.errors import NotFoundError
from sorosoro.core.sql_dates import build_day_start, build_japan_date
from sorosoro.core.statements import IDS, NOW
from sorosoro.facilities.hours import OpeningHours, get_day_intervals, get_opening_status
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import list_stored_columns
from sorosoro.queue.positions import ACTIVE_TICKET_COUNT
from sorosoro.queue.rules import estimate_wait_minutes
from sorosoro.search.schemas import DayHours, FacilityDetail, FacilityListing
from sorosoro.slots.availability import HORIZON_DAY_COUNT
from sorosoro.slots.models import Slot
from sorosoro.slots.queries import IS_OPEN_SLOT

NEXT_SLOT_TIME = (
    select(Slot.starts_at)
    .where(Facility.reserve_enabled, Slot.facility_id == Facility.id, IS_OPEN_SLOT, Slot.booked < Slot.capacity)
    .where(col(Slot.starts_at) < build_day_start(build_japan_date(NOW) + HORIZON_DAY_COUNT))
    .order_by(col(Slot.starts_at))
    .limit(1)
    .scalar_subquery()
)
LIVE_COLUMNS = [NEXT_SLOT_TIME.label("next_slot_at"), ACTIVE_TICKET_COUNT.label("waiting_count")]
LISTING_COLUMNS: list[Any] = [*list_stored_columns(FacilityListing), Facility.hours, *LIVE_COLUMNS]
SELECT_DETAILS = select(*list_stored_columns(FacilityDetail), *LIVE_COLUMNS).where(col(Facility.id) == any_(IDS))


def build_listing_fields(row: Row[*tuple[Any, ...]], now: datetime) -> dict[str, Any]:
    """row holds at least LISTING_COLUMNS."""
    fields = row._asdict()
    fields["estimated_wait_minutes"] = estimate_wait_minutes(fields["avg_service_minutes"], fields["waiting_count"])
    return fields | vars(get_opening_status(fields["hours"], now))


def list_week_hours(hours: OpeningHours | None, now: datetime) -> list[DayHours]:
    if hours is None:
        return []
    today = get_japan_date(now)
    return [
        DayHours(
            date=japan_date, is_holiday=is_public_holiday(japan_date), intervals=get_day_intervals(hours, japan_date)
        )
        for japan_date in list_dates(today, today + timedelta(days=6))
    ]


async def list_facility_details(
    session: AsyncSession, facility_ids: Sequence[UUID], now: datetime
) -> list[FacilityDetail]:
    """Return the facilities that exist, in the order of facility_ids."""
    detail_by_id = {
        row.id: FacilityDetail(**build_listing_fields(row, now), week_hours=list_week_hours(row.hours, now))
        for row in await session.exec(SELECT_DETAILS, params={"ids": facility_ids, "now": now})
    }
    return [detail_by_id[facility_id] for facility_id in facility_ids if facility_id in detail_by_id]


async def get_facility_detail(session: AsyncSession, facility_id: UUID, now: datetime) -> FacilityDetail:
    details = await list_facility_details(session, [facility_id], now)
    if not details:
        raise NotFoundError("facility_id", facility_id)
    return details[0]
