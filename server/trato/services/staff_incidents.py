"""Safety events and reports as reviewers see them."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from trato.domain.enums import ReportStatus, StaffActionKind
from trato.errors import AlreadyDecidedError, NotFoundError
from trato.models.accounts import User
from trato.models.reports import Report
from trato.models.safety_events import SafetyEvent
from trato.models.staff_actions import StaffAction
from trato.schemas.pagination import PageQuery
from trato.schemas.staff_incidents import (
    StaffReport,
    StaffReportPage,
    StaffReportQuery,
    StaffSafetyEvent,
    StaffSafetyEventPage,
)
from trato.services.jobs import JOB_LOAD_OPTIONS
from trato.services.locking import add_row_lock
from trato.services.pagination import fetch_page
from trato.services.staff import require_impartial_reviewer
from trato.services.staff_jobs import build_staff_job

_SELECT_REPORTS = select(Report).options(joinedload(Report.job).options(*JOB_LOAD_OPTIONS))


async def list_safety_events(session: AsyncSession, *, query: PageQuery) -> StaffSafetyEventPage:
    statement = select(SafetyEvent).options(joinedload(SafetyEvent.job).options(*JOB_LOAD_OPTIONS))
    events, next_cursor = await fetch_page(
        session, statement, query, sort_key=(SafetyEvent.received_at, SafetyEvent.id)
    )
    items = [StaffSafetyEvent.from_object(item, job=build_staff_job(item.job)) for item in events]
    return StaffSafetyEventPage(items=items, next_cursor=next_cursor)


async def list_reports(session: AsyncSession, *, query: StaffReportQuery) -> StaffReportPage:
    """Return open reports oldest first, and resolved ones newest first."""
    reports, next_cursor = await fetch_page(
        session,
        _SELECT_REPORTS.where(Report.status == query.status),
        query,
        sort_key=(Report.created_at, Report.id),
        oldest_first=query.status is ReportStatus.OPEN,
    )
    return StaffReportPage(items=list(map(_build_staff_report, reports)), next_cursor=next_cursor)


async def resolve_report(
    session: AsyncSession, *, reviewer: User, report_id: UUID, note: str
) -> StaffReport:
    report = await session.scalar(
        add_row_lock(_SELECT_REPORTS.where(Report.id == report_id), Report)
    )
    if report is None:
        raise NotFoundError(f"report id={report_id} not found")
    require_impartial_reviewer(reviewer, report.job.party_ids)
    if report.status is ReportStatus.RESOLVED:
        raise AlreadyDecidedError(f"report id={report_id} is resolved", status=report.status)
    report.status = ReportStatus.RESOLVED
    report.resolved_at = datetime.now(UTC)
    report.resolution_note = note
    action = StaffAction(
        kind=StaffActionKind.RESOLVE_REPORT,
        reviewer_id=reviewer.id,
        user_id=report.job.get_other_party_id(report.reporter_id),
        record_id=report.id,
        reason=note,
    )
    session.add(action)
    return _build_staff_report(report)


def _build_staff_report(report: Report) -> StaffReport:
    return StaffReport.from_object(report, job=build_staff_job(report.job))
