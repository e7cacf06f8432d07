from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import DocumentStatus, DocumentType, FilePurpose, Role
from trato.models.accounts import User
from trato.models.documents import Document
from trato.models.jobs import Job
from trato.schemas.accounts import Account, AccountUpdate
from trato.services.accounts import get_account, lock_own_account
from trato.services.documents import retire_documents
from trato.services.files import attach_file, release_files
from trato.services.jobs import require_no_open_jobs
from trato.services.provider_status import refresh_provider_status
from trato.services.providers import get_provider, list_current_documents
from trato.settings import Region


async def update_account(
    session: AsyncSession, *, user: User, update: AccountUpdate, region: Region
) -> Account:
    await lock_own_account(session, user)
    previous_identity = (user.name, user.photo_file_id)
    if update.name:
        user.name = update.name
    if update.photo_url and update.photo_url != user.photo_url:
        await release_files(session, [user.photo_file_id])
        user.photo_file_id = await attach_file(
            session, owner=user, url=update.photo_url, purpose=FilePurpose.PROFILE
        )
    if Role.PROVIDER in user.roles and (user.name, user.photo_file_id) != previous_identity:
        await _restart_face_review(session, user, region)
    return await get_account(session, user=user)


async def _restart_face_review(session: AsyncSession, user: User, region: Region) -> None:
    """Queue the face capture again, because customers identify a provider by name and photo."""
    provider = await get_provider(session, user.id, lock=True)
    captures = [
        document
        for document in await list_current_documents(session, user.id)
        if document.type is DocumentType.FACE
    ]
    file_ids = [item.file_id for item in captures if item.status is not DocumentStatus.REJECTED]
    if not file_ids:
        return
    await require_no_open_jobs(session, Job.provider_id == user.id)
    session.add(Document(provider_id=user.id, type=DocumentType.FACE, file_id=file_ids[-1]))
    await retire_documents(session, captures)
    await refresh_provider_status(session, provider, region)
