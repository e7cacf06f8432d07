import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

from pydantic import BaseModel, SecretStr

SEND_TIMEOUT_SECONDS = 10


class MailGateway(Protocol):
    async def send_mail(self, subject: str, body: str) -> None:
        """Mail the operator's safety address. Raise `OSError` unless the message was accepted."""


class SmtpSettings(BaseModel, frozen=True, extra="forbid"):
    host: str
    port: int = 587
    encryption: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str
    safety_address: str


class SmtpMailGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._ssl_context = ssl.create_default_context()

    async def send_mail(self, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = self._settings.safety_address
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.host)
        message.set_content(body, cte="quoted-printable")
        await asyncio.to_thread(self._deliver_message, message)

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.encryption == "starttls":
                connection.starttls(context=self._ssl_context)
            if settings.username:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        address = (self._settings.host, self._settings.port)
        if self._settings.encryption == "tls":
            return smtplib.SMTP_SSL(
                *address, timeout=SEND_TIMEOUT_SECONDS, context=self._ssl_context
            )
        return smtplib.SMTP(*address, timeout=SEND_TIMEOUT_SECONDS)
