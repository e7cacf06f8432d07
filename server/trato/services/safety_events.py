from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import SafetyEventKind
from trato.errors import IdConflictError
from trato.models.accounts import User
from trato.models.safety_events import SafetyEvent
from trato.schemas.locations import Position
from trato.schemas.safety_events import OwnSafetyEvent, SafetyEventCreate
from trato.services.jobs import get_job
from trato.services.track_points import extend_job_tracks


async def log_safety_event(
    session: AsyncSession, *, user: User, draft: SafetyEventCreate
) -> OwnSafetyEvent:
    """Store an event once per `draft.id`. A queued event is accepted after its job has closed."""
    job = await get_job(session, draft.job_id, user=user, lock=True)
    if existing_event := await session.get(SafetyEvent, draft.id):
        if (existing_event.user_id, existing_event.job_id) != (user.id, job.id):
            raise IdConflictError(f"id={draft.id} is already in use")
        return OwnSafetyEvent.model_validate(existing_event)

    event = SafetyEvent(
        id=draft.id,
        job_id=job.id,
        user_id=user.id,
        kind=draft.kind,
        lat=draft.lat,
        lng=draft.lng,
        share_token=job.get_share_token(user.id),
        at=min(draft.at, datetime.now(UTC)),
    )
    session.add(event)
    if draft.kind is SafetyEventKind.SHARE and user.id == job.customer_id:
        job.customer_shares_location = True
    await session.flush()
    if event.lat is not None:
        position = Position(lat=event.lat, lng=event.lng, at=event.at)
        await extend_job_tracks(session, {user.id: [position]})
    return OwnSafetyEvent.model_validate(event)
