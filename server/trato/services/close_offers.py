from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from trato.domain.enums import OfferStatus
from trato.models.offers import OFFER_IS_PENDING, Offer
from trato.models.requests import Request
from trato.realtime.transactions import queue_event
from trato.schemas.events import OfferEventData, OfferUpdateEvent
from trato.services.locking import add_row_lock

IS_UNSCHEDULED = Request.scheduled_at.is_(None)

_LOCK_PENDING_OFFERS = add_row_lock(
    select(Offer)
    .join(Offer.request)
    .options(contains_eager(Offer.request))
    .where(OFFER_IS_PENDING)
    .order_by(Offer.id),
    Offer,
)


async def close_offers(
    session: AsyncSession, condition: ColumnElement[bool], status: OfferStatus
) -> None:
    """Set `status` on the pending offers that match a `condition` over `Offer` and `Request`."""
    for offer in await session.scalars(_LOCK_PENDING_OFFERS.where(condition)):
        close_offer(session, offer, status)


def close_offer(session: AsyncSession, offer: Offer, status: OfferStatus) -> None:
    offer.status = status
    data = OfferEventData(offer_id=offer.id, request_id=offer.request_id, status=status)
    user_ids = [offer.request.customer_id, offer.provider_id]
    queue_event(session, user_ids, OfferUpdateEvent(data=data))
