from typing import Annotated

from fastapi import APIRouter, Query

from trato.api.dependencies import CurrentRegion, CurrentUser, Session
from trato.schemas.pagination import PageQuery
from trato.schemas.providers import AvailabilityUpdate, ProviderDetail, ProviderUpdate
from trato.schemas.requests import RequestPage
from trato.services import availability, nearby_requests, providers
from trato.services.update_provider import update_provider

router = APIRouter(prefix="/provider", tags=["provider"])


@router.get("")
async def get_provider(
    session: Session, user: CurrentUser, region: CurrentRegion
) -> ProviderDetail:
    provider = await providers.get_provider(session, user.id)
    return await providers.build_provider_detail(session, provider, region)


@router.put("")
async def put_provider(
    body: ProviderUpdate, session: Session, user: CurrentUser, region: CurrentRegion
) -> ProviderDetail:
    return await update_provider(session, user=user, update=body, region=region)


@router.put("/availability")
async def set_availability(
    body: AvailabilityUpdate, session: Session, user: CurrentUser, region: CurrentRegion
) -> ProviderDetail:
    return await availability.set_availability(session, user=user, update=body, region=region)


@router.get("/requests")
async def list_nearby_requests(
    query: Annotated[PageQuery, Query()], session: Session, user: CurrentUser, region: CurrentRegion
) -> RequestPage:
    return await nearby_requests.list_nearby_requests(
        session, user=user, query=query, region=region
    )
