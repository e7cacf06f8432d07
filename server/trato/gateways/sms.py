import logging
from typing import Protocol

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr

from trato.errors import SmsUnavailableError

SEND_TIMEOUT_SECONDS = 5
KANNEL_GSM_CODING = 0
KANNEL_UCS2_CODING = 2


class SmsGateway(Protocol):
    async def send_text(self, phone: str, text: str) -> None:
        """Raise `SmsUnavailableError` unless the gateway accepted the message."""


class KannelSettings(BaseModel, frozen=True):
    url: HttpUrl
    username: str
    password: SecretStr
    sender: str = "Trato"


class KannelSmsGateway:
    """A client of the `sendsms` HTTP interface of Kannel."""

    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings
        self._ssl_context = httpx.create_ssl_context()
        # httpx logs each URL at INFO, and the query holds the password and the code.
        logging.getLogger("httpx").setLevel(logging.WARNING)

    async def send_text(self, phone: str, text: str) -> None:
        parameters: dict[str, str | int] = {
            "username": self._settings.username,
            "password": self._settings.password.get_secret_value(),
            "from": self._settings.sender,
            "to": phone,
            "text": text,
            "charset": "UTF-8",
            "coding": KANNEL_GSM_CODING if text.isascii() else KANNEL_UCS2_CODING,
        }
        client = httpx.AsyncClient(
            timeout=SEND_TIMEOUT_SECONDS, verify=self._ssl_context, trust_env=False
        )
        try:
            async with client:
                response = await client.get(str(self._settings.url), params=parameters)
        except httpx.HTTPError as error:
            # The chained exception would carry the URL into tracebacks.
            raise SmsUnavailableError(f"sendsms failed with {type(error).__name__}") from None
        if not response.is_success:
            raise SmsUnavailableError(f"sendsms returned status={response.status_code}")
