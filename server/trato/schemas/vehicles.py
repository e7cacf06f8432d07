from uuid import UUID

from trato.domain.enums import VehicleKind
from trato.schemas.base import OutputModel


class VehicleDetail(OutputModel):
    id: UUID
    kind: VehicleKind
    make: str
    model: str
    colour: str
    plate: str
    capacity_kg: int
    photo_url: str | None
