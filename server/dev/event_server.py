"""A stand-in for `WS /ws` and `GET /events` that replays a script read from standard input.

echo '[[{"send": {"type": "provider.update", "data": {}}}]]' | python -m dev.event_server
"""

import asyncio
import json
import sys
from collections import deque
from http import HTTPStatus
from typing import Any
from urllib.parse import parse_qs, urlsplit

from pydantic import BaseModel, TypeAdapter
from websockets.asyncio.server import ServerConnection, serve
from websockets.http11 import Request, Response

from trato.schemas.socket import AuthMessage, Heartbeat, HeartbeatData

Event = dict[str, Any]


class Step(BaseModel, extra="forbid"):
    """`send` logs an event and sends it, `drop` only logs it, and `prune` empties the log."""

    send: Event | None = None
    drop: Event | None = None
    prune: bool = False
    close: int | None = None


class ScriptPlayer:
    """Plays one list of steps per connection, after its authentication and first heartbeat."""

    def __init__(self, script: list[list[Step]]) -> None:
        self._remaining_connections = deque(script)
        self._logged_events: list[Event] = []
        self._latest_event_id = 0

    async def serve_socket(self, connection: ServerConnection) -> None:
        AuthMessage.model_validate_json(await connection.recv())
        heartbeat = Heartbeat(data=HeartbeatData(latest_event_id=self._latest_event_id))
        await connection.send(heartbeat.model_dump_json(by_alias=True))
        if self._remaining_connections:
            for step in self._remaining_connections.popleft():
                await self._play_step(connection, step)
        await connection.wait_closed()

    def serve_events(self, connection: ServerConnection, request: Request) -> Response | None:
        """Answer `GET /events`. Returning None continues with the WebSocket handshake."""
        url = urlsplit(request.path)
        if url.path == "/ws":
            return None
        if url.path != "/events":
            return connection.respond(HTTPStatus.NOT_FOUND, f"path={url.path} is not scripted")

        since = int(parse_qs(url.query)["since"][0])
        events = [event for event in self._logged_events if event["id"] > since]
        is_complete = since + len(events) == self._latest_event_id
        page = {
            "items": events if is_complete else [],
            "nextCursor": None,
            "latestEventId": self._latest_event_id,
            "resyncRequired": not is_complete,
        }
        return connection.respond(HTTPStatus.OK, json.dumps(page))

    async def _play_step(self, connection: ServerConnection, step: Step) -> None:
        if step.send:
            await connection.send(json.dumps(self._log_event(step.send)))
        if step.drop:
            self._log_event(step.drop)
        if step.prune:
            self._logged_events.clear()
        if step.close:
            await connection.close(step.close)

    def _log_event(self, event: Event) -> Event:
        self._latest_event_id += 1
        logged_event = {**event, "id": self._latest_event_id}
        self._logged_events.append(logged_event)
        return logged_event


async def serve_script(script: list[list[Step]]) -> None:
    """Listen on a free loopback port, and print the base URL."""
    player = ScriptPlayer(script)
    server = await serve(player.serve_socket, "127.0.0.1", 0, process_request=player.serve_events)
    [listener] = server.sockets
    print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
    await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(serve_script(TypeAdapter(list[list[Step]]).validate_json(sys.stdin.read())))
