from sqlalchemy.orm import Mapped, mapped_column

from trato.domain.enums import SavedAddressKind
from trato.models.base import Base, CreationTime, PrimaryKey, UserId


class SavedAddress(Base):
    __tablename__ = "saved_addresses"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[SavedAddressKind]
    name: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    label: Mapped[str]
    created_at: Mapped[CreationTime]
