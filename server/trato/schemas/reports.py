from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from trato.domain.enums import ReportCategory, ReportStatus
from trato.schemas.base import MASKED, InputModel, OutputModel, constrain_text


class ReportCreate(InputModel):
    id: UUID = Field(default_factory=uuid4)
    category: ReportCategory
    description: Annotated[str, constrain_text(max_length=2000), MASKED]


class ReportDetail(OutputModel):
    id: UUID
    job_id: UUID
    reporter_id: UUID
    category: ReportCategory
    description: str
    status: ReportStatus
    created_at: datetime
