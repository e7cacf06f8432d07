import asyncio
import json
from contextlib import AsyncExitStack

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 10


class SocketClient:
    def __init__(self, connection):
        self.connection = connection
        self.received_messages = []

    async def send_message(self, message):
        await self.connection.send(json.dumps(message))

    async def receive_message(self, message_type, **data):
        """Return the next message of `message_type` whose data includes `data`."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                message = json.loads(await self.connection.recv())
                self.received_messages.append(message)
                if message["type"] == message_type and data.items() <= message["data"].items():
                    return message

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code


class SocketFactory(AsyncExitStack):
    """Opens sockets to one server, and closes them on exit."""

    def __init__(self, port):
        super().__init__()
        self._url = f"ws://127.0.0.1:{port}/ws"

    async def open_anonymous(self):
        return SocketClient(await self.enter_async_context(connect(self._url, proxy=None)))

    async def open_authenticated(self, client):
        socket = await self.open_anonymous()
        await socket.send_message({"type": "auth", "token": client.token})
        await socket.receive_message("heartbeat")
        return socket
