import pytest

from tests.factories.locations import TEATRO_SOLIS, build_coordinates
from tests.support.responses import get_body, get_error

FIVE_KM_RIDE = {
    "service": "ride",
    "pickup": TEATRO_SOLIS,
    "dropoff": build_coordinates(distance_km=5),
}


async def post_quote(client, **fields):
    return await client.post("/quotes", json={**FIVE_KM_RIDE, **fields})


async def test_quote_returns_price_bounds_and_breakdown(customer):
    assert get_body(await post_quote(customer, service="freight", weightKg=250)) == {
        "distanceKm": 5.0,
        "durationMin": 20,
        "referencePrice": 111300,
        "minPrice": 66780,
        "maxPrice": 222600,
        "currency": "UYU",
        "priceBreakdown": {
            "base": 6000,
            "distance": 12500,
            "duration": 8000,
            "service": 39750,
            "weight": 45000,
            "rounding": 50,
        },
    }


async def test_quote_routes_through_stops(customer):
    response = await post_quote(customer, stops=[build_coordinates(distance_km=-1)])

    assert get_body(response)["distanceKm"] == 7.0


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"dropoff": build_coordinates(distance_km=0.04)}, "route_too_short"),
        ({"dropoff": build_coordinates(distance_km=1001)}, "route_too_long"),
        ({"dropoff": {"lat": 91, "lng": 0}}, "invalid_input"),
        ({"stops": [TEATRO_SOLIS] * 3}, "invalid_input"),
        ({"service": "delivery", "stops": [TEATRO_SOLIS]}, "invalid_input"),
        ({"service": "freight"}, "invalid_input"),
        ({"service": "freight", "weightKg": 30001}, "invalid_input"),
    ],
)
async def test_quote_outside_the_limits_is_refused(customer, fields, expected_code):
    assert get_error(await post_quote(customer, **fields)) == (422, expected_code)
