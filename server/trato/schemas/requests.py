from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from trato.domain.enums import RequestStatus, Service, SizeClass
from trato.schemas.accounts import UserSummary
from trato.schemas.base import (
    MASKED,
    FileUrl,
    InputModel,
    OutputModel,
    Page,
    PersonName,
    Price,
    Timestamp,
    constrain_text,
)
from trato.schemas.locations import Location
from trato.schemas.offers import OfferSummary
from trato.schemas.pagination import PageQuery
from trato.schemas.quotes import MAX_STOP_COUNT, QuoteInput


class RequestCreate(QuoteInput):
    id: UUID
    pickup: Location
    dropoff: Location
    stops: tuple[Location, ...] = Field(default=(), max_length=MAX_STOP_COUNT, fail_fast=True)
    offered_price: Price
    notes: Annotated[str, constrain_text(min_length=0, max_length=500), MASKED] | None = None
    size_class: SizeClass | None = None
    photo_url: FileUrl | None = None
    scheduled_at: Timestamp | None = None
    recipient_name: PersonName | None = None


class RequestUpdate(InputModel):
    offered_price: Price


class RequestQuery(PageQuery):
    status: Literal["open"] | None = None


class RequestSummary(OutputModel):
    id: UUID
    customer_id: UUID
    service: Service
    status: RequestStatus = Field(validation_alias="effective_status")
    created_at: datetime
    scheduled_at: datetime | None
    expires_at: datetime
    pickup: Location
    dropoff: Location
    stops: list[Location]
    distance_km: float
    duration_min: int
    notes: str
    weight_kg: float | None
    size_class: SizeClass | None
    photo_url: str | None
    recipient_name: str | None = Field(description="Null for a provider until acceptance.")
    reference_price: Price
    min_price: Price
    max_price: Price
    offered_price: Price
    currency: str


class RequestDetail(RequestSummary):
    customer: UserSummary
    job_id: UUID | None = None
    pending_offer_count: int | None = Field(default=None, description="For the customer.")
    pickup_distance_km: float | None = Field(default=None, description="For a provider.")
    my_offer: OfferSummary | None = Field(
        default=None, description="For a provider: their latest offer, in any status."
    )


class RequestPage(Page[RequestDetail]):
    pass
