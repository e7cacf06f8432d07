from datetime import datetime

from pydantic import Field

from trato.domain.enums import DocumentType
from trato.schemas.base import OutputModel
from trato.schemas.providers import ProviderSummary
from trato.schemas.vehicles import VehicleDetail


class AnonymousRating(OutputModel):
    stars: int
    comment: str | None
    created_at: datetime


class ProviderCredentials(ProviderSummary):
    provider_since: datetime
    passed_checks: list[DocumentType] = Field(description="Approved and unexpired documents.")
    vehicle: VehicleDetail
    recent_ratings: list[AnonymousRating]
