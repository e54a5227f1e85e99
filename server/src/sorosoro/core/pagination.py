"""Keyset pagination. A cursor holds the numeric sort key and the id of the last row of a page."""

import base64
import math
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, NewType
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel, Field
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Double,
    Integer,
    SQLColumnExpression,
    Uuid,
    bindparam,
    cast,
    extract,
    tuple_,
)
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sorosoro.core.errors import InvalidInputError

PagedStatement = NewType("PagedStatement", Select[*tuple[Any, ...]])

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
FIRST_PAGE_POSITION = (-math.inf, UUID(int=0))
ROW_LIMIT: BindParameter[int] = bindparam("row_limit", type_=Integer())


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


def build_cursor_condition(
    sort_key: SQLColumnExpression[float], row_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return tuple_(sort_key, row_id) > tuple_(
        bindparam("after_sort_key", type_=Double), bindparam("after_id", type_=Uuid)
    )


def paginate_statement(statement: Select[*tuple[Any, ...]]) -> PagedStatement:
    """The last two columns of statement must be the sort key and the id. Pages are in ascending order."""
    *_, sort_key, row_id = statement.selected_columns
    return PagedStatement(
        statement.where(build_cursor_condition(sort_key, row_id)).order_by(sort_key, row_id).limit(ROW_LIMIT)
    )


async def fetch_page(
    session: AsyncSession, statement: PagedStatement, cursor: str | None, limit: int, **parameters: object
) -> tuple[Sequence[Any], str | None]:
    """Return the rows of one page, and the cursor of the next."""
    after_sort_key, after_id = decode_cursor(cursor) if cursor else FIRST_PAGE_POSITION
    # One row beyond the limit shows whether a next page exists.
    parameters |= {"after_sort_key": after_sort_key, "after_id": after_id, "row_limit": limit + 1}
    rows = (await session.exec(statement, params=parameters)).all()
    next_cursor = encode_cursor(*rows[limit - 1][-2:]) if len(rows) > limit else None
    return rows[:limit], next_cursor
