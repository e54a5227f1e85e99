from datetime import UTC, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Column, Computed, Index, Text, text
from sqlmodel import Field, SQLModel

from sorosoro.core.database import build_enum_type
from sorosoro.facilities.column_types import OpeningHoursType, PointType
from sorosoro.facilities.hours import OpeningHours

EPOCH = datetime.fromtimestamp(0, UTC)


class Category(StrEnum):
    RESTAURANT = auto()
    RELAXATION = auto()
    HOSPITAL = auto()
    DENTIST = auto()
    PHARMACY = auto()
    TAKEOUT = auto()
    OSTEOPATHY = auto()
    VETERINARY = auto()
    PET_TRIMMING = auto()
    HAIR_SALON = auto()
    MEDICAL_CHECKUP = auto()


# The Mercator projection preserves angles, so a GiST index on it orders nearby points by distance with no extension.
# The column is used in search conditions only and is not loaded into Facility objects.
MERCATOR_POSITION = Column(
    "mercator_position", PointType(), Computed("point(radians(lng), asinh(tan(radians(lat))))", persisted=True)
)


class Facility(SQLModel, table=True):
    __tablename__ = "facilities"
    __table_args__ = (
        MERCATOR_POSITION,
        # The included columns let a search filter and sort without reading the table.
        Index(
            "ix_facilities_search",
            "mercator_position",
            postgresql_using="gist",
            postgresql_include=["id", "category", "rating_avg", "reserve_enabled"],
        ),
        Index("ix_facilities_closed_until", "closed_until", postgresql_where=text("queue_enabled")),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="ck_facilities_position"),
        CheckConstraint("avg_service_minutes > 0", name="ck_facilities_avg_service_minutes"),
    )
    __mapper_args__ = {"exclude_properties": ["mercator_position"]}

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    name_kana: str = ""
    description: str = ""
    category: Category = Field(sa_type=build_enum_type(Category))
    lat: float
    lng: float
    address: str
    phone: str | None = None
    hours: OpeningHours | None = Field(default=None, sa_type=OpeningHoursType)
    photos: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    rating_avg: float = 0
    rating_count: int = 0
    queue_enabled: bool = False
    queue_paused: bool = False
    reserve_enabled: bool = False
    takeout_enabled: bool = False
    auto_confirm: bool = False
    avg_service_minutes: int = 10
    # Derived for search: see build_search_text and refresh_closed_period.
    search_text: str = ""
    closed_from: datetime = Field(default=EPOCH, sa_column_kwargs={"server_default": "epoch"})
    closed_until: datetime = Field(default=EPOCH, sa_column_kwargs={"server_default": "epoch"})
