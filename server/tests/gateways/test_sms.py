import logging
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest

from trato.errors import SmsUnavailableError
from trato.gateways.sms import KannelSettings, KannelSmsGateway

PHONE = "+59899123456"
PASSWORD = "kannel-password"


class SendsmsHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.queries.append(dict(parse_qsl(urlsplit(self.path).query)))
        if self.server.status:
            self.send_response_only(self.server.status)
            self.end_headers()


@pytest.fixture
def kannel():
    with HTTPServer(("127.0.0.1", 0), SendsmsHandler) as server:
        server.queries, server.status = [], 202
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def gateway(kannel):
    url = f"http://127.0.0.1:{kannel.server_port}/cgi-bin/sendsms"
    return KannelSmsGateway(KannelSettings(url=url, username="trato", password=PASSWORD))


async def test_send_text_encodes_sendsms_parameters(gateway, kannel):
    await gateway.send_text(PHONE, "Tu código & más")

    assert kannel.queries == [
        {
            "username": "trato",
            "password": PASSWORD,
            "from": "Trato",
            "to": PHONE,
            "text": "Tu código & más",
            "charset": "UTF-8",
            "coding": "2",
        }
    ]


@pytest.mark.parametrize("status", [403, 503, pytest.param(None, id="connection closed")])
async def test_send_text_raises_unless_accepted(gateway, kannel, status):
    kannel.status = status

    with pytest.raises(SmsUnavailableError):
        await gateway.send_text(PHONE, "654321")


async def test_send_text_logs_neither_password_nor_code(gateway, caplog):
    with caplog.at_level(logging.DEBUG):
        await gateway.send_text(PHONE, "654321")

    assert [value for value in (PASSWORD, "654321") if value in caplog.text] == []
