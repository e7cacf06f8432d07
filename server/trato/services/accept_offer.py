from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from trato.domain.enums import OfferStatus, RequestStatus
from trato.errors import NotFoundError, ProviderUnavailableError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.models.requests import Request
from trato.schemas.jobs import JobWithPin
from trato.services.close_offers import IS_UNSCHEDULED, close_offer, close_offers
from trato.services.job_details import build_job_detail
from trato.services.jobs import get_job, queue_job_update
from trato.services.locking import add_row_lock
from trato.services.matching import IS_ACCEPTABLE
from trato.services.offers import require_pending_offer
from trato.services.pins import generate_pin
from trato.services.requests import close_request, lock_own_request, require_open_request
from trato.settings import Settings

_LOCK_OFFER_PROVIDER = add_row_lock(
    select(Offer)
    .join(Offer.request)
    .join(Offer.provider)
    .options(
        contains_eager(Offer.provider).joinedload(ProviderProfile.user), joinedload(Offer.vehicle)
    )
    .where(Offer.id == bindparam("offer_id"), Request.customer_id == bindparam("customer_id")),
    ProviderProfile,
)
_SELECT_OFFER_STATE = (
    select(Offer.status, IS_ACCEPTABLE)
    .join(Offer.request)
    .join(Offer.provider)
    .where(Offer.id == bindparam("offer_id"))
)
_IS_COMPETING = and_(
    Offer.id != bindparam("accepted_id"),
    or_(
        Offer.request_id == bindparam("matched_request_id"),
        and_(Offer.provider_id == bindparam("active_provider_id"), IS_UNSCHEDULED),
    ),
)


async def accept_offer(
    session: AsyncSession, *, user: User, offer_id: UUID, settings: Settings
) -> JobWithPin:
    """Create the offer's job and return it with its PIN. A repeated call returns no PIN."""
    offer = await session.scalar(
        _LOCK_OFFER_PROVIDER, {"offer_id": offer_id, "customer_id": user.id}
    )
    if offer is None:
        raise NotFoundError(f"offer id={offer_id} not found")
    request = await lock_own_request(session, user, offer.request_id)
    # A statement that starts after both locks sees every competing accept.
    result = await session.execute(
        _SELECT_OFFER_STATE, {"offer_id": offer_id, "today": settings.region.get_today()}
    )
    status, is_acceptable = result.one()

    if status is OfferStatus.ACCEPTED:
        job_ids = await session.scalars(select(Job.id).where(Job.request_id == request.id))
        job = await get_job(session, job_ids.one(), user=user)
        return JobWithPin.from_object(build_job_detail(job, user), pin=None)

    require_open_request(request)
    if not is_acceptable:
        raise ProviderUnavailableError(f"provider id={offer.provider_id} no longer matches")
    require_pending_offer(offer_id, status)

    pin, pin_hash = await generate_pin(settings)
    await _lapse_competing_offers(session, offer)
    close_offer(session, offer, OfferStatus.ACCEPTED)
    close_request(session, request, RequestStatus.MATCHED)
    job = _build_job(offer, user, pin_hash)
    session.add(job)
    await session.flush()
    queue_job_update(session, job, actor_id=user.id)
    return JobWithPin.from_object(build_job_detail(job, user), pin=pin)


async def _lapse_competing_offers(session: AsyncSession, offer: Offer) -> None:
    await close_offers(
        session,
        _IS_COMPETING,
        OfferStatus.LAPSED,
        accepted_id=offer.id,
        matched_request_id=offer.request_id,
        active_provider_id=None if offer.request.scheduled_at else offer.provider_id,
    )


def _build_job(offer: Offer, customer: User, pin_hash: str) -> Job:
    now = datetime.now(UTC)
    return Job(
        request=offer.request,
        offer_id=offer.id,
        customer=customer,
        provider=offer.provider,
        vehicle=offer.vehicle,
        thread_id=offer.thread_id,
        agreed_price=offer.price,
        pin_hash=pin_hash,
        assigned_at=now,
        activated_at=None if offer.request.scheduled_at else now,
        ratings=[],
        latest_provider_point=None,
    )
