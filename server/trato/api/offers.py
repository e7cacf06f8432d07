from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import Context, CurrentRegion, CurrentUser, Session
from trato.schemas.jobs import JobWithPin
from trato.schemas.offers import OfferCreate, OfferPage, OfferQuery, OfferSummary
from trato.schemas.provider_credentials import ProviderCredentials
from trato.services import offers, provider_credentials
from trato.services.accept_offer import accept_offer
from trato.services.create_offer import create_offer

router = APIRouter(tags=["offers"])


@router.get("/requests/{request_id}/offers")
async def list_offers(
    request_id: UUID,
    query: Annotated[OfferQuery, Query()],
    session: Session,
    user: CurrentUser,
    region: CurrentRegion,
) -> OfferPage:
    return await offers.list_offers(
        session, user=user, request_id=request_id, query=query, region=region
    )


@router.post("/requests/{request_id}/offers", status_code=201)
async def post_offer(
    request_id: UUID, body: OfferCreate, session: Session, user: CurrentUser, region: CurrentRegion
) -> OfferSummary:
    return await create_offer(session, user=user, request_id=request_id, draft=body, region=region)


@router.get("/offers/{offer_id}/provider")
async def get_provider_credentials(
    offer_id: UUID, session: Session, user: CurrentUser, region: CurrentRegion
) -> ProviderCredentials:
    return await provider_credentials.get_provider_credentials(
        session, user=user, offer_id=offer_id, region=region
    )


@router.post("/offers/{offer_id}/accept")
async def post_offer_acceptance(
    offer_id: UUID, session: Session, user: CurrentUser, context: Context
) -> JobWithPin:
    return await accept_offer(session, user=user, offer_id=offer_id, settings=context.settings)


@router.post("/offers/{offer_id}/reject")
async def reject_offer(offer_id: UUID, session: Session, user: CurrentUser) -> OfferSummary:
    return await offers.reject_offer(session, user=user, offer_id=offer_id)


@router.post("/offers/{offer_id}/withdraw")
async def withdraw_offer(offer_id: UUID, session: Session, user: CurrentUser) -> OfferSummary:
    return await offers.withdraw_offer(session, user=user, offer_id=offer_id)
