"""The messages of `WS /ws` other than stored events. None of them is logged or replayed."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from trato.schemas.base import InputModel, OutputModel
from trato.schemas.events import RequestEventData, StoredEvent
from trato.schemas.locations import Position
from trato.schemas.requests import RequestDetail


class AuthMessage(InputModel):
    type: Literal["auth"]
    token: str


class TrackPointMessage(InputModel):
    type: Literal["track.point"]
    data: Position


class HeartbeatData(OutputModel):
    latest_event_id: int


class Heartbeat(OutputModel):
    type: Literal["heartbeat"] = "heartbeat"
    data: HeartbeatData


class TrackPointData(Position):
    job_id: UUID


class TrackPointEvent(OutputModel):
    type: Literal["track.point"] = "track.point"
    data: TrackPointData


class RequestNewEvent(OutputModel):
    """A request's card. It is sent again when the customer raises the price."""

    type: Literal["request.new"] = "request.new"
    data: RequestDetail


class RequestClosedEvent(OutputModel):
    type: Literal["request.closed"] = "request.closed"
    data: RequestEventData


class ClientMessage(RootModel[AuthMessage | TrackPointMessage]):
    pass


class ServerMessage(
    RootModel[
        StoredEvent
        | Annotated[
            Heartbeat | TrackPointEvent | RequestNewEvent | RequestClosedEvent,
            Field(discriminator="type"),
        ]
    ]
):
    pass
