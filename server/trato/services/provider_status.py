from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import JobStatus, OfferStatus, ProviderStatus
from trato.models.jobs import JOB_IS_OPEN, Job
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.services.close_offers import close_offers
from trato.services.jobs import set_job_status
from trato.services.locking import add_row_lock
from trato.services.providers import get_eligibility, queue_provider_update
from trato.settings import Region


async def refresh_provider_status(
    session: AsyncSession, provider: ProviderProfile, region: Region
) -> None:
    """Store the eligibility of a locked `provider` after any change to its inputs.

    A provider who stops being verified loses their pending offers and unstarted jobs.
    """
    was_verified = provider.status is ProviderStatus.VERIFIED
    eligibility = await get_eligibility(session, provider, region)
    provider.status = eligibility.status
    provider.eligible_services = eligibility.services
    if not eligibility.services:
        provider.online = False
    if was_verified and eligibility.status is not ProviderStatus.VERIFIED:
        await close_offers(session, Offer.provider_id == provider.user_id, OfferStatus.WITHDRAWN)
        await _cancel_unstarted_jobs(session, provider)
    queue_provider_update(session, provider)


async def _cancel_unstarted_jobs(session: AsyncSession, provider: ProviderProfile) -> None:
    statement = (
        select(Job)
        .where(Job.provider_id == provider.user_id, JOB_IS_OPEN, Job.started_at.is_(None))
        .order_by(Job.id)
    )
    for job in await session.scalars(add_row_lock(statement, Job)):
        set_job_status(session, job, JobStatus.CANCELLED, actor_id=None)
