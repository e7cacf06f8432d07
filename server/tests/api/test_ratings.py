import asyncio
from datetime import timedelta

import pytest

from tests.factories.marketplace import create_job, post_job_action
from tests.support.responses import get_body, get_error


@pytest.fixture
async def job(customer, provider):
    return await create_job(customer, provider, status="completed")


async def post_rating(client, job, stars=5, **fields):
    return await post_job_action(client, job, "ratings", stars=stars, **fields)


async def fetch_rating_average(client):
    return get_body(await client.get("/me"))["ratingAvg"]


async def test_concurrent_ratings_update_each_other_party(customer, provider, job):
    await asyncio.gather(post_rating(customer, job, 5), post_rating(provider, job, 3))

    assert [await fetch_rating_average(party) for party in (provider, customer)] == [5, 3]


async def test_average_covers_every_rating(customer, provider, job):
    await post_rating(customer, job, 5)

    await post_rating(customer, await create_job(customer, provider, status="completed"), 2)

    assert await fetch_rating_average(provider) == 3.5


async def test_second_rating_is_refused(customer, job):
    responses = await asyncio.gather(post_rating(customer, job), post_rating(customer, job))

    assert set(map(get_error, responses)) == {(201, None), (409, "already_rated")}


@pytest.mark.parametrize(("days", "expected_status"), [(6.9, 201), (7.1, 409)])
async def test_rating_closes_after_seven_days(customer, job, clock, days, expected_status):
    clock.shift(timedelta(days=days))

    assert (await post_rating(customer, job)).status_code == expected_status


async def test_unfinished_job_cannot_be_rated(customer, provider):
    job = await create_job(customer, provider, status="started")

    assert get_error(await post_rating(customer, job)) == (409, "action_not_allowed")


@pytest.mark.parametrize("fields", [{"stars": 0}, {"stars": 6}, {"comment": "x" * 301}])
async def test_invalid_rating_is_refused(customer, job, fields):
    assert get_error(await post_rating(customer, job, **fields)) == (422, "invalid_input")


async def test_comment_is_masked(customer, job):
    response = await post_rating(customer, job, comment="Call 099 123 456")

    assert get_body(response)["comment"] == "Call •••"
