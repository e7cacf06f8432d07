from datetime import datetime
from uuid import UUID

from pydantic import Field

from trato.domain.enums import OfferKind, OfferStatus
from trato.schemas.base import InputModel, OutputModel, Page, Price
from trato.schemas.pagination import MAX_PAGE_SIZE, PageQuery, PageSize
from trato.schemas.providers import ProviderSummary
from trato.schemas.vehicles import VehicleDetail


class OfferCreate(InputModel):
    id: UUID
    price: Price


class OfferQuery(PageQuery):
    limit: PageSize = MAX_PAGE_SIZE


class OfferSummary(OutputModel):
    id: UUID
    request_id: UUID
    provider_id: UUID
    vehicle_id: UUID
    thread_id: UUID
    price: Price
    kind: OfferKind
    eta_min: int
    status: OfferStatus = Field(validation_alias="effective_status")
    created_at: datetime


class OfferDetail(OfferSummary):
    provider: ProviderSummary
    vehicle: VehicleDetail


class OfferPage(Page[OfferDetail]):
    pass
