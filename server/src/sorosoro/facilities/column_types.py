from typing import Any

from sqlalchemy import ColumnElement, Dialect, Text, TypeDecorator, cast, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.types import UserDefinedType

from sorosoro.facilities.hours import OpeningHours


class OpeningHoursType(TypeDecorator[OpeningHours]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: OpeningHours | None, dialect: Dialect) -> dict[str, Any] | None:
        return None if value is None else value.model_dump(mode="json")

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[Any]:
        """Select the JSON as text, which pydantic parses faster than it validates decoded objects."""
        return type_coerce(cast(column, Text), self)

    def process_result_value(self, value: str | None, dialect: Dialect) -> OpeningHours | None:
        return None if value is None else OpeningHours.model_validate_json(value)


class PointType(UserDefinedType[str]):
    """PostgreSQL's built-in point."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "POINT"
