"""Resolves a search's parameters to the area that it covers: a circle, or a map region."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement

from sorosoro.core.errors import InvalidInputError
from sorosoro.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from sorosoro.facilities.geometry import build_box_condition, build_mercator_distance, build_radius_condition
from sorosoro.search.schemas import MAX_PIN_COUNT, MAX_RADIUS_METERS, SearchParameters


@dataclass(frozen=True)
class SearchScope:
    condition: ColumnElement[bool]
    distance: ColumnElement[float]
    limit: int


def resolve_circle(parameters: SearchParameters) -> SearchScope:
    lat, lng, limit = parameters.lat, parameters.lng, parameters.limit or DEFAULT_PAGE_SIZE
    if lat is None or lng is None:
        raise InvalidInputError({"lat" if lat is None else "lng": "is required unless a map region is given"})
    if limit > MAX_PAGE_SIZE:
        raise InvalidInputError({"limit": f"must be at most {MAX_PAGE_SIZE} unless a map region is given"})
    return SearchScope(build_radius_condition(lat, lng, parameters.radius), build_mercator_distance(lat, lng), limit)


def validate_bounds(axis_name: str, minimum: float | None, maximum: float | None) -> tuple[float, float]:
    if minimum is None or maximum is None or minimum > maximum:
        raise InvalidInputError({f"min_{axis_name}": f"a map region needs min_{axis_name} <= max_{axis_name}"})
    return minimum, maximum


def resolve_region(parameters: SearchParameters) -> SearchScope:
    min_lat, max_lat = validate_bounds("lat", parameters.min_lat, parameters.max_lat)
    min_lng, max_lng = validate_bounds("lng", parameters.min_lng, parameters.max_lng)
    lat, lng = (min_lat + max_lat) / 2, (min_lng + max_lng) / 2
    condition = build_box_condition(min_lat, max_lat, min_lng, max_lng) & build_radius_condition(
        lat, lng, MAX_RADIUS_METERS
    )
    return SearchScope(condition, build_mercator_distance(lat, lng), parameters.limit or MAX_PIN_COUNT)


def resolve_scope(parameters: SearchParameters) -> SearchScope:
    bounds = (parameters.min_lat, parameters.max_lat, parameters.min_lng, parameters.max_lng)
    return resolve_circle(parameters) if all(bound is None for bound in bounds) else resolve_region(parameters)
