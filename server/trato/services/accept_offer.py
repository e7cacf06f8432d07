from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import OfferStatus, RequestStatus, Role
from trato.errors import ProviderUnavailableError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.offers import Offer
from trato.schemas.jobs import JobWithPin
from trato.services.close_offers import IS_UNSCHEDULED, close_offer, close_offers
from trato.services.job_details import build_job_detail
from trato.services.jobs import get_job, queue_job_update
from trato.services.matching import IS_ACCEPTABLE
from trato.services.offers import get_offer, require_pending_offer
from trato.services.pins import generate_pin
from trato.services.providers import get_provider
from trato.services.requests import close_request, lock_own_request, require_open_request
from trato.settings import Settings

_SELECT_OFFER_STATE = (
    select(Offer.status, IS_ACCEPTABLE)
    .join(Offer.request)
    .join(Offer.provider)
    .where(Offer.id == bindparam("offer_id"))
)


async def accept_offer(
    session: AsyncSession, *, user: User, offer_id: UUID, settings: Settings
) -> JobWithPin:
    """Create the offer's job and return it with its PIN. A repeated call returns no PIN."""
    offer = await get_offer(session, offer_id, user=user, role=Role.CUSTOMER)
    await get_provider(session, offer.provider_id, lock=True)
    request = await lock_own_request(session, user, offer.request_id)
    # A statement that starts after both locks sees every competing accept.
    result = await session.execute(
        _SELECT_OFFER_STATE, {"offer_id": offer_id, "today": settings.region.get_today()}
    )
    status, is_acceptable = result.one()

    if status is OfferStatus.ACCEPTED:
        job_ids = await session.scalars(select(Job.id).where(Job.request_id == request.id))
        return await _build_result(session, user, job_ids.one(), pin=None)

    require_open_request(request)
    if not is_acceptable:
        raise ProviderUnavailableError(f"provider id={offer.provider_id} no longer matches")
    require_pending_offer(offer_id, status)

    pin, pin_hash = await generate_pin(settings)
    await _lapse_competing_offers(session, offer)
    close_offer(session, offer, OfferStatus.ACCEPTED)
    close_request(session, request, RequestStatus.MATCHED)
    job = _build_job(offer, pin_hash)
    session.add(job)
    await session.flush()
    queue_job_update(session, job, actor_id=user.id)
    return await _build_result(session, user, job.id, pin=pin)


async def _lapse_competing_offers(session: AsyncSession, offer: Offer) -> None:
    is_competing = Offer.request_id == offer.request_id
    if offer.request.scheduled_at is None:
        is_competing |= (Offer.provider_id == offer.provider_id) & IS_UNSCHEDULED
    await close_offers(session, is_competing & (Offer.id != offer.id), OfferStatus.LAPSED)


def _build_job(offer: Offer, pin_hash: str) -> Job:
    now = datetime.now(UTC)
    return Job(
        request_id=offer.request_id,
        offer_id=offer.id,
        customer_id=offer.request.customer_id,
        provider_id=offer.provider_id,
        vehicle_id=offer.vehicle_id,
        thread_id=offer.thread_id,
        agreed_price=offer.price,
        pin_hash=pin_hash,
        assigned_at=now,
        activated_at=None if offer.request.scheduled_at else now,
    )


async def _build_result(
    session: AsyncSession, user: User, job_id: UUID, *, pin: str | None
) -> JobWithPin:
    job = await get_job(session, job_id, user=user)
    return JobWithPin.from_object(await build_job_detail(session, job, user), pin=pin)
