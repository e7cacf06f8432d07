from datetime import UTC, datetime
from decimal import Decimal
from typing import TypedDict

from sqlalchemy import Index, Numeric, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import RequestStatus, Service, SizeClass
from trato.domain.pricing import calculate_max_price, calculate_min_price
from trato.models.accounts import User
from trato.models.base import (
    Base,
    CreationTime,
    FileId,
    Money,
    PrimaryKey,
    UserId,
    build_enum_literal,
    build_file_url,
    build_partial_index,
    build_position_column,
)


class Waypoint(TypedDict):
    lat: float
    lng: float
    label: str


class Request(Base):
    __tablename__ = "requests"
    __table_args__ = (
        Index(None, "customer_id", "created_at", "id"),
        Index(
            "ix_requests_open_pickup_position",
            "pickup_position",
            postgresql_using="gist",
            postgresql_where=text("status = 'open'"),
        ),
        build_partial_index("ix_requests_open_customer_id", "customer_id", where="status = 'open'"),
        build_partial_index("ix_requests_open_expires_at", "expires_at", where="status = 'open'"),
        build_partial_index(
            "ix_requests_photo_file_id", "photo_file_id", where="photo_file_id IS NOT NULL"
        ),
    )

    id: Mapped[PrimaryKey]
    customer_id: Mapped[UserId]
    service: Mapped[Service]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.OPEN)
    created_at: Mapped[CreationTime]
    scheduled_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]

    pickup_lat: Mapped[float]
    pickup_lng: Mapped[float]
    pickup_label: Mapped[str]
    pickup_position: Mapped[str] = build_position_column("pickup_lat", "pickup_lng")
    dropoff_lat: Mapped[float]
    dropoff_lng: Mapped[float]
    dropoff_label: Mapped[str]
    stops: Mapped[list[Waypoint]] = mapped_column(JSONB)
    distance_km: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    duration_min: Mapped[int]

    notes: Mapped[str]
    weight_kg: Mapped[Decimal | None] = mapped_column(Numeric(8, 3))
    size_class: Mapped[SizeClass | None]
    photo_file_id: Mapped[FileId]
    recipient_name: Mapped[str | None]

    reference_price: Mapped[Money]
    offered_price: Mapped[Money]
    currency: Mapped[str]

    customer: Mapped[User] = relationship(lazy="raise_on_sql", innerjoin=True)

    @property
    def effective_status(self) -> RequestStatus:
        """The status with `expires_at` applied, whether or not the expiry task has run."""
        if self.status is RequestStatus.OPEN and self.expires_at <= datetime.now(UTC):
            return RequestStatus.EXPIRED
        return self.status

    @property
    def pickup(self) -> Waypoint:
        return {"lat": self.pickup_lat, "lng": self.pickup_lng, "label": self.pickup_label}

    @property
    def dropoff(self) -> Waypoint:
        return {"lat": self.dropoff_lat, "lng": self.dropoff_lng, "label": self.dropoff_label}

    @property
    def photo_url(self) -> str | None:
        return build_file_url(self.photo_file_id)

    @property
    def min_price(self) -> int:
        return calculate_min_price(self.reference_price)

    @property
    def max_price(self) -> int:
        return calculate_max_price(self.reference_price)


REQUEST_HAS_OPEN_STATUS = Request.status == build_enum_literal(RequestStatus.OPEN)
