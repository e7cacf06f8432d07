from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.models.accounts import User
from trato.models.events import Event, EventCounter
from trato.schemas.events import EventPage

_SELECT_LATEST_EVENT_ID = select(EventCounter.latest_event_id).where(
    EventCounter.user_id == bindparam("user_id")
)
_SELECT_EVENTS = (
    select(Event.id, Event.type, Event.data)
    .where(
        Event.user_id == bindparam("user_id"),
        Event.id > bindparam("since"),
        Event.id <= bindparam("last_id"),
    )
    .order_by(Event.id)
)


async def list_events(session: AsyncSession, *, user: User, since: int, limit: int) -> EventPage:
    """Return the caller's events after the id `since`, oldest first."""
    latest_id = await session.scalar(_SELECT_LATEST_EVENT_ID, {"user_id": user.id}) or 0
    if since >= latest_id:
        # `since` exceeds the counter after a restore from a backup.
        return EventPage(items=[], latest_event_id=latest_id, resync_required=since > latest_id)

    last_id = min(latest_id, since + limit)
    result = await session.execute(
        _SELECT_EVENTS, {"user_id": user.id, "since": since, "last_id": last_id}
    )
    events = result.mappings().all()
    # Ids are consecutive, so a missing row was removed by retention.
    if len(events) < last_id - since:
        return EventPage(items=[], latest_event_id=latest_id, resync_required=True)
    return EventPage(
        items=[dict(event) for event in events],
        next_cursor=str(last_id) if last_id < latest_id else None,
        latest_event_id=latest_id,
        resync_required=False,
    )
