from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trato.domain.enums import DocumentType, FaceMatch, ProviderStatus, Service, StaffActionKind
from trato.schemas.accounts import UserSummary
from trato.schemas.base import OutputModel, Page, constrain_text
from trato.schemas.pagination import PageQuery
from trato.schemas.providers import ProviderDetail
from trato.schemas.staff import StaffUser
from trato.schemas.vehicles import VehicleDetail


class StaffProviderQuery(PageQuery):
    query: Annotated[str, constrain_text(min_length=0, max_length=80)] = Field(
        default="", description="Part of a name, phone number or plate."
    )
    status: ProviderStatus | None = None


class StaffProviderSummary(OutputModel):
    user_id: UUID
    user: StaffUser
    status: ProviderStatus
    services: list[Service]
    online: bool
    trip_count: int
    vehicle: VehicleDetail | None


class StaffProviderPage(Page[StaffProviderSummary]):
    pass


class StaffActionDetail(OutputModel):
    id: UUID
    kind: StaffActionKind
    reviewer: UserSummary | None = Field(description="Null for the operator's command.")
    document_type: DocumentType | None
    reason: str | None
    created_at: datetime


class StaffProviderDetail(ProviderDetail):
    user: StaffUser
    face_match: FaceMatch | None = Field(
        description="The latest capture against the latest ID front. Null until it is compared."
    )
    actions: list[StaffActionDetail] = Field(description="The latest 100, newest first.")
