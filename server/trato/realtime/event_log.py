from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from trato.realtime.notifications import UserMessage
from trato.schemas.events import BaseStoredEvent

# Advances each user's counter, in user id order to avoid deadlocks, then numbers that user's
# events so that the last one equals the counter.
_APPEND_EVENTS = text("""
    WITH new_events AS (
        SELECT * FROM jsonb_to_recordset(CAST(:events AS jsonb))
            AS (index integer, user_id uuid, type text, data jsonb)
    ), counters AS (
        INSERT INTO event_counters (user_id, latest_event_id)
        SELECT user_id, count(*) FROM new_events GROUP BY user_id ORDER BY user_id
        ON CONFLICT (user_id) DO UPDATE
            SET latest_event_id = event_counters.latest_event_id + excluded.latest_event_id
        RETURNING user_id, latest_event_id
    )
    INSERT INTO events (user_id, id, type, data, created_at)
    SELECT
        user_id,
        latest_event_id + 1 - row_number() OVER (PARTITION BY user_id ORDER BY index DESC),
        type,
        data,
        :now
    FROM new_events JOIN counters USING (user_id)
    ORDER BY index
    RETURNING user_id, id, type, data
""")


async def append_events(
    session: AsyncSession, events: Sequence[tuple[UUID, BaseStoredEvent]]
) -> list[UserMessage]:
    """Store each (user id, event) pair, and return the socket messages that announce them."""
    if not events:
        return []
    records = [
        {"index": index, "user_id": user_id, "type": event.type, "data": event.data}
        for index, (user_id, event) in enumerate(events)
    ]
    rows = await session.execute(
        _APPEND_EVENTS, {"events": to_json(records).decode(), "now": datetime.now(UTC)}
    )
    return [
        UserMessage(
            user_id=row.user_id,
            text=to_json({"id": row.id, "type": row.type, "data": row.data}).decode(),
        )
        for row in rows
    ]
