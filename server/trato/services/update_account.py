from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import FilePurpose
from trato.models.accounts import User
from trato.schemas.accounts import Account, AccountUpdate
from trato.services.accounts import get_account, lock_own_account
from trato.services.files import attach_file, release_files


async def update_account(session: AsyncSession, *, user: User, update: AccountUpdate) -> Account:
    await lock_own_account(session, user)
    if update.name:
        user.name = update.name
    if update.photo_url and update.photo_url != user.photo_url:
        await release_files(session, [user.photo_file_id])
        user.photo_file_id = await attach_file(
            session, owner=user, url=update.photo_url, purpose=FilePurpose.PROFILE
        )
    return await get_account(session, user=user)
