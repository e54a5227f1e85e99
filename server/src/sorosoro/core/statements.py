"""Parts of the statements that frequent routes build once, at import. Building one costs as much as running it."""

from collections.abc import Iterable
from datetime import date, datetime
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    CursorResult,
    Date,
    DateTime,
    Executable,
    Insert,
    Uuid,
    bindparam,
    insert,
    literal_column,
)
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

NOW: BindParameter[datetime] = bindparam("now", type_=DateTime(timezone=True))
USER_ID: BindParameter[UUID] = bindparam("user_id", type_=Uuid())
FACILITY_ID: BindParameter[UUID] = bindparam("facility_id", type_=Uuid())
FIRST_DATE: BindParameter[date] = bindparam("first_date", type_=Date())
LAST_DATE: BindParameter[date] = bindparam("last_date", type_=Date())
IDS: BindParameter[Any] = bindparam("ids", type_=ARRAY(Uuid()))


def build_literals(members: Iterable[StrEnum]) -> list[ColumnElement[str]]:
    """Write enum members into the SQL text. A prepared statement can use a partial index only with literals."""
    return [literal_column(f"'{member.value}'") for member in members]


async def execute_statement(
    session: AsyncSession, statement: Executable, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Run statement without the ORM: pending changes are not flushed, and rows are not objects."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)


@cache
def build_insert_statement(model: type[SQLModel]) -> Insert:
    return insert(model)


async def insert_row(session: AsyncSession, row: SQLModel) -> None:
    """Insert row at once. It does not join the session, so later changes to it are not saved."""
    await execute_statement(session, build_insert_statement(type(row)), **row.model_dump())
