from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.domain.enums import OfferKind, OfferStatus, RequestStatus
from trato.models.base import (
    Base,
    CreationTime,
    Money,
    PrimaryKey,
    build_enum_literal,
    build_partial_index,
)
from trato.models.providers import ProviderId, ProviderProfile
from trato.models.requests import Request
from trato.models.threads import Thread
from trato.models.vehicles import Vehicle


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        Index(None, "request_id", "provider_id"),
        build_partial_index(
            "uq_offers_pending",
            "provider_id",
            "request_id",
            where="status = 'pending'",
            unique=True,
        ),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey("requests.id"))
    provider_id: Mapped[ProviderId]
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    price: Mapped[Money]
    kind: Mapped[OfferKind]
    eta_min: Mapped[int]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)
    created_at: Mapped[CreationTime]

    request: Mapped[Request] = relationship(lazy="raise_on_sql", innerjoin=True)
    provider: Mapped[ProviderProfile] = relationship(lazy="raise_on_sql", innerjoin=True)
    vehicle: Mapped[Vehicle] = relationship(lazy="raise_on_sql", innerjoin=True)
    thread: Mapped[Thread] = relationship(lazy="raise_on_sql", innerjoin=True)

    @property
    def effective_status(self) -> OfferStatus:
        """The status with the request's expiry applied, whether or not the expiry task has run."""
        is_request_expired = self.request.effective_status is RequestStatus.EXPIRED
        if self.status is OfferStatus.PENDING and is_request_expired:
            return OfferStatus.LAPSED
        return self.status


OFFER_IS_PENDING = Offer.status == build_enum_literal(OfferStatus.PENDING)
