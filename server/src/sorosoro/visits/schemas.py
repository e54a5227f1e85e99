from datetime import datetime
from uuid import UUID

from sorosoro.core.schemas import ResponseModel
from sorosoro.facilities.schemas import FacilitySummary


class VisitRead(ResponseModel):
    id: UUID
    facility_id: UUID
    user_id: UUID | None
    note: str
    created_at: datetime


class MemberVisitRead(VisitRead):
    facility: FacilitySummary
    is_upcoming: bool
    can_cancel: bool
    can_rate: bool
    rating_stars: int | None
