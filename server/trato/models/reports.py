from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import ReportCategory, ReportStatus
from trato.models.base import Base, CreationTime, PrimaryKey, UserId
from trato.models.jobs import Job


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    reporter_id: Mapped[UserId]
    category: Mapped[ReportCategory]
    description: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]

    job: Mapped[Job] = relationship(lazy="raise_on_sql", innerjoin=True)
