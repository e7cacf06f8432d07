from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, SQLColumnExpression, func, literal_column, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from trato.models.base import Base, UserId


class TrackPoint(Base):
    __tablename__ = "track_points"

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    lat: Mapped[float]
    lng: Mapped[float]


def build_latest_point_property(
    job_id: SQLColumnExpression[UUID], user_id: SQLColumnExpression[UUID]
) -> Mapped[dict[str, Any] | None]:
    """Return a deferred attribute that holds the user's newest point in the job."""
    latest_point = (
        select(func.row_to_json(literal_column(TrackPoint.__tablename__), type_=JSON))
        .where(TrackPoint.job_id == job_id, TrackPoint.user_id == user_id)
        .order_by(TrackPoint.at.desc())
        .limit(1)
        .correlate_except(TrackPoint)
        .scalar_subquery()
    )
    return column_property(latest_point, deferred=True, raiseload=True, expire_on_flush=False)
