from datetime import date, timedelta
from types import SimpleNamespace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from trato.domain.eligibility import Eligibility, evaluate_eligibility
from trato.domain.enums import DocumentStatus, DocumentType, ProviderStatus, Service

TODAY = date(2027, 1, 15)
YESTERDAY = TODAY - timedelta(days=1)
RIDE_AND_PARCEL = [Service.RIDE, Service.PARCEL]


def build_document(document_type, status=DocumentStatus.APPROVED, expires_at=None):
    return SimpleNamespace(type=DocumentType(document_type), status=status, expires_at=expires_at)


def build_documents(*, missing=None, **expiry_dates):
    return [
        build_document(document_type, expires_at=expiry_dates.get(document_type))
        for document_type in DocumentType
        if document_type != missing
    ]


def evaluate_documents(documents, **overrides):
    arguments = {"services": RIDE_AND_PARCEL, "has_vehicle": True, "is_suspended": False}
    return evaluate_eligibility(documents=documents, today=TODAY, **arguments | overrides)


def test_provider_without_documents_is_unverified():
    assert evaluate_documents([]) == Eligibility(ProviderStatus.UNVERIFIED, [])


def test_provider_without_vehicle_is_pending():
    eligibility = evaluate_documents(build_documents(), has_vehicle=False)

    assert eligibility == Eligibility(ProviderStatus.PENDING, [])


def test_suspension_overrides_approved_documents():
    eligibility = evaluate_documents(build_documents(), is_suspended=True)

    assert eligibility == Eligibility(ProviderStatus.SUSPENDED, [])


@pytest.mark.parametrize(
    "missing", ["id_front", "id_back", "face", "messaging_number", "criminal_record", "insurance"]
)
def test_missing_base_document_keeps_provider_pending(missing):
    assert evaluate_documents(build_documents(missing=missing)).status is ProviderStatus.PENDING


@pytest.mark.parametrize("missing", ["licence", "inspection"])
def test_missing_ride_document_excludes_only_rides(missing):
    eligibility = evaluate_documents(build_documents(missing=missing))

    assert eligibility == Eligibility(ProviderStatus.VERIFIED, [Service.PARCEL])


def test_document_is_valid_through_its_expiry_date():
    assert evaluate_documents(build_documents(insurance=TODAY)).services == RIDE_AND_PARCEL


@pytest.mark.parametrize("document_type", ["criminal_record", "licence", "inspection", "insurance"])
def test_expired_document_makes_provider_pending(document_type):
    documents = build_documents(**{document_type: YESTERDAY})

    assert evaluate_documents(documents) == Eligibility(ProviderStatus.PENDING, [])


def test_expired_licence_is_ignored_without_rides():
    eligibility = evaluate_documents(build_documents(licence=YESTERDAY), services=[Service.PARCEL])

    assert eligibility.status is ProviderStatus.VERIFIED


@given(
    st.sampled_from([None, *DocumentType]),
    st.sampled_from(DocumentType),
    st.sampled_from([DocumentStatus.PENDING, DocumentStatus.REJECTED]),
)
def test_unapproved_document_never_changes_eligibility(missing, document_type, status):
    documents = build_documents(missing=missing)

    eligibility = evaluate_documents([*documents, build_document(document_type, status)])

    assert eligibility == evaluate_documents(documents)
