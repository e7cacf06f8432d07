from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import SavedAddressKind
from trato.errors import TooManySavedAddressesError
from trato.models.accounts import User
from trato.models.saved_addresses import SavedAddress
from trato.schemas.saved_addresses import SavedAddressDetail, SavedAddressInput
from trato.services.accounts import lock_own_account

MAX_SAVED_ADDRESSES = 20


async def list_saved_addresses(session: AsyncSession, *, user: User) -> list[SavedAddress]:
    """Return home, then work, then the others in the order in which they were saved."""
    addresses = await session.scalars(select(SavedAddress).where(SavedAddress.user_id == user.id))
    kinds = list(SavedAddressKind)
    return sorted(addresses, key=lambda address: (kinds.index(address.kind), address.created_at))


async def save_address(
    session: AsyncSession, *, user: User, draft: SavedAddressInput
) -> SavedAddressDetail:
    """Add or update an address. A new home or work address replaces the previous one."""
    await lock_own_account(session, user)
    if draft.kind is not SavedAddressKind.OTHER:
        await session.execute(
            delete(SavedAddress).where(
                SavedAddress.user_id == user.id, SavedAddress.kind == draft.kind
            )
        )
    addresses = {item.id: item for item in await list_saved_addresses(session, user=user)}
    address = SavedAddress(user_id=user.id, **draft.model_dump())
    if draft.id in addresses:
        await session.merge(address)
    elif len(addresses) < MAX_SAVED_ADDRESSES:
        session.add(address)
    else:
        raise TooManySavedAddressesError(
            f"a user is limited to {MAX_SAVED_ADDRESSES} saved addresses", limit=MAX_SAVED_ADDRESSES
        )
    return SavedAddressDetail.model_validate(address)


async def delete_saved_address(session: AsyncSession, *, user: User, address_id: UUID) -> None:
    await session.execute(
        delete(SavedAddress).where(SavedAddress.id == address_id, SavedAddress.user_id == user.id)
    )
