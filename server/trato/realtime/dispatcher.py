import asyncio
from collections.abc import Awaitable, Callable, Collection, Iterable
from datetime import UTC, datetime
from typing import NoReturn
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.models.auth import AuthSession
from trato.models.events import EventCounter
from trato.realtime.batch_queue import BatchQueue
from trato.realtime.connections import CloseCode, Connection, ConnectionRegistry
from trato.realtime.notifications import Notification, RequestChange, TokenRevocation, UserMessage
from trato.realtime.transactions import TransactionManager
from trato.schemas.socket import Heartbeat, HeartbeatData

HEARTBEAT_INTERVAL_SECONDS = 20
# The groups take turns, because heartbeats to every socket at once delay other messages.
HEARTBEAT_GROUP_COUNT = 20

# Takes a request id and the connected user ids, and returns a message per matching provider.
RequestMessageBuilder = Callable[
    [AsyncSession, UUID, Collection[UUID]], Awaitable[list[UserMessage]]
]

_SELECT_LATEST_EVENT_IDS = (
    select(AuthSession.id, func.coalesce(EventCounter.latest_event_id, 0))
    .outerjoin(EventCounter, EventCounter.user_id == AuthSession.user_id)
    .where(
        AuthSession.id == any_(bindparam("auth_session_ids", type_=ARRAY(Uuid))),
        AuthSession.expires_at > bindparam("now"),
    )
)


class Dispatcher:
    """Turns notifications into messages on this worker's sockets."""

    def __init__(
        self, transactions: TransactionManager, build_request_messages: RequestMessageBuilder
    ) -> None:
        self._transactions = transactions
        self._build_request_messages = build_request_messages
        self.registry = ConnectionRegistry()
        self.heartbeats = BatchQueue("heartbeats", self._send_heartbeats)
        self.request_changes = BatchQueue("request_changes", self._broadcast_requests)

    def dispatch_notification(self, notification: Notification) -> None:
        match notification:
            case UserMessage():
                for connection in self.registry.get_connections(notification.user_id):
                    connection.send_text(notification.text)
            case RequestChange() if self.registry.user_ids:
                self.request_changes.add_item(notification.request_id)
            case TokenRevocation():
                self.queue_heartbeats(self.registry.get_connections(notification.user_id))

    def queue_heartbeats(self, connections: Iterable[Connection]) -> None:
        """Send each connection its latest event id, or close it if its token is revoked.

        This repairs any lost notification: a client that is behind replays with `since`.
        """
        for connection in connections:
            self.heartbeats.add_item(connection)

    def queue_all_heartbeats(self) -> None:
        self.queue_heartbeats(self.registry)

    async def send_heartbeats_forever(self) -> NoReturn:
        while True:
            for group_index in range(HEARTBEAT_GROUP_COUNT):
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS / HEARTBEAT_GROUP_COUNT)
                self.queue_heartbeats(
                    connection
                    for connection in self.registry
                    if connection.auth_session_id.int % HEARTBEAT_GROUP_COUNT == group_index
                )

    async def _send_heartbeats(self, connections: list[Connection]) -> None:
        parameters = {
            "auth_session_ids": [connection.auth_session_id for connection in connections],
            "now": datetime.now(UTC),
        }
        async with self._transactions.open_session() as session:
            rows = await session.execute(_SELECT_LATEST_EVENT_IDS, parameters)
        latest_event_ids = dict(rows.all())
        for connection in connections:
            latest_event_id = latest_event_ids.get(connection.auth_session_id)
            if latest_event_id is None:
                connection.request_close(CloseCode.UNAUTHENTICATED)
            else:
                heartbeat = Heartbeat(data=HeartbeatData(latest_event_id=latest_event_id))
                connection.send_text(heartbeat.model_dump_json())

    async def _broadcast_requests(self, request_ids: list[UUID]) -> None:
        async with self._transactions.open_session() as session:
            for request_id in dict.fromkeys(request_ids):
                user_ids = self.registry.user_ids
                for message in await self._build_request_messages(session, request_id, user_ids):
                    self.dispatch_notification(message)
