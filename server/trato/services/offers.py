from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from trato.domain.enums import OfferStatus, Role
from trato.errors import NotFoundError, OfferClosedError
from trato.models.accounts import USER_SUMMARY_COLUMNS, User
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.models.requests import Request
from trato.schemas.offers import OfferDetail, OfferPage, OfferQuery, OfferSummary
from trato.services.close_offers import close_offer
from trato.services.locking import add_row_lock
from trato.services.pagination import fetch_page
from trato.services.providers import build_provider_summary, get_provider
from trato.services.requests import get_request, lock_own_request
from trato.settings import Region

_SELECT_OFFERS = select(Offer).join(Offer.request).options(contains_eager(Offer.request))
_SELECT_OFFER = _SELECT_OFFERS.where(Offer.id == bindparam("offer_id"))
_LOCK_OFFER = add_row_lock(_SELECT_OFFER, Offer)
_SELECT_OFFER_DETAILS = _SELECT_OFFERS.options(
    joinedload(Offer.provider)
    .load_only(ProviderProfile.trip_count)
    .joinedload(ProviderProfile.user)
    .load_only(*USER_SUMMARY_COLUMNS),
    joinedload(Offer.vehicle),
).where(
    Offer.request_id == bindparam("request_id"),
    or_(Request.customer_id == bindparam("user_id"), Offer.provider_id == bindparam("user_id")),
)


async def list_offers(
    session: AsyncSession, *, user: User, request_id: UUID, query: OfferQuery, region: Region
) -> OfferPage:
    """Return every offer to the request's customer, and only their own to a provider."""
    offers, next_cursor = await fetch_page(
        session,
        _SELECT_OFFER_DETAILS,
        query,
        sort_key=(Offer.created_at, Offer.id),
        request_id=request_id,
        user_id=user.id,
    )
    if not offers:
        # Raises NotFoundError where the caller may not read the request.
        await get_request(session, user=user, request_id=request_id, region=region)
    items = [
        OfferDetail.from_object(offer, provider=build_provider_summary(offer.provider))
        for offer in offers
    ]
    return OfferPage(items=items, next_cursor=next_cursor)


async def reject_offer(session: AsyncSession, *, user: User, offer_id: UUID) -> OfferSummary:
    offer = await get_offer(session, offer_id, user=user, role=Role.CUSTOMER)
    await lock_own_request(session, user, offer.request_id)
    return await _close_pending_offer(session, offer_id, OfferStatus.REJECTED)


async def withdraw_offer(session: AsyncSession, *, user: User, offer_id: UUID) -> OfferSummary:
    offer = await get_offer(session, offer_id, user=user, role=Role.PROVIDER)
    await get_provider(session, offer.provider_id, lock=True)
    return await _close_pending_offer(session, offer_id, OfferStatus.WITHDRAWN)


async def get_offer(session: AsyncSession, offer_id: UUID, *, user: User, role: Role) -> Offer:
    """Return the offer if `user` is its party in `role`."""
    if offer := await session.scalar(_SELECT_OFFER, {"offer_id": offer_id}):
        party_id = offer.provider_id if role is Role.PROVIDER else offer.request.customer_id
        if party_id == user.id:
            return offer
    raise NotFoundError(f"offer id={offer_id} not found")


def require_pending_offer(offer_id: UUID, status: OfferStatus) -> None:
    if status is not OfferStatus.PENDING:
        raise OfferClosedError(f"offer id={offer_id} has status={status}")


async def _close_pending_offer(
    session: AsyncSession, offer_id: UUID, status: OfferStatus
) -> OfferSummary:
    offer = (await session.scalars(_LOCK_OFFER, {"offer_id": offer_id})).one()
    if offer.status is not status:
        require_pending_offer(offer_id, offer.effective_status)
        close_offer(session, offer, status)
    return OfferSummary.model_validate(offer)
