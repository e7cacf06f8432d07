from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import CurrentRegion, Reviewer, Session
from trato.schemas.documents import DocumentDetail
from trato.schemas.staff import StaffDecision
from trato.schemas.staff_documents import StaffDocumentPage, StaffDocumentQuery
from trato.services import staff_documents

router = APIRouter(prefix="/documents")


@router.get("")
async def list_documents(
    query: Annotated[StaffDocumentQuery, Query()], session: Session
) -> StaffDocumentPage:
    return await staff_documents.list_documents(session, query=query)


@router.post("/{document_id}/approve")
async def approve_document(
    document_id: UUID, session: Session, reviewer: Reviewer, region: CurrentRegion
) -> DocumentDetail:
    return await staff_documents.approve_document(
        session, reviewer=reviewer, document_id=document_id, region=region
    )


@router.post("/{document_id}/reject")
async def reject_document(
    document_id: UUID,
    body: StaffDecision,
    session: Session,
    reviewer: Reviewer,
    region: CurrentRegion,
) -> DocumentDetail:
    return await staff_documents.reject_document(
        session, reviewer=reviewer, document_id=document_id, reason=body.reason, region=region
    )
