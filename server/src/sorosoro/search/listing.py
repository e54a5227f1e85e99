"""Reads facilities together with their live state, in one statement for any number of them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ScalarSelect
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import get_japan_date, is_public_holiday, list_dates
from sorosoro.core.errors import NotFoundError
from sorosoro.facilities.hours import OpeningHours, get_day_intervals, get_opening_status
from sorosoro.facilities.models import Facility
from sorosoro.queue.positions import WAITING_COUNT
from sorosoro.queue.rules import estimate_wait_minutes
from sorosoro.search.schemas import DayHours, FacilityDetail, FacilityListing
from sorosoro.slots.availability import build_open_slot_condition
from sorosoro.slots.models import Slot

LiveState = dict[str, object]


def build_next_slot_time(now: datetime) -> ScalarSelect[datetime]:
    return (
        select(Slot.starts_at)
        .where(Facility.reserve_enabled, Slot.facility_id == Facility.id)
        .where(build_open_slot_condition(now), Slot.booked < Slot.capacity)
        .order_by(col(Slot.starts_at))
        .limit(1)
        .scalar_subquery()
    )


async def load_live_facilities(
    session: AsyncSession, facility_ids: Sequence[UUID], now: datetime
) -> list[tuple[Facility, LiveState]]:
    """Return the facilities that exist, in the order of facility_ids."""
    rows = await session.exec(
        select(Facility, build_next_slot_time(now), WAITING_COUNT).where(col(Facility.id).in_(facility_ids))
    )
    result_by_id = {}
    for facility, next_slot_at, waiting_count in rows:
        live_state = vars(get_opening_status(facility.hours, now)) | {
            "next_slot_at": next_slot_at,
            "waiting_count": waiting_count,
            "estimated_wait_minutes": estimate_wait_minutes(facility, waiting_count),
        }
        result_by_id[facility.id] = (facility, live_state)
    return [result_by_id[facility_id] for facility_id in facility_ids if facility_id in result_by_id]


async def list_facility_listings(
    session: AsyncSession, facility_ids: Sequence[UUID], now: datetime
) -> list[FacilityListing]:
    rows = await load_live_facilities(session, facility_ids, now)
    return [FacilityListing.from_row(facility, **live_state) for facility, live_state in rows]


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
    return [
        FacilityDetail.from_row(facility, **live_state, week_hours=list_week_hours(facility.hours, now))
        for facility, live_state in await load_live_facilities(session, facility_ids, now)
    ]


async def get_facility_detail(session: AsyncSession, facility_id: UUID, now: datetime) -> FacilityDetail:
    details = await list_facility_details(session, [facility_id], now)
    if not details:
        raise NotFoundError("facility_id", facility_id)
    return details[0]
