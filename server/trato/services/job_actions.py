"""Status changes. Repeating the change that led to the current status returns the job."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import (
    FilePurpose,
    JobAction,
    JobOutcome,
    JobStatus,
    OfferStatus,
    Role,
    Service,
)
from trato.errors import ActiveJobExistsError, ProofPhotoRequiredError, VerificationRequiredError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.schemas.jobs import JobCompletion, JobDetail
from trato.services.close_offers import IS_UNSCHEDULED, close_offers
from trato.services.files import attach_file
from trato.services.job_details import build_job_detail
from trato.services.jobs import (
    get_job,
    lock_job_as,
    queue_job_update,
    require_allowed_action,
    set_job_status,
)
from trato.services.locking import add_row_lock
from trato.services.matching import HAS_ACTIVE_JOB, HAS_OVERDUE_DOCUMENT
from trato.services.pins import verify_pin
from trato.settings import Region, Settings

_COMPLETION_ACTIONS = {
    None: JobAction.COMPLETE,
    JobOutcome.ENDED_EARLY: JobAction.END_EARLY,
    JobOutcome.UNDELIVERABLE: JobAction.MARK_UNDELIVERABLE,
}
_LOCK_JOB_PROVIDER = add_row_lock(
    select(ProviderProfile.user_id).join(Job).where(Job.id == bindparam("job_id")), ProviderProfile
)
_SELECT_ACTIVATION_OBSTACLES = select(HAS_ACTIVE_JOB, HAS_OVERDUE_DOCUMENT).where(
    ProviderProfile.user_id == bindparam("provider_id")
)


async def activate_job(
    session: AsyncSession, *, user: User, job_id: UUID, region: Region
) -> JobDetail:
    """Make a scheduled job the provider's active job."""
    await session.execute(_LOCK_JOB_PROVIDER, {"job_id": job_id})
    job = await lock_job_as(session, job_id, user=user, role=Role.PROVIDER)
    if not job.is_active:
        require_allowed_action(job, user, JobAction.ACTIVATE)
        result = await session.execute(
            _SELECT_ACTIVATION_OBSTACLES, {"provider_id": user.id, "today": region.get_today()}
        )
        has_active_job, has_overdue_document = result.one()
        if has_active_job:
            raise ActiveJobExistsError(f"provider id={user.id} has another active job")
        if has_overdue_document:
            raise VerificationRequiredError(f"provider id={user.id} has an expired document")
        job.activated_at = datetime.now(UTC)
        is_own_offer = Offer.provider_id == user.id
        await close_offers(session, is_own_offer & IS_UNSCHEDULED, OfferStatus.LAPSED)
        queue_job_update(session, job, actor_id=user.id)
    return build_job_detail(job, user)


async def mark_arrived(session: AsyncSession, *, user: User, job_id: UUID) -> JobDetail:
    return await _advance_job(session, user, job_id, JobAction.ARRIVE, JobStatus.ARRIVED)


async def mark_picked_up(session: AsyncSession, *, user: User, job_id: UUID) -> JobDetail:
    return await _advance_job(session, user, job_id, JobAction.PICK_UP, JobStatus.PICKED_UP)


async def start_job(
    session: AsyncSession, *, user: User, job_id: UUID, pin: str, settings: Settings
) -> JobDetail:
    job = await lock_job_as(session, job_id, user=user, role=Role.PROVIDER)
    if job.status is not JobStatus.STARTED:
        require_allowed_action(job, user, JobAction.START)
        await verify_pin(session, job, pin, settings)
        set_job_status(session, job, JobStatus.STARTED, actor_id=user.id)
    return build_job_detail(job, user)


async def complete_job(
    session: AsyncSession, *, user: User, job_id: UUID, completion: JobCompletion
) -> JobDetail:
    await session.execute(_LOCK_JOB_PROVIDER, {"job_id": job_id})
    job = await get_job(session, job_id, user=user, lock=True)
    if job.status is JobStatus.COMPLETED and job.outcome is completion.outcome:
        return build_job_detail(job, user)

    require_allowed_action(job, user, _COMPLETION_ACTIONS[completion.outcome])
    if completion.outcome:
        job.outcome = completion.outcome
        job.outcome_reason = completion.reason
    elif job.request.service is Service.PARCEL and not completion.proof_photo_url:
        raise ProofPhotoRequiredError("proofPhotoUrl is required with service=parcel")
    else:
        job.provider.trip_count += 1
    job.proof_file_id = await attach_file(
        session, owner=user, url=completion.proof_photo_url, purpose=FilePurpose.PROOF
    )
    set_job_status(session, job, JobStatus.COMPLETED, actor_id=user.id)
    return build_job_detail(job, user)


async def cancel_job(session: AsyncSession, *, user: User, job_id: UUID, reason: str) -> JobDetail:
    job = await get_job(session, job_id, user=user, lock=True)
    if job.status is not JobStatus.CANCELLED:
        require_allowed_action(job, user, JobAction.CANCEL)
        job.cancelled_by = user.id
        job.cancel_reason = reason
        set_job_status(session, job, JobStatus.CANCELLED, actor_id=user.id)
    return build_job_detail(job, user)


async def _advance_job(
    session: AsyncSession, user: User, job_id: UUID, action: JobAction, status: JobStatus
) -> JobDetail:
    job = await lock_job_as(session, job_id, user=user, role=Role.PROVIDER)
    if job.status is not status:
        require_allowed_action(job, user, action)
        set_job_status(session, job, status, actor_id=user.id)
    return build_job_detail(job, user)
