from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from trato.domain.distance import calculate_haversine_km, calculate_route_km, estimate_duration_min
from trato.schemas.locations import Coordinates

points = st.builds(Coordinates, lat=st.floats(-90, 90), lng=st.floats(-180, 180))


def test_route_distance_sums_its_legs():
    waypoints = [Coordinates(lat=0, lng=0), Coordinates(lat=1, lng=0), Coordinates(lat=0, lng=0)]

    assert calculate_route_km(waypoints) == Decimal("222.39")


def test_route_distance_crosses_the_antimeridian():
    waypoints = [Coordinates(lat=60, lng=179.5), Coordinates(lat=60, lng=-179.5)]

    assert calculate_route_km(waypoints) == Decimal("55.60")


@given(points, points)
def test_distance_is_symmetric(origin, destination):
    expected = calculate_haversine_km(destination, origin)

    assert calculate_haversine_km(origin, destination) == pytest.approx(expected)


@given(points, points, points)
def test_stop_never_shortens_a_route(origin, stop, destination):
    direct_km = calculate_route_km([origin, destination])

    assert calculate_route_km([origin, stop, destination]) >= direct_km


@pytest.mark.parametrize(("distance_km", "expected"), [("0", 1), ("5.00", 20), ("5.01", 21)])
def test_duration_rounds_up_to_at_least_one_minute(distance_km, expected):
    assert estimate_duration_min(Decimal(distance_km), Decimal(15)) == expected
