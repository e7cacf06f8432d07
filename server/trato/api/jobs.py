from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import Context, CurrentRegion, CurrentUser, Session
from trato.schemas.jobs import (
    JobCancellation,
    JobCompletion,
    JobDetail,
    JobPage,
    JobQuery,
    JobStart,
    JobWithPin,
)
from trato.schemas.ratings import RatingCreate, RatingDetail
from trato.services import job_actions, job_details, jobs, pins, ratings

router = APIRouter(prefix="/jobs", tags=["jobs"])


@router.get("")
async def list_jobs(
    query: Annotated[JobQuery, Query()], session: Session, user: CurrentUser
) -> JobPage:
    return await job_details.list_jobs(session, user=user, query=query)


@router.get("/{job_id}")
async def get_job(job_id: UUID, session: Session, user: CurrentUser) -> JobDetail:
    job = await jobs.get_job(session, job_id, user=user)
    return job_details.build_job_detail(job, user)


@router.post("/{job_id}/activate")
async def activate_job(
    job_id: UUID, session: Session, user: CurrentUser, region: CurrentRegion
) -> JobDetail:
    return await job_actions.activate_job(session, user=user, job_id=job_id, region=region)


@router.post("/{job_id}/arrive")
async def mark_arrived(job_id: UUID, session: Session, user: CurrentUser) -> JobDetail:
    return await job_actions.mark_arrived(session, user=user, job_id=job_id)


@router.post("/{job_id}/start")
async def start_job(
    job_id: UUID, body: JobStart, session: Session, user: CurrentUser, context: Context
) -> JobDetail:
    return await job_actions.start_job(
        session, user=user, job_id=job_id, pin=body.pin, settings=context.settings
    )


@router.post("/{job_id}/pick-up")
async def mark_picked_up(job_id: UUID, session: Session, user: CurrentUser) -> JobDetail:
    return await job_actions.mark_picked_up(session, user=user, job_id=job_id)


@router.post("/{job_id}/complete")
async def complete_job(
    job_id: UUID, session: Session, user: CurrentUser, body: JobCompletion | None = None
) -> JobDetail:
    completion = body or JobCompletion()
    return await job_actions.complete_job(session, user=user, job_id=job_id, completion=completion)


@router.post("/{job_id}/cancel")
async def cancel_job(
    job_id: UUID, body: JobCancellation, session: Session, user: CurrentUser
) -> JobDetail:
    return await job_actions.cancel_job(session, user=user, job_id=job_id, reason=body.reason)


@router.post("/{job_id}/regenerate-pin")
async def regenerate_pin(
    job_id: UUID, session: Session, user: CurrentUser, context: Context
) -> JobWithPin:
    return await pins.regenerate_pin(session, user=user, job_id=job_id, settings=context.settings)


@router.post("/{job_id}/ratings", status_code=201)
async def rate_job(
    job_id: UUID, body: RatingCreate, session: Session, user: CurrentUser
) -> RatingDetail:
    return await ratings.rate_job(session, user=user, job_id=job_id, draft=body)
