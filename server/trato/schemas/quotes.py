from typing import Annotated, Self

from pydantic import Field, model_validator

from trato.domain.enums import Service
from trato.domain.pricing import PriceBreakdown
from trato.domain.vehicles import MAX_WEIGHT_KG
from trato.schemas.base import InputModel, OutputModel, Price
from trato.schemas.locations import Coordinates

MAX_STOP_COUNT = 2
WEIGHED_SERVICES = (Service.PARCEL, Service.FREIGHT)


class QuoteInput(InputModel):
    service: Service
    pickup: Coordinates
    dropoff: Coordinates
    # Without fail_fast, each invalid item gets an error, whatever max_length is.
    stops: tuple[Coordinates, ...] = Field(default=(), max_length=MAX_STOP_COUNT, fail_fast=True)
    weight_kg: Annotated[float, Field(ge=0.001, le=MAX_WEIGHT_KG)] | None = None

    @model_validator(mode="after")
    def check_service_fields(self) -> Self:
        if self.stops and self.service is not Service.RIDE:
            raise ValueError(f"stops is not allowed with service={self.service}")
        if self.weight_kg is None and self.service in WEIGHED_SERVICES:
            raise ValueError(f"weightKg is required with service={self.service}")
        return self


class Quote(OutputModel):
    distance_km: float
    duration_min: int
    reference_price: Price
    min_price: Price
    max_price: Price
    currency: str
    price_breakdown: PriceBreakdown
