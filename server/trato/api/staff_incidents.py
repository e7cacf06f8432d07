from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import Reviewer, Session
from trato.schemas.pagination import PageQuery
from trato.schemas.staff_incidents import (
    ReportResolution,
    StaffReport,
    StaffReportPage,
    StaffReportQuery,
    StaffSafetyEventPage,
)
from trato.services import staff_incidents

router = APIRouter()


@router.get("/safety-events")
async def list_safety_events(
    query: Annotated[PageQuery, Query()], session: Session
) -> StaffSafetyEventPage:
    return await staff_incidents.list_safety_events(session, query=query)


@router.get("/reports")
async def list_reports(
    query: Annotated[StaffReportQuery, Query()], session: Session
) -> StaffReportPage:
    return await staff_incidents.list_reports(session, query=query)


@router.post("/reports/{report_id}/resolve")
async def resolve_report(
    report_id: UUID, body: ReportResolution, session: Session, reviewer: Reviewer
) -> StaffReport:
    return await staff_incidents.resolve_report(
        session, reviewer=reviewer, report_id=report_id, note=body.note
    )
