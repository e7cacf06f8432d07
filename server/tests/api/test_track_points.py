from tests.factories.marketplace import (
    build_track_point,
    create_job,
    fetch_job,
    post_job_action,
    post_track_points,
)
from tests.support.database import count_rows
from tests.support.responses import get_body, get_error
from trato.models.track_points import TrackPoint


async def fetch_tracking_mode(client):
    response = await post_track_points(client, build_track_point(distance_km=1))
    return get_body(response)["trackingMode"]


async def fetch_provider_lat(customer, job):
    return (await fetch_job(customer, job))["providerPosition"]["lat"]


async def test_newest_of_sixty_buffered_points_is_shown(customer, provider):
    job = await create_job(customer, provider)
    points = [build_track_point(distance_km=1 + index, seconds=-5 * index) for index in range(60)]

    await post_track_points(provider, *points)

    assert await fetch_provider_lat(customer, job) == points[0]["lat"]


async def test_late_point_does_not_replace_a_newer_one(customer, provider):
    job = await create_job(customer, provider)
    newer_point = build_track_point(distance_km=1)
    await post_track_points(provider, newer_point)

    await post_track_points(provider, build_track_point(distance_km=2, seconds=-30))

    assert await fetch_provider_lat(customer, job) == newer_point["lat"]


async def test_future_point_does_not_hide_later_points(customer, provider):
    job = await create_job(customer, provider)
    await post_track_points(provider, build_track_point(distance_km=1, hours=1))
    later_point = build_track_point(distance_km=2)

    await post_track_points(provider, later_point)

    assert await fetch_provider_lat(customer, job) == later_point["lat"]


async def test_resent_point_is_stored_once(customer, provider, context):
    await create_job(customer, provider)
    point = build_track_point(distance_km=1)

    for _ in range(2):
        await post_track_points(provider, point)

    assert await count_rows(context, TrackPoint) == 1


async def test_position_is_hidden_after_the_job_closes(customer, provider):
    job = await create_job(customer, provider, status="started")
    await post_track_points(provider, build_track_point(distance_km=1))

    await post_job_action(provider, job, "complete")

    assert (await fetch_job(customer, job))["providerPosition"] is None


async def test_online_provider_is_tracked_for_availability(provider):
    assert await fetch_tracking_mode(provider) == "availability"


async def test_only_the_provider_is_tracked_during_a_job(customer, provider):
    await create_job(customer, provider)

    assert [await fetch_tracking_mode(party) for party in (provider, customer)] == ["job", "none"]


async def test_offline_providers_position_is_discarded(provider):
    expected = get_body(await provider.put("/provider/availability", json={"online": False}))

    await post_track_points(provider, build_track_point(distance_km=1))

    assert get_body(await provider.get("/provider")) == expected


async def test_more_than_500_points_are_refused(provider):
    response = await post_track_points(provider, *[build_track_point(distance_km=1)] * 501)

    assert get_error(response) == (422, "invalid_input")
