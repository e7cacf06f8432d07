from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import DocumentStatus, DocumentType, FaceMatch
from trato.gateways import Gateways
from trato.models.face_comparisons import FaceComparison
from trato.services.locking import add_row_lock
from trato.services.providers import list_current_documents


async def queue_face_comparison(session: AsyncSession, provider_id: UUID) -> None:
    """Queue the latest face capture with the latest ID front, once both exist."""
    file_ids = {
        document.type: document.file_id
        for document in await list_current_documents(session, provider_id)
        if document.status is not DocumentStatus.REJECTED
    }
    if DocumentType.FACE in file_ids and DocumentType.ID_FRONT in file_ids:
        comparison = FaceComparison(
            provider_id=provider_id,
            capture_file_id=file_ids[DocumentType.FACE],
            id_file_id=file_ids[DocumentType.ID_FRONT],
        )
        session.add(comparison)


async def run_face_comparison(session: AsyncSession, *, gateways: Gateways) -> int:
    """Run the oldest queued comparison. Return 1, or 0 if the queue is empty."""
    statement = (
        select(FaceComparison)
        .where(FaceComparison.result.is_(None))
        .order_by(FaceComparison.created_at)
        .limit(1)
    )
    comparison = await session.scalar(add_row_lock(statement, FaceComparison, skip_locked=True))
    if comparison is None:
        return 0
    comparison.result = await gateways.face_matcher.compare_faces(
        gateways.file_storage.get_path(comparison.capture_file_id),
        gateways.file_storage.get_path(comparison.id_file_id),
    )
    return 1


async def find_latest_face_match(session: AsyncSession, provider_id: UUID) -> FaceMatch | None:
    results = await session.scalars(
        select(FaceComparison.result)
        .where(FaceComparison.provider_id == provider_id)
        .order_by(FaceComparison.created_at.desc())
        .limit(1)
    )
    return results.first()
