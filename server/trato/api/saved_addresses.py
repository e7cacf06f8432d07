from uuid import UUID

from fastapi import APIRouter

from trato.api.dependencies import CurrentUser, Session
from trato.schemas.saved_addresses import SavedAddressDetail, SavedAddressInput, SavedAddressPage
from trato.services import saved_addresses

router = APIRouter(prefix="/me/saved-addresses", tags=["account"])


@router.get("")
async def list_saved_addresses(session: Session, user: CurrentUser) -> SavedAddressPage:
    return SavedAddressPage(items=await saved_addresses.list_saved_addresses(session, user=user))


@router.post("", status_code=201)
async def save_address(
    body: SavedAddressInput, session: Session, user: CurrentUser
) -> SavedAddressDetail:
    return await saved_addresses.save_address(session, user=user, draft=body)


@router.delete("/{address_id}", status_code=204)
async def delete_saved_address(address_id: UUID, session: Session, user: CurrentUser) -> None:
    await saved_addresses.delete_saved_address(session, user=user, address_id=address_id)
