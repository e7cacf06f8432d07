from fastapi import APIRouter, Depends

from trato.api.dependencies import (
    CallerCodeDelivery,
    Context,
    CurrentRegion,
    CurrentUser,
    Session,
    limit_concurrent_sms_sends,
)
from trato.schemas.auth import CodeReceipt, CodeRequest, CodeVerification
from trato.schemas.documents import DocumentCreate, DocumentDetail
from trato.services import documents, messaging_numbers

router = APIRouter(prefix="/provider", tags=["provider"])


@router.post("/documents", status_code=201)
async def submit_document(
    body: DocumentCreate, session: Session, user: CurrentUser, region: CurrentRegion
) -> DocumentDetail:
    return await documents.submit_document(session, user=user, draft=body, region=region)


@router.post("/messaging-number/code", dependencies=[Depends(limit_concurrent_sms_sends)])
async def send_confirmation_code(
    body: CodeRequest,
    session: Session,
    user: CurrentUser,
    delivery: CallerCodeDelivery,
    context: Context,
) -> CodeReceipt:
    return await messaging_numbers.send_confirmation_code(
        session, user=user, phone=body.phone, delivery=delivery, settings=context.settings
    )


@router.post("/messaging-number/verify")
async def confirm_messaging_number(
    body: CodeVerification, session: Session, user: CurrentUser, context: Context
) -> DocumentDetail:
    return await messaging_numbers.confirm_messaging_number(
        session, user=user, phone=body.phone, code=body.code, settings=context.settings
    )
