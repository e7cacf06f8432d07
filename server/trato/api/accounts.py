from functools import partial

from fastapi import APIRouter, BackgroundTasks

from trato.api.dependencies import Context, CurrentRegion, CurrentUser, Session
from trato.schemas.accounts import Account, AccountUpdate, EmergencyContactsUpdate
from trato.services import accounts
from trato.services.delete_account import delete_account
from trato.services.files import delete_expired_files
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


@router.delete("", status_code=204)
async def delete_own_account(
    session: Session, user: CurrentUser, context: Context, background_tasks: BackgroundTasks
) -> None:
    await delete_account(session, user=user)
    # Files leave the disk only after the commit. The periodic task covers a failure here.
    delete_files = partial(delete_expired_files, storage=context.gateways.file_storage)
    background_tasks.add_task(context.transactions.process_batches, delete_files)


@router.put("/emergency-contacts")
async def replace_emergency_contacts(
    body: EmergencyContactsUpdate, session: Session, user: CurrentUser
) -> Account:
    return await accounts.replace_emergency_contacts(session, user=user, contacts=body.items)
