import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from trato.database import create_database_engine
from trato.gateways import Gateways
from trato.realtime.batch_queue import BatchQueue
from trato.realtime.bus import NotificationBus
from trato.realtime.dispatcher import Dispatcher
from trato.realtime.transactions import TransactionManager
from trato.services.nearby_requests import build_request_messages
from trato.services.track_points import PositionReport, store_positions
from trato.settings import Settings

POSITION_BATCH_DELAY_SECONDS = 0.05
# These operations hold a database connection while they wait, so they must not take the pool.
MAX_CONCURRENT_UPLOADS = 2
MAX_CONCURRENT_SMS_SENDS = 3
# HTTP requests leave these to sockets and queues, which would otherwise wait behind a backlog.
RESERVED_CONNECTION_COUNT = 2


class AppContext:
    """The long-lived objects of one worker."""

    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self.settings = settings
        self.gateways = gateways
        self.engine = create_database_engine(settings)
        self.bus = NotificationBus(self.engine)
        self.transactions = TransactionManager(self.engine, self.bus)
        self.dispatcher = Dispatcher(
            self.transactions, partial(build_request_messages, region=settings.region)
        )
        self.position_reports = BatchQueue(
            "position_reports", self._store_positions, delay_seconds=POSITION_BATCH_DELAY_SECONDS
        )
        request_connection_count = settings.database_pool_size - RESERVED_CONNECTION_COUNT
        self.session_semaphore = asyncio.Semaphore(max(1, request_connection_count))
        self.upload_semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)
        self.sms_semaphore = asyncio.Semaphore(MAX_CONCURRENT_SMS_SENDS)

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        """Run the realtime loops. On exit, flush the queued writes and close the pool."""
        loops = [
            self.bus.listen_forever(
                on_notification=self.dispatcher.dispatch_notification,
                on_connect=self.dispatcher.queue_all_heartbeats,
            ),
            self.bus.outgoing.process_forever(),
            self.dispatcher.send_heartbeats_forever(),
            self.dispatcher.heartbeats.process_forever(),
            self.dispatcher.request_changes.process_forever(),
            self.position_reports.process_forever(),
        ]
        async with asyncio.TaskGroup() as task_group:
            tasks = [task_group.create_task(loop) for loop in loops]
            yield
            for task in tasks:
                task.cancel()
        await self.position_reports.flush_items()
        await self.bus.outgoing.flush_items()
        await self.engine.dispose()

    async def _store_positions(self, reports: list[PositionReport]) -> None:
        async with self.transactions.open_session() as session:
            await store_positions(session, reports)
