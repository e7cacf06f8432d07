import asyncio
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import FilePurpose
from trato.errors import InvalidAttachmentError
from trato.gateways.file_storage import FileStorage
from trato.models.accounts import User
from trato.models.base import FILE_URL_PREFIX
from trato.models.files import File
from trato.schemas.files import UploadedFile
from trato.services.images import normalize_image
from trato.services.rate_limits import RateLimit, consume_rate_limit

UPLOAD_LIMIT = RateLimit("uploads_per_user", 100, timedelta(hours=1))
UNATTACHED_FILE_RETENTION = timedelta(days=7)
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
