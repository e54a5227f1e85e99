from uuid import UUID

from sorosoro.core.schemas import ResponseModel


class MenuItemRead(ResponseModel):
    id: UUID
    facility_id: UUID
    name: str
    price_yen: int
    available: bool
    photo: str | None
