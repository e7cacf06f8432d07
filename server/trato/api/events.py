from typing import Annotated

from fastapi import APIRouter, Query

from trato.api.dependencies import CurrentUser, Session
from trato.schemas.events import EventPage
from trato.schemas.pagination import MAX_PAGE_SIZE, PageSize
from trato.services import events

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(
    session: Session,
    user: CurrentUser,
    since: Annotated[int, Query(ge=0)] = 0,
    limit: PageSize = MAX_PAGE_SIZE,
) -> EventPage:
    return await events.list_events(session, user=user, since=since, limit=limit)
