"""Deletion of rows that are past their retention period. Files are deleted in files.py."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnClause, any_, column, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from trato.models.auth import AuthSession, OneTimeCode
from trato.models.events import Event
from trato.models.messages import Message
from trato.models.rate_limits import RateLimitCounter
from trato.models.track_points import TrackPoint
from trato.services.messages import MESSAGE_RETENTION

DELETION_BATCH_SIZE = 1000

# A row is deleted once the period has passed since the time in the column.
RETENTION_PERIODS = (
    (TrackPoint.at, timedelta(days=90)),
    (Event.created_at, timedelta(days=7)),
    (Message.sent_at, MESSAGE_RETENTION),
    (AuthSession.expires_at, timedelta(0)),
    # The row also holds the failure count and the lock, which must outlast the code.
    (OneTimeCode.expires_at, timedelta(days=1)),
    (RateLimitCounter.resets_at, timedelta(0)),
)


async def delete_expired_rows(session: AsyncSession) -> int:
    """Delete one batch from the first table that has expired rows, and return its size."""
    now = datetime.now(UTC)
    for time_column, period in RETENTION_PERIODS:
        if row_count := await _delete_batch(session, time_column, cutoff=now - period):
            return row_count
    return 0


async def _delete_batch(
    session: AsyncSession, time_column: InstrumentedAttribute[datetime], *, cutoff: datetime
) -> int:
    # DELETE has no LIMIT, so a subquery selects the batch by physical row address.
    row_address: ColumnClause[str] = column("ctid")
    batch = (
        select(row_address)
        .select_from(time_column.table)
        .where(time_column <= cutoff)
        .order_by(time_column)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    is_in_batch = row_address == any_(func.array(batch.scalar_subquery()))
    connection = await session.connection()
    return (await connection.execute(delete(time_column.table).where(is_in_batch))).rowcount
