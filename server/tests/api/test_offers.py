import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.factories.marketplace import create_offer, create_request, post_acceptance, post_offer
from tests.support.database import count_rows, execute_statement
from tests.support.responses import get_body, get_error, get_items
from trato.domain.enums import DocumentStatus
from trato.models.accounts import User
from trato.models.offers import Offer


@pytest.fixture
async def ride(customer):
    return await create_request(customer, offeredPrice=25000)


async def post_offer_action(client, offer, action):
    return await client.post(f"/offers/{offer['id']}/{action}")


@pytest.mark.parametrize(
    ("price", "expected_kind"), [(25000, "accept"), (28000, "counter"), (24000, "counter")]
)
async def test_offer_kind_follows_the_price(provider, ride, price, expected_kind):
    assert (await create_offer(provider, ride, price=price))["kind"] == expected_kind


@pytest.mark.parametrize(("bound", "difference"), [("minPrice", -1), ("maxPrice", 1)])
async def test_counteroffer_outside_the_range_is_refused(provider, ride, bound, difference):
    response = await post_offer(provider, ride, price=ride[bound] + difference)

    assert get_error(response) == (422, "price_out_of_range")


async def test_eta_is_the_pickup_distance_at_average_speed(clients, ride):
    provider = await clients.create_provider(distance_km=2.9)

    assert (await create_offer(provider, ride))["etaMin"] == 12


async def test_concurrent_offers_with_one_id_store_one_offer(provider, ride, context):
    offer_id = str(uuid4())

    await asyncio.gather(*(create_offer(provider, ride, id=offer_id) for _ in range(3)))

    assert await count_rows(context, Offer) == 1


async def test_another_providers_offer_id_is_refused(provider, clients, ride):
    offer = await create_offer(provider, ride)

    response = await post_offer(await clients.create_provider(), ride, id=offer["id"])

    assert get_error(response) == (409, "id_conflict")


async def test_second_pending_offer_is_refused(provider, ride):
    await create_offer(provider, ride)

    assert get_error(await post_offer(provider, ride)) == (409, "offer_already_pending")


async def test_offer_after_withdrawal_continues_the_thread(provider, ride):
    first_offer = await create_offer(provider, ride)
    await post_offer_action(provider, first_offer, "withdraw")

    assert (await create_offer(provider, ride))["threadId"] == first_offer["threadId"]


async def test_sixth_offer_on_a_request_is_refused(provider, ride):
    for _ in range(5):
        await post_offer_action(provider, await create_offer(provider, ride), "withdraw")

    assert get_error(await post_offer(provider, ride)) == (409, "too_many_offers")


async def test_unverified_provider_cannot_offer(clients, ride):
    provider = await clients.create_offline_provider(document_status=DocumentStatus.PENDING)

    assert get_error(await post_offer(provider, ride)) == (403, "verification_required")


async def test_provider_without_a_photo_cannot_offer(provider, ride, context):
    await execute_statement(context, update(User).values(photo_file_id=None))

    assert get_error(await post_offer(provider, ride)) == (403, "profile_incomplete")


async def test_provider_outside_the_radius_cannot_offer(clients, ride):
    provider = await clients.create_provider(radius_km=2, distance_km=3)

    assert get_error(await post_offer(provider, ride)) == (404, "not_found")


async def test_cancelled_request_takes_no_offer(customer, provider, ride):
    await customer.post(f"/requests/{ride['id']}/cancel")

    assert get_error(await post_offer(provider, ride)) == (409, "request_closed")


async def test_customer_sees_provider_and_vehicle(customer, clients, ride):
    provider = await clients.create_provider(name="Carlos", vehicle={"plate": "SBA 1234"})
    await create_offer(provider, ride)

    (offer,) = get_items(await customer.get(f"/requests/{ride['id']}/offers"))

    assert (offer["provider"]["name"], offer["vehicle"]["plate"]) == ("Carlos", "SBA 1234")


async def test_provider_does_not_see_competing_offers(provider, clients, ride):
    await create_offer(await clients.create_provider(), ride)

    assert get_items(await provider.get(f"/requests/{ride['id']}/offers")) == []


async def test_repeated_rejection_returns_the_offer(customer, provider, ride):
    offer = await create_offer(provider, ride)
    await post_offer_action(customer, offer, "reject")

    assert get_body(await post_offer_action(customer, offer, "reject"))["status"] == "rejected"


async def test_accepted_offer_cannot_be_withdrawn(customer, provider, ride):
    offer = await create_offer(provider, ride)
    await post_acceptance(customer, offer)

    assert get_error(await post_offer_action(provider, offer, "withdraw")) == (409, "offer_closed")


@pytest.mark.parametrize("action", ["accept", "reject"])
async def test_provider_cannot_decide_their_own_offer(provider, ride, action):
    offer = await create_offer(provider, ride)

    assert get_error(await post_offer_action(provider, offer, action)) == (404, "not_found")
