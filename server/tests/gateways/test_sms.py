import logging

import pytest

from tests.support.kannel import KANNEL_PASSWORD, build_kannel_gateway, serve_sendsms
from trato.errors import SmsUnavailableError

PHONE = "+59899123456"


@pytest.fixture
def kannel():
    with serve_sendsms() as server:
        yield server


@pytest.fixture
def gateway(kannel):
    return build_kannel_gateway(kannel.server_port)


async def test_send_text_encodes_sendsms_parameters(gateway, kannel):
    await gateway.send_text(PHONE, "Tu código & más")

    assert kannel.queries == [
        {
            "username": "trato",
            "password": KANNEL_PASSWORD,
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

    assert [value for value in (KANNEL_PASSWORD, "654321") if value in caplog.text] == []
