import asyncio

import pytest
from sqlalchemy import select

from tests.factories.marketplace import (
    PARCEL,
    build_track_point,
    create_job,
    create_offer,
    create_request,
)
from tests.support.live_server import serve_app
from tests.support.responses import get_items
from tests.support.sockets import SocketFactory
from tests.support.waiting import wait_until
from trato.api import socket as socket_api
from trato.app import create_app
from trato.domain.enums import Service
from trato.models.accounts import User


@pytest.fixture
async def second_worker_sockets(context):
    second_app = create_app(context.settings, context.gateways)
    async with serve_app(second_app) as port, SocketFactory(port) as factory:
        yield factory


async def test_stored_event_reaches_a_socket_on_another_worker(
    customer, provider, second_worker_sockets
):
    socket = await second_worker_sockets.open_authenticated(customer)

    await create_offer(provider, await create_request(customer))

    assert await socket.receive_message("offer.new") == get_items(await customer.get("/events"))[-1]


async def test_track_point_reaches_the_customer_on_another_worker(
    customer, provider, sockets, second_worker_sockets
):
    job = await create_job(customer, provider)
    customer_socket = await second_worker_sockets.open_authenticated(customer)
    provider_socket = await sockets.open_authenticated(provider)
    point = build_track_point(distance_km=1)

    await provider_socket.send_message({"type": "track.point", "data": point})

    data = (await customer_socket.receive_message("track.point"))["data"]
    assert (data["jobId"], data["lat"]) == (job["id"], point["lat"])


async def test_new_request_carries_the_nearby_list_card(customer, clients, sockets):
    provider = await clients.create_provider(distance_km=3)
    socket = await sockets.open_authenticated(provider)

    await create_request(customer)

    card = (await socket.receive_message("request.new"))["data"]
    assert [card] == get_items(await provider.get("/provider/requests"))


async def test_new_request_skips_a_provider_that_does_not_match(customer, clients, sockets):
    provider = await clients.create_provider(services=[Service.PARCEL])
    socket = await sockets.open_authenticated(provider)

    await create_request(customer)
    await create_request(customer, **PARCEL)

    assert (await socket.receive_message("request.new"))["data"]["service"] == "parcel"


async def test_cancellation_closes_the_request_for_providers(customer, provider, sockets):
    request = await create_request(customer)
    socket = await sockets.open_authenticated(provider)

    await customer.post(f"/requests/{request['id']}/cancel")

    message = await socket.receive_message("request.closed")
    assert message["data"] == {"requestId": request["id"], "status": "cancelled"}


async def test_first_heartbeat_carries_the_latest_event_id(customer, sockets):
    await create_request(customer)
    socket = await sockets.open_anonymous()

    await socket.send_message({"type": "auth", "token": customer.token})

    assert (await socket.receive_message("heartbeat"))["data"] == {"latestEventId": 1}


async def test_sign_out_closes_the_socket_on_another_worker(customer, second_worker_sockets):
    socket = await second_worker_sockets.open_authenticated(customer)

    await customer.delete("/auth/session")

    assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ('{"type": "auth", "token": "wrong"}', 4401),
        ('{"type": "track.point"}', 4400),
        ("not JSON", 4400),
        (b"\x00", 4400),
        pytest.param("x" * (16 * 1024 + 1), 1009, id="too large"),
    ],
)
async def test_unusable_first_message_closes_the_socket(sockets, message, expected_code):
    socket = await sockets.open_anonymous()

    await socket.connection.send(message)

    assert await socket.wait_for_close_code() == expected_code


async def test_socket_that_never_authenticates_is_closed(sockets, monkeypatch):
    monkeypatch.setattr(socket_api, "AUTH_TIMEOUT_SECONDS", 0)

    socket = await sockets.open_anonymous()

    assert await socket.wait_for_close_code() == 4408


async def test_socket_connects_while_requests_queue_for_the_database(customer, context, sockets):
    request_count = 2 * context.settings.database_pool_size
    async with asyncio.TaskGroup() as task_group, context.engine.begin() as connection:
        await connection.execute(select(User).with_for_update())
        for _ in range(request_count):
            task_group.create_task(customer.patch("/me", json={"name": "Ana"}))
        await wait_until(context.session_semaphore.locked)

        socket = await sockets.open_authenticated(customer)

    assert [message["type"] for message in socket.received_messages] == ["heartbeat"]
