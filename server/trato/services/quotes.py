from decimal import Decimal

from trato.domain.distance import calculate_route_km, estimate_duration_min
from trato.domain.pricing import calculate_max_price, calculate_min_price, calculate_reference_price
from trato.errors import PriceOutOfRangeError, RouteTooLongError, RouteTooShortError
from trato.schemas.quotes import Quote, QuoteInput
from trato.settings import Region

MIN_ROUTE_KM = Decimal("0.05")
MAX_ROUTE_KM = 1000


def calculate_quote(trip: QuoteInput, region: Region) -> Quote:
    distance_km = calculate_route_km([trip.pickup, *trip.stops, trip.dropoff])
    range_message = (
        f"distanceKm={distance_km} is outside the range [{MIN_ROUTE_KM}, {MAX_ROUTE_KM}]"
    )
    if distance_km < MIN_ROUTE_KM:
        raise RouteTooShortError(range_message, min_km=float(MIN_ROUTE_KM))
    if distance_km > MAX_ROUTE_KM:
        raise RouteTooLongError(range_message, max_km=MAX_ROUTE_KM)

    duration_min = estimate_duration_min(distance_km, region.average_speed_kmh)
    reference_price, breakdown = calculate_reference_price(
        service=trip.service,
        distance_km=distance_km,
        duration_min=duration_min,
        weight_kg=Decimal(str(trip.weight_kg)) if trip.weight_kg else None,
        rates=region.rates,
        minor_digits=region.currency_minor_digits,
    )
    return Quote(
        distance_km=float(distance_km),
        duration_min=duration_min,
        reference_price=reference_price,
        min_price=calculate_min_price(reference_price),
        max_price=calculate_max_price(reference_price),
        currency=region.currency,
        price_breakdown=breakdown,
    )


def require_price_in_range(field_name: str, price: int, *, min_price: int, max_price: int) -> None:
    if not min_price <= price <= max_price:
        raise PriceOutOfRangeError(
            f"{field_name}={price} is outside the range [{min_price}, {max_price}]",
            min_price=min_price,
            max_price=max_price,
        )
