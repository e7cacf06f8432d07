import pytest

from tests.support.responses import get_body, get_error, get_error_details

MAX_JSON_BYTES = 256 * 1024


async def stream_oversized_body():
    yield bytes(MAX_JSON_BYTES + 1)


async def test_health_reports_ok(anonymous):
    assert get_body(await anonymous.get("/health")) == {"status": "ok"}


async def test_config_describes_the_region(anonymous):
    assert get_body(await anonymous.get("/config")) == {
        "country": "UY",
        "currency": "UYU",
        "currencySymbol": "$",
        "currencyMinorDigits": 2,
        "timeZone": "America/Montevideo",
        "emergencyNumber": "911",
        "averageSpeedKmh": 15,
        "mapCentre": {"lat": -34.9058, "lng": -56.1913},
        "shareUrlPrefix": "https://trato.test/t/",
    }


@pytest.mark.parametrize("path", ["/dev/sms", "/test/codes"])
async def test_application_has_no_development_routes(anonymous, path):
    assert get_error(await anonymous.get(path)) == (404, "not_found")


async def test_oversized_body_names_the_limit(anonymous):
    response = await anonymous.post("/auth/code", content=bytes(MAX_JSON_BYTES + 1))

    assert (response.status_code, get_error_details(response)) == (
        413,
        {"maxBytes": MAX_JSON_BYTES},
    )


async def test_oversized_chunked_body_is_refused(anonymous):
    response = await anonymous.post("/auth/code", content=stream_oversized_body())

    assert get_error(response) == (413, "too_large")
