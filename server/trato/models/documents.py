from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import DocumentStatus, DocumentType
from trato.models.base import (
    Base,
    CreationTime,
    FileId,
    PrimaryKey,
    build_enum_literal,
    build_file_url,
    build_partial_index,
)
from trato.models.providers import ProviderId, ProviderProfile


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        build_partial_index(
            "ix_documents_expires_at",
            "expires_at",
            where="status = 'approved' AND replaced_at IS NULL",
        ),
        build_partial_index(
            "ix_documents_queue", "status", "created_at", "id", where="replaced_at IS NULL"
        ),
    )

    id: Mapped[PrimaryKey]
    provider_id: Mapped[ProviderId] = mapped_column(index=True)
    type: Mapped[DocumentType]
    file_id: Mapped[FileId] = mapped_column(index=True)
    phone: Mapped[str | None]
    expires_at: Mapped[date | None]
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.PENDING)
    reject_reason: Mapped[str | None]
    reviewed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    # A replaced document has no effect on eligibility.
    replaced_at: Mapped[datetime | None]

    provider: Mapped[ProviderProfile] = relationship(lazy="raise_on_sql", innerjoin=True)

    @property
    def is_submission(self) -> bool:
        """Whether the document has never been in force."""
        return self.status in (DocumentStatus.PENDING, DocumentStatus.REJECTED)

    @property
    def file_url(self) -> str | None:
        return build_file_url(self.file_id)


DOCUMENT_IS_IN_FORCE = and_(
    Document.status == build_enum_literal(DocumentStatus.APPROVED), Document.replaced_at.is_(None)
)
