from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field
from typing_extensions import TypedDict

from sorosoro.core.fields import Name
from sorosoro.core.schemas import ResponseModel


class MenuItemRead(ResponseModel):
    id: UUID
    facility_id: UUID
    name: str
    price_yen: int
    available: bool
    photo: str | None


PriceYen = Annotated[int, Field(ge=0, le=1_000_000, strict=True)]


class MenuItemCreate(BaseModel):
    name: Name
    price_yen: PriceYen
    available: bool = True


class MenuItemUpdate(TypedDict, total=False):
    name: Name
    price_yen: PriceYen
    available: bool
