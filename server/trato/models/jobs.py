import secrets
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import JobOutcome, JobStatus, Role
from trato.domain.job_transitions import ACTIVATION_LEAD_TIME
from trato.models.accounts import User
from trato.models.base import (
    Base,
    CreationTime,
    FileId,
    Money,
    PrimaryKey,
    UserId,
    build_file_url,
    build_partial_index,
)
from trato.models.providers import ProviderId, ProviderProfile
from trato.models.ratings import Rating
from trato.models.requests import Request
from trato.models.track_points import build_latest_point_property
from trato.models.vehicles import Vehicle

SHARE_TOKEN_BYTES = 16

# Hexadecimal, because messaging apps drop a trailing "-" or "_" from a link.
ShareToken = Annotated[
    str, mapped_column(unique=True, default=lambda: secrets.token_hex(SHARE_TOKEN_BYTES))
]


class Job(Base):
    """An accepted offer. It is open until `closed_at`, and active from `activated_at` on."""

    __tablename__ = "jobs"
    __table_args__ = (
        Index(None, "customer_id", "assigned_at", "id"),
        Index(None, "provider_id", "assigned_at", "id"),
        Index(None, "customer_id", "closed_at", "id"),
        Index(None, "provider_id", "closed_at", "id"),
        build_partial_index("ix_jobs_open", "assigned_at", "id", where="closed_at IS NULL"),
        build_partial_index("ix_jobs_open_customer_id", "customer_id", where="closed_at IS NULL"),
        build_partial_index(
            "uq_jobs_active_provider_id",
            "provider_id",
            where="activated_at IS NOT NULL AND closed_at IS NULL",
            unique=True,
        ),
        build_partial_index(
            "ix_jobs_proof_file_id", "proof_file_id", where="proof_file_id IS NOT NULL"
        ),
    )

    id: Mapped[PrimaryKey] = mapped_column()
    request_id: Mapped[UUID] = mapped_column(ForeignKey("requests.id"), unique=True)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    customer_id: Mapped[UserId] = mapped_column()
    provider_id: Mapped[ProviderId] = mapped_column()
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    agreed_price: Mapped[Money]

    status: Mapped[JobStatus] = mapped_column(default=JobStatus.ASSIGNED)
    assigned_at: Mapped[CreationTime]
    activated_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    picked_up_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    pin_hash: Mapped[str]
    pin_version: Mapped[int] = mapped_column(default=1)
    pin_attempts: Mapped[int] = mapped_column(default=0)
    pin_locked_until: Mapped[datetime | None]

    outcome: Mapped[JobOutcome | None]
    outcome_reason: Mapped[str | None]
    proof_file_id: Mapped[FileId]
    # NULL on a cancelled job means that the server cancelled it.
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancel_reason: Mapped[str | None]

    customer_share_token: Mapped[ShareToken]
    provider_share_token: Mapped[ShareToken]
    recipient_share_token: Mapped[ShareToken]
    customer_shares_location: Mapped[bool] = mapped_column(default=False)

    request: Mapped[Request] = relationship(lazy="raise_on_sql", innerjoin=True)
    customer: Mapped[User] = relationship(
        foreign_keys="Job.customer_id", lazy="raise_on_sql", innerjoin=True
    )
    provider: Mapped[ProviderProfile] = relationship(lazy="raise_on_sql", innerjoin=True)
    vehicle: Mapped[Vehicle] = relationship(lazy="raise_on_sql", innerjoin=True)
    ratings: Mapped[list[Rating]] = relationship(lazy="raise_on_sql")

    latest_provider_point = build_latest_point_property(id, provider_id)
    latest_customer_point = build_latest_point_property(id, customer_id)

    @property
    def is_active(self) -> bool:
        return self.activated_at is not None and self.closed_at is None

    @property
    def is_pin_locked(self) -> bool:
        return self.pin_locked_until is not None and self.pin_locked_until > datetime.now(UTC)

    @property
    def completed_at(self) -> datetime | None:
        return self.closed_at if self.status is JobStatus.COMPLETED else None

    @property
    def earliest_activation_at(self) -> datetime | None:
        scheduled_at = self.request.scheduled_at
        return scheduled_at - ACTIVATION_LEAD_TIME if scheduled_at else None

    @property
    def party_ids(self) -> tuple[UUID, UUID]:
        return self.customer_id, self.provider_id

    @property
    def visible_vehicle(self) -> Vehicle | None:
        """The vehicle, unless its details were erased with the provider's account."""
        return None if self.provider.user.deleted_at else self.vehicle

    @property
    def proof_photo_url(self) -> str | None:
        return build_file_url(self.proof_file_id)

    def get_role(self, user_id: UUID) -> Role:
        """Return the role of `user_id`, which must be one of `party_ids`."""
        return Role.CUSTOMER if user_id == self.customer_id else Role.PROVIDER

    def get_other_party_id(self, user_id: UUID) -> UUID:
        return self.provider_id if user_id == self.customer_id else self.customer_id

    def get_share_token(self, user_id: UUID) -> str:
        is_customer = user_id == self.customer_id
        return self.customer_share_token if is_customer else self.provider_share_token

    def find_rating(self, author_id: UUID) -> Rating | None:
        return next((rating for rating in self.ratings if rating.from_id == author_id), None)


JOB_IS_OPEN = Job.closed_at.is_(None)
JOB_IS_ACTIVE = and_(Job.activated_at.is_not(None), JOB_IS_OPEN)
