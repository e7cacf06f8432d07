"""Loading a job and changing its status, for every service that acts on jobs."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, undefer

from trato.domain.enums import JobAction, JobStatus, Role
from trato.domain.job_transitions import RATING_WINDOW, list_lifecycle_actions
from trato.errors import ActionNotAllowedError, NotFoundError, OpenJobsExistError, RoleRequiredError
from trato.models.accounts import User
from trato.models.jobs import JOB_IS_OPEN, Job
from trato.models.providers import ProviderProfile
from trato.realtime.transactions import queue_event
from trato.schemas.events import JobEventData, JobStatusEvent
from trato.services.locking import add_row_lock

JOB_LOAD_OPTIONS = (
    joinedload(Job.request),
    joinedload(Job.customer),
    joinedload(Job.provider).joinedload(ProviderProfile.user),
    joinedload(Job.vehicle),
    undefer(Job.latest_provider_point),
)
_SELECT_JOB = (
    select(Job)
    .options(*JOB_LOAD_OPTIONS, joinedload(Job.ratings))
    .where(Job.id == bindparam("job_id"))
)
_LOCK_JOB = add_row_lock(_SELECT_JOB, Job)


async def get_job(session: AsyncSession, job_id: UUID, *, user: User, lock: bool = False) -> Job:
    """Return the job with its related records if `user` is one of its parties."""
    result = await session.scalars(_LOCK_JOB if lock else _SELECT_JOB, {"job_id": job_id})
    job = result.unique().one_or_none()
    if job is None or user.id not in job.party_ids:
        raise NotFoundError(f"job id={job_id} not found")
    return job


async def lock_job_as(session: AsyncSession, job_id: UUID, *, user: User, role: Role) -> Job:
    job = await get_job(session, job_id, user=user, lock=True)
    if job.get_role(user.id) is not role:
        raise RoleRequiredError(role)
    return job


async def require_no_open_jobs(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    if job_id := await session.scalar(select(Job.id).where(condition, JOB_IS_OPEN).limit(1)):
        raise OpenJobsExistError(f"job id={job_id} must be completed or cancelled first")


def list_allowed_actions(job: Job, user: User) -> list[JobAction]:
    now = datetime.now(UTC)
    actions = list_lifecycle_actions(
        status=job.status,
        service=job.request.service,
        role=job.get_role(user.id),
        is_activated=job.activated_at is not None,
    )
    is_too_early = job.earliest_activation_at is not None and now < job.earliest_activation_at
    if JobAction.ACTIVATE in actions and is_too_early:
        actions.remove(JobAction.ACTIVATE)
    is_rating_open = job.completed_at is not None and now <= job.completed_at + RATING_WINDOW
    if is_rating_open and job.find_rating(user.id) is None:
        actions.append(JobAction.RATE)
    return actions


def require_allowed_action(job: Job, user: User, action: JobAction) -> None:
    if action not in list_allowed_actions(job, user):
        raise ActionNotAllowedError(
            f"action={action} is not in the allowedActions of job id={job.id} "
            f"with status={job.status}"
        )


def set_job_status(
    session: AsyncSession, job: Job, status: JobStatus, *, actor_id: UUID | None
) -> None:
    now = datetime.now(UTC)
    job.status = status
    match status:
        case JobStatus.ARRIVED:
            job.arrived_at = now
        case JobStatus.STARTED:
            job.started_at = now
        case JobStatus.PICKED_UP:
            job.picked_up_at = now
        case JobStatus.COMPLETED | JobStatus.CANCELLED:
            job.closed_at = now
    queue_job_update(session, job, actor_id=actor_id)


def queue_job_update(session: AsyncSession, job: Job, *, actor_id: UUID | None) -> None:
    data = JobEventData(
        job_id=job.id, request_id=job.request_id, status=job.status, actor_id=actor_id
    )
    queue_event(session, job.party_ids, JobStatusEvent(data=data))
