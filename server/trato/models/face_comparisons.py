from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trato.domain.enums import FaceMatch
from trato.models.base import Base, CreationTime, PrimaryKey, build_partial_index
from trato.models.providers import ProviderId


class FaceComparison(Base):
    """A face capture paired with an ID front. Rows without a result are the matcher's queue."""

    __tablename__ = "face_comparisons"
    __table_args__ = (
        build_partial_index("ix_face_comparisons_queue", "created_at", where="result IS NULL"),
    )

    id: Mapped[PrimaryKey]
    provider_id: Mapped[ProviderId] = mapped_column(index=True)
    capture_file_id: Mapped[UUID] = mapped_column(
        ForeignKey("files.id", ondelete="CASCADE"), index=True
    )
    id_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id", ondelete="CASCADE"), index=True)
    result: Mapped[FaceMatch | None]
    created_at: Mapped[CreationTime]
