import math
from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from itertools import pairwise
from typing import Protocol

EARTH_RADIUS_KM = 6371.0088


class Point(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def calculate_haversine_km(origin: Point, destination: Point) -> float:
    lat_term = math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    lng_scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(destination.lat))
    # Rounding can push the sum above 1 for antipodal points, outside the domain of asin.
    haversine = min(1.0, lat_term + lng_scale * lng_term)
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def calculate_route_km(waypoints: Sequence[Point]) -> Decimal:
    """Return the straight-line distance through `waypoints`, rounded to 2 decimals."""
    distance_km = sum(calculate_haversine_km(*leg) for leg in pairwise(waypoints))
    return Decimal(distance_km).quantize(Decimal("0.01"), ROUND_HALF_UP)


def estimate_duration_min(distance_km: Decimal | float, average_speed_kmh: Decimal) -> int:
    return max(1, math.ceil(Decimal(distance_km) * 60 / average_speed_kmh))
