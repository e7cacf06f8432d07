"""The unit of work: a change, its stored events, one commit, and then its notifications."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from trato.database import create_database_engine
from trato.errors import TratoError
from trato.realtime.bus import NotificationBus
from trato.realtime.event_log import append_events
from trato.realtime.notifications import Notification
from trato.schemas.events import BaseStoredEvent
from trato.settings import CoreSettings


def queue_event(session: AsyncSession, user_ids: Iterable[UUID], event: BaseStoredEvent) -> None:
    """Store `event` for each user when the session's transaction commits."""
    session.info.setdefault("events", []).extend((user_id, event) for user_id in user_ids)


def queue_notification(session: AsyncSession, notification: Notification) -> None:
    """Publish `notification` after the session's transaction commits."""
    session.info.setdefault("notifications", []).append(notification)


class TransactionManager:
    def __init__(self, engine: AsyncEngine, bus: NotificationBus) -> None:
        self._create_session = async_sessionmaker(engine, expire_on_commit=False)
        self._create_read_session = async_sessionmaker(
            engine.execution_options(isolation_level="AUTOCOMMIT"), autoflush=False
        )
        self._bus = bus

    def open_read_session(self) -> AsyncSession:
        """Return a session without a transaction, which saves the BEGIN and COMMIT round trips.

        Under READ COMMITTED, each statement has its own snapshot either way.
        """
        return self._create_read_session()

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        async with self._create_session() as session:
            try:
                yield session
            except TratoError as error:
                if error.commits_transaction:
                    await self._commit_session(session)
                raise
            await self._commit_session(session)

    async def process_batches(self, process_batch: Callable[[AsyncSession], Awaitable[int]]) -> int:
        """Call `process_batch`, in a transaction each, until it returns 0. Return the sum."""
        total_count = 0
        while True:
            async with self.open_session() as session:
                record_count = await process_batch(session)
            if record_count == 0:
                return total_count
            total_count += record_count

    async def _commit_session(self, session: AsyncSession) -> None:
        # Event counters are last in the lock order, so every other write goes first.
        await session.flush()
        messages = await append_events(session, session.info.get("events", []))
        await session.commit()
        # NOTIFY takes a database-wide lock at commit, so it runs outside this transaction.
        for notification in [*messages, *session.info.get("notifications", [])]:
            self._bus.outgoing.add_item(notification)


@asynccontextmanager
async def open_transaction_manager(settings: CoreSettings) -> AsyncIterator[TransactionManager]:
    """Provide transactions to a command. Its notifications reach the workers on exit."""
    engine = create_database_engine(settings)
    bus = NotificationBus(engine)
    try:
        yield TransactionManager(engine, bus)
        await bus.outgoing.flush_items()
    finally:
        await engine.dispose()
