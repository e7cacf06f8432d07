from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, or_
from sqlalchemy.ext.asyncio import AsyncSession

from trato.errors import IdConflictError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.reports import Report
from trato.models.safety_events import SafetyEvent
from trato.schemas.reports import ReportCreate, ReportDetail
from trato.services.jobs import get_job
from trato.services.rate_limits import RateLimit, consume_rate_limit

REPORT_LIMIT = RateLimit("reports_per_user", 10, timedelta(hours=1))

# Only such a job's chat and proof photo are open to reviewers.
JOB_HAS_INCIDENT = or_(
    exists().where(Report.job_id == Job.id), exists().where(SafetyEvent.job_id == Job.id)
)


async def create_report(
    session: AsyncSession, *, user: User, job_id: UUID, draft: ReportCreate
) -> ReportDetail:
    """Store a report, or return the caller's existing report with `draft.id`."""
    await get_job(session, job_id, user=user, lock=True)
    report = await session.get(Report, draft.id)
    if report is None:
        await consume_rate_limit(session, REPORT_LIMIT, user.id)
        report = Report(job_id=job_id, reporter_id=user.id, **draft.model_dump())
        session.add(report)
        await session.flush()
    elif (report.reporter_id, report.job_id) != (user.id, job_id):
        raise IdConflictError(f"id={draft.id} is already in use")
    return ReportDetail.model_validate(report)
