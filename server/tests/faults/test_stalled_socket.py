"""A socket whose client has stopped reading."""

import asyncio

import psutil
import pytest

from tests.factories.marketplace import create_request
from tests.support.waiting import wait_until
from trato import serving
from trato.realtime.notifications import UserMessage

# Together they exceed the kernel's buffers and the socket's queue.
MESSAGE_COUNT = 1000
MESSAGE_TEXT = "x" * 64 * 1024


@pytest.fixture
async def stalled_transport(customer, sockets):
    transport = (await sockets.open_authenticated(customer)).connection.transport
    transport.pause_reading()
    yield transport
    transport.abort()


async def send_large_messages(context, client):
    for _ in range(MESSAGE_COUNT):
        context.dispatcher.dispatch_notification(UserMessage(user_id=client.id, text=MESSAGE_TEXT))
        # Lets the server write the message.
        await asyncio.sleep(0)


def list_peer_addresses():
    return [connection.raddr for connection in psutil.Process().net_connections()]


@pytest.mark.usefixtures("stalled_transport")
async def test_stalled_socket_is_unsubscribed(context, customer):
    await send_large_messages(context, customer)

    assert customer.id not in map(str, context.dispatcher.registry.user_ids)


async def test_stalled_socket_releases_its_descriptor(
    context, customer, stalled_transport, monkeypatch
):
    monkeypatch.setattr(serving, "SOCKET_WRITE_TIMEOUT_SECONDS", 0.1)
    client_address = stalled_transport.get_extra_info("sockname")
    assert client_address in list_peer_addresses()

    await send_large_messages(context, customer)

    await wait_until(lambda: client_address not in list_peer_addresses())


@pytest.mark.usefixtures("stalled_transport")
async def test_stalled_socket_blocks_no_other_socket(context, customer, provider, sockets):
    provider_socket = await sockets.open_authenticated(provider)
    await send_large_messages(context, customer)

    request = await create_request(customer)

    assert (await provider_socket.receive_message("request.new"))["data"]["id"] == request["id"]
