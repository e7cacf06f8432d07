from unittest.mock import AsyncMock, call

from sqlalchemy.exc import OperationalError

from trato.realtime import batch_queue
from trato.realtime.batch_queue import BatchQueue


def build_queue(process_batch, items):
    queue = BatchQueue("test", process_batch)
    for item in items:
        queue.add_item(item)
    return queue


async def test_flush_splits_items_into_ordered_batches(monkeypatch):
    monkeypatch.setattr(batch_queue, "MAX_BATCH_SIZE", 2)
    process_batch = AsyncMock()

    await build_queue(process_batch, [1, 2, 3]).flush_items()

    assert process_batch.await_args_list == [call([1, 2]), call([3])]


async def test_batch_is_retried_after_a_database_outage():
    process_batch = AsyncMock(side_effect=[OperationalError(None, None, OSError()), None])
    queue = build_queue(process_batch, [1, 2])

    for _ in range(2):
        await queue.flush_items()

    assert process_batch.await_args_list == [call([1, 2]), call([1, 2])]


async def test_batch_is_dropped_after_a_permanent_error():
    process_batch = AsyncMock(side_effect=ValueError)
    queue = build_queue(process_batch, [1])

    for _ in range(2):
        await queue.flush_items()

    assert process_batch.await_count == 1


async def test_full_queue_drops_new_items(monkeypatch):
    monkeypatch.setattr(batch_queue, "MAX_QUEUE_SIZE", 2)
    process_batch = AsyncMock()

    await build_queue(process_batch, [1, 2, 3]).flush_items()

    assert process_batch.await_args_list == [call([1, 2])]
