from datetime import datetime
from typing import Annotated

from trato.domain.enums import ReportStatus
from trato.schemas.base import MASKED, InputModel, Page, constrain_text
from trato.schemas.pagination import PageQuery
from trato.schemas.reports import ReportDetail
from trato.schemas.safety_events import SafetyEventDetail
from trato.schemas.staff_jobs import StaffJob


class StaffSafetyEvent(SafetyEventDetail):
    job: StaffJob


class StaffSafetyEventPage(Page[StaffSafetyEvent]):
    pass


class StaffReportQuery(PageQuery):
    status: ReportStatus = ReportStatus.OPEN


class ReportResolution(InputModel):
    note: Annotated[str, constrain_text(max_length=2000), MASKED]


class StaffReport(ReportDetail):
    resolved_at: datetime | None
    resolution_note: str | None
    job: StaffJob


class StaffReportPage(Page[StaffReport]):
    pass
