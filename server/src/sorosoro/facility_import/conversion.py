"""Converts a row of a facility list to a facility."""

from pydantic import TypeAdapter, ValidationError

from sorosoro.core.fields import Phone
from sorosoro.core.text import normalize_search_text, normalize_width
from sorosoro.facilities.models import Category
from sorosoro.facilities.schemas import FacilityCreate
from sorosoro.facility_import.reader import SourceRow

JAPAN_BOUNDS = {"lat": (20, 46), "lng": (122, 154)}
PHONE_ADAPTER = TypeAdapter[str](Phone)

# The first match wins: 動物病院 is no hospital, 歯科大学病院 is one, and 歯科医院 is a dentist.
CATEGORY_KEYWORDS = [
    (Category.VETERINARY, "veterinar animal 動物 どうぶつ アニマル ペットクリニック 犬猫 獣医"),
    (Category.PET_TRIMMING, "trimming grooming トリミング"),
    (Category.PHARMACY, "pharmacy 薬局"),
    (Category.HOSPITAL, "hospital 病院"),
    (Category.DENTIST, "dentist dental 歯科 歯医者 デンタル"),
    (Category.OSTEOPATHY, "osteopath 接骨 整骨 柔道整復 整体 ほねつぎ"),
    (Category.MEDICAL_CHECKUP, "checkup 健診 検診 健康診断 人間ドック"),
    (Category.HOSPITAL, "clinic 診療所 医院 クリニック 医療 療養所"),
    (Category.HAIR_SALON, "hair barber 美容室 美容院 理容 ヘア"),
    (Category.RELAXATION, "relaxation massage リラク マッサージ"),
    (Category.TAKEOUT, "takeout テイクアウト 持ち帰り 弁当"),
    (Category.RESTAURANT, "restaurant レストラン 飲食 グルメ 食堂"),
]
NORMALIZED_KEYWORDS = [
    (category, word) for category, words in CATEGORY_KEYWORDS for word in normalize_search_text(words).split()
]


CATEGORY_BY_MINISTRY_TYPE = {
    "1": Category.HOSPITAL,
    "2": Category.HOSPITAL,
    "3": Category.DENTIST,
    "5": Category.PHARMACY,
}
# A list has one category when this share of its rows shows it, and no row shows another.
MIN_LIST_CATEGORY_SHARE = 0.9


class RowError(Exception):
    """The row is skipped. The message gives the reason."""


def infer_category(text: str) -> Category | None:
    normalized_text = normalize_search_text(text)
    return next((category for category, keyword in NORMALIZED_KEYWORDS if keyword in normalized_text), None)


def find_row_category(values: dict[str, str], default_category: Category | None) -> Category | None:
    stated_category = infer_category(values.get("category", "")) or CATEGORY_BY_MINISTRY_TYPE.get(
        values.get("ministry_type", "")
    )
    return stated_category or default_category or infer_category(values["name"])


def find_list_category(rows: list[SourceRow]) -> Category | None:
    """Return the category of a list of one kind of facility, such as a city's osteopaths."""
    categories = [category for row in rows if (category := find_row_category(row.values, None))]
    is_uniform = len(set(categories)) == 1 and len(categories) >= len(rows) * MIN_LIST_CATEGORY_SHARE
    return categories[0] if is_uniform and not any(row.values.get("category") for row in rows) else None


def parse_coordinate(field_name: str, text: str) -> float:
    try:
        # No coordinate has a thousands separator, so a comma is a decimal mark.
        degrees = float(normalize_width(text).replace(",", ".") or 0)
    except ValueError:
        raise RowError(f"{field_name}={text!r} is not a number in decimal degrees") from None
    if degrees == 0:
        raise RowError("no position")
    minimum, maximum = JAPAN_BOUNDS[field_name]
    if not minimum <= degrees <= maximum:
        raise RowError(f"{field_name}={text} is outside Japan")
    return degrees


def parse_phone(text: str) -> str | None:
    """Return None for a number that cannot be dialed, such as one whose leading 0 a spreadsheet removed."""
    try:
        phone = PHONE_ADAPTER.validate_python(text)
    except ValidationError:
        return None
    return phone if phone.startswith(("0", "(0", "+")) else None


def convert_row(row: SourceRow, default_category: Category | None) -> FacilityCreate:
    if row.has_extra_cells:
        raise RowError("more cells than the header; quote values that contain the separator")
    lat = parse_coordinate("lat", row.values["lat"])
    lng = parse_coordinate("lng", row.values["lng"])
    category = find_row_category(row.values, default_category)
    if category is None:
        raise RowError("neither a category column nor the name shows a known category; pass --category")
    try:
        return FacilityCreate(
            lat=lat,
            lng=lng,
            name=row.values["name"],
            name_kana=row.values.get("name_kana", ""),
            category=category,
            address=row.values["address"],
            phone=parse_phone(row.values.get("phone", "")),
        )
    except ValidationError as error:
        raise RowError("; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())) from error
