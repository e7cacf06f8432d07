from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trato.models.base import Base, CreationTime, PrimaryKey, UserId


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("job_id", "from_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "to_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    from_id: Mapped[UserId]
    to_id: Mapped[UserId]
    stars: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[CreationTime]
