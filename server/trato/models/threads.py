from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trato.models.base import Base, PrimaryKey
from trato.models.providers import ProviderId


class Thread(Base):
    """The conversation between a request's customer and one provider."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("request_id", "provider_id"),)

    id: Mapped[PrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey("requests.id"))
    provider_id: Mapped[ProviderId]
