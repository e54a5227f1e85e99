from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import lock_facility
from sorosoro.points.models import PointReason
from sorosoro.points.service import award_points
from sorosoro.queue.models import QueueTicket
from sorosoro.ratings.models import Rating
from sorosoro.ratings.schemas import RatingCreate
from sorosoro.reservations.models import Reservation
from sorosoro.takeout.models import TakeoutOrder
from sorosoro.visits.models import Visit

VISIT_MODELS: list[type[Visit]] = [Reservation, QueueTicket, TakeoutOrder]


async def recompute_facility_rating(session: AsyncSession, facility: Facility) -> None:
    """facility must be locked, so that the aggregate includes every concurrent rating."""
    statement = select(func.count(), func.avg(Rating.stars)).where(Rating.facility_id == facility.id)
    rating_count, rating_avg = (await session.exec(statement)).one()
    facility.rating_count = rating_count
    facility.rating_avg = float(rating_avg or 0)


async def get_rating_source(session: AsyncSession, user_id: UUID, source_id: UUID) -> Visit:
    for model in VISIT_MODELS:
        if visit := (await session.exec(select(model).where(model.id == source_id, model.user_id == user_id))).first():
            return visit
    raise NotFoundError("source_id", source_id)


async def create_rating(session: AsyncSession, user_id: UUID, request: RatingCreate, now: datetime) -> Rating:
    """The profile of user_id must be locked."""
    visit = await get_rating_source(session, user_id, request.source_id)
    if not visit.is_fulfilled:
        raise DomainError(ErrorCode.RATING_NOT_ALLOWED, f"source_id={visit.id} is not completed, seated or picked up")
    if visit.rating_stars is not None:
        raise DomainError(ErrorCode.DUPLICATE_RATING, f"source_id={visit.id} already has a rating")

    facility = await lock_facility(session, visit.facility_id)
    rating = Rating(source_id=visit.id, user_id=user_id, facility_id=facility.id, stars=request.stars, created_at=now)
    session.add(rating)
    visit.rating_stars = request.stars
    await recompute_facility_rating(session, facility)
    await award_points(session, visit, PointReason.RATING, now)
    return rating
