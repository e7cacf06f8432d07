from datetime import timedelta

import pytest

from tests.factories.marketplace import (
    build_move,
    build_track_point,
    create_job,
    create_offer,
    create_request,
    fetch_job,
    fetch_offer_status,
    fetch_request,
    post_acceptance,
    post_job_action,
    post_request,
    post_track_points,
)
from tests.factories.verification import set_expiry_date
from tests.support.responses import get_body, get_error


@pytest.mark.parametrize("offset", [{"minutes": -1}, {"days": 30, "minutes": 1}])
async def test_schedule_outside_the_next_30_days_is_refused(customer, offset):
    response = await post_request(customer, **build_move(**offset))

    assert get_error(response) == (422, "schedule_out_of_range")


@pytest.mark.parametrize(("minutes", "expected"), [(9, "open"), (10, "expired")])
async def test_request_expires_ten_minutes_after_its_schedule(customer, clock, minutes, expected):
    request = await create_request(customer, **build_move(days=7))

    clock.shift(timedelta(days=7, minutes=minutes))

    assert (await fetch_request(customer, request))["status"] == expected


async def test_offer_of_an_offline_provider_can_be_accepted(customer, provider):
    offer = await create_offer(provider, await create_request(customer, **build_move(days=7)))

    await provider.put("/provider/availability", json={"online": False})

    assert get_body(await post_acceptance(customer, offer))["isActive"] is False


async def test_next_weeks_move_does_not_block_a_ride(customer, provider):
    await create_job(customer, provider, **build_move(days=7))

    assert (await create_job(customer, provider))["isActive"] is True


async def test_ride_does_not_lapse_an_offer_on_a_move(customer, provider):
    offer = await create_offer(provider, await create_request(customer, **build_move(days=7)))

    await create_job(customer, provider)

    assert await fetch_offer_status(customer, offer) == "pending"


@pytest.mark.parametrize(("minutes", "expected_status"), [(-119, 409), (119, 409), (121, 200)])
async def test_jobs_are_scheduled_two_hours_apart(customer, provider, minutes, expected_status):
    await create_job(customer, provider, **build_move(days=7))
    request = await create_request(customer, **build_move(days=7, minutes=minutes))

    response = await post_acceptance(customer, await create_offer(provider, request))

    assert response.status_code == expected_status


async def test_position_is_hidden_until_activation(customer, provider):
    job = await create_job(customer, provider, **build_move(hours=1))

    await post_track_points(provider, build_track_point(distance_km=1))

    assert (await fetch_job(customer, job))["providerPosition"] is None


@pytest.mark.parametrize(("minutes", "expected_status"), [(121, 409), (119, 200)])
async def test_activation_opens_two_hours_ahead(customer, provider, minutes, expected_status):
    job = await create_job(customer, provider, **build_move(minutes=minutes))

    assert (await post_job_action(provider, job, "activate")).status_code == expected_status


async def test_arrival_requires_activation(customer, provider):
    job = await create_job(customer, provider, **build_move(hours=1))

    assert get_error(await post_job_action(provider, job, "arrive")) == (409, "action_not_allowed")


async def test_activation_is_refused_during_another_job(customer, provider):
    job = await create_job(customer, provider, **build_move(hours=1))
    await create_job(customer, provider)

    assert get_error(await post_job_action(provider, job, "activate")) == (409, "active_job_exists")


async def test_activation_is_refused_with_an_overdue_document(customer, provider, context):
    job = await create_job(customer, provider, **build_move(hours=1))
    await set_expiry_date(context, "insurance", days=-1)

    assert (await post_job_action(provider, job, "activate")).status_code == 403


async def test_activation_lapses_offers_on_unscheduled_requests(customer, provider):
    job = await create_job(customer, provider, **build_move(hours=1))
    offer = await create_offer(provider, await create_request(customer))

    await post_job_action(provider, job, "activate")

    assert await fetch_offer_status(customer, offer) == "lapsed"
