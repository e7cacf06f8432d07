from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from trato.domain.enums import SavedAddressKind
from trato.schemas.base import OutputModel, Page, constrain_text
from trato.schemas.locations import Location


class SavedAddressInput(Location):
    id: UUID = Field(default_factory=uuid4, description="An existing id updates that address.")
    kind: SavedAddressKind = SavedAddressKind.OTHER
    name: Annotated[str, constrain_text(max_length=80)] | None = None


class SavedAddressDetail(OutputModel):
    id: UUID
    kind: SavedAddressKind
    name: str | None
    lat: float
    lng: float
    label: str


class SavedAddressPage(Page[SavedAddressDetail]):
    pass
