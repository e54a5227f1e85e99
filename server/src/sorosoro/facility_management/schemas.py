from typing import Annotated

from pydantic import BaseModel, Field
from typing_extensions import TypedDict

from sorosoro.core.fields import Address, Description, Latitude, Longitude, Name, Phone, ShortText, Timestamp

Capacity = Annotated[int, Field(ge=1, le=9999, strict=True)]


class FacilityUpdate(TypedDict, total=False):
    name: Name
    name_kana: ShortText
    description: Description
    address: Address
    lat: Latitude
    lng: Longitude
    phone: Phone | None
    queue_enabled: bool
    reserve_enabled: bool
    takeout_enabled: bool
    auto_confirm: bool
    avg_service_minutes: Annotated[int, Field(ge=1, le=240, strict=True)]


class SlotCreate(BaseModel):
    starts_at: Timestamp
    capacity: Capacity
