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


class StaffVisitRead(VisitRead):
    """The contact is the member's profile, or what staff entered. It is null after an account is deleted."""

    contact_name: str | None = None
    contact_phone: str | None = None
