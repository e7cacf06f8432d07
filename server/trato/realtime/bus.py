import asyncio
from collections.abc import Callable
from typing import NoReturn

import psycopg
import structlog
from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from trato.realtime.batch_queue import BatchQueue
from trato.realtime.notifications import Notification

CHANNEL = "trato"
RECONNECT_DELAY_SECONDS = 1
# The commits of one interval share a NOTIFY transaction.
BATCH_DELAY_SECONDS = 0.025

_NOTIFY = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))
_notification_adapter: TypeAdapter[Notification] = TypeAdapter(Notification)
logger = structlog.get_logger()


class NotificationBus:
    """Best-effort delivery to every worker, this one included, through LISTEN and NOTIFY."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self.is_listening = asyncio.Event()
        self.outgoing = BatchQueue(
            "notifications", self._send_notifications, delay_seconds=BATCH_DELAY_SECONDS
        )

    async def listen_forever(
        self, on_notification: Callable[[Notification], None], on_connect: Callable[[], None]
    ) -> NoReturn:
        url = self._engine.url
        _, connect_arguments = self._engine.dialect.create_connect_args(url)
        while True:
            try:
                connection = await psycopg.AsyncConnection.connect(
                    **connect_arguments, autocommit=True
                )
                async with connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    self.is_listening.set()
                    on_connect()
                    async for notify in connection.notifies():
                        on_notification(_notification_adapter.validate_json(notify.payload))
            except psycopg.OperationalError:
                logger.warning("listener_disconnected")
            except Exception:
                logger.exception("listener_failed")
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _send_notifications(self, notifications: list[Notification]) -> None:
        payloads = [notification.model_dump_json() for notification in notifications]
        async with self._engine.begin() as connection:
            await connection.execute(_NOTIFY, {"payloads": payloads})
