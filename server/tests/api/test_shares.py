import re
from datetime import timedelta

import pytest

from tests.factories.marketplace import (
    PARCEL,
    build_track_point,
    create_job,
    post_job_action,
    post_track_points,
)
from tests.factories.safety import post_safety_event
from tests.support.responses import get_body, get_error


@pytest.fixture
async def job(customer, provider):
    return await create_job(customer, provider, status="started")


async def fetch_location(anonymous, token):
    return get_body(await anonymous.get(f"/t/{token}/location"))


async def report_lat(client, *, distance_km):
    point = build_track_point(distance_km=distance_km)
    await post_track_points(client, point)
    return point["lat"]


async def test_link_works_without_a_safety_event(anonymous, provider, job):
    expected = await report_lat(provider, distance_km=1)

    assert (await fetch_location(anonymous, job["shareToken"]))["lat"] == expected


async def test_link_prefers_the_sharers_own_position(anonymous, customer, provider, job):
    await post_safety_event(customer, job)
    expected = await report_lat(customer, distance_km=1)
    await report_lat(provider, distance_km=2)

    assert (await fetch_location(anonymous, job["shareToken"]))["lat"] == expected


async def test_link_falls_back_to_the_provider_when_the_sharer_is_stale(
    anonymous, customer, provider, job, clock
):
    await post_safety_event(customer, job, lat=-34.9, lng=-56.2)
    clock.shift(timedelta(minutes=1))
    expected = await report_lat(provider, distance_km=2)

    assert (await fetch_location(anonymous, job["shareToken"]))["lat"] == expected


async def test_page_states_the_age_of_a_stale_position(anonymous, job, clock):
    clock.shift(timedelta(minutes=3))

    response = await anonymous.get(f"/t/{job['shareToken']}")

    assert "Not live. Last seen 3 minutes ago." in response.text


async def test_trail_covers_the_last_five_minutes(anonymous, provider, job, clock):
    lats = []
    for distance_km in (1, 2, 3):
        clock.shift(timedelta(minutes=3))
        lats.append(await report_lat(provider, distance_km=distance_km))

    trail = (await fetch_location(anonymous, job["shareToken"]))["trail"]

    assert [point["lat"] for point in trail] == lats[1:]


async def test_location_is_gone_once_the_job_closes(anonymous, provider, job):
    await post_job_action(provider, job, "complete")

    response = await anonymous.get(f"/t/{job['shareToken']}/location")

    assert get_error(response) == (410, "link_closed")


@pytest.mark.parametrize(
    ("language", "expected"), [("en-GB", "This trip has ended"), ("es-UY,en", "Este viaje terminó")]
)
async def test_closed_page_is_readable(anonymous, provider, job, language, expected):
    await post_job_action(provider, job, "complete")

    response = await anonymous.get(f"/t/{job['shareToken']}", headers={"Accept-Language": language})

    assert response.status_code == 410
    assert expected in response.text


async def test_unknown_token_gets_a_readable_404(anonymous):
    response = await anonymous.get("/t/unknown")

    assert (response.status_code, response.headers["Content-Type"]) == (
        404,
        "text/html; charset=utf-8",
    )


@pytest.mark.parametrize("suffix", ["", "/location"])
async def test_link_is_neither_cached_indexed_nor_referred(anonymous, job, suffix):
    headers = (await anonymous.get(f"/t/{job['shareToken']}{suffix}")).headers

    values = [headers[name] for name in ("Cache-Control", "X-Robots-Tag", "Referrer-Policy")]

    assert values == ["no-store", "noindex", "no-referrer"]


async def test_page_names_no_host_but_the_maps_link(anonymous, job):
    response = await anonymous.get(f"/t/{job['shareToken']}")

    assert re.findall(r"https?://([^/]+)", response.text) == ["www.google.com"]


async def test_page_escapes_names(anonymous, clients, provider):
    job = await create_job(await clients.create_customer(name="<b>Ana</b> Pereira"), provider)

    response = await anonymous.get(f"/t/{job['shareToken']}")

    assert "<h1>&lt;b&gt;Ana&lt;/b&gt; is sharing their location</h1>" in response.text


@pytest.mark.parametrize(("status", "expected"), [("started", False), ("picked_up", True)])
async def test_recipient_sees_a_position_only_after_pick_up(
    anonymous, customer, provider, status, expected
):
    job = await create_job(customer, provider, status=status, **PARCEL)

    location = await fetch_location(anonymous, job["recipientToken"])

    assert (location["lat"] is not None) is expected


async def test_recipient_never_sees_the_senders_position(anonymous, customer, provider):
    job = await create_job(customer, provider, status="picked_up", **PARCEL)
    expected = await report_lat(provider, distance_km=2)

    await post_safety_event(customer, job, lat=-34.9, lng=-56.2)

    assert (await fetch_location(anonymous, job["recipientToken"]))["lat"] == expected
