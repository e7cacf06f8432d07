from fastapi import APIRouter

from trato.api.dependencies import CurrentUser, Session
from trato.schemas.safety_events import OwnSafetyEvent, SafetyEventCreate
from trato.services import safety_events

router = APIRouter(prefix="/safety-events", tags=["safety"])


@router.post("", status_code=201)
async def log_safety_event(
    body: SafetyEventCreate, session: Session, user: CurrentUser
) -> OwnSafetyEvent:
    return await safety_events.log_safety_event(session, user=user, draft=body)
