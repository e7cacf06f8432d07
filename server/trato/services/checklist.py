from collections.abc import Sequence
from datetime import date, timedelta

from trato.domain.eligibility import (
    EXPIRING_DOCUMENT_TYPES,
    RIDE_DOCUMENT_TYPES,
    get_document_status,
)
from trato.domain.enums import DocumentType
from trato.models.documents import Document
from trato.schemas.documents import ChecklistItem, DocumentDetail

EXPIRY_WARNING_PERIOD = timedelta(days=14)


def build_checklist(documents: Sequence[Document], today: date) -> list[ChecklistItem]:
    """Return an item per document type from the documents that are not replaced."""
    return [_build_item(document_type, documents, today) for document_type in DocumentType]


def _build_item(
    document_type: DocumentType, documents: Sequence[Document], today: date
) -> ChecklistItem:
    current = submission = None
    for document in documents:
        if document.type is document_type:
            status = get_document_status(document, today)
            detail = DocumentDetail.from_object(document, status=status)
            if document.is_submission:
                submission = detail
            else:
                current = detail
    expires_at = current.expires_at if current else None
    return ChecklistItem(
        type=document_type,
        is_for_rides_only=document_type in RIDE_DOCUMENT_TYPES,
        requires_expiry_date=document_type in EXPIRING_DOCUMENT_TYPES,
        current=current,
        submission=submission,
        expires_soon=bool(expires_at and today <= expires_at <= today + EXPIRY_WARNING_PERIOD),
    )
