from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.responses import FileResponse

from trato.api.body_limit import UPLOAD_PATH
from trato.api.dependencies import Context, CurrentUser, Session, limit_concurrent_uploads
from trato.domain.enums import FilePurpose
from trato.schemas.files import UploadedFile
from trato.services import file_access, files

router = APIRouter(prefix=UPLOAD_PATH, tags=["files"])


@router.post("", status_code=201, dependencies=[Depends(limit_concurrent_uploads)])
async def upload_file(
    file: UploadFile,
    purpose: Annotated[FilePurpose, Form()],
    session: Session,
    user: CurrentUser,
    context: Context,
) -> UploadedFile:
    storage = context.gateways.file_storage
    return await files.store_upload(
        session, owner=user, purpose=purpose, source=file.file, storage=storage
    )


@router.get("/{file_id}", responses={200: {"content": {"image/jpeg": {}}}})
async def download_file(
    file_id: UUID, session: Session, user: CurrentUser, context: Context
) -> FileResponse:
    file = await file_access.get_readable_file(
        session, user=user, file_id=file_id, region=context.settings.region
    )
    is_document = file.purpose is FilePurpose.DOCUMENT
    storage = context.gateways.file_storage
    return FileResponse(
        storage.get_path(file.id),
        stat_result=await storage.stat_file(file.id),
        media_type="image/jpeg",
        headers={
            "Cache-Control": "no-store" if is_document else "private, max-age=86400, immutable",
            "X-Content-Type-Options": "nosniff",
        },
    )
