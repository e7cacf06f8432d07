"""Share links, which show a job's live position to someone without an account."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from trato.domain.enums import JobStatus, ShareKind
from trato.errors import LinkClosedError, NotFoundError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.track_points import TrackPoint
from trato.schemas.locations import Position
from trato.schemas.shares import SharedLocation
from trato.services.addresses import find_nearest_address
from trato.services.job_details import find_provider_position
from trato.services.jobs import JOB_LOAD_OPTIONS

# Three missed background reports.
STALE_POSITION_AGE = timedelta(seconds=45)
TRAIL_DURATION = timedelta(minutes=5)
MAX_TRAIL_POINTS = 300

_TOKEN = bindparam("token", type_=Text)
_SELECT_SHARED_JOB = (
    select(Job)
    .options(*JOB_LOAD_OPTIONS, undefer(Job.latest_customer_point))
    .where(
        or_(
            Job.customer_share_token == _TOKEN,
            Job.provider_share_token == _TOKEN,
            Job.recipient_share_token == _TOKEN,
        )
    )
)


async def get_shared_location(session: AsyncSession, *, token: str) -> SharedLocation:
    job = await session.scalar(_SELECT_SHARED_JOB, {"token": token}) if token.isalnum() else None
    if job is None:
        raise NotFoundError("no job has this share token")
    if job.closed_at:
        raise LinkClosedError("the job of this share token is closed")

    kind = {
        job.customer_share_token: ShareKind.CUSTOMER,
        job.provider_share_token: ShareKind.PROVIDER,
        job.recipient_share_token: ShareKind.RECIPIENT,
    }[token]
    sharer = job.provider.user if kind is ShareKind.PROVIDER else job.customer
    location = SharedLocation.from_object(
        job,
        kind=kind,
        sharer_first_name=_get_first_name(sharer),
        provider_first_name=_get_first_name(job.provider.user),
    )
    user_id, position = _choose_position(job, kind)
    if position:
        address = await find_nearest_address(session, position.lat, position.lng)
        location.lat, location.lng, location.at = position.lat, position.lng, position.at
        location.age_seconds = max(0, int((datetime.now(UTC) - position.at).total_seconds()))
        location.is_stale = _is_stale(position)
        location.is_provider_position = user_id == job.provider_id
        location.address = address.label if address else None
        location.trail = await _list_trail(session, job, kind, user_id, position)
    return location


def _choose_position(job: Job, kind: ShareKind) -> tuple[UUID, Position | None]:
    """Return the sharer's position, or the provider's where that is missing, or stale and older."""
    if kind is ShareKind.RECIPIENT and job.status is not JobStatus.PICKED_UP:
        return job.provider_id, None
    provider_position = find_provider_position(job)
    if kind is ShareKind.CUSTOMER and job.latest_customer_point:
        own = Position.model_validate(job.latest_customer_point)
        if not (_is_stale(own) and provider_position and provider_position.at > own.at):
            return job.customer_id, own
    return job.provider_id, provider_position


async def _list_trail(
    session: AsyncSession, job: Job, kind: ShareKind, user_id: UUID, position: Position
) -> list[Position]:
    rows = await session.execute(
        select(TrackPoint.lat, TrackPoint.lng, TrackPoint.at)
        .where(
            TrackPoint.job_id == job.id,
            TrackPoint.user_id == user_id,
            TrackPoint.at
            >= (job.picked_up_at if kind is ShareKind.RECIPIENT else job.activated_at),
            TrackPoint.at >= position.at - TRAIL_DURATION,
            TrackPoint.at < position.at,
        )
        .order_by(TrackPoint.at.desc())
        .limit(MAX_TRAIL_POINTS)
    )
    return [*(Position(**row) for row in reversed(rows.mappings().all())), position]


def _is_stale(position: Position) -> bool:
    return datetime.now(UTC) - position.at > STALE_POSITION_AGE


def _get_first_name(user: User) -> str:
    return (user.name or "").partition(" ")[0]
