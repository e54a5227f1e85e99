from datetime import datetime

from sorosoro.core.schemas import ResponseModel
from sorosoro.search.schemas import FacilityDetail


class FavoriteRead(ResponseModel):
    """Holds the whole facility, so that the app can show its detail screen offline."""

    facility: FacilityDetail
    created_at: datetime
