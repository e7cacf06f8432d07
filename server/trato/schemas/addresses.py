from typing import Annotated, Self

from pydantic import model_validator

from trato.domain.address_labels import MAX_LABEL_LENGTH
from trato.schemas.base import InputModel, constrain_text
from trato.schemas.locations import Coordinates, Latitude, Longitude


class AddressQuery(InputModel):
    query: Annotated[str, constrain_text(min_length=0, max_length=MAX_LABEL_LENGTH)]
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    @property
    def origin(self) -> Coordinates | None:
        if self.lat is None or self.lng is None:
            return None
        return Coordinates(lat=self.lat, lng=self.lng)
