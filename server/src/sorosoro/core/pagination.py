"""Keyset pagination. A cursor holds the numeric sort key and the id of the last row of a page."""

import base64
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, Double, SQLColumnExpression, cast, extract, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sorosoro.core.errors import InvalidInputError

ValueT = TypeVar("ValueT")


DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


class PageParameters(BaseModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageParameters, Query()]


def encode_cursor(sort_key: float, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(f"{sort_key!r} {row_id}".encode()).decode()


def decode_cursor(encoded_cursor: str) -> tuple[float, UUID]:
    try:
        sort_key, row_id = base64.urlsafe_b64decode(encoded_cursor).decode().split()
        return float(sort_key), UUID(row_id)
    except ValueError as error:
        raise InvalidInputError({"cursor": "must be the next_cursor of an earlier response"}) from error


def build_epoch_seconds(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[float]:
    return cast(extract("epoch", timestamp), Double[float])


async def fetch_page(
    session: AsyncSession, statement: Select[ValueT, float, UUID], cursor: str | None, limit: int
) -> tuple[dict[UUID, ValueT], str | None]:
    """statement selects (value, sort key, id). Return one page of values by id, ascending, and the next cursor."""
    *_, sort_key, row_id = statement.selected_columns
    if cursor:
        statement = statement.where(tuple_(sort_key, row_id) > decode_cursor(cursor))
    # One row beyond the limit shows whether a next page exists.
    rows = (await session.exec(statement.order_by(sort_key, row_id).limit(limit + 1))).all()
    next_cursor = encode_cursor(*rows[limit - 1][1:]) if len(rows) > limit else None
    return {value_id: value for value, _, value_id in rows[:limit]}, next_cursor
