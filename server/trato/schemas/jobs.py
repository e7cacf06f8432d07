from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from trato.domain.enums import JobAction, JobOutcome, JobStatus, Role
from trato.schemas.accounts import UserSummary
from trato.schemas.base import FileUrl, InputModel, OutputModel, Page, Price, Reason
from trato.schemas.locations import Position
from trato.schemas.pagination import PageQuery
from trato.schemas.providers import ProviderSummary
from trato.schemas.ratings import RatingDetail
from trato.schemas.requests import RequestSummary
from trato.schemas.vehicles import VehicleDetail


class JobQuery(PageQuery):
    role: Literal["customer", "provider"] | None = None
    state: Literal["open", "closed"] | None = None


class JobStart(InputModel):
    pin: Annotated[str, Field(pattern=r"^[0-9]{4}$")]


class JobCancellation(InputModel):
    reason: Reason


class JobCompletion(InputModel):
    proof_photo_url: FileUrl | None = None
    outcome: JobOutcome | None = None
    reason: Reason | None = None

    @model_validator(mode="after")
    def require_outcome_reason(self) -> Self:
        if self.outcome and not self.reason:
            raise ValueError(f"reason is required with outcome={self.outcome}")
        return self


class TimelineEntry(OutputModel):
    status: JobStatus
    at: datetime


class JobSummary(OutputModel):
    id: UUID
    request_id: UUID
    offer_id: UUID
    thread_id: UUID
    role: Role = Field(description="The caller's role in the job.")
    status: JobStatus
    outcome: JobOutcome | None
    is_active: bool = Field(description="False once closed, and before a scheduled job sets off.")
    agreed_price: Price
    assigned_at: datetime
    closed_at: datetime | None
    request: RequestSummary


class JobDetail(JobSummary):
    customer: UserSummary
    provider: ProviderSummary
    vehicle: VehicleDetail | None = Field(description="Null once the provider is deleted.")
    allowed_actions: list[JobAction]
    timeline: list[TimelineEntry]
    earliest_activation_at: datetime | None = Field(description="For a scheduled job.")
    provider_position: Position | None = Field(description="Null unless the job is active.")
    pin_version: int = Field(description="Increases when the PIN is replaced.")
    pin_attempts_left: int
    pin_locked_until: datetime | None
    outcome_reason: str | None
    proof_photo_url: str | None
    cancelled_by: UUID | None = Field(description="Null where the server cancelled the job.")
    cancel_reason: str | None
    my_rating: RatingDetail | None
    share_token: str = Field(description="Append it to the `shareUrlPrefix` of GET /config.")
    recipient_token: str | None = Field(description="For the customer of a shipment.")
    shares_location: bool = Field(description="The caller's phone should send track points.")


class JobWithPin(JobDetail):
    pin: str | None = Field(description="Null when an accept is repeated.")


class JobPage(Page[JobSummary]):
    pass
