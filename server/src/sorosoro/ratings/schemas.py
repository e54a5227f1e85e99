from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from sorosoro.core.schemas import ResponseModel


class RatingCreate(BaseModel):
    source_id: UUID
    stars: int = Field(ge=1, le=5, strict=True)


class RatingRead(ResponseModel):
    source_id: UUID
    user_id: UUID
    facility_id: UUID
    stars: int
    created_at: datetime
