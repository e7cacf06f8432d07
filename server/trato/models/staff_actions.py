from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import DocumentType, StaffActionKind
from trato.models.accounts import User
from trato.models.base import Base, CreationTime, PrimaryKey, UserId


class StaffAction(Base):
    __tablename__ = "staff_actions"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    kind: Mapped[StaffActionKind]
    # NULL for the operator's command.
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The user whom the action concerns, and the document, report or job that it changed.
    user_id: Mapped[UserId]
    record_id: Mapped[UUID | None]
    document_type: Mapped[DocumentType | None]
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]

    reviewer: Mapped[User | None] = relationship(foreign_keys=reviewer_id, lazy="raise_on_sql")
