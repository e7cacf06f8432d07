"""Who may read a file. Its owner always may."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, literal, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import FilePurpose, Role
from trato.errors import NotFoundError
from trato.models.accounts import User
from trato.models.files import File
from trato.models.jobs import Job
from trato.models.messages import Message
from trato.models.providers import ProviderProfile
from trato.models.requests import Request
from trato.models.threads import Thread
from trato.services.matching import IS_READABLE
from trato.services.reports import JOB_HAS_INCIDENT
from trato.settings import Region

_MESSAGE_HAS_INCIDENT = exists().where(
    Thread.id == Message.thread_id,
    Job.request_id == Thread.request_id,
    Job.thread_id == Thread.id,
    JOB_HAS_INCIDENT,
)


async def get_readable_file(
    session: AsyncSession, *, user: User, file_id: UUID, region: Region
) -> File:
    file = await session.get(File, file_id)
    if file and (file.delete_after is None or file.delete_after > datetime.now(UTC)):
        if file.owner_id == user.id:
            return file
        statement = select(_build_access_condition(user, file))
        if await session.scalar(statement, {"today": region.get_today()}):
            return file
    raise NotFoundError(f"file id={file_id} not found")


def _build_access_condition(user: User, file: File) -> ColumnElement[bool]:
    is_reviewer = literal(Role.REVIEWER in user.roles)
    match file.purpose:
        case FilePurpose.PROFILE | FilePurpose.VEHICLE:
            return true()
        case FilePurpose.DOCUMENT:
            return is_reviewer
        case FilePurpose.SHIPMENT:
            return exists().where(
                Request.photo_file_id == file.id, ProviderProfile.user_id == user.id, IS_READABLE
            )
        case FilePurpose.PROOF:
            is_party = or_(Job.customer_id == user.id, Job.provider_id == user.id)
            return exists().where(
                Job.proof_file_id == file.id, is_party | (is_reviewer & JOB_HAS_INCIDENT)
            )
        case FilePurpose.CHAT:
            is_recipient = Message.recipient_id == user.id
            return exists().where(
                Message.image_file_id == file.id,
                is_recipient | (is_reviewer & _MESSAGE_HAS_INCIDENT),
            )
