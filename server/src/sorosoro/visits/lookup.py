"""Lookups scoped to the caller in the query itself, so that another caller's visit is not found."""

from typing import TypeVar
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from sorosoro.core.errors import NotFoundError
from sorosoro.core.locking import lock_rows
from sorosoro.visits.models import Visit

VisitT = TypeVar("VisitT", bound=Visit)


async def fetch_visit(session: AsyncSession, statement: SelectOfScalar[VisitT], visit_id: UUID) -> VisitT:
    visit = (await session.exec(statement.filter_by(id=visit_id))).first()
    if visit is None:
        raise NotFoundError("id", visit_id)
    return visit


async def get_member_visit(session: AsyncSession, model: type[VisitT], user_id: UUID, visit_id: UUID) -> VisitT:
    return await fetch_visit(session, select(model).where(model.user_id == user_id), visit_id)


async def lock_member_visit(session: AsyncSession, model: type[VisitT], user_id: UUID, visit_id: UUID) -> VisitT:
    return await fetch_visit(session, lock_rows(select(model).where(model.user_id == user_id), model), visit_id)
