from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.models.accounts import User
from trato.models.base import Base, CreationTime, UserId


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]

    blocked_user: Mapped[User] = relationship(
        foreign_keys=blocked_id, lazy="raise_on_sql", innerjoin=True
    )
