from fastapi import APIRouter, Depends

from trato.api.dependencies import (
    CallerCodeDelivery,
    Context,
    CurrentPrincipal,
    Session,
    limit_concurrent_sms_sends,
)
from trato.schemas.auth import CodeReceipt, CodeRequest, CodeVerification, SignInResult
from trato.services import auth, one_time_codes
from trato.services.sign_out import sign_out

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", dependencies=[Depends(limit_concurrent_sms_sends)])
async def send_sign_in_code(
    body: CodeRequest, session: Session, delivery: CallerCodeDelivery, context: Context
) -> CodeReceipt:
    return await one_time_codes.send_code(
        session,
        purpose=auth.SIGN_IN_PURPOSE,
        phone=body.phone,
        delivery=delivery,
        settings=context.settings,
    )


@router.post("/verify")
async def sign_in(body: CodeVerification, session: Session, context: Context) -> SignInResult:
    return await auth.sign_in(session, phone=body.phone, code=body.code, settings=context.settings)


@router.delete("/session", status_code=204)
async def delete_auth_session(session: Session, principal: CurrentPrincipal) -> None:
    await sign_out(session, principal=principal)
