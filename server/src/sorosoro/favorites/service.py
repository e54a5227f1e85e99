from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.facilities.service import get_facility
from sorosoro.favorites.models import Favorite
from sorosoro.favorites.schemas import FavoriteRead
from sorosoro.search.listing import list_facility_details

MAX_FAVORITE_COUNT = 100


async def list_favorites(session: AsyncSession, user_id: UUID, now: datetime) -> list[FavoriteRead]:
    statement = select(Favorite).where(Favorite.user_id == user_id).order_by(col(Favorite.created_at).desc())
    favorites = (await session.exec(statement)).all()
    facilities = await list_facility_details(session, [favorite.facility_id for favorite in favorites], now)
    return [
        FavoriteRead(facility=facility, created_at=favorite.created_at)
        for favorite, facility in zip(favorites, facilities, strict=True)
    ]


async def add_favorite(session: AsyncSession, user_id: UUID, facility_id: UUID, created_at: datetime) -> None:
    """The profile of user_id must be locked."""
    await get_facility(session, facility_id)
    if await session.get(Favorite, (user_id, facility_id)):
        return
    if (await session.exec(select(func.count()).where(Favorite.user_id == user_id))).one() >= MAX_FAVORITE_COUNT:
        raise DomainError(ErrorCode.FAVORITE_LIMIT_REACHED, f"The member has {MAX_FAVORITE_COUNT} favorites")
    session.add(Favorite(user_id=user_id, facility_id=facility_id, created_at=created_at))


async def remove_favorite(session: AsyncSession, user_id: UUID, facility_id: UUID) -> None:
    await session.exec(delete(Favorite).filter_by(user_id=user_id, facility_id=facility_id))
