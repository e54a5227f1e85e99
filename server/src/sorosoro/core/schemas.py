"""Base classes and list envelopes of the API's schemas."""

from typing import Generic, Self, TypeVar

from pydantic import BaseModel, ConfigDict

ItemT = TypeVar("ItemT")


class ResponseModel(BaseModel):
    model_config = ConfigDict(from_attributes=True, json_schema_serialization_defaults_required=True)

    @classmethod
    def from_row(cls, row: object, **computed_fields: object) -> Self:
        """Build the response from the loaded attributes of row, overridden by computed_fields."""
        return cls.model_validate(vars(row) | computed_fields)


class ItemList(ResponseModel, Generic[ItemT]):
    items: list[ItemT]


class Page(ItemList[ItemT], Generic[ItemT]):
    next_cursor: str | None
