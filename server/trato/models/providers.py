from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import ProviderStatus, Service
from trato.models.accounts import User
from trato.models.base import (
    Base,
    CreationTime,
    UserId,
    build_enum_type,
    build_partial_index,
    build_position_column,
)
from trato.models.vehicles import Vehicle

ProviderId = Annotated[UUID, mapped_column(ForeignKey("provider_profiles.user_id"))]


class ProviderProfile(Base):
    __tablename__ = "provider_profiles"
    __table_args__ = (
        Index(None, "created_at", "user_id"),
        build_partial_index(
            "uq_provider_profiles_online_plate", "online_plate", where="online", unique=True
        ),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    services: Mapped[list[Service]] = mapped_column(ARRAY(build_enum_type(Service)))
    radius_km: Mapped[int]
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"))
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    trip_count: Mapped[int] = mapped_column(default=0)

    # The stored result of `evaluate_eligibility`, written by `refresh_provider_status`.
    status: Mapped[ProviderStatus] = mapped_column(default=ProviderStatus.UNVERIFIED)
    eligible_services: Mapped[list[Service]] = mapped_column(
        ARRAY(build_enum_type(Service)), default=list
    )

    online: Mapped[bool] = mapped_column(default=False)
    # The normalized plate with which the provider last went online.
    online_plate: Mapped[str | None]
    position_timed_out: Mapped[bool] = mapped_column(default=False)
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    last_seen_at: Mapped[datetime | None]
    position: Mapped[str | None] = build_position_column("last_lat", "last_lng")

    user: Mapped[User] = relationship(lazy="raise_on_sql", innerjoin=True)
    vehicle: Mapped[Vehicle | None] = relationship(lazy="raise_on_sql")
