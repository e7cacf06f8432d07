from uuid import UUID

from fastapi import APIRouter

from trato.api.dependencies import CurrentUser, Session
from trato.schemas.reports import ReportCreate, ReportDetail
from trato.services import reports

router = APIRouter(tags=["safety"])


@router.post("/jobs/{job_id}/reports", status_code=201)
async def create_report(
    job_id: UUID, body: ReportCreate, session: Session, user: CurrentUser
) -> ReportDetail:
    return await reports.create_report(session, user=user, job_id=job_id, draft=body)
