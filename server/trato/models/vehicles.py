from sqlalchemy.orm import Mapped, mapped_column

from trato.domain.enums import VehicleKind
from trato.models.base import Base, FileId, PrimaryKey, UserId, build_file_url


class Vehicle(Base):
    """A provider's current or past vehicle. Jobs keep referring to the one that performed them."""

    __tablename__ = "vehicles"

    id: Mapped[PrimaryKey]
    provider_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[VehicleKind]
    make: Mapped[str]
    model: Mapped[str]
    colour: Mapped[str]
    plate: Mapped[str]
    capacity_kg: Mapped[int]
    photo_file_id: Mapped[FileId] = mapped_column(index=True)

    @property
    def photo_url(self) -> str | None:
        return build_file_url(self.photo_file_id)
