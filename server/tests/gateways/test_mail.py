import asyncio
from email import message_from_bytes, policy

import pytest

from trato.gateways.mail import SmtpMailGateway, SmtpSettings


class PlainSmtpServer:
    """Accepts every command, offers no STARTTLS, and records each message."""

    def __init__(self):
        self.port = None
        self.messages = []

    async def handle_client(self, reader, writer):
        writer.write(b"220 Ready\r\n")
        while (command := (await reader.readline()).strip().upper()) not in (b"QUIT", b""):
            if command == b"DATA":
                writer.write(b"354 Continue\r\n")
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b"\r\n.\r\n")
                self.messages.append(message_from_bytes(content, policy=policy.default))
            writer.write(b"250 OK\r\n")
        writer.write(b"221 Closing\r\n")
        writer.close()


@pytest.fixture
async def smtp_server():
    smtp_server = PlainSmtpServer()
    async with await asyncio.start_server(smtp_server.handle_client, "127.0.0.1", 0) as server:
        smtp_server.port = server.sockets[0].getsockname()[1]
        yield smtp_server


def build_gateway(smtp_server, **settings):
    addresses = {"sender": "server@trato.test", "safety_address": "safety@trato.test"}
    return SmtpMailGateway(
        SmtpSettings(host="127.0.0.1", port=smtp_server.port, **addresses, **settings)
    )


async def test_mail_reaches_the_safety_address(smtp_server):
    await build_gateway(smtp_server, encryption="none").send_mail("Alert", "Teatro Solís")

    (message,) = smtp_server.messages
    assert (message["To"], message.get_content()) == ("safety@trato.test", "Teatro Solís")


async def test_default_settings_refuse_a_server_without_tls(smtp_server):
    with pytest.raises(OSError, match="STARTTLS"):
        await build_gateway(smtp_server).send_mail("Alert", "Teatro Solís")
