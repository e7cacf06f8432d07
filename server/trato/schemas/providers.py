from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from trato.domain.enums import ProviderStatus, Service
from trato.schemas.accounts import UserSummary
from trato.schemas.base import InputModel, OutputModel
from trato.schemas.documents import ChecklistItem
from trato.schemas.locations import Latitude, Longitude
from trato.schemas.vehicles import VehicleDetail


class ProviderUpdate(InputModel):
    services: set[Service] = Field(min_length=1, fail_fast=True)
    radius_km: int = Field(ge=1, le=50)


class AvailabilityUpdate(InputModel):
    online: bool
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_position_when_online(self) -> Self:
        if self.online and (self.lat is None or self.lng is None):
            raise ValueError("online=true requires lat and lng")
        return self


class ProviderSummary(UserSummary):
    """What a customer sees of a provider."""

    trip_count: int


class ProviderDetail(OutputModel):
    """A provider's own profile."""

    user_id: UUID
    status: ProviderStatus
    suspension_reason: str | None
    services: list[Service]
    eligible_services: list[Service] = Field(
        description="The subset of `services` that the documents allow. Going online needs one."
    )
    radius_km: int
    online: bool
    position_timed_out: bool = Field(
        description="The server set the provider offline after 5 minutes without a position."
    )
    last_lat: float | None
    last_lng: float | None
    last_seen_at: datetime | None
    trip_count: int
    vehicle: VehicleDetail | None
    checklist: list[ChecklistItem]
