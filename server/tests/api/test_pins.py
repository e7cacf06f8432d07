import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.factories.marketplace import create_job, fetch_events, fetch_job, post_job_action
from tests.support.database import dump_database
from tests.support.responses import get_body, get_error, get_error_details


@pytest.fixture
async def job(customer, provider):
    return await create_job(customer, provider, status="arrived")


async def post_pin(provider, job):
    return await post_job_action(provider, job, "start", pin=job["pin"])


async def post_wrong_pins(provider, job, count):
    wrong_job = {**job, "pin": "0001" if job["pin"] == "0000" else "0000"}
    return await asyncio.gather(*(post_pin(provider, wrong_job) for _ in range(count)))


async def test_correct_pin_starts_the_job(provider, job):
    assert get_body(await post_pin(provider, job))["status"] == "started"


async def test_pin_is_not_stored_in_plain_text(job, context):
    assert f"'{job['pin']}'" not in await dump_database(context)


async def test_provider_receives_neither_pin_nor_hash(provider, job):
    assert {"pin", "pinHash"}.isdisjoint(await fetch_job(provider, job))


async def test_wrong_pin_reports_attempts_left(provider, job):
    (response,) = await post_wrong_pins(provider, job, 1)

    assert (response.status_code, get_error_details(response)) == (400, {"attemptsLeft": 4})


async def test_five_wrong_pins_lock_the_correct_pin(provider, job, clock):
    await post_wrong_pins(provider, job, 5)
    clock.shift(timedelta(minutes=4))

    assert get_error(await post_pin(provider, job)) == (429, "pin_locked")


async def test_concurrent_guesses_get_five_attempts(provider, job):
    responses = await post_wrong_pins(provider, job, 9)

    assert Counter(response.status_code for response in responses) == {400: 5, 429: 4}


async def test_lock_notifies_both_parties(customer, provider, job):
    await post_wrong_pins(provider, job, 5)

    event_counts = [len(await fetch_events(party, "pin.locked")) for party in (customer, provider)]

    assert event_counts == [1, 1]


async def test_attempt_count_resets_when_the_lock_ends(provider, job, clock):
    await post_wrong_pins(provider, job, 5)
    clock.shift(timedelta(minutes=5))

    (response,) = await post_wrong_pins(provider, job, 1)

    assert get_error_details(response) == {"attemptsLeft": 4}


async def test_regenerated_pin_starts_the_job(customer, provider, job):
    job = get_body(await post_job_action(customer, job, "regenerate-pin"))

    assert get_body(await post_pin(provider, job))["status"] == "started"


async def test_regeneration_keeps_the_attempt_count(customer, provider, job):
    await post_wrong_pins(provider, job, 3)

    job = get_body(await post_job_action(customer, job, "regenerate-pin"))

    assert job["pinAttemptsLeft"] == 2


async def test_regeneration_keeps_the_lock(customer, provider, job):
    await post_wrong_pins(provider, job, 5)

    job = get_body(await post_job_action(customer, job, "regenerate-pin"))

    assert get_error(await post_pin(provider, job)) == (429, "pin_locked")


async def test_provider_cannot_regenerate_the_pin(provider, job):
    response = await post_job_action(provider, job, "regenerate-pin")

    assert get_error(response) == (403, "role_required")
