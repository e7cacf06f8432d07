from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.distance import estimate_duration_min
from trato.domain.enums import OfferKind, OfferStatus, ProviderStatus
from trato.errors import (
    NotFoundError,
    OfferAlreadyPendingError,
    TooManyOffersError,
    VerificationRequiredError,
)
from trato.models.accounts import User
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.models.requests import Request
from trato.models.threads import Thread
from trato.realtime.transactions import queue_event
from trato.schemas.events import OfferEventData, OfferNewEvent
from trato.schemas.offers import OfferCreate, OfferSummary
from trato.services.accounts import require_complete_profile
from trato.services.locking import add_row_lock
from trato.services.matching import HAS_OVERDUE_DOCUMENT, IS_MATCH, PICKUP_DISTANCE_KM
from trato.services.providers import get_provider
from trato.services.quotes import require_price_in_range
from trato.services.requests import require_open_request
from trato.settings import Region

MAX_OFFERS_PER_REQUEST = 5

_SELECT_OWN_OFFERS = select(Offer).where(
    Offer.request_id == bindparam("request_id"), Offer.provider_id == bindparam("provider_id")
)
_LOCK_REQUEST = add_row_lock(
    select(Request, PICKUP_DISTANCE_KM, IS_MATCH, HAS_OVERDUE_DOCUMENT, _SELECT_OWN_OFFERS.exists())
    .join_from(Request, ProviderProfile, ProviderProfile.user_id == bindparam("provider_id"))
    .where(Request.id == bindparam("request_id")),
    Request,
)


async def create_offer(
    session: AsyncSession, *, user: User, request_id: UUID, draft: OfferCreate, region: Region
) -> OfferSummary:
    """Make an offer, or return the caller's existing offer with `draft.id`."""
    require_complete_profile(user)
    provider = await get_provider(session, user.id, lock=True)
    parameters = {"request_id": request_id, "provider_id": user.id}
    result = await session.execute(_LOCK_REQUEST, {**parameters, "today": region.get_today()})
    if (row := result.first()) is None:
        raise NotFoundError(f"request id={request_id} not found")
    request, pickup_distance_km, is_match, has_overdue_document, has_offers = row

    # The provider's lock excludes new offers, but statuses are current only under both locks.
    previous_offers = (
        list(await session.scalars(_SELECT_OWN_OFFERS, parameters)) if has_offers else []
    )
    for previous_offer in previous_offers:
        if previous_offer.id == draft.id:
            return OfferSummary.model_validate(previous_offer)

    if provider.status is not ProviderStatus.VERIFIED or has_overdue_document:
        raise VerificationRequiredError("an offer requires status=verified and valid documents")
    require_open_request(request)
    if not is_match:
        raise NotFoundError(f"request id={request_id} does not match the caller")
    require_price_in_range(
        "price", draft.price, min_price=request.min_price, max_price=request.max_price
    )
    _check_previous_offers(previous_offers)

    offer = Offer(
        id=draft.id,
        request=request,
        provider_id=user.id,
        vehicle_id=provider.vehicle_id,
        price=draft.price,
        kind=OfferKind.ACCEPT if draft.price == request.offered_price else OfferKind.COUNTER,
        eta_min=estimate_duration_min(pickup_distance_km, region.average_speed_kmh),
    )
    if previous_offers:
        offer.thread_id = previous_offers[0].thread_id
    else:
        offer.thread = Thread(request_id=request_id, provider_id=user.id)
    session.add(offer)
    await session.flush()

    data = OfferEventData(offer_id=offer.id, request_id=request_id, status=offer.status)
    queue_event(session, [request.customer_id], OfferNewEvent(data=data))
    return OfferSummary.model_validate(offer)


def _check_previous_offers(offers: Sequence[Offer]) -> None:
    for offer in offers:
        if offer.status is OfferStatus.PENDING:
            raise OfferAlreadyPendingError(f"offer id={offer.id} is pending; withdraw it first")
    if len(offers) >= MAX_OFFERS_PER_REQUEST:
        raise TooManyOffersError(
            f"a provider is limited to {MAX_OFFERS_PER_REQUEST} offers per request",
            limit=MAX_OFFERS_PER_REQUEST,
        )
