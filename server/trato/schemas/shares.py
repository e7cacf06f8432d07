from datetime import datetime

from pydantic import Field

from trato.domain.enums import JobStatus, ShareKind
from trato.schemas.base import OutputModel
from trato.schemas.locations import Position


class SharedVehicle(OutputModel):
    make: str
    model: str
    colour: str
    plate: str


class SharedLocation(OutputModel):
    """What the holder of a share link sees. The position fields are null until there is one."""

    kind: ShareKind
    status: JobStatus
    is_active: bool
    sharer_first_name: str
    provider_first_name: str
    vehicle: SharedVehicle
    lat: float | None = None
    lng: float | None = None
    at: datetime | None = None
    age_seconds: int | None = None
    is_stale: bool = False
    is_provider_position: bool = True
    address: str | None = None
    trail: list[Position] = Field(default=[], description="The last 5 minutes, oldest first.")
