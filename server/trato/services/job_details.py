"""Jobs as their parties see them."""

from functools import cache

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, load_only

from trato.domain.enums import JobStatus, Role, Service
from trato.domain.job_transitions import MAX_PIN_ATTEMPTS
from trato.models.accounts import User
from trato.models.jobs import JOB_IS_OPEN, Job
from trato.schemas.jobs import JobDetail, JobPage, JobQuery, JobSummary, TimelineEntry
from trato.schemas.locations import Position
from trato.services.jobs import list_allowed_actions
from trato.services.pagination import SortKey, encode_cursor, fetch_page, get_sort_values
from trato.services.providers import build_provider_summary

_LOAD_SUMMARY_COLUMNS = load_only(
    Job.request_id,
    Job.offer_id,
    Job.thread_id,
    Job.customer_id,
    Job.status,
    Job.outcome,
    Job.agreed_price,
    Job.assigned_at,
    Job.activated_at,
    Job.closed_at,
)


async def list_jobs(session: AsyncSession, *, user: User, query: JobQuery) -> JobPage:
    """Return the caller's jobs, newest first. `state=closed` orders them by closing time."""
    sort_key: SortKey = (Job.closed_at if query.state == "closed" else Job.assigned_at, Job.id)
    # One index scan per role. An OR of both columns would sort the caller's whole history.
    jobs: list[Job] = []
    has_more = False
    for role in (Role.CUSTOMER, Role.PROVIDER):
        if query.role in (None, role):
            role_jobs, role_cursor = await fetch_page(
                session,
                _build_list_statement(role, query.state),
                query,
                sort_key=sort_key,
                user_id=user.id,
            )
            jobs += role_jobs
            has_more = has_more or role_cursor is not None or len(jobs) > query.limit
    page = sorted(jobs, key=lambda job: get_sort_values(job, sort_key), reverse=True)[: query.limit]
    return JobPage(
        items=[JobSummary.from_object(job, role=job.get_role(user.id)) for job in page],
        next_cursor=encode_cursor(get_sort_values(page[-1], sort_key)) if has_more else None,
    )


def build_job_detail(job: Job, user: User) -> JobDetail:
    role = job.get_role(user.id)
    has_recipient = role is Role.CUSTOMER and job.request.service is not Service.RIDE
    return JobDetail.from_object(
        job,
        role=role,
        provider=build_provider_summary(job.provider),
        vehicle=job.visible_vehicle,
        allowed_actions=list_allowed_actions(job, user),
        timeline=build_timeline(job),
        provider_position=find_provider_position(job),
        pin_attempts_left=0 if job.is_pin_locked else MAX_PIN_ATTEMPTS - job.pin_attempts,
        pin_locked_until=job.pin_locked_until if job.is_pin_locked else None,
        my_rating=job.find_rating(user.id),
        share_token=job.get_share_token(user.id),
        recipient_token=job.recipient_share_token if has_recipient else None,
        shares_location=job.is_active and (role is Role.PROVIDER or job.customer_shares_location),
    )


def build_timeline(job: Job) -> list[TimelineEntry]:
    times = [
        (JobStatus.ASSIGNED, job.assigned_at),
        (JobStatus.ARRIVED, job.arrived_at),
        (JobStatus.STARTED, job.started_at),
        (JobStatus.PICKED_UP, job.picked_up_at),
        (job.status, job.closed_at),
    ]
    return [TimelineEntry(status=status, at=at) for status, at in times if at]


def find_provider_position(job: Job) -> Position | None:
    """Return the position during an active job, from the profile until a track point arrives."""
    if not job.is_active:
        return None
    if job.latest_provider_point:
        return Position.model_validate(job.latest_provider_point)
    provider = job.provider
    if provider.last_seen_at is None:
        return None
    return Position(lat=provider.last_lat, lng=provider.last_lng, at=provider.last_seen_at)


@cache
def _build_list_statement(role: Role, state: str | None) -> Select[Job]:
    party_id = Job.customer_id if role is Role.CUSTOMER else Job.provider_id
    statement = (
        select(Job)
        .options(_LOAD_SUMMARY_COLUMNS, joinedload(Job.request))
        .where(party_id == bindparam("user_id"))
    )
    if state:
        return statement.where(JOB_IS_OPEN if state == "open" else ~JOB_IS_OPEN)
    return statement
