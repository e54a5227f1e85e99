from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import QueryableAttribute
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.core.locking import lock_rows
from sorosoro.core.statements import FACILITY_ID
from sorosoro.core.text import normalize_search_text
from sorosoro.facilities.models import Facility
from sorosoro.facilities.schemas import FacilityCreate, FacilitySummary

FeatureFlag = Literal["queue_enabled", "reserve_enabled", "takeout_enabled"]

LOCK_FACILITY = lock_rows(select(Facility).where(col(Facility.id) == FACILITY_ID), Facility)


def list_stored_columns(schema: type[BaseModel]) -> list[QueryableAttribute[Any]]:
    """Return the columns of Facility that schema has a field for."""
    return [getattr(Facility, name) for name in schema.model_fields if name in Facility.model_fields]


# All that the response for a visit reads from its facility.
VISIT_FACILITY_COLUMNS: list[Any] = [*list_stored_columns(FacilitySummary), Facility.avg_service_minutes]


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
    facility = (await session.exec(LOCK_FACILITY, params={"facility_id": facility_id})).first()
    if facility is None:
        raise NotFoundError("facility_id", facility_id)
    return facility


def validate_feature_enabled(facility: Facility, feature_flag: FeatureFlag) -> None:
    if not getattr(facility, feature_flag):
        raise DomainError(ErrorCode.FEATURE_OFF, f"{feature_flag}=false for facility_id={facility.id}")
