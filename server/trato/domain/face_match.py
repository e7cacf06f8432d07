from trato.domain.enums import FaceMatch

MAX_MATCH_DISTANCE = 0.5
MAX_UNCERTAIN_DISTANCE = 0.6


def classify_face_distance(distance: float | None) -> FaceMatch:
    """Classify the distance between two dlib face descriptors. None means a face is missing."""
    if distance is None:
        return FaceMatch.NO_FACE
    if distance <= MAX_MATCH_DISTANCE:
        return FaceMatch.MATCH
    if distance <= MAX_UNCERTAIN_DISTANCE:
        return FaceMatch.UNCERTAIN
    return FaceMatch.MISMATCH
