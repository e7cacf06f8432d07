from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.models.accounts import User
from trato.models.events import Event, EventCounter
from trato.schemas.events import EventPage

MAX_EVENT_ID = 2**63 - 1

_EVENTS = (
    select(Event.id, Event.type, Event.data)
    .where(
        Event.user_id == bindparam("user_id"),
        Event.id > bindparam("since"),
        Event.id <= bindparam("until"),
    )
    .subquery()
)
# One JSON array decodes faster than a row per event.
_SELECT_LOG = select(
    select(EventCounter.latest_event_id)
    .where(EventCounter.user_id == bindparam("user_id"))
    .label("latest_id"),
    select(func.json_agg(_EVENTS.table_valued()).aggregate_order_by(_EVENTS.c.id)).label("events"),
)


async def list_events(session: AsyncSession, *, user: User, since: int, limit: int) -> EventPage:
    """Return the caller's events after the id `since`, oldest first."""
    parameters = {
        "user_id": user.id,
        "since": min(since, MAX_EVENT_ID),
        "until": min(since + limit, MAX_EVENT_ID),
    }
    log = (await session.execute(_SELECT_LOG, parameters)).one()
    latest_id, events = log.latest_id or 0, log.events or []
    if since >= latest_id:
        # `since` exceeds the counter after a restore from a backup.
        return EventPage(items=[], latest_event_id=latest_id, resync_required=since > latest_id)

    last_id = min(latest_id, since + limit)
    # Ids are consecutive, so a missing row was removed by retention.
    if len(events) < last_id - since:
        return EventPage(items=[], latest_event_id=latest_id, resync_required=True)
    return EventPage(
        items=events,
        next_cursor=str(last_id) if last_id < latest_id else None,
        latest_event_id=latest_id,
        resync_required=False,
    )
