from datetime import timedelta

import pytest

from tests.factories.clients import set_online
from tests.factories.marketplace import (
    build_track_point,
    create_offer,
    create_request,
    fetch_offer_status,
    post_track_points,
)
from tests.support.database import run_task
from tests.support.responses import get_body, get_error
from trato.domain.enums import DocumentStatus


async def put_provider(client, **fields):
    return await client.put("/provider", json={"services": ["ride"], "radiusKm": 5, **fields})


async def test_first_update_adds_the_provider_role(customer):
    await put_provider(customer)

    assert get_body(await customer.get("/me"))["roles"] == ["customer", "provider"]


async def test_new_provider_is_unverified(customer):
    assert get_body(await put_provider(customer))["status"] == "unverified"


@pytest.mark.parametrize("path", ["/provider", "/provider/requests"])
async def test_customer_lacks_the_provider_role(customer, path):
    assert get_error(await customer.get(path)) == (403, "role_required")


@pytest.mark.parametrize("fields", [{"radiusKm": 0}, {"radiusKm": 51}, {"services": []}])
async def test_invalid_update_is_refused(provider, fields):
    assert get_error(await put_provider(provider, **fields)) == (422, "invalid_input")


async def test_pending_provider_cannot_go_online(clients):
    provider = await clients.create_offline_provider(document_status=DocumentStatus.PENDING)

    assert get_error(await set_online(provider)) == (403, "verification_required")


async def test_going_online_requires_a_position(provider):
    response = await provider.put("/provider/availability", json={"online": True})

    assert get_error(response) == (422, "invalid_input")


async def test_plate_is_online_under_one_provider(clients):
    await clients.create_provider(vehicle={"plate": "SBA 1234"})
    second_provider = await clients.create_offline_provider(vehicle={"plate": "sba-1234"})

    assert get_error(await set_online(second_provider)) == (409, "plate_in_use")


async def test_going_offline_lapses_pending_offers(customer, provider):
    offer = await create_offer(provider, await create_request(customer))

    await provider.put("/provider/availability", json={"online": False})

    assert await fetch_offer_status(customer, offer) == "lapsed"


async def test_sign_out_lapses_pending_offers(customer, provider):
    offer = await create_offer(provider, await create_request(customer))

    await provider.delete("/auth/session")

    assert await fetch_offer_status(customer, offer) == "lapsed"


async def test_provider_goes_offline_after_five_minutes_without_position(provider, context, clock):
    clock.shift(timedelta(minutes=5, seconds=1))

    await run_task(context, "time-out-providers")

    profile = get_body(await provider.get("/provider"))
    assert (profile["online"], profile["positionTimedOut"]) == (False, True)


async def test_position_report_keeps_provider_online(provider, context, clock):
    clock.shift(timedelta(minutes=4))
    await post_track_points(provider, build_track_point(distance_km=0))
    clock.shift(timedelta(minutes=4))

    await run_task(context, "time-out-providers")

    assert get_body(await provider.get("/provider"))["online"] is True
