from typing import Annotated

from fastapi import APIRouter, Depends, Query

from trato.api.dependencies import CurrentUser, Session, get_current_user
from trato.errors import NotFoundError
from trato.schemas.addresses import AddressQuery
from trato.schemas.base import Page
from trato.schemas.locations import Coordinates, Location
from trato.services import address_search, addresses

router = APIRouter(
    prefix="/addresses", tags=["addresses"], dependencies=[Depends(get_current_user)]
)


@router.get("")
async def search_addresses(
    parameters: Annotated[AddressQuery, Query()], session: Session
) -> Page[Location]:
    """Search addresses, corners and named points. `lat` and `lng` rank nearer matches first."""
    items = await address_search.search_addresses(
        session, query=parameters.query, origin=parameters.origin
    )
    return Page(items=items)


@router.get("/nearest")
async def get_nearest_address(point: Annotated[Coordinates, Query()], session: Session) -> Location:
    address = await addresses.find_nearest_address(session, point.lat, point.lng)
    if address is None:
        radius_km = addresses.NEAREST_ADDRESS_RADIUS_KM
        raise NotFoundError(f"no address is within {radius_km} km of lat and lng")
    return address


@router.get("/recent")
async def list_recent_destinations(user: CurrentUser, session: Session) -> Page[Location]:
    return Page(items=await addresses.list_recent_destinations(session, customer_id=user.id))
