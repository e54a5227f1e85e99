from datetime import date, datetime
from enum import StrEnum, auto

from pydantic import BaseModel, Field

from sorosoro.core.fields import Latitude, Longitude, ShortText
from sorosoro.core.schemas import ResponseModel
from sorosoro.facilities.hours import HoursInterval, OpeningHours
from sorosoro.facilities.models import Category
from sorosoro.facilities.schemas import FacilitySummary

MAX_RADIUS_METERS = 50_000
MAX_PIN_COUNT = 200


class SearchSort(StrEnum):
    DISTANCE = auto()
    RATING = auto()


class SearchParameters(BaseModel):
    """Takes either lat and lng, or the four bounds of a map region."""

    lat: Latitude | None = None
    lng: Longitude | None = None
    radius: float = Field(default=5000, gt=0, le=MAX_RADIUS_METERS, description="Meters")
    min_lat: Latitude | None = None
    max_lat: Latitude | None = None
    min_lng: Longitude | None = None
    max_lng: Longitude | None = None
    category: Category | None = None
    q: ShortText = ""
    sort: SearchSort = SearchSort.DISTANCE
    queue_open: bool = False
    reservable: bool = False
    cursor: str | None = Field(default=None, max_length=200)
    limit: int | None = Field(default=None, ge=1, le=MAX_PIN_COUNT)


class FacilityListing(FacilitySummary):
    """A facility with its live state. is_open is null when the hours are unknown."""

    rating_avg: float
    rating_count: int
    queue_enabled: bool
    queue_paused: bool
    takeout_enabled: bool
    avg_service_minutes: int
    is_open: bool | None
    closes_at: datetime | None
    next_opens_at: datetime | None
    next_slot_at: datetime | None
    waiting_count: int
    estimated_wait_minutes: int


class DayHours(ResponseModel):
    date: date
    is_holiday: bool
    intervals: list[HoursInterval]


class FacilityDetail(FacilityListing):
    name_kana: str
    description: str
    hours: OpeningHours | None
    week_hours: list[DayHours] = Field(description="Seven days from today, with holidays and overrides applied")
