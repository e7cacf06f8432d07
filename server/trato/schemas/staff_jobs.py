from datetime import datetime
from uuid import UUID

from trato.domain.enums import JobOutcome, JobStatus
from trato.schemas.base import OutputModel, Page, Price
from trato.schemas.jobs import TimelineEntry
from trato.schemas.locations import Position
from trato.schemas.requests import RequestSummary
from trato.schemas.staff import StaffUser
from trato.schemas.vehicles import VehicleDetail


class StaffJob(OutputModel):
    id: UUID
    status: JobStatus
    is_active: bool
    assigned_at: datetime
    closed_at: datetime | None
    timeline: list[TimelineEntry]
    agreed_price: Price
    request: RequestSummary
    customer: StaffUser
    provider: StaffUser
    vehicle: VehicleDetail | None
    outcome: JobOutcome | None
    outcome_reason: str | None
    cancelled_by: UUID | None
    cancel_reason: str | None
    proof_photo_url: str | None


class StaffJobDetail(StaffJob):
    # Chat and proof photo are readable only where the job has a report or a safety event.
    has_incident: bool
    provider_position: Position | None


class StaffJobPage(Page[StaffJob]):
    pass
