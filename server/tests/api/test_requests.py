import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.factories.locations import build_coordinates
from tests.factories.marketplace import (
    create_offer,
    create_request,
    fetch_events,
    fetch_offer_status,
    fetch_request,
    post_request,
)
from tests.support.database import count_rows, execute_statement, run_task
from tests.support.responses import get_body, get_error, get_items
from trato.models.accounts import User
from trato.models.requests import Request

FIVE_KM_DROPOFF = {**build_coordinates(distance_km=5), "label": "Prado"}


async def patch_price(client, request, price):
    return await client.patch(f"/requests/{request['id']}", json={"offeredPrice": price})


async def post_cancellation(client, request):
    return await client.post(f"/requests/{request['id']}/cancel")


@pytest.mark.parametrize(
    ("price", "expected_status"), [(15899, 422), (15900, 201), (53000, 201), (53001, 422)]
)
async def test_price_bounds_are_inclusive(customer, price, expected_status):
    response = await post_request(customer, dropoff=FIVE_KM_DROPOFF, offeredPrice=price)

    assert response.status_code == expected_status


async def test_zero_price_names_the_range_and_creates_nothing(customer, context):
    response = await post_request(customer, dropoff=FIVE_KM_DROPOFF, offeredPrice=0)

    assert response.json()["error"] == {
        "code": "price_out_of_range",
        "message": "offeredPrice=0 is outside the range [15900, 53000]",
        "details": {"minPrice": 15900, "maxPrice": 53000},
    }
    assert await count_rows(context, Request) == 0


async def test_concurrent_creates_with_one_id_store_one_request(customer, context):
    request_id = str(uuid4())

    await asyncio.gather(*(create_request(customer, id=request_id) for _ in range(3)))

    assert await count_rows(context, Request) == 1


async def test_another_customers_id_is_refused(customer, clients):
    request = await create_request(customer)

    response = await post_request(await clients.create_customer(), id=request["id"])

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize("column_name", ["name", "photo_file_id"])
async def test_incomplete_profile_cannot_post(customer, context, column_name):
    await execute_statement(context, update(User).values({column_name: None}))

    assert get_error(await post_request(customer)) == (403, "profile_incomplete")


async def test_notes_are_masked(customer):
    assert (await create_request(customer, notes="call 099 123 456"))["notes"] == "call •••"


async def test_concurrent_creates_stop_at_five_open_requests(customer):
    responses = await asyncio.gather(*(post_request(customer) for _ in range(7)))

    assert Counter(response.status_code for response in responses) == {201: 5, 409: 2}


async def test_request_31_in_an_hour_is_refused(customer):
    for _ in range(30):
        await post_cancellation(customer, await create_request(customer))

    assert get_error(await post_request(customer)) == (429, "rate_limited")


async def test_price_can_be_raised(customer):
    request = await create_request(customer, offeredPrice=25000)

    assert get_body(await patch_price(customer, request, 27000))["offeredPrice"] == 27000


@pytest.mark.parametrize("price", [24999, 99000])
async def test_price_cannot_be_lowered_or_exceed_the_maximum(customer, price):
    request = await create_request(customer, offeredPrice=25000)

    assert get_error(await patch_price(customer, request, price)) == (422, "price_out_of_range")


async def test_cancellation_lapses_pending_offers(customer, provider):
    request = await create_request(customer)
    offer = await create_offer(provider, request)

    await post_cancellation(customer, request)

    assert await fetch_offer_status(provider, offer) == "lapsed"


async def test_repeated_cancellation_returns_the_request(customer):
    request = await create_request(customer)
    await post_cancellation(customer, request)

    assert get_body(await post_cancellation(customer, request))["status"] == "cancelled"


async def test_only_the_customer_can_cancel(customer, provider):
    response = await post_cancellation(provider, await create_request(customer))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("minutes", "expected"), [(9, "open"), (10, "expired")])
async def test_request_reads_as_expired_after_ten_minutes(customer, clock, minutes, expected):
    request = await create_request(customer)

    clock.shift(timedelta(minutes=minutes))

    assert (await fetch_request(customer, request))["status"] == expected


async def test_expiry_task_tells_providers_that_offers_lapsed(customer, provider, context, clock):
    await create_offer(provider, await create_request(customer))
    clock.shift(timedelta(minutes=10))

    await run_task(context, "expire-requests")

    assert [data["status"] for data in await fetch_events(provider, "offer.update")] == ["lapsed"]


async def test_open_list_counts_pending_offers(customer, provider):
    await post_cancellation(customer, await create_request(customer))
    await create_offer(provider, await create_request(customer))

    requests = get_items(await customer.get("/requests?status=open"))

    assert [request["pendingOfferCount"] for request in requests] == [1]


async def test_list_continues_from_its_cursor(customer):
    oldest, *_ = [await create_request(customer) for _ in range(3)]
    cursor = get_body(await customer.get("/requests?limit=2"))["nextCursor"]

    page = get_body(await customer.get("/requests", params={"limit": 2, "cursor": cursor}))

    assert page == {"items": [oldest], "nextCursor": None}


async def test_malformed_cursor_is_refused(customer):
    assert get_error(await customer.get("/requests?cursor=ñ")) == (422, "invalid_input")
