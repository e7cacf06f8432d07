"""The provider status and the services that a set of documents allows."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol

from trato.domain.enums import DocumentStatus, DocumentType, ProviderStatus, Service

RIDE_DOCUMENT_TYPES = frozenset({DocumentType.LICENCE, DocumentType.INSPECTION})
BASE_DOCUMENT_TYPES = frozenset(DocumentType) - RIDE_DOCUMENT_TYPES
EXPIRING_DOCUMENT_TYPES = RIDE_DOCUMENT_TYPES | {
    DocumentType.CRIMINAL_RECORD,
    DocumentType.INSURANCE,
}


class DocumentState(Protocol):
    @property
    def type(self) -> DocumentType: ...

    @property
    def status(self) -> DocumentStatus: ...

    @property
    def expires_at(self) -> date | None: ...


@dataclass(frozen=True)
class Eligibility:
    status: ProviderStatus
    services: list[Service]


def get_document_status(document: DocumentState, today: date) -> DocumentStatus:
    """Return the status on `today`. An approved document is valid through its expiry date."""
    is_past_expiry = document.expires_at is not None and document.expires_at < today
    if document.status is DocumentStatus.APPROVED and is_past_expiry:
        return DocumentStatus.EXPIRED
    return document.status


def evaluate_eligibility(
    *,
    services: Sequence[Service],
    documents: Sequence[DocumentState],
    has_vehicle: bool,
    is_suspended: bool,
    today: date,
) -> Eligibility:
    """Return the provider's status and the subset of `services` that they may perform."""
    if is_suspended:
        return Eligibility(ProviderStatus.SUSPENDED, [])
    if not documents:
        return Eligibility(ProviderStatus.UNVERIFIED, [])

    def get_types(status: DocumentStatus) -> set[DocumentType]:
        return {item.type for item in documents if get_document_status(item, today) is status}

    approved_types = get_types(DocumentStatus.APPROVED)
    required_types = BASE_DOCUMENT_TYPES
    if Service.RIDE in services:
        # A missing ride document only excludes rides, but an expired one must be renewed.
        required_types |= RIDE_DOCUMENT_TYPES & get_types(DocumentStatus.EXPIRED)
    if not has_vehicle or not required_types <= approved_types:
        return Eligibility(ProviderStatus.PENDING, [])

    can_offer_rides = approved_types >= RIDE_DOCUMENT_TYPES
    return Eligibility(
        ProviderStatus.VERIFIED,
        [service for service in services if service is not Service.RIDE or can_offer_rides],
    )
