import socket

import pytest

from tests.support.kannel import build_kannel_gateway, serve_sendsms
from tests.support.responses import get_error
from tests.support.tcp_proxy import find_free_port
from trato.gateways import sms


@pytest.fixture
def kannel_port(replace_gateways):
    """The port that the application sends texts to. Nothing listens on it yet."""
    port = find_free_port()
    replace_gateways(sms=build_kannel_gateway(port))
    return port


async def post_code_request(client):
    return await client.post("/auth/code", json={"phone": "+59899123456"})


@pytest.mark.usefixtures("kannel_port")
async def test_stopped_gateway_gives_503(anonymous):
    assert get_error(await post_code_request(anonymous)) == (503, "sms_unavailable")


async def test_gateway_that_never_answers_gives_503(anonymous, kannel_port, monkeypatch):
    monkeypatch.setattr(sms, "SEND_TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", kannel_port)):
        response = await post_code_request(anonymous)

    assert get_error(response) == (503, "sms_unavailable")


async def test_failed_sends_use_up_no_rate_limit(anonymous, kannel_port):
    for _ in range(6):
        await post_code_request(anonymous)

    with serve_sendsms(kannel_port):
        response = await post_code_request(anonymous)

    assert response.status_code == 200
