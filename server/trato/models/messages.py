from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from trato.models.base import (
    Base,
    CreationTime,
    FileId,
    PrimaryKey,
    UserId,
    build_file_url,
    build_partial_index,
)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "thread_id", "sent_at", "id"),
        build_partial_index("ix_messages_unread", "recipient_id", "thread_id", where="NOT is_read"),
        build_partial_index(
            "ix_messages_image_file_id", "image_file_id", where="image_file_id IS NOT NULL"
        ),
    )

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    sender_id: Mapped[UserId]
    recipient_id: Mapped[UserId]
    text: Mapped[str]
    image_file_id: Mapped[FileId]
    sent_at: Mapped[CreationTime] = mapped_column(index=True)
    is_read: Mapped[bool] = mapped_column(default=False)

    @property
    def image_url(self) -> str | None:
        return build_file_url(self.image_file_id)
