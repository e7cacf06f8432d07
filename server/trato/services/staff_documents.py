from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from trato.domain.enums import DocumentStatus, StaffActionKind
from trato.errors import AlreadyDecidedError, NotFoundError
from trato.models.accounts import User
from trato.models.documents import Document
from trato.models.providers import ProviderProfile
from trato.models.staff_actions import StaffAction
from trato.schemas.documents import DocumentDetail
from trato.schemas.staff_documents import StaffDocument, StaffDocumentPage, StaffDocumentQuery
from trato.services.documents import (
    release_document_file,
    require_valid_expiry_date,
    retire_documents,
)
from trato.services.pagination import fetch_page
from trato.services.provider_status import refresh_provider_status
from trato.services.providers import get_provider, list_current_documents
from trato.services.staff import require_impartial_reviewer
from trato.settings import Region


async def list_documents(session: AsyncSession, *, query: StaffDocumentQuery) -> StaffDocumentPage:
    """Return pending documents oldest first, and those of another status newest first."""
    statement = (
        select(Document)
        .options(joinedload(Document.provider).joinedload(ProviderProfile.user))
        .where(Document.status == query.status, Document.replaced_at.is_(None))
    )
    documents, next_cursor = await fetch_page(
        session,
        statement,
        query,
        sort_key=(Document.created_at, Document.id),
        oldest_first=query.status is DocumentStatus.PENDING,
    )
    items = [StaffDocument.from_object(item, provider=item.provider.user) for item in documents]
    return StaffDocumentPage(items=items, next_cursor=next_cursor)


async def approve_document(
    session: AsyncSession, *, reviewer: User, document_id: UUID, region: Region
) -> DocumentDetail:
    provider, document = await _lock_pending_document(session, reviewer, document_id)
    require_valid_expiry_date(document.expires_at, region)
    document.status = DocumentStatus.APPROVED
    documents = await list_current_documents(session, provider.user_id)
    await retire_documents(
        session, [item for item in documents if item.type is document.type and item is not document]
    )
    _record_decision(session, reviewer, document, StaffActionKind.APPROVE_DOCUMENT)
    await refresh_provider_status(session, provider, region)
    return DocumentDetail.model_validate(document)


async def reject_document(
    session: AsyncSession, *, reviewer: User, document_id: UUID, reason: str, region: Region
) -> DocumentDetail:
    provider, document = await _lock_pending_document(session, reviewer, document_id)
    document.status = DocumentStatus.REJECTED
    document.reject_reason = reason
    await release_document_file(session, document)
    _record_decision(session, reviewer, document, StaffActionKind.REJECT_DOCUMENT)
    await refresh_provider_status(session, provider, region)
    return DocumentDetail.model_validate(document)


async def _lock_pending_document(
    session: AsyncSession, reviewer: User, document_id: UUID
) -> tuple[ProviderProfile, Document]:
    """Lock the document's provider, under whose lock every document changes."""
    document = await session.get(Document, document_id)
    if document is None:
        raise NotFoundError(f"document id={document_id} not found")
    require_impartial_reviewer(reviewer, [document.provider_id])
    provider = await get_provider(session, document.provider_id, lock=True)
    document = await session.get(Document, document_id, populate_existing=True)
    if document is None or document.replaced_at:
        raise AlreadyDecidedError(f"document id={document_id} was replaced", status="replaced")
    if document.status is not DocumentStatus.PENDING:
        raise AlreadyDecidedError(
            f"document id={document_id} has status={document.status}", status=document.status
        )
    return provider, document


def _record_decision(
    session: AsyncSession, reviewer: User, document: Document, kind: StaffActionKind
) -> None:
    document.reviewed_by = reviewer.id
    action = StaffAction(
        kind=kind,
        reviewer_id=reviewer.id,
        user_id=document.provider_id,
        record_id=document.id,
        document_type=document.type,
        reason=document.reject_reason,
    )
    session.add(action)
