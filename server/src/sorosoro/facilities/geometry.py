"""SQL expressions on the facilities' Mercator position, each of which can use its GiST index."""

import math

from sqlalchemy import ColumnElement, Double, bindparam, func

from sorosoro.facilities.models import MERCATOR_POSITION

EARTH_RADIUS_METERS = 6_371_000
# The projection diverges at the poles, where any radius would cover every facility.
MAX_PROJECTED_LATITUDE = 85


def build_point_parameter(point_name: str) -> ColumnElement[str]:
    return func.point(bindparam(f"{point_name}_x", type_=Double), bindparam(f"{point_name}_y", type_=Double))


ORIGIN = build_point_parameter("origin")
# These two take the parameters from project_circle. DISTANCE_FROM_ORIGIN alone needs only the point "origin".
DISTANCE_FROM_ORIGIN = MERCATOR_POSITION.op("<->", return_type=Double[float])(ORIGIN)
IS_INSIDE_CIRCLE = MERCATOR_POSITION.bool_op("<@")(func.circle(ORIGIN, bindparam("radius", type_=Double)))
# Takes the points "south_west" and "north_east".
IS_INSIDE_BOX = MERCATOR_POSITION.bool_op("<@")(
    func.box(build_point_parameter("south_west"), build_point_parameter("north_east"))
)


def get_latitude_radians(lat: float) -> float:
    return math.radians(max(-MAX_PROJECTED_LATITUDE, min(lat, MAX_PROJECTED_LATITUDE)))


def project_point(point_name: str, lat: float, lng: float) -> dict[str, float]:
    return {f"{point_name}_x": math.radians(lng), f"{point_name}_y": math.asinh(math.tan(get_latitude_radians(lat)))}


def project_circle(lat: float, lng: float, radius_meters: float) -> dict[str, float]:
    radius = radius_meters / EARTH_RADIUS_METERS / math.cos(get_latitude_radians(lat))
    return project_point("origin", lat, lng) | {"radius": radius}
