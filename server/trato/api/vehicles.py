from fastapi import APIRouter

from trato.api.dependencies import CurrentRegion, CurrentUser, Session
from trato.schemas.vehicles import VehicleDetail, VehicleUpdate
from trato.services import vehicles

router = APIRouter(prefix="/provider/vehicle", tags=["provider"])


@router.put("")
async def update_vehicle(
    body: VehicleUpdate, session: Session, user: CurrentUser, region: CurrentRegion
) -> VehicleDetail:
    return await vehicles.update_vehicle(session, user=user, update=body, region=region)
