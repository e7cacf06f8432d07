"""Stored events carry only ids and statuses. The client refetches the records that they name."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from trato.domain.enums import JobStatus, OfferStatus, ProviderStatus, RequestStatus
from trato.schemas.base import InputModel, Page


class OfferEventData(InputModel):
    offer_id: UUID
    request_id: UUID
    status: OfferStatus


class RequestEventData(InputModel):
    request_id: UUID
    status: RequestStatus


class JobEventData(InputModel):
    job_id: UUID
    request_id: UUID
    status: JobStatus
    actor_id: UUID | None = Field(description="The party who made the change, or null.")


class PinLockedData(InputModel):
    job_id: UUID
    locked_until: datetime


class ProviderEventData(InputModel):
    status: ProviderStatus
    online: bool


class ChatMessageData(InputModel):
    thread_id: UUID
    message_id: UUID
    sender_id: UUID


class BaseStoredEvent(InputModel):
    id: int = Field(default=0, description="Consecutive per user, assigned at commit.")
    type: str
    data: InputModel


class OfferNewEvent(BaseStoredEvent):
    type: Literal["offer.new"] = "offer.new"
    data: OfferEventData


class OfferUpdateEvent(BaseStoredEvent):
    type: Literal["offer.update"] = "offer.update"
    data: OfferEventData


class RequestUpdateEvent(BaseStoredEvent):
    type: Literal["request.update"] = "request.update"
    data: RequestEventData


class JobStatusEvent(BaseStoredEvent):
    type: Literal["job.status"] = "job.status"
    data: JobEventData


class PinLockedEvent(BaseStoredEvent):
    type: Literal["pin.locked"] = "pin.locked"
    data: PinLockedData


class ProviderUpdateEvent(BaseStoredEvent):
    type: Literal["provider.update"] = "provider.update"
    data: ProviderEventData


class ChatMessageEvent(BaseStoredEvent):
    type: Literal["chat.message"] = "chat.message"
    data: ChatMessageData


StoredEvent = Annotated[
    OfferNewEvent
    | OfferUpdateEvent
    | RequestUpdateEvent
    | JobStatusEvent
    | PinLockedEvent
    | ProviderUpdateEvent
    | ChatMessageEvent,
    Field(discriminator="type"),
]


class EventPage(Page[StoredEvent]):
    latest_event_id: int
    resync_required: bool = Field(
        description="The log does not continue from `since`. "
        "Refetch everything, then continue from `latestEventId`."
    )
