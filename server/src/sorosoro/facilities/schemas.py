from uuid import UUID

from pydantic import BaseModel

from sorosoro.core.fields import Address, Description, Latitude, Longitude, Name, Phone, ShortText
from sorosoro.core.schemas import ResponseModel
from sorosoro.facilities.models import Category


class FacilityCreate(BaseModel):
    name: Name
    name_kana: ShortText = ""
    description: Description = ""
    category: Category
    address: Address
    lat: Latitude
    lng: Longitude
    phone: Phone | None = None


class FacilitySummary(ResponseModel):
    """The stored fields that other resources embed."""

    id: UUID
    name: str
    category: Category
    address: str
    lat: float
    lng: float
    phone: str | None
    photos: list[str]
    reserve_enabled: bool
    auto_confirm: bool
