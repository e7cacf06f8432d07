from collections.abc import Collection, Sequence
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.eligibility import get_document_status
from trato.domain.enums import DocumentStatus, DocumentType, FilePurpose
from trato.errors import DocumentExpiredError
from trato.models.accounts import User
from trato.models.documents import DOCUMENT_IS_IN_FORCE, Document
from trato.schemas.documents import DocumentCreate, DocumentDetail
from trato.services.face_comparisons import queue_face_comparison
from trato.services.files import attach_file, release_files
from trato.services.provider_status import refresh_provider_status
from trato.services.providers import get_provider, list_current_documents, lock_own_provider
from trato.settings import Region

OBSOLETE_FILE_RETENTION = timedelta(days=30)


async def submit_document(
    session: AsyncSession, *, user: User, draft: DocumentCreate, region: Region
) -> DocumentDetail:
    """Queue a document for review. An approved document of its type stays in force."""
    require_valid_expiry_date(draft.expires_at, region)
    provider = await lock_own_provider(session, user)
    submissions = [
        document
        for document in await list_current_documents(session, user.id)
        if document.type is draft.type and document.is_submission
    ]
    for submission in submissions:
        is_same = (submission.file_url, submission.expires_at) == (draft.file_url, draft.expires_at)
        if is_same and submission.status is DocumentStatus.PENDING:
            return DocumentDetail.model_validate(submission)

    await retire_documents(session, submissions)
    document = Document(
        provider_id=user.id,
        type=draft.type,
        expires_at=draft.expires_at,
        file_id=await attach_file(
            session, owner=user, url=draft.file_url, purpose=FilePurpose.DOCUMENT
        ),
    )
    session.add(document)
    if draft.type in (DocumentType.FACE, DocumentType.ID_FRONT):
        await queue_face_comparison(session, user.id)
    await refresh_provider_status(session, provider, region)
    return DocumentDetail.model_validate(document)


async def expire_documents(session: AsyncSession, *, region: Region) -> int:
    """Expire the overdue documents of one provider. Return 1, or 0 if no provider has any."""
    today = region.get_today()
    provider_id = await session.scalar(
        select(Document.provider_id)
        .where(DOCUMENT_IS_IN_FORCE, Document.expires_at < today)
        .limit(1)
    )
    if provider_id is None:
        return 0
    provider = await get_provider(session, provider_id, lock=True)
    for document in await list_current_documents(session, provider_id):
        document.status = get_document_status(document, today)
    await refresh_provider_status(session, provider, region)
    return 1


def require_valid_expiry_date(expires_at: date | None, region: Region) -> None:
    if expires_at and expires_at < region.get_today():
        raise DocumentExpiredError(f"expiresAt={expires_at} is in the past")


async def retire_document_types(
    session: AsyncSession, provider_id: UUID, document_types: Collection[DocumentType]
) -> None:
    documents = await list_current_documents(session, provider_id)
    await retire_documents(session, [item for item in documents if item.type in document_types])


async def retire_documents(session: AsyncSession, documents: Sequence[Document]) -> None:
    for document in documents:
        document.replaced_at = datetime.now(UTC)
        await release_document_file(session, document)


async def release_document_file(session: AsyncSession, document: Document) -> None:
    """Schedule the file of an obsolete document for deletion, unless another document needs it."""
    needed_file_ids = {
        item.file_id
        for item in await list_current_documents(session, document.provider_id)
        if item.status is not DocumentStatus.REJECTED
    }
    if document.file_id not in needed_file_ids:
        await release_files(session, [document.file_id], retention=OBSOLETE_FILE_RETENTION)
