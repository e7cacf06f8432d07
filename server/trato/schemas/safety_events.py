from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from trato.domain.enums import SafetyEventKind
from trato.schemas.base import InputModel, OutputModel, Timestamp
from trato.schemas.locations import Latitude, Longitude


class SafetyEventCreate(InputModel):
    id: UUID
    job_id: UUID
    kind: SafetyEventKind
    lat: Latitude | None = None
    lng: Longitude | None = None
    at: Timestamp

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class SafetyEventDetail(OutputModel):
    id: UUID
    job_id: UUID
    user_id: UUID
    kind: SafetyEventKind
    lat: float | None
    lng: float | None
    at: datetime
    received_at: datetime


class OwnSafetyEvent(SafetyEventDetail):
    share_token: str
