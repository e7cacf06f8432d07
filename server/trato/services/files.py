import asyncio
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import FilePurpose
from trato.errors import InvalidAttachmentError
from trato.gateways.file_storage import FileStorage
from trato.models.accounts import User
from trato.models.base import FILE_URL_PREFIX
from trato.models.files import File
from trato.schemas.files import UploadedFile
from trato.services.images import normalize_image
from trato.services.locking import add_row_lock
from trato.services.rate_limits import RateLimit, consume_rate_limit

UPLOAD_LIMIT = RateLimit("uploads_per_user", 100, timedelta(hours=1))
UNATTACHED_FILE_RETENTION = timedelta(days=7)
DELETION_BATCH_SIZE = 200
MAX_IMAGE_SIDE = 2048
MAX_PROFILE_IMAGE_SIDE = 768


async def store_upload(
    session: AsyncSession,
    *,
    owner: User,
    purpose: FilePurpose,
    source: BinaryIO,
    storage: FileStorage,
) -> UploadedFile:
    await consume_rate_limit(session, UPLOAD_LIMIT, owner.id)
    max_side = MAX_PROFILE_IMAGE_SIDE if purpose is FilePurpose.PROFILE else MAX_IMAGE_SIDE
    content = await asyncio.to_thread(normalize_image, source, max_side=max_side)
    delete_after = datetime.now(UTC) + UNATTACHED_FILE_RETENTION
    file = File(id=uuid4(), owner_id=owner.id, purpose=purpose, delete_after=delete_after)
    session.add(file)
    await session.flush()
    await storage.write_file(file.id, content)
    return UploadedFile(url=f"{FILE_URL_PREFIX}{file.id}")


async def attach_file(
    session: AsyncSession, *, owner: User, url: str | None, purpose: FilePurpose
) -> UUID | None:
    """Exempt the upload at `url` from deletion and return its id, or None without a `url`."""
    if url is None:
        return None
    file_id: UUID | None = await session.scalar(
        update(File)
        .where(
            File.id == UUID(url.removeprefix(FILE_URL_PREFIX)),
            File.owner_id == owner.id,
            File.purpose == purpose,
        )
        .values(delete_after=None)
        .returning(File.id)
    )
    if file_id is None:
        raise InvalidAttachmentError(f"url={url} is not the caller's upload with purpose={purpose}")
    return file_id


async def release_files(
    session: AsyncSession,
    file_ids: Iterable[UUID | None],
    *,
    retention: timedelta = UNATTACHED_FILE_RETENTION,
) -> None:
    """Schedule files for deletion after `retention`."""
    await session.execute(
        update(File)
        .where(File.id.in_([file_id for file_id in file_ids if file_id]))
        .values(delete_after=datetime.now(UTC) + retention)
    )


async def delete_expired_files(session: AsyncSession, *, storage: FileStorage) -> int:
    """Delete one batch of the files that are past `delete_after`, and return its size."""
    expired_ids = select(File.id).where(File.delete_after <= datetime.now(UTC))
    batch = add_row_lock(expired_ids.limit(DELETION_BATCH_SIZE), File, skip_locked=True)
    file_ids = (await session.scalars(batch)).all()
    await session.execute(delete(File).where(File.id.in_(file_ids)))
    # Before the commit, so that a crash leaves a row to retry and never an untracked file.
    for file_id in file_ids:
        await storage.delete_file(file_id)
    return len(file_ids)
