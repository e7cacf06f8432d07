from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from trato.domain.eligibility import get_document_status
from trato.domain.enums import DocumentStatus, DocumentType, Role
from trato.errors import NotFoundError
from trato.models.accounts import User
from trato.models.providers import ProviderProfile
from trato.models.ratings import Rating
from trato.models.vehicles import Vehicle
from trato.schemas.provider_credentials import ProviderCredentials
from trato.services.offers import get_offer
from trato.services.providers import build_provider_summary, list_current_documents
from trato.settings import Region

RECENT_RATING_COUNT = 10


async def get_provider_credentials(
    session: AsyncSession, *, user: User, offer_id: UUID, region: Region
) -> ProviderCredentials:
    """Return the checks, vehicle and ratings of the provider who made an offer to the caller."""
    offer = await get_offer(session, offer_id, user=user, role=Role.CUSTOMER)
    provider = await session.get_one(
        ProviderProfile, offer.provider_id, options=[joinedload(ProviderProfile.user)]
    )
    if provider.user.deleted_at:
        raise NotFoundError(f"provider id={provider.user_id} is deleted")
    passed_checks = {
        document.type
        for document in await list_current_documents(session, provider.user_id)
        if get_document_status(document, region.get_today()) is DocumentStatus.APPROVED
    }
    ratings = await session.scalars(
        select(Rating)
        .where(Rating.to_id == provider.user_id)
        .order_by(Rating.created_at.desc())
        .limit(RECENT_RATING_COUNT)
    )
    return ProviderCredentials.from_object(
        build_provider_summary(provider),
        provider_since=provider.created_at,
        passed_checks=[check for check in DocumentType if check in passed_checks],
        vehicle=await session.get_one(Vehicle, offer.vehicle_id),
        recent_ratings=ratings.all(),
    )
