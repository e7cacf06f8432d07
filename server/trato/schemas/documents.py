from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from trato.domain.eligibility import EXPIRING_DOCUMENT_TYPES
from trato.domain.enums import DocumentStatus, DocumentType
from trato.schemas.base import FileUrl, InputModel, OutputModel


class DocumentCreate(InputModel):
    type: DocumentType
    file_url: FileUrl
    expires_at: date | None = None

    @model_validator(mode="after")
    def check_type_fields(self) -> Self:
        if self.type is DocumentType.MESSAGING_NUMBER:
            raise ValueError("type=messaging_number is confirmed by a code, not by a file")
        if self.expires_at is None and self.type in EXPIRING_DOCUMENT_TYPES:
            raise ValueError(f"expiresAt is required with type={self.type}")
        return self


class DocumentDetail(OutputModel):
    id: UUID
    provider_id: UUID
    type: DocumentType
    status: DocumentStatus
    file_url: str | None
    phone: str | None = Field(description="For type=messaging_number.")
    expires_at: date | None
    reject_reason: str | None
    reviewed_by: UUID | None
    created_at: datetime


class ChecklistItem(OutputModel):
    type: DocumentType
    is_for_rides_only: bool
    requires_expiry_date: bool
    current: DocumentDetail | None = Field(description="The approved or expired document.")
    submission: DocumentDetail | None = Field(description="A newer pending or rejected document.")
    expires_soon: bool = Field(description="`current` expires within 14 days.")
