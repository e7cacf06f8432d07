from fastapi import APIRouter

from trato.api.dependencies import CurrentRegion, CurrentUser, Session
from trato.schemas.earnings import Earnings
from trato.services import earnings

router = APIRouter(prefix="/provider/earnings", tags=["provider"])


@router.get("")
async def get_earnings(session: Session, user: CurrentUser, region: CurrentRegion) -> Earnings:
    return await earnings.get_earnings(session, user=user, region=region)
