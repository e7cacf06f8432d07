from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from trato.domain.enums import FilePurpose
from trato.models.base import Base, CreationTime, PrimaryKey, UserId, build_partial_index


class File(Base):
    __tablename__ = "files"
    __table_args__ = (
        build_partial_index(
            "ix_files_delete_after", "delete_after", where="delete_after IS NOT NULL"
        ),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[FilePurpose]
    created_at: Mapped[CreationTime]
    # NULL while a record needs the file.
    delete_after: Mapped[datetime | None]
