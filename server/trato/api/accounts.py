from fastapi import APIRouter

from trato.api.dependencies import CurrentRegion, CurrentUser, Session
from trato.schemas.accounts import Account, AccountUpdate, EmergencyContactsUpdate
from trato.services import accounts
from trato.services.update_account import update_account

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(session: Session, user: CurrentUser) -> Account:
    return await accounts.get_account(session, user=user)


@router.patch("")
async def patch_account(
    body: AccountUpdate, session: Session, user: CurrentUser, region: CurrentRegion
) -> Account:
    return await update_account(session, user=user, update=body, region=region)


@router.put("/emergency-contacts")
async def replace_emergency_contacts(
    body: EmergencyContactsUpdate, session: Session, user: CurrentUser
) -> Account:
    return await accounts.replace_emergency_contacts(session, user=user, contacts=body.items)
