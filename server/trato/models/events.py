from typing import Any

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from trato.models.base import Base, CreationTime, UserId


class EventCounter(Base):
    """The last event id issued to a user.

    The row lock makes a user's ids commit in order. A sequence would not, and a client that
    replays with `since` would then skip events.
    """

    __tablename__ = "event_counters"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    latest_event_id: Mapped[int] = mapped_column(BigInteger)


class Event(Base):
    __tablename__ = "events"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    type: Mapped[str]
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime] = mapped_column(index=True)
