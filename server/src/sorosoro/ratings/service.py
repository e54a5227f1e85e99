from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.facilities.models import Facility
from sorosoro.ratings.models import Rating


async def recompute_facility_rating(session: AsyncSession, facility: Facility) -> None:
    """facility must be locked, so that the aggregate includes every concurrent rating."""
    statement = select(func.count(), func.avg(Rating.stars)).where(Rating.facility_id == facility.id)
    rating_count, rating_avg = (await session.exec(statement)).one()
    facility.rating_count = rating_count
    facility.rating_avg = float(rating_avg or 0)
