from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import JobOutcome, JobStatus, StaffActionKind
from trato.errors import AlreadyDecidedError, NotFoundError
from trato.models.accounts import User
from trato.models.jobs import JOB_IS_OPEN, Job
from trato.models.staff_actions import StaffAction
from trato.schemas.messages import MessagePage
from trato.schemas.pagination import PageQuery
from trato.schemas.staff_jobs import StaffJob, StaffJobDetail, StaffJobPage
from trato.services.job_details import build_timeline, find_provider_position
from trato.services.jobs import JOB_LOAD_OPTIONS, set_job_status
from trato.services.locking import add_row_lock
from trato.services.messages import fetch_message_page
from trato.services.pagination import fetch_page
from trato.services.reports import JOB_HAS_INCIDENT
from trato.services.staff import require_impartial_reviewer

_SELECT_JOBS = select(Job).options(*JOB_LOAD_OPTIONS)


async def list_open_jobs(session: AsyncSession, *, query: PageQuery) -> StaffJobPage:
    """Return the open jobs, oldest first, which puts the abandoned ones at the top."""
    jobs, next_cursor = await fetch_page(
        session,
        _SELECT_JOBS.where(JOB_IS_OPEN),
        query,
        sort_key=(Job.assigned_at, Job.id),
        oldest_first=True,
    )
    return StaffJobPage(items=[build_staff_job(job) for job in jobs], next_cursor=next_cursor)


async def get_job_detail(session: AsyncSession, *, job_id: UUID) -> StaffJobDetail:
    job = await _get_job(session, job_id)
    return StaffJobDetail.from_object(
        build_staff_job(job),
        has_incident=await _has_incident(session, job_id),
        provider_position=find_provider_position(job),
    )


async def list_job_messages(
    session: AsyncSession, *, job_id: UUID, query: PageQuery
) -> MessagePage:
    job = await _get_job(session, job_id)
    if not await _has_incident(session, job_id):
        raise NotFoundError(f"job id={job_id} has no report or safety event")
    return await fetch_message_page(session, query, thread_id=job.thread_id, job_id=job_id)


async def close_job(
    session: AsyncSession, *, reviewer: User, job_id: UUID, reason: str
) -> StaffJobDetail:
    """Cancel an unstarted job, or complete a started one as ended early."""
    job = await _get_job(session, job_id, lock=True)
    require_impartial_reviewer(reviewer, job.party_ids)
    if job.closed_at:
        raise AlreadyDecidedError(f"job id={job_id} has status={job.status}", status=job.status)
    if job.started_at:
        job.outcome = JobOutcome.ENDED_EARLY
        job.outcome_reason = reason
        set_job_status(session, job, JobStatus.COMPLETED, actor_id=None)
    else:
        job.cancel_reason = reason
        set_job_status(session, job, JobStatus.CANCELLED, actor_id=None)
    action = StaffAction(
        kind=StaffActionKind.CLOSE_JOB,
        reviewer_id=reviewer.id,
        user_id=job.provider_id,
        record_id=job.id,
        reason=reason,
    )
    session.add(action)
    return await get_job_detail(session, job_id=job_id)


def build_staff_job(job: Job) -> StaffJob:
    return StaffJob.from_object(
        job, provider=job.provider.user, vehicle=job.visible_vehicle, timeline=build_timeline(job)
    )


async def _get_job(session: AsyncSession, job_id: UUID, *, lock: bool = False) -> Job:
    statement = _SELECT_JOBS.where(Job.id == job_id)
    result = await session.scalars(add_row_lock(statement, Job) if lock else statement)
    if (job := result.first()) is None:
        raise NotFoundError(f"job id={job_id} not found")
    return job


async def _has_incident(session: AsyncSession, job_id: UUID) -> bool:
    return bool(await session.scalar(select(Job.id).where(Job.id == job_id, JOB_HAS_INCIDENT)))
