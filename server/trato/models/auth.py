from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from trato.models.base import Base, PrimaryKey, UserId


class AuthSession(Base):
    """One issued token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class OneTimeCode(Base):
    """The current code and failure count of one phone number and purpose."""

    __tablename__ = "one_time_codes"

    # A keyed digest, so that the table holds no phone number.
    key: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
