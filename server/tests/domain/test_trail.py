from hypothesis import given
from hypothesis import strategies as st

from trato.domain.trail import project_trail
from trato.schemas.locations import Coordinates

points = st.builds(Coordinates, lat=st.floats(-90, 90), lng=st.floats(-180, 180))


def test_single_position_is_centred():
    assert project_trail([Coordinates(lat=-34.9, lng=-56.2)]).points == [(0.5, 0.5)]


def test_northward_movement_is_drawn_upward():
    positions = [Coordinates(lat=-34.9, lng=-56.2), Coordinates(lat=-34.8, lng=-56.2)]

    assert project_trail(positions).points == [(0.5, 1), (0.5, 0)]


@given(st.lists(points, min_size=1))
def test_every_point_is_inside_the_unit_square(positions):
    assert all(0 <= value <= 1 for point in project_trail(positions).points for value in point)
