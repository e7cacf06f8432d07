from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import SafetyEventKind
from trato.models.base import Base, CreationTime, PrimaryKey, UserId
from trato.models.jobs import Job


class SafetyEvent(Base):
    __tablename__ = "safety_events"
    __table_args__ = (Index(None, "received_at", "id"),)

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    user_id: Mapped[UserId]
    kind: Mapped[SafetyEventKind]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    share_token: Mapped[str]
    at: Mapped[datetime]
    # Later than `at` where the phone queued the event while offline.
    received_at: Mapped[CreationTime]
    mailed_at: Mapped[datetime | None]

    job: Mapped[Job] = relationship(lazy="raise_on_sql", innerjoin=True)
