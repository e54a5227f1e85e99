"""A facility's photos. The first one is its cover."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import lock_facility
from sorosoro.photos.dependencies import PhotoStore
from sorosoro.photos.encoding import EncodedPhoto

MAX_PHOTO_COUNT = 10


async def add_photo(
    session: AsyncSession, facility_id: UUID, photo_id: UUID, photo: EncodedPhoto, store: PhotoStore
) -> None:
    facility = await lock_facility(session, facility_id)
    if str(photo_id) in facility.photos:
        return
    if len(facility.photos) >= MAX_PHOTO_COUNT:
        raise DomainError(ErrorCode.PHOTO_LIMIT_REACHED, f"The facility has {MAX_PHOTO_COUNT} photos")
    facility.photos = [*facility.photos, await store.add_photo(photo_id, photo)]


def list_other_photos(facility: Facility, photo_id: str) -> list[str]:
    if photo_id not in facility.photos:
        raise NotFoundError("photo_id", photo_id)
    return [other_id for other_id in facility.photos if other_id != photo_id]


async def set_cover_photo(session: AsyncSession, facility_id: UUID, photo_id: str) -> None:
    facility = await lock_facility(session, facility_id)
    facility.photos = [photo_id, *list_other_photos(facility, photo_id)]


async def remove_photo(session: AsyncSession, facility_id: UUID, photo_id: str, store: PhotoStore) -> None:
    facility = await lock_facility(session, facility_id)
    facility.photos = list_other_photos(facility, photo_id)
    store.remove_photo(photo_id)
