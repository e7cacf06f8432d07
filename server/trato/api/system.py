from fastapi import APIRouter
from sqlalchemy import select

from trato.api.dependencies import Context, CurrentRegion, Session
from trato.schemas.locations import Coordinates
from trato.schemas.system import Health, RegionConfig

router = APIRouter(tags=["system"])


@router.get("/health")
async def check_health(session: Session) -> Health:
    await session.execute(select(1))
    return Health()


@router.get("/config")
async def get_config(context: Context, region: CurrentRegion) -> RegionConfig:
    return RegionConfig.from_object(
        region,
        time_zone=region.time_zone.key,
        map_centre=Coordinates(lat=region.map_centre_lat, lng=region.map_centre_lng),
        share_url_prefix=context.settings.build_public_url("/t/"),
    )
