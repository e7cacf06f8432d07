import asyncio
from datetime import timedelta

from tests.factories.clients import set_online
from tests.factories.marketplace import (
    create_offer,
    create_request,
    fetch_offer_status,
    fetch_request,
    post_acceptance,
)
from tests.support.database import count_rows
from tests.support.responses import get_body, get_error
from trato.models.jobs import Job


async def test_job_takes_the_counteroffer_price(customer, provider):
    offer = await create_offer(provider, await create_request(customer), price=28000)

    assert get_body(await post_acceptance(customer, offer))["agreedPrice"] == 28000


async def test_other_offers_on_the_request_lapse(customer, provider, clients):
    request = await create_request(customer)
    other_offer = await create_offer(await clients.create_provider(), request)

    await post_acceptance(customer, await create_offer(provider, request))

    assert await fetch_offer_status(customer, other_offer) == "lapsed"


async def test_providers_offers_on_other_requests_lapse(customer, provider):
    other_offer = await create_offer(provider, await create_request(customer))

    await post_acceptance(customer, await create_offer(provider, await create_request(customer)))

    assert await fetch_offer_status(provider, other_offer) == "lapsed"


async def test_three_concurrent_accepts_return_one_job_and_one_pin(customer, provider):
    offer = await create_offer(provider, await create_request(customer))

    responses = await asyncio.gather(*(post_acceptance(customer, offer) for _ in range(3)))

    jobs = [get_body(response) for response in responses]
    assert len({job["id"] for job in jobs}) == 1
    assert [job["pin"] for job in jobs].count(None) == 2


async def test_two_customers_accepting_one_provider_leave_one_request_open(clients, provider):
    customers = [await clients.create_customer() for _ in range(2)]
    requests = [await create_request(customer) for customer in customers]
    offers = [await create_offer(provider, request) for request in requests]

    responses = await asyncio.gather(*map(post_acceptance, customers, offers))

    requests = await asyncio.gather(*map(fetch_request, customers, requests))
    outcomes = zip(map(get_error, responses), [item["status"] for item in requests], strict=True)
    assert set(outcomes) == {((200, None), "matched"), ((409, "provider_unavailable"), "open")}


async def test_concurrent_accepts_of_two_offers_create_one_job(customer, clients, context):
    request = await create_request(customer)
    offers = [await create_offer(await clients.create_provider(), request) for _ in range(2)]

    responses = await asyncio.gather(*(post_acceptance(customer, offer) for offer in offers))

    assert set(map(get_error, responses)) == {(200, None), (409, "request_closed")}
    assert await count_rows(context, Job) == 1


async def test_accepts_that_lapse_each_others_offers_do_not_deadlock(clients):
    customers = [await clients.create_customer() for _ in range(4)]
    providers = [await clients.create_provider() for _ in range(4)]
    chosen_offers = []
    for index, customer in enumerate(customers):
        request = await create_request(customer)
        offers = [await create_offer(provider, request) for provider in providers]
        chosen_offers.append(offers[index])

    responses = await asyncio.gather(*map(post_acceptance, customers, chosen_offers))

    assert [response.status_code for response in responses] == [200] * 4


async def test_accept_racing_a_withdrawal_has_one_winner(customer, provider):
    offer = await create_offer(provider, await create_request(customer))

    responses = await asyncio.gather(
        post_acceptance(customer, offer), provider.post(f"/offers/{offer['id']}/withdraw")
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "offer_closed")}


async def test_accept_after_expiry_is_refused_before_the_task_runs(customer, provider, clock):
    offer = await create_offer(provider, await create_request(customer))

    clock.shift(timedelta(minutes=10, seconds=1))

    assert get_error(await post_acceptance(customer, offer)) == (409, "request_expired")


async def test_accept_is_refused_after_the_provider_leaves_the_radius(customer, provider):
    offer = await create_offer(provider, await create_request(customer))

    await set_online(provider, distance_km=11)

    assert get_error(await post_acceptance(customer, offer)) == (409, "provider_unavailable")
