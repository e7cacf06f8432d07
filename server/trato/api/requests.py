from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import CurrentRegion, CurrentUser, Session
from trato.schemas.requests import (
    RequestCreate,
    RequestDetail,
    RequestPage,
    RequestQuery,
    RequestUpdate,
)
from trato.services import requests
from trato.services.create_request import create_request

router = APIRouter(prefix="/requests", tags=["requests"])


@router.post("", status_code=201)
async def post_request(
    body: RequestCreate, session: Session, user: CurrentUser, region: CurrentRegion
) -> RequestDetail:
    return await create_request(session, user=user, draft=body, region=region)


@router.get("")
async def list_requests(
    query: Annotated[RequestQuery, Query()], session: Session, user: CurrentUser
) -> RequestPage:
    return await requests.list_requests(session, user=user, query=query)


@router.get("/{request_id}")
async def get_request(
    request_id: UUID, session: Session, user: CurrentUser, region: CurrentRegion
) -> RequestDetail:
    return await requests.get_request(session, user=user, request_id=request_id, region=region)


@router.patch("/{request_id}")
async def raise_offered_price(
    request_id: UUID, body: RequestUpdate, session: Session, user: CurrentUser
) -> RequestDetail:
    return await requests.raise_offered_price(
        session, user=user, request_id=request_id, offered_price=body.offered_price
    )


@router.post("/{request_id}/cancel")
async def cancel_request(request_id: UUID, session: Session, user: CurrentUser) -> RequestDetail:
    return await requests.cancel_request(session, user=user, request_id=request_id)
