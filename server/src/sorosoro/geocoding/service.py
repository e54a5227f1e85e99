import math
from bisect import bisect_left
from functools import cache

from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.geocoding.gazetteer import load_areas
from sorosoro.geocoding.schemas import Area, AreaKind
from sorosoro.geocoding.spellings import fold_spelling, list_spellings

MAX_SUGGESTION_COUNT = 8
# About 20 km.
MAX_NEAREST_DISTANCE_DEGREES = 0.18
LAST_CODE_POINT = "\U0010ffff"


@cache
def build_spelling_index() -> list[tuple[str, int]]:
    """Return sorted (spelling, index in load_areas()) pairs, in which the matches of a prefix are adjacent."""
    return sorted((spelling, index) for index, area in enumerate(load_areas()) for spelling in list_spellings(area))


def match_prefix(prefix: str) -> list[Area]:
    """Return exact matches first."""
    spelling_index = build_spelling_index()
    start_index = bisect_left(spelling_index, (prefix,))
    end_index = bisect_left(spelling_index, (prefix + LAST_CODE_POINT,))
    matches = sorted((spelling != prefix, area_index) for spelling, area_index in spelling_index[start_index:end_index])
    return [load_areas()[area_index] for area_index in dict.fromkeys(area_index for _, area_index in matches)]


def is_address_in_area(address: str, area: Area) -> bool:
    local_address = address.removeprefix(area.prefecture_ja).lstrip()
    # The address of a town or village names its county (郡) first.
    _county, _, address_in_county = local_address.partition("郡")
    return local_address.startswith(area.name_ja) or address_in_county.startswith(area.name_ja)


def match_address(address: str) -> list[Area]:
    """Return the municipalities with which address starts, as 東京都渋谷区道玄坂2-10 starts with 渋谷区."""
    areas = [area for area in load_areas() if area.kind is AreaKind.MUNICIPALITY and is_address_in_area(address, area)]
    return [area for area in areas if address.startswith(area.prefecture_ja)] or areas


def suggest_areas(query_text: str) -> list[Area]:
    prefix = fold_spelling(query_text)
    if not prefix:
        return []
    return (match_prefix(prefix) or match_address(query_text))[:MAX_SUGGESTION_COUNT]


def geocode_area(query_text: str) -> Area:
    areas = suggest_areas(query_text)
    if not areas:
        raise NotFoundError("q", query_text)
    return areas[0]


def find_nearest_area(lat: float, lng: float) -> Area:
    longitude_scale = math.cos(math.radians(lat))

    def get_distance_degrees(area: Area) -> float:
        return math.hypot(area.lat - lat, (area.lng - lng) * longitude_scale)

    nearest_area = min(load_areas(), key=get_distance_degrees)
    if get_distance_degrees(nearest_area) > MAX_NEAREST_DISTANCE_DEGREES:
        raise DomainError(ErrorCode.NOT_FOUND, "No area is near lat and lng")
    return nearest_area
