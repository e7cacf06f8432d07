import asyncio
from collections.abc import Collection, Iterator
from enum import IntEnum
from uuid import UUID

MAX_UNSENT_MESSAGES = 256


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    UNAUTHENTICATED = 4401
    TIMEOUT = 4408


class Connection:
    """The outgoing side of one socket. Senders never wait for a slow reader."""

    def __init__(self, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.unsent_messages: asyncio.Queue[str] = asyncio.Queue(MAX_UNSENT_MESSAGES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.Future()

    def send_text(self, text: str) -> None:
        try:
            self.unsent_messages.put_nowait(text)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TIMEOUT)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class ConnectionRegistry:
    """The authenticated sockets of this worker."""

    def __init__(self) -> None:
        self._connections_by_user_id: dict[UUID, list[Connection]] = {}

    def __iter__(self) -> Iterator[Connection]:
        for connections in self._connections_by_user_id.values():
            yield from connections

    @property
    def user_ids(self) -> Collection[UUID]:
        return self._connections_by_user_id.keys()

    def add_connection(self, connection: Connection) -> None:
        self._connections_by_user_id.setdefault(connection.user_id, []).append(connection)

    def remove_connection(self, connection: Connection) -> None:
        connections = self._connections_by_user_id[connection.user_id]
        connections.remove(connection)
        if not connections:
            del self._connections_by_user_id[connection.user_id]

    def get_connections(self, user_id: UUID) -> list[Connection]:
        return self._connections_by_user_id.get(user_id, [])
