import math
from typing import Any

from sqlalchemy import ColumnElement, Double, func, type_coerce

from wabi.profiles.models import AreaColumns

EARTH_RADIUS_KM = 6371.0


def compute_whole_km(origin: AreaColumns, destination: AreaColumns) -> int:
    """Return the distance that users see."""
    return round(float(_apply_haversine(origin, destination, functions=math)))


def build_distance_km(
    origin: type[AreaColumns], destination: type[AreaColumns]
) -> ColumnElement[float]:
    return type_coerce(_apply_haversine(origin, destination, functions=func), Double[float]())


def _apply_haversine(origin: Any, destination: Any, *, functions: Any) -> Any:
    """`functions` is `math` for two records, and SQLAlchemy's `func` for two tables."""
    cos, radians = functions.cos, functions.radians
    lat_term = 0.5 * (1 - cos(radians(destination.lat - origin.lat)))
    lng_term = 0.5 * (1 - cos(radians(destination.lng - origin.lng)))
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * functions.asin(functions.sqrt(haversine))
