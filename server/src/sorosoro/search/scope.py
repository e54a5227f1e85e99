"""Resolves a search's parameters to the area that it covers: a circle, or a map region."""

from dataclasses import dataclass

from sorosoro.core.errors import InvalidInputError
from sorosoro.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from sorosoro.facilities.geometry import project_circle, project_point
from sorosoro.search.schemas import MAX_PIN_COUNT, MAX_RADIUS_METERS, SearchParameters


@dataclass(frozen=True)
class SearchScope:
    is_region: bool
    # The parameters of the expressions in facilities.geometry.
    geometry: dict[str, float]
    limit: int


def resolve_circle(parameters: SearchParameters) -> SearchScope:
    lat, lng, limit = parameters.lat, parameters.lng, parameters.limit or DEFAULT_PAGE_SIZE
    if lat is None or lng is None:
        raise InvalidInputError({"lat" if lat is None else "lng": "is required unless a map region is given"})
    if limit > MAX_PAGE_SIZE:
        raise InvalidInputError({"limit": f"must be at most {MAX_PAGE_SIZE} unless a map region is given"})
    return SearchScope(is_region=False, geometry=project_circle(lat, lng, parameters.radius), limit=limit)


def validate_bounds(axis_name: str, minimum: float | None, maximum: float | None) -> tuple[float, float]:
    if minimum is None or maximum is None or minimum > maximum:
        raise InvalidInputError({f"min_{axis_name}": f"a map region needs min_{axis_name} <= max_{axis_name}"})
    return minimum, maximum


def resolve_region(parameters: SearchParameters) -> SearchScope:
    min_lat, max_lat = validate_bounds("lat", parameters.min_lat, parameters.max_lat)
    min_lng, max_lng = validate_bounds("lng", parameters.min_lng, parameters.max_lng)
    geometry = {
        **project_circle((min_lat + max_lat) / 2, (min_lng + max_lng) / 2, MAX_RADIUS_METERS),
        **project_point("south_west", min_lat, min_lng),
        **project_point("north_east", max_lat, max_lng),
    }
    return SearchScope(is_region=True, geometry=geometry, limit=parameters.limit or MAX_PIN_COUNT)


def resolve_scope(parameters: SearchParameters) -> SearchScope:
    bounds = (parameters.min_lat, parameters.max_lat, parameters.min_lng, parameters.max_lng)
    return resolve_circle(parameters) if all(bound is None for bound in bounds) else resolve_region(parameters)
