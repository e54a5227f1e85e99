"""Lookups scoped to the caller in the query itself, so that another caller's visit is not found."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.interfaces import ORMOption
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from sorosoro.accounts.models import Profile
from sorosoro.core.errors import NotFoundError
from sorosoro.core.locking import lock_rows
from sorosoro.core.statements import execute_statement
from sorosoro.facilities.service import VISIT_FACILITY_COLUMNS
from sorosoro.visits.models import Visit

VisitT = TypeVar("VisitT", bound=Visit)


def load_visit_facility(facility_relationship: Any) -> ORMOption:
    """A loader option for statements that only read: it leaves out the facility's hours and long texts."""
    return joinedload(facility_relationship).load_only(*VISIT_FACILITY_COLUMNS)


async def fetch_visit(session: AsyncSession, statement: SelectOfScalar[VisitT], visit_id: UUID) -> VisitT:
    visit = (await session.exec(statement.filter_by(id=visit_id))).first()
    if visit is None:
        raise NotFoundError("id", visit_id)
    return visit


@cache
def build_repeated_visit_statement(model: type[Visit]) -> SelectOfScalar[UUID]:
    return select(model.id).where(col(model.idempotency_key) == bindparam("idempotency_key"))


async def find_repeated_visit(
    session: AsyncSession, model: type[VisitT], idempotency_key: UUID | None
) -> VisitT | None:
    """The caller's profile must be locked, so that a concurrent first request has committed or rolled back."""
    if idempotency_key is None:
        return None
    statement = build_repeated_visit_statement(model)
    visit_id = (await execute_statement(session, statement, idempotency_key=idempotency_key)).scalar()
    return await session.get(model, visit_id) if visit_id else None


async def get_member_visit(session: AsyncSession, model: type[VisitT], user_id: UUID, visit_id: UUID) -> VisitT:
    return await fetch_visit(session, select(model).where(model.user_id == user_id), visit_id)


async def lock_member_visit(session: AsyncSession, model: type[VisitT], user_id: UUID, visit_id: UUID) -> VisitT:
    return await fetch_visit(session, lock_rows(select(model).where(model.user_id == user_id), model), visit_id)


async def lock_facility_visit(session: AsyncSession, model: type[VisitT], facility_id: UUID, visit_id: UUID) -> VisitT:
    return await fetch_visit(session, lock_rows(select(model).where(model.facility_id == facility_id), model), visit_id)


async def lock_visit_owner(session: AsyncSession, model: type[Visit], facility_id: UUID, visit_id: UUID) -> None:
    """Lock the profile of the visit's member, if any. A staff action does this first, to keep the lock order."""
    owner_id = select(model.user_id).where(model.id == visit_id, model.facility_id == facility_id).scalar_subquery()
    await session.exec(lock_rows(select(Profile.id).where(Profile.id == owner_id), Profile))


async def lock_owner_and_visit(session: AsyncSession, model: type[VisitT], facility_id: UUID, visit_id: UUID) -> VisitT:
    await lock_visit_owner(session, model, facility_id, visit_id)
    return await lock_facility_visit(session, model, facility_id, visit_id)
