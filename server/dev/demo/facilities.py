"""The demo facilities with their photos, menus, schedules and ratings."""

from datetime import datetime, timedelta
from functools import cache
from pathlib import Path
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.files import DEMO_DATA_DIRECTORY, FACILITY_ROWS, HOURS, TEMPLATES, FacilityRow, derive_demo_id
from sorosoro.core.clock import ONE_DAY, get_japan_date
from sorosoro.facilities.hours import WEEKDAYS
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import build_search_text
from sorosoro.menu.models import MenuItem
from sorosoro.photos.encoding import EncodedPhoto, PhotoSize, encode_photo
from sorosoro.photos.storage import get_photo_path, save_photo
from sorosoro.ratings.models import Rating
from sorosoro.ratings.service import recompute_facility_rating
from sorosoro.slots.models import Schedule


@cache
def encode_demo_photo(photo_name: str) -> EncodedPhoto:
    with (DEMO_DATA_DIRECTORY / "photos" / f"{photo_name}.webp").open("rb") as file:
        return encode_photo(file)


def list_storefront_photo_names(row: FacilityRow) -> list[str]:
    return [f"{row.template}-{view}" for view in ("exterior", "interior")]


async def copy_missing_photos(media_directory: Path) -> None:
    """Each facility gets its own files, because staff can delete them."""
    for row in FACILITY_ROWS:
        menu_photo_names = [item.photo for item in TEMPLATES[row.template].menu if item.photo]
        for photo_name in list_storefront_photo_names(row) + menu_photo_names:
            photo_id = derive_demo_id(row.name, photo_name)
            if not get_photo_path(media_directory, photo_id, PhotoSize.THUMBNAIL).exists():
                await save_photo(media_directory, photo_id, encode_demo_photo(photo_name))


def build_facility(row: FacilityRow) -> Facility:
    template = TEMPLATES[row.template]
    facility = Facility(
        **row.model_dump(include={"name", "name_kana", "address", "lat", "lng", "phone"}),
        id=row.id,
        category=template.category,
        avg_service_minutes=template.avg_service_minutes,
    )
    facility.sqlmodel_update(dict.fromkeys(row.feature_flags.split(), True))
    # A row without hours stands for an imported facility, which has no description or photo either.
    if row.hours:
        facility.hours = HOURS[row.hours]
        facility.description = template.description[row.language]
        facility.photos = [str(derive_demo_id(row.name, name)) for name in list_storefront_photo_names(row)]
    facility.search_text = build_search_text(facility)
    return facility


def build_menu_items(row: FacilityRow, now: datetime) -> list[MenuItem]:
    return [
        MenuItem(
            facility_id=row.id,
            name=item.name[row.language],
            price_yen=item.price_yen,
            available=item.available,
            photo=str(derive_demo_id(row.name, item.photo)) if item.photo else None,
            created_at=now + timedelta(microseconds=index),
        )
        for index, item in enumerate(TEMPLATES[row.template].menu)
    ]


def build_schedule(row: FacilityRow, now: datetime) -> Schedule:
    return Schedule(
        **TEMPLATES[row.template].schedule,
        facility_id=row.id,
        weekdays=WEEKDAYS,
        generated_through=get_japan_date(now) - ONE_DAY,
        created_at=now,
    )


def build_ratings(row: FacilityRow, now: datetime) -> list[Rating]:
    """Spread the star total evenly over rating_count rows, so that they average to rating_avg."""
    star_total = round(row.rating_avg * row.rating_count)
    return [
        Rating(
            source_id=uuid4(),
            facility_id=row.id,
            stars=(star_total + index) // row.rating_count,
            created_at=now - ONE_DAY * (index + 1),
        )
        for index in range(row.rating_count)
    ]


async def create_facilities(session: AsyncSession, now: datetime) -> None:
    for row in FACILITY_ROWS:
        facility = build_facility(row)
        session.add(facility)
        await session.flush()
        session.add_all([*build_menu_items(row, now), *build_ratings(row, now)])
        if facility.reserve_enabled:
            session.add(build_schedule(row, now))
        await recompute_facility_rating(session, facility)
