from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import FilePurpose, Role
from trato.errors import NotFoundError
from trato.models.accounts import User
from trato.models.files import File


async def get_readable_file(session: AsyncSession, *, user: User, file_id: UUID) -> File:
    file = await session.get(File, file_id)
    if file is None or not _can_read_file(user, file):
        raise NotFoundError(f"file id={file_id} not found")
    return file


def _can_read_file(user: User, file: File) -> bool:
    if file.purpose is FilePurpose.DOCUMENT and Role.REVIEWER in user.roles:
        return True
    return file.owner_id == user.id or file.purpose in (FilePurpose.PROFILE, FilePurpose.VEHICLE)
