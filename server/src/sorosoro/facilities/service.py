from typing import Literal
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.core.locking import lock_rows
from sorosoro.core.text import normalize_search_text
from sorosoro.facilities.models import Facility
from sorosoro.facilities.schemas import FacilityCreate

FeatureFlag = Literal["queue_enabled", "reserve_enabled", "takeout_enabled"]


def build_search_text(facility: Facility | FacilityCreate) -> str:
    return normalize_search_text(f"{facility.name} {facility.name_kana} {facility.address} {facility.description}")


async def create_facility(session: AsyncSession, request: FacilityCreate) -> Facility:
    facility = Facility(**request.model_dump(), search_text=build_search_text(request))
    session.add(facility)
    await session.flush()
    return facility


async def get_facility(session: AsyncSession, facility_id: UUID) -> Facility:
    facility = await session.get(Facility, facility_id)
    if facility is None:
        raise NotFoundError("facility_id", facility_id)
    return facility


async def lock_facility(session: AsyncSession, facility_id: UUID) -> Facility:
    facility = (await session.exec(lock_rows(select(Facility).where(Facility.id == facility_id), Facility))).first()
    if facility is None:
        raise NotFoundError("facility_id", facility_id)
    return facility


def validate_feature_enabled(facility: Facility, feature_flag: FeatureFlag) -> None:
    if not getattr(facility, feature_flag):
        raise DomainError(ErrorCode.FEATURE_OFF, f"{feature_flag}=false for facility_id={facility.id}")
