"""SQL expressions on the facilities' Mercator position, each of which can use its GiST index."""

import math

from sqlalchemy import ColumnElement, Double, func

from sorosoro.facilities.models import MERCATOR_POSITION

EARTH_RADIUS_METERS = 6_371_000


def build_mercator_point(lat: float, lng: float) -> ColumnElement[str]:
    return func.point(math.radians(lng), math.asinh(math.tan(math.radians(lat))))


def build_radius_condition(lat: float, lng: float, radius_meters: float) -> ColumnElement[bool]:
    mercator_radius = radius_meters / EARTH_RADIUS_METERS / math.cos(math.radians(lat))
    return MERCATOR_POSITION.bool_op("<@")(func.circle(build_mercator_point(lat, lng), mercator_radius))


def build_box_condition(min_lat: float, max_lat: float, min_lng: float, max_lng: float) -> ColumnElement[bool]:
    box = func.box(build_mercator_point(min_lat, min_lng), build_mercator_point(max_lat, max_lng))
    return MERCATOR_POSITION.bool_op("<@")(box)


def build_mercator_distance(lat: float, lng: float) -> ColumnElement[float]:
    return MERCATOR_POSITION.op("<->", return_type=Double[float])(build_mercator_point(lat, lng))
