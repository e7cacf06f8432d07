import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from trato.domain.enums import Role
from trato.models.base import (
    Base,
    CreationTime,
    PrimaryKey,
    UserId,
    build_enum_type,
    build_file_url,
    build_partial_index,
)


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        build_partial_index("uq_users_phone", "phone", where="phone IS NOT NULL", unique=True),
    )

    id: Mapped[PrimaryKey]
    auth_sub: Mapped[str] = mapped_column(default=lambda: secrets.token_urlsafe(16))
    phone: Mapped[str | None]
    name: Mapped[str | None]
    # use_alter breaks the foreign key cycle with files.owner_id.
    photo_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("files.id", ondelete="SET NULL", use_alter=True), index=True
    )
    roles: Mapped[list[Role]] = mapped_column(
        ARRAY(build_enum_type(Role)), default=lambda: [Role.CUSTOMER]
    )
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    @property
    def photo_url(self) -> str | None:
        return build_file_url(self.photo_file_id)

    @property
    def rating_avg(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 2) if self.rating_count else None


class EmergencyContact(Base):
    __tablename__ = "emergency_contacts"
    __table_args__ = (UniqueConstraint("user_id", "sort_index"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    sort_index: Mapped[int]
    label: Mapped[str]
    phone: Mapped[str]


# Lists load only what the other party sees, because each column of a result costs CPU.
USER_SUMMARY_COLUMNS = (User.name, User.photo_file_id, User.rating_sum, User.rating_count)
