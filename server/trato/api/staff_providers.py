from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import CurrentRegion, Reviewer, Session
from trato.schemas.staff import StaffDecision
from trato.schemas.staff_providers import StaffProviderDetail, StaffProviderPage, StaffProviderQuery
from trato.services import staff_providers

router = APIRouter(prefix="/providers")


@router.get("")
async def search_providers(
    query: Annotated[StaffProviderQuery, Query()], session: Session
) -> StaffProviderPage:
    return await staff_providers.search_providers(session, query=query)


@router.get("/{provider_id}")
async def get_provider_detail(
    provider_id: UUID, session: Session, region: CurrentRegion
) -> StaffProviderDetail:
    return await staff_providers.get_provider_detail(
        session, provider_id=provider_id, region=region
    )


@router.post("/{provider_id}/suspend")
async def suspend_provider(
    provider_id: UUID, body: StaffDecision, session: Session, user: Reviewer, region: CurrentRegion
) -> StaffProviderDetail:
    return await staff_providers.set_suspension(
        session, provider_id, is_suspended=True, reviewer=user, reason=body.reason, region=region
    )


@router.post("/{provider_id}/reinstate")
async def reinstate_provider(
    provider_id: UUID, body: StaffDecision, session: Session, user: Reviewer, region: CurrentRegion
) -> StaffProviderDetail:
    return await staff_providers.set_suspension(
        session, provider_id, is_suspended=False, reviewer=user, reason=body.reason, region=region
    )
