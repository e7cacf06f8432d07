from collections.abc import Sequence
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    DateTime,
    Float,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    or_,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import TrackingMode
from trato.models.jobs import JOB_IS_ACTIVE, Job
from trato.models.providers import ProviderProfile
from trato.models.track_points import TrackPoint
from trato.realtime.notifications import UserMessage
from trato.realtime.transactions import queue_notification
from trato.schemas.locations import Position
from trato.schemas.socket import TrackPointData, TrackPointEvent
from trato.services.locking import add_row_lock
from trato.services.matching import HAS_ACTIVE_JOB


class PositionReport(NamedTuple):
    user_id: UUID
    position: Position


_USER_IDS = any_(bindparam("user_ids", type_=ARRAY(Uuid)))
_LOCK_TRACKED_PROVIDERS = add_row_lock(
    select(ProviderProfile.user_id)
    .where(ProviderProfile.user_id == _USER_IDS, or_(ProviderProfile.online, HAS_ACTIVE_JOB))
    .order_by(ProviderProfile.user_id),
    ProviderProfile,
)
_TRACKS = union_all(
    select(Job.provider_id.label("user_id"), Job.id.label("job_id"), Job.customer_id).where(
        Job.provider_id == _USER_IDS, JOB_IS_ACTIVE
    ),
    select(Job.customer_id, Job.id, Job.customer_id).where(
        Job.customer_id == _USER_IDS, JOB_IS_ACTIVE, Job.customer_shares_location
    ),
).subquery()
_SELECT_TRACKS = select(
    _TRACKS,
    select(func.max(TrackPoint.at))
    .where(TrackPoint.job_id == _TRACKS.c.job_id, TrackPoint.user_id == _TRACKS.c.user_id)
    .label("latest_at"),
)

# A whole batch travels as one JSON parameter, so that each write is a single statement.
_POINTS = (
    func.jsonb_to_recordset(cast(bindparam("points", type_=Text), JSONB))
    .table_valued(
        column("job_id", Uuid),
        column("user_id", Uuid),
        column("at", DateTime(timezone=True)),
        column("lat", Float),
        column("lng", Float),
    )
    .render_derived(with_types=True)
)
_INSERT_POINTS = (
    insert(TrackPoint)
    .from_select(_POINTS.c.keys(), select(_POINTS))
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)
_UPDATE_PROVIDER_POSITIONS = (
    update(ProviderProfile)
    .where(
        ProviderProfile.user_id == _POINTS.c.user_id, ProviderProfile.last_seen_at < _POINTS.c.at
    )
    .values(last_lat=_POINTS.c.lat, last_lng=_POINTS.c.lng, last_seen_at=_POINTS.c.at)
    .execution_options(dml_strategy="core_only")
)


async def store_positions(
    session: AsyncSession, reports: Sequence[PositionReport]
) -> dict[UUID, TrackingMode]:
    """Store the positions that the server needs, and return each reporting user's mode."""
    positions_by_user_id = _group_positions(reports)
    provider_ids = await _update_provider_positions(session, positions_by_user_id)
    tracked_user_ids = await extend_job_tracks(session, positions_by_user_id)
    return (
        dict.fromkeys(positions_by_user_id, TrackingMode.NONE)
        | dict.fromkeys(provider_ids, TrackingMode.AVAILABILITY)
        | dict.fromkeys(tracked_user_ids, TrackingMode.JOB)
    )


def _group_positions(reports: Sequence[PositionReport]) -> dict[UUID, list[Position]]:
    """Return each user's positions, oldest first, with future times set to the server time."""
    now = datetime.now(UTC)
    positions: dict[UUID, dict[datetime, Position]] = {}
    for user_id, position in sorted(reports, key=lambda report: report.position.at):
        at = min(position.at, now)
        positions.setdefault(user_id, {})[at] = position.model_copy(update={"at": at})
    return {user_id: list(by_time.values()) for user_id, by_time in positions.items()}


async def _update_provider_positions(
    session: AsyncSession, positions: dict[UUID, list[Position]]
) -> Sequence[UUID]:
    user_ids = (await session.scalars(_LOCK_TRACKED_PROVIDERS, {"user_ids": list(positions)})).all()
    points = [{"user_id": user_id, **dict(positions[user_id][-1])} for user_id in user_ids]
    if points:
        await session.execute(_UPDATE_PROVIDER_POSITIONS, {"points": to_json(points).decode()})
    return user_ids


async def extend_job_tracks(
    session: AsyncSession, positions: dict[UUID, list[Position]]
) -> Sequence[UUID]:
    """Add each user's positions, oldest first, to their active jobs. Return those users' ids."""
    tracks = (await session.execute(_SELECT_TRACKS, {"user_ids": list(positions)})).all()
    points = [
        {"job_id": track.job_id, "user_id": track.user_id, **dict(position)}
        for track in tracks
        for position in positions[track.user_id]
    ]
    if points:
        await session.execute(_INSERT_POINTS, {"points": to_json(points).decode()})

    for track in tracks:
        newest = positions[track.user_id][-1]
        is_newer = track.latest_at is None or newest.at > track.latest_at
        if is_newer and track.user_id != track.customer_id:
            event = TrackPointEvent(data=TrackPointData(job_id=track.job_id, **dict(newest)))
            message = UserMessage(user_id=track.customer_id, text=event.model_dump_json())
            queue_notification(session, message)
    return [track.user_id for track in tracks]
