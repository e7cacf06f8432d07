import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, NoReturn, TypeVar

import structlog

from trato.database import TRANSIENT_DATABASE_ERRORS

MAX_BATCH_SIZE = 250
MAX_QUEUE_SIZE = 100_000
RETRY_DELAY_SECONDS = 0.5

ItemT = TypeVar("ItemT")
logger = structlog.get_logger()


class BatchQueue(Generic[ItemT]):
    """A bounded queue that is processed in order, in batches, and survives a database outage."""

    def __init__(
        self,
        name: str,
        process_batch: Callable[[list[ItemT]], Awaitable[None]],
        *,
        delay_seconds: float = 0,
    ) -> None:
        self._name = name
        self._process_batch = process_batch
        self._delay_seconds = delay_seconds
        self._items: list[ItemT] = []
        self._has_items = asyncio.Event()

    def add_item(self, item: ItemT) -> None:
        """Append `item`, or drop it if the queue holds `MAX_QUEUE_SIZE` items."""
        if len(self._items) < MAX_QUEUE_SIZE:
            self._items.append(item)
            self._has_items.set()

    async def process_forever(self) -> NoReturn:
        while True:
            await self._has_items.wait()
            await asyncio.sleep(self._delay_seconds)
            if not await self.flush_items():
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def flush_items(self) -> bool:
        """Process the items queued so far. Return False if the database was unavailable."""
        remaining_count = len(self._items)
        while remaining_count > 0:
            batch = self._items[:MAX_BATCH_SIZE]
            try:
                await self._process_batch(batch)
            except TRANSIENT_DATABASE_ERRORS:
                logger.warning("batch_deferred", queue=self._name, item_count=len(self._items))
                return False
            except Exception:
                logger.exception("batch_dropped", queue=self._name, item_count=len(batch))
            del self._items[: len(batch)]
            remaining_count -= len(batch)
        if not self._items:
            self._has_items.clear()
        return True
