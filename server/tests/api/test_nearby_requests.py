from datetime import timedelta

import pytest

from tests.factories.clients import set_online
from tests.factories.locations import build_coordinates
from tests.factories.marketplace import (
    create_job,
    create_offer,
    create_request,
    fetch_nearby_ids,
    fetch_request,
    post_acceptance,
)
from tests.support.responses import get_body, get_error, get_items
from trato.domain.enums import Service


async def create_request_at(customer, distance_km):
    pickup = {**build_coordinates(distance_km=distance_km), "label": "Pickup"}
    return await create_request(customer, pickup=pickup)


@pytest.mark.parametrize(("distance_km", "expected_count"), [(4.99, 1), (5.01, 0)])
async def test_list_applies_the_radius(customer, clients, distance_km, expected_count):
    provider = await clients.create_provider(radius_km=5, distance_km=distance_km)

    await create_request(customer)

    assert len(await fetch_nearby_ids(provider)) == expected_count


async def test_list_pages_nearest_first(customer, provider):
    for distance_km in (2, 3, 1):
        await create_request_at(customer, distance_km)

    page = get_body(await provider.get("/provider/requests?limit=2"))
    rest = get_items(
        await provider.get("/provider/requests", params={"cursor": page["nextCursor"]})
    )

    assert [item["pickupDistanceKm"] for item in page["items"] + rest] == [1, 2, 3]


async def test_list_omits_other_services(customer, clients):
    provider = await clients.create_provider(services=[Service.PARCEL])

    await create_request(customer)

    assert await fetch_nearby_ids(provider) == []


async def test_list_omits_own_requests(provider):
    await create_request(provider)

    assert await fetch_nearby_ids(provider) == []


async def test_list_omits_expired_requests(customer, provider, clock):
    await create_request(customer)

    clock.shift(timedelta(minutes=10))
    await set_online(provider)

    assert await fetch_nearby_ids(provider) == []


async def test_list_is_empty_while_offline(customer, provider):
    await create_request(customer)

    await provider.put("/provider/availability", json={"online": False})

    assert await fetch_nearby_ids(provider) == []


async def test_list_is_empty_with_a_stale_position(customer, provider, clock):
    await create_request(customer)

    clock.shift(timedelta(minutes=5))

    assert await fetch_nearby_ids(provider) == []


async def test_list_is_empty_during_an_active_job(customer, provider):
    await create_job(customer, provider)

    await create_request(customer)

    assert await fetch_nearby_ids(provider) == []


async def test_card_holds_the_providers_own_offer(customer, provider):
    offer = await create_offer(provider, await create_request(customer))

    (card,) = get_items(await provider.get("/provider/requests"))

    assert card["myOffer"] == offer


async def test_card_shows_the_customer_without_contact_details(customer, provider):
    await create_request(customer)

    (card,) = get_items(await provider.get("/provider/requests"))

    assert set(card["customer"]) == {"id", "name", "photoUrl", "ratingAvg", "ratingCount"}


async def test_chosen_provider_reads_the_closed_request(customer, provider):
    job = await create_job(customer, provider)

    assert (await fetch_request(provider, job["request"]))["jobId"] == job["id"]


async def test_other_provider_cannot_read_the_closed_request(customer, provider, clients):
    request = await create_request(customer)
    await create_offer(provider, request)

    await post_acceptance(customer, await create_offer(await clients.create_provider(), request))

    assert get_error(await provider.get(f"/requests/{request['id']}")) == (404, "not_found")
