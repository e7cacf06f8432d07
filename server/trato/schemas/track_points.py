from pydantic import Field

from trato.domain.enums import TrackingMode
from trato.schemas.base import InputModel, OutputModel
from trato.schemas.locations import Position

MAX_TRACK_POINTS_PER_CALL = 500


class TrackPointBatch(InputModel):
    points: list[Position] = Field(min_length=1, max_length=MAX_TRACK_POINTS_PER_CALL)


class TrackPointReceipt(OutputModel):
    tracking_mode: TrackingMode
