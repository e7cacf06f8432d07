import pytest

from trato.domain.face_match import classify_face_distance


@pytest.mark.parametrize(
    ("distance", "expected"),
    [
        (0.0, "match"),
        (0.5, "match"),
        (0.51, "uncertain"),
        (0.6, "uncertain"),
        (0.61, "mismatch"),
        (None, "no_face"),
    ],
)
def test_distance_is_classified_by_its_thresholds(distance, expected):
    assert classify_face_distance(distance) == expected
