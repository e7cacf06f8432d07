from typing import Annotated

from pydantic import Field

from trato.schemas.base import InputModel, Timestamp, constrain_text

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Coordinates(InputModel):
    lat: Latitude
    lng: Longitude


class Location(Coordinates):
    label: Annotated[str, constrain_text(max_length=200)]


class Position(Coordinates):
    at: Timestamp
