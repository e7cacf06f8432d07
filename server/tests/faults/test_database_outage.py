"""The application reaches PostgreSQL through a proxy that the tests stop and start."""

import asyncio

import psycopg
import pytest
from sqlalchemy import make_url
from structlog.testing import capture_logs

from tests.factories.clients import ClientFactory
from tests.factories.marketplace import (
    build_track_point,
    create_job,
    create_request,
    post_request,
)
from tests.support.live_server import serve_app
from tests.support.responses import get_error
from tests.support.sockets import SocketFactory
from tests.support.tcp_proxy import TcpProxy
from tests.support.waiting import wait_until
from trato.app import create_app


@pytest.fixture
async def database_proxy(settings):
    with psycopg.connect(settings.database_url) as connection:
        host, port = connection.info.hostaddr or "127.0.0.1", connection.info.port
    async with TcpProxy(host, port) as proxy:
        yield proxy


@pytest.fixture
def proxied_app(context, database_proxy):
    url = make_url(context.settings.database_url).set(host="127.0.0.1", port=database_proxy.port)
    changes = {"database_url": url.render_as_string(hide_password=False)}
    return create_app(context.settings.model_copy(update=changes), context.gateways)


@pytest.fixture(autouse=True)
async def proxied_sockets(proxied_app):
    async with serve_app(proxied_app) as port, SocketFactory(port) as factory:
        yield factory


@pytest.fixture
async def proxied_customer(proxied_app):
    return await ClientFactory(proxied_app).create_customer()


async def fetch_concurrent_statuses(client, request_count):
    responses = await asyncio.gather(*(client.get("/me") for _ in range(request_count)))
    return {response.status_code for response in responses}


async def test_health_returns_503_during_an_outage(proxied_customer, database_proxy):
    await database_proxy.stop_listening()

    assert get_error(await proxied_customer.get("/health")) == (503, "database_unavailable")


async def test_write_returns_503_during_an_outage(proxied_customer, database_proxy):
    await database_proxy.stop_listening()

    assert get_error(await post_request(proxied_customer)) == (503, "database_unavailable")


async def test_no_request_fails_after_an_outage(proxied_customer, database_proxy, settings):
    await fetch_concurrent_statuses(proxied_customer, settings.database_pool_size)

    await database_proxy.stop_listening()
    await database_proxy.start_listening()

    assert await fetch_concurrent_statuses(proxied_customer, settings.database_pool_size) == {200}


async def test_new_socket_is_told_to_retry_during_an_outage(
    customer, proxied_sockets, database_proxy
):
    await database_proxy.stop_listening()
    socket = await proxied_sockets.open_anonymous()

    await socket.send_message({"type": "auth", "token": customer.token})

    assert await socket.wait_for_close_code() == 1013


async def test_open_socket_learns_of_an_event_stored_during_an_outage(
    customer, proxied_sockets, database_proxy
):
    socket = await proxied_sockets.open_authenticated(customer)
    await database_proxy.stop_listening()
    await create_request(customer)

    await database_proxy.start_listening()

    assert (await socket.receive_message("heartbeat"))["data"] == {"latestEventId": 1}


async def test_track_point_sent_during_an_outage_is_delivered_after_it(
    customer, provider, sockets, proxied_sockets, database_proxy
):
    await create_job(customer, provider)
    customer_socket = await sockets.open_authenticated(customer)
    provider_socket = await proxied_sockets.open_authenticated(provider)
    point = build_track_point(distance_km=1)
    await database_proxy.stop_listening()
    with capture_logs() as entries:
        await provider_socket.send_message({"type": "track.point", "data": point})
        await wait_until(lambda: any(entry["event"] == "batch_deferred" for entry in entries))

    await database_proxy.start_listening()

    assert (await customer_socket.receive_message("track.point"))["data"]["lat"] == point["lat"]
