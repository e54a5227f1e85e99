from datetime import datetime
from uuid import UUID

from sorosoro.core.schemas import ResponseModel
from sorosoro.facilities.schemas import FacilitySummary
from sorosoro.points.models import PointReason


class PointEntryRead(ResponseModel):
    id: UUID
    delta: int
    reason: PointReason
    ref_id: UUID
    facility: FacilitySummary | None
    coupon_text: str | None
    created_at: datetime
