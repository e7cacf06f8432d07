from dataclasses import astuple
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from trato.domain.enums import Service
from trato.domain.pricing import (
    RateTable,
    calculate_max_price,
    calculate_min_price,
    calculate_reference_price,
)

trips = st.fixed_dictionaries(
    {
        "service": st.sampled_from(Service),
        "distance_km": st.decimals("0.05", "1000", places=2),
        "duration_min": st.integers(1, 4000),
        "weight_kg": st.decimals("0.1", "30000", places=1),
        "rates": st.just(RateTable()),
        "minor_digits": st.integers(0, 3),
    }
)


@pytest.mark.parametrize(
    ("service", "distance_km", "duration_min", "weight_kg", "expected"),
    [
        (Service.RIDE, "5.00", 20, None, (26500, 15900, 53000)),
        (Service.RIDE, "0.10", 1, None, (6700, 4020, 13400)),
        (Service.DELIVERY, "3.33", 14, None, (19900, 11940, 39800)),
        (Service.PARCEL, "5.00", 20, Decimal(2), (29200, 17520, 58400)),
        (Service.PARCEL, "5.00", 20, Decimal(250), (29200, 17520, 58400)),
        (Service.FREIGHT, "5.00", 20, Decimal(100), (66300, 39780, 132600)),
        (Service.FREIGHT, "5.00", 20, Decimal(250), (111300, 66780, 222600)),
    ],
)
def test_default_rates_give_reference_price_and_bounds(
    service, distance_km, duration_min, weight_kg, expected
):
    price, _ = calculate_reference_price(
        service=service,
        distance_km=Decimal(distance_km),
        duration_min=duration_min,
        weight_kg=weight_kg,
        rates=RateTable(),
        minor_digits=2,
    )

    assert (price, calculate_min_price(price), calculate_max_price(price)) == expected


@given(trips)
def test_reference_price_is_a_whole_currency_unit(trip):
    price, _ = calculate_reference_price(**trip)

    assert price % 10 ** trip["minor_digits"] == 0


@given(trips)
def test_breakdown_sums_to_reference_price(trip):
    price, breakdown = calculate_reference_price(**trip)

    assert sum(astuple(breakdown)) == price


@given(trips, st.sampled_from(["distance_km", "duration_min", "weight_kg"]))
def test_larger_trip_never_costs_less(trip, field_name):
    larger_trip = {**trip, field_name: trip[field_name] + 1}

    assert calculate_reference_price(**larger_trip)[0] >= calculate_reference_price(**trip)[0]
