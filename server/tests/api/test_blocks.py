import pytest

from tests.factories.marketplace import (
    create_job,
    create_offer,
    create_request,
    fetch_nearby_ids,
    fetch_offer_status,
)
from tests.factories.safety import post_block, post_message
from tests.support.responses import get_error, get_items


async def test_blocked_provider_does_not_see_the_customers_requests(customer, provider):
    await post_block(customer, provider)

    await create_request(customer)

    assert await fetch_nearby_ids(provider) == []


async def test_provider_does_not_see_a_blocked_customers_requests(customer, provider):
    await post_block(provider, customer)

    await create_request(customer)

    assert await fetch_nearby_ids(provider) == []


async def test_block_does_not_affect_other_providers(customer, provider, clients):
    await post_block(customer, await clients.create_provider())

    request = await create_request(customer)

    assert await fetch_nearby_ids(provider) == [request["id"]]


async def test_block_lapses_a_pending_offer(customer, provider):
    offer = await create_offer(provider, await create_request(customer))

    await post_block(customer, provider)

    assert await fetch_offer_status(customer, offer) == "lapsed"


@pytest.mark.parametrize(("status", "expected_status"), [("started", 201), ("completed", 409)])
async def test_block_ends_chat_once_the_job_closes(customer, provider, status, expected_status):
    job = await create_job(customer, provider, status=status)

    await post_block(customer, provider)

    assert (await post_message(provider, job)).status_code == expected_status


async def test_unblocking_restores_matching(customer, provider):
    await post_block(customer, provider)
    request = await create_request(customer)

    await customer.delete(f"/me/blocked-users/{provider.id}")

    assert await fetch_nearby_ids(provider) == [request["id"]]


async def test_repeated_block_is_listed_once(customer, provider):
    for _ in range(2):
        await post_block(customer, provider)

    blocked_users = get_items(await customer.get("/me/blocked-users"))

    assert [user["id"] for user in blocked_users] == [provider.id]


async def test_user_cannot_block_themselves(customer):
    assert get_error(await post_block(customer, customer)) == (422, "invalid_input")
