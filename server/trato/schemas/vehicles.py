from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from trato.domain.enums import VehicleKind
from trato.domain.vehicles import MAX_WEIGHT_KG, normalize_plate
from trato.schemas.base import MASKED, FileUrl, InputModel, OutputModel, constrain_text

VehicleText = Annotated[str, constrain_text(max_length=40), MASKED]


class VehicleUpdate(InputModel):
    kind: VehicleKind
    make: VehicleText
    model: VehicleText
    colour: VehicleText
    plate: Annotated[str, constrain_text(max_length=12)]
    capacity_kg: int = Field(ge=1, le=MAX_WEIGHT_KG)
    photo_url: FileUrl

    @field_validator("plate")
    @classmethod
    def check_plate(cls, plate: str) -> str:
        if not normalize_plate(plate):
            raise ValueError("plate must hold a letter or a digit")
        return plate.upper()


class VehicleDetail(OutputModel):
    id: UUID
    kind: VehicleKind
    make: str
    model: str
    colour: str
    plate: str
    capacity_kg: int
    photo_url: str | None
