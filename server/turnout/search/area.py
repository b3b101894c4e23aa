"""SQL expressions for the stores around a position. `build_area_parameters` supplies the values."""

import math

from sqlalchemy import ColumnElement, Double, and_, bindparam, func, or_

from turnout.models.store import Store

EARTH_RADIUS_KM = 6371.0


def build_area_parameters(lat: float, lng: float, radius_km: float) -> dict[str, float]:
    """Return the centre, the radius and the bounding box of the circle."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(angular_radius)
    sine_ratio = math.sin(angular_radius) / math.cos(math.radians(lat))
    # A circle that contains a pole spans every longitude.
    lng_delta = math.degrees(math.asin(sine_ratio)) if sine_ratio < 1 else 180
    # The same box, one revolution away, covers whatever lies across the antimeridian.
    wrapped_lng = lng - math.copysign(360, lng)
    return {
        "center_lat": lat,
        "center_lng": lng,
        "radius_km": radius_km,
        "min_lat": lat - lat_delta,
        "max_lat": lat + lat_delta,
        "min_lng": lng - lng_delta,
        "max_lng": lng + lng_delta,
        "min_wrapped_lng": wrapped_lng - lng_delta,
        "max_wrapped_lng": wrapped_lng + lng_delta,
    }


def build_box_condition(min_lng_name: str, max_lng_name: str) -> ColumnElement[bool]:
    box = func.box(
        func.point(bindparam(min_lng_name, type_=Double), bindparam("min_lat", type_=Double)),
        func.point(bindparam(max_lng_name, type_=Double), bindparam("max_lat", type_=Double)),
    )
    return func.point(Store.lng, Store.lat).bool_op("<@")(box)


def build_haversine(degrees: ColumnElement[float]) -> ColumnElement[float]:
    # Equal to sin²(x / 2), whose square raises an underflow error in PostgreSQL for a tiny x.
    return (1.0 - func.cosd(degrees, type_=Double)) * 0.5


def build_distance_expression() -> ColumnElement[float]:
    center_lat = bindparam("center_lat", type_=Double)
    center_lng = bindparam("center_lng", type_=Double)
    lng_weight = func.cosd(center_lat) * func.cosd(Store.lat)
    haversine = (
        build_haversine(Store.lat - center_lat)
        + build_haversine(Store.lng - center_lng) * lng_weight
    )
    # Rounding can push the value above 1 for an antipodal store, which is outside asin's domain.
    return func.asin(func.sqrt(func.least(haversine, 1.0)), type_=Double) * (2 * EARTH_RADIUS_KM)


STORE_DISTANCE_KM = build_distance_expression()
IS_STORE_IN_AREA = and_(
    or_(
        build_box_condition("min_lng", "max_lng"),
        build_box_condition("min_wrapped_lng", "max_wrapped_lng"),
    ),
    bindparam("radius_km", type_=Double) >= STORE_DISTANCE_KM,
)
