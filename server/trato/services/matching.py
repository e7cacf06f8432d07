"""The matching rule, as SQL conditions over one `ProviderProfile` and one `Request`.

The nearby list, the broadcast, offering and accepting all use these conditions. A statement that
contains `IS_ELIGIBLE` needs the parameter `today`, the current date in the region.
"""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Exists,
    Float,
    and_,
    any_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute, aliased

from trato.domain.eligibility import RIDE_DOCUMENT_TYPES
from trato.domain.enums import OfferStatus, Service
from trato.domain.job_transitions import MIN_SCHEDULE_GAP
from trato.models.base import Base
from trato.models.blocks import Block
from trato.models.documents import DOCUMENT_IS_IN_FORCE, Document
from trato.models.jobs import JOB_IS_ACTIVE, JOB_IS_OPEN, Job
from trato.models.offers import OFFER_IS_PENDING, Offer
from trato.models.providers import ProviderProfile
from trato.models.requests import REQUEST_HAS_OPEN_STATUS, Request
from trato.models.vehicles import Vehicle

POSITION_TIMEOUT = timedelta(minutes=5)

# Evaluated at each execution.
_NOW = bindparam("now", type_=DateTime(timezone=True), callable_=lambda: datetime.now(UTC))
_ScheduledRequest = aliased(Request)


def _build_exists(model: type[Base], *conditions: ColumnElement[bool]) -> Exists:
    """Return a subquery over `model` that takes its other tables from any enclosing level."""
    return exists().where(*conditions).correlate_except(model)


PICKUP_DISTANCE_KM = Request.pickup_position.op("<->", return_type=Float)(ProviderProfile.position)
REQUEST_IS_OPEN = and_(REQUEST_HAS_OPEN_STATUS, Request.expires_at > _NOW)
HAS_RECENT_POSITION = ProviderProfile.last_seen_at > _NOW - POSITION_TIMEOUT
HAS_ACTIVE_JOB = _build_exists(Job, Job.provider_id == ProviderProfile.user_id, JOB_IS_ACTIVE)

# `eligible_services` does not reflect an expiry until the nightly task has run.
HAS_OVERDUE_DOCUMENT = _build_exists(
    Document,
    Document.provider_id == ProviderProfile.user_id,
    DOCUMENT_IS_IN_FORCE,
    Document.expires_at < bindparam("today"),
    or_(
        Document.type.not_in(sorted(RIDE_DOCUMENT_TYPES)),
        ProviderProfile.services.contains([Service.RIDE]),
    ),
)
_CAPACITY_KG = (
    select(Vehicle.capacity_kg)
    .where(Vehicle.id == ProviderProfile.vehicle_id)
    .correlate_except(Vehicle)
    .scalar_subquery()
)
_HAS_SCHEDULE_CONFLICT = exists().where(
    Job.provider_id == ProviderProfile.user_id,
    JOB_IS_OPEN,
    Job.request_id == _ScheduledRequest.id,
    func.abs(func.extract("epoch", _ScheduledRequest.scheduled_at - Request.scheduled_at))
    < MIN_SCHEDULE_GAP.total_seconds(),
)


def build_unblocked_condition(
    first_id: InstrumentedAttribute[UUID], second_id: InstrumentedAttribute[UUID]
) -> ColumnElement[bool]:
    return and_(
        ~_build_exists(Block, Block.blocker_id == first_id, Block.blocked_id == second_id),
        ~_build_exists(Block, Block.blocker_id == second_id, Block.blocked_id == first_id),
    )


IS_ELIGIBLE = and_(
    ProviderProfile.user_id != Request.customer_id,
    Request.service == any_(ProviderProfile.eligible_services),
    ~HAS_OVERDUE_DOCUMENT,
    build_unblocked_condition(ProviderProfile.user_id, Request.customer_id),
    or_(Request.weight_kg.is_(None), Request.weight_kg <= _CAPACITY_KG),
)
_IS_AVAILABLE = and_(
    ProviderProfile.online,
    HAS_RECENT_POSITION,
    ProviderProfile.radius_km >= PICKUP_DISTANCE_KM,
    ~HAS_ACTIVE_JOB,
)

IS_MATCH = and_(IS_ELIGIBLE, _IS_AVAILABLE)
IS_ACCEPTABLE = and_(
    IS_ELIGIBLE,
    case((Request.scheduled_at.is_(None), _IS_AVAILABLE), else_=~_HAS_SCHEDULE_CONFLICT),
)

_HAS_STANDING_OFFER = exists().where(
    Offer.request_id == Request.id,
    Offer.provider_id == ProviderProfile.user_id,
    or_(Offer.status == OfferStatus.ACCEPTED, OFFER_IS_PENDING & REQUEST_IS_OPEN),
)
# Whether the provider may read the request's addresses, notes and photo.
IS_READABLE = or_(REQUEST_IS_OPEN & IS_MATCH, _HAS_STANDING_OFFER)
