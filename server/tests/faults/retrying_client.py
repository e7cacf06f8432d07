import asyncio
import json
from collections import Counter
from contextlib import suppress

import httpx
from websockets import WebSocketException
from websockets.asyncio.client import connect

from tests.support.responses import get_body

RETRY_DELAY_SECONDS = 0.1
REQUEST_TIMEOUT_SECONDS = 30
SSL_CONTEXT = httpx.create_ssl_context()


class RetryingClient(httpx.AsyncClient):
    """One user who behaves as the app does: it repeats failed calls and replays missed events."""

    def __init__(self, port, credentials):
        super().__init__(
            base_url=f"http://127.0.0.1:{port}",
            headers={"Authorization": f"Bearer {credentials.token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            verify=SSL_CONTEXT,
            trust_env=False,
        )
        self.id = str(credentials.id)
        self.events = []
        self.retry_counts = Counter()
        self._token = credentials.token
        self._socket_url = f"ws://127.0.0.1:{port}/ws"

    async def send(self, request, **options):
        while True:
            try:
                response = await super().send(request, **options)
            except httpx.TransportError:
                self.retry_counts["lost connections"] += 1
            else:
                if response.status_code != 503:
                    return response
                self.retry_counts["503 responses"] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def receive_events_forever(self):
        while True:
            with suppress(OSError, WebSocketException):
                async with connect(self._socket_url, proxy=None) as socket:
                    await socket.send(json.dumps({"type": "auth", "token": self._token}))
                    async for text in socket:
                        await self._handle_message(json.loads(text))
            self.retry_counts["socket reconnects"] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    @property
    def last_event_id(self):
        return self.events[-1]["id"] if self.events else 0

    async def _handle_message(self, message):
        if message["type"] == "heartbeat":
            await self._replay_events(message["data"]["latestEventId"])
        elif message.get("id") == self.last_event_id + 1:
            self.events.append(message)
        elif "id" in message:
            await self._replay_events(message["id"])

    async def _replay_events(self, latest_event_id):
        while self.last_event_id < latest_event_id:
            page = get_body(await self.get("/events", params={"since": self.last_event_id}))
            assert not page["resyncRequired"]
            self.events += page["items"]
            self.retry_counts["replayed events"] += len(page["items"])
