from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import Reviewer, Session
from trato.schemas.messages import MessagePage
from trato.schemas.pagination import PageQuery
from trato.schemas.staff import StaffDecision
from trato.schemas.staff_jobs import StaffJobDetail, StaffJobPage
from trato.services import staff_jobs

router = APIRouter(prefix="/jobs")


@router.get("")
async def list_open_jobs(query: Annotated[PageQuery, Query()], session: Session) -> StaffJobPage:
    return await staff_jobs.list_open_jobs(session, query=query)


@router.get("/{job_id}")
async def get_job_detail(job_id: UUID, session: Session) -> StaffJobDetail:
    return await staff_jobs.get_job_detail(session, job_id=job_id)


@router.get("/{job_id}/messages")
async def list_job_messages(
    job_id: UUID, query: Annotated[PageQuery, Query()], session: Session
) -> MessagePage:
    return await staff_jobs.list_job_messages(session, job_id=job_id, query=query)


@router.post("/{job_id}/close")
async def close_job(
    job_id: UUID, body: StaffDecision, session: Session, reviewer: Reviewer
) -> StaffJobDetail:
    return await staff_jobs.close_job(session, reviewer=reviewer, job_id=job_id, reason=body.reason)
