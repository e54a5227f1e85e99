"""Keyset pagination. A cursor holds the numeric sort key and the id of the last row of a page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, Double, Select, SQLColumnExpression, cast, extract, tuple_

from sorosoro.core.errors import InvalidInputError

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class PageParameters(BaseModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


PageQuery = Annotated[PageParameters, Query()]


@dataclass(frozen=True)
class Cursor:
    sort_key: float
    row_id: UUID


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(f"{cursor.sort_key!r} {cursor.row_id}".encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        sort_key, row_id = base64.urlsafe_b64decode(encoded_cursor).decode().split()
        return Cursor(float(sort_key), UUID(row_id))
    except ValueError as error:
        raise InvalidInputError({"cursor": "must be the next_cursor of an earlier response"}) from error


def build_epoch_seconds(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[float]:
    return cast(extract("epoch", timestamp), Double[float])


def apply_page(
    statement: SelectT, sort_key: SQLColumnExpression[float], row_id: SQLColumnExpression[UUID], page: PageParameters
) -> SelectT:
    """Order statement by ascending sort_key, and select one row beyond the page to detect a next page."""
    if page.cursor:
        cursor = decode_cursor(page.cursor)
        statement = statement.where(tuple_(sort_key, row_id) > (cursor.sort_key, cursor.row_id))
    return statement.order_by(sort_key, row_id).limit(page.limit + 1)


def get_next_cursor(row_cursors: Sequence[Cursor], page: PageParameters) -> str | None:
    """row_cursors has one entry for each row that a statement from apply_page returned."""
    return encode_cursor(row_cursors[page.limit - 1]) if len(row_cursors) > page.limit else None
