from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import OfferStatus
from trato.models.offers import OFFER_IS_PENDING, Offer
from trato.models.requests import Request
from trato.realtime.transactions import queue_event
from trato.schemas.events import OfferEventData, OfferUpdateEvent
from trato.services.locking import add_row_lock

IS_UNSCHEDULED = Request.scheduled_at.is_(None)


async def close_offers(
    session: AsyncSession, condition: ColumnElement[bool], status: OfferStatus, **parameters: object
) -> None:
    """Set `status` on the pending offers that match a `condition` over `Offer` and `Request`.

    Offers that the session has already loaded keep their previous status.
    """
    rows = await session.execute(_build_update(condition), {"status": status, **parameters})
    for offer_id, request_id, *party_ids in rows:
        _queue_offer_update(session, party_ids, offer_id, request_id, status)


def close_offer(session: AsyncSession, offer: Offer, status: OfferStatus) -> None:
    offer.status = status
    party_ids = [offer.request.customer_id, offer.provider_id]
    _queue_offer_update(session, party_ids, offer.id, offer.request_id, status)


def _queue_offer_update(
    session: AsyncSession,
    party_ids: list[UUID],
    offer_id: UUID,
    request_id: UUID,
    status: OfferStatus,
) -> None:
    data = OfferEventData(offer_id=offer_id, request_id=request_id, status=status)
    queue_event(session, party_ids, OfferUpdateEvent(data=data))


@lru_cache
def _build_update(condition: ColumnElement[bool]) -> Executable:
    pending_offers = (
        select(Offer.id, Request.customer_id)
        .join(Offer.request)
        .where(OFFER_IS_PENDING, condition)
        .order_by(Offer.id)
    )
    locked_offers = add_row_lock(pending_offers, Offer).subquery()
    return (
        update(Offer)
        .where(Offer.id == locked_offers.c.id)
        .values(status=bindparam("status"))
        .returning(Offer.id, Offer.request_id, locked_offers.c.customer_id, Offer.provider_id)
        .execution_options(dml_strategy="core_only")
    )
