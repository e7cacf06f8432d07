from typing import Annotated

from pydantic import AfterValidator, Field

from trato.schemas.base import InputModel, Timestamp, constrain_text

MIN_NONZERO_DEGREES = 1e-9


def flush_to_zero(degrees: float) -> float:
    """Return 0 for an angle so small that PostgreSQL's trigonometry could raise an underflow."""
    return degrees if abs(degrees) >= MIN_NONZERO_DEGREES else 0.0


Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(flush_to_zero)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(flush_to_zero)]


class Coordinates(InputModel):
    lat: Latitude
    lng: Longitude


class Location(Coordinates):
    label: Annotated[str, constrain_text(max_length=200)]


class Position(Coordinates):
    at: Timestamp
