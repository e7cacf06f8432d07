"""Projection of a short track onto a square drawing."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from trato.domain.distance import EARTH_RADIUS_KM, Point

METRES_PER_DEGREE = math.radians(1) * EARTH_RADIUS_KM * 1000
# A smaller extent would magnify GPS noise into apparent movement.
MIN_EXTENT_METRES = 200


@dataclass(frozen=True)
class Trail:
    # (x, y) pairs in [0, 1], with north at the top.
    points: list[tuple[float, float]]
    extent_metres: float


def project_trail(positions: Sequence[Point]) -> Trail:
    """Fit one or more `positions` into the unit square, centred, at one scale for both axes."""
    lng_scale = math.cos(math.radians(positions[0].lat))
    xs = [position.lng * lng_scale * METRES_PER_DEGREE for position in positions]
    ys = [-position.lat * METRES_PER_DEGREE for position in positions]
    extent = max(max(xs) - min(xs), max(ys) - min(ys), MIN_EXTENT_METRES)
    centre_x, centre_y = (min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2
    points = [
        (round(0.5 + (x - centre_x) / extent, 4), round(0.5 + (y - centre_y) / extent, 4))
        for x, y in zip(xs, ys, strict=True)
    ]
    return Trail(points, extent)
