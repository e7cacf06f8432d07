"""Reference prices and their bounds. Every amount is in integer minor units."""

import math
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from pydantic import BaseModel, NonNegativeInt, PositiveInt

from trato.domain.enums import Service

SERVICE_FACTORS = {
    Service.RIDE: Decimal("1.0"),
    Service.DELIVERY: Decimal("1.0"),
    Service.PARCEL: Decimal("1.1"),
    Service.FREIGHT: Decimal("2.5"),
}
FREIGHT_INCLUDED_KG = 100
MIN_PRICE_RATIO = Decimal("0.6")
MAX_PRICE_RATIO = 2


class RateTable(BaseModel, frozen=True, extra="forbid"):
    base: PositiveInt = 6000
    per_km: NonNegativeInt = 2500
    per_min: NonNegativeInt = 400
    per_kg: NonNegativeInt = 300


@dataclass(frozen=True)
class PriceBreakdown:
    """The terms of a reference price. They sum to it exactly."""

    base: int
    distance: int
    duration: int
    service: int
    weight: int
    rounding: int


def calculate_reference_price(
    *,
    service: Service,
    distance_km: Decimal,
    duration_min: int,
    weight_kg: Decimal | None,
    rates: RateTable,
    minor_digits: int,
) -> tuple[int, PriceBreakdown]:
    """Return the reference price, rounded half up to a whole currency unit, and its terms."""
    distance_charge = rates.per_km * distance_km
    duration_charge = rates.per_min * duration_min
    subtotal = rates.base + distance_charge + duration_charge
    service_charge = subtotal * (SERVICE_FACTORS[service] - 1)
    weight_charge = Decimal(0)
    if service is Service.FREIGHT and weight_kg and weight_kg > FREIGHT_INCLUDED_KG:
        weight_charge = rates.per_kg * (weight_kg - FREIGHT_INCLUDED_KG)

    price = _round_half_up(subtotal + service_charge + weight_charge, step=10**minor_digits)
    terms = {
        "base": rates.base,
        "distance": _round_half_up(distance_charge),
        "duration": duration_charge,
        "service": _round_half_up(service_charge),
        "weight": _round_half_up(weight_charge),
    }
    return price, PriceBreakdown(**terms, rounding=price - sum(terms.values()))


def calculate_min_price(reference_price: int) -> int:
    return math.ceil(reference_price * MIN_PRICE_RATIO)


def calculate_max_price(reference_price: int) -> int:
    return reference_price * MAX_PRICE_RATIO


def _round_half_up(amount: Decimal, step: int = 1) -> int:
    return int((amount / step).to_integral_value(ROUND_HALF_UP)) * step
